/** Adapts the result of `formatRelativeDate` for use inside a sentence. Weekdays keep their case. */
export function lowerCaseRelativeDay(text: string): string {
  return text.replace(/^(Yesterday|Today|Tomorrow)/, (word) => word.toLowerCase());
}
