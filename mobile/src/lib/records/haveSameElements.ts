/** Tells whether both arrays hold identical elements in the same order. */
export function haveSameElements(first: readonly unknown[], second: readonly unknown[]): boolean {
  return first.length === second.length && first.every((value, index) => value === second[index]);
}
