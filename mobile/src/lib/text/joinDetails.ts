/** Joins the non-empty `details` with a middle dot: "Today · Village hall". */
export function joinDetails(details: readonly (string | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
