/** Joins the non-empty `parts` of an accessibility label with commas. */
export function joinLabelParts(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
