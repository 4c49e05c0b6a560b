/** Orders strings by code unit, with null last. `localeCompare` is too slow on Hermes. */
export function compareStrings(first: string | null, second: string | null): number {
  if (first === second) return 0;
  if (first === null) return 1;
  return second === null || first < second ? -1 : 1;
}
