/** Returns `count` with its noun: "1 gift idea", "2 gift ideas". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
