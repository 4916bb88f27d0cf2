/** Joins the non-empty `details` with a middle dot: `Edible · 5 mg`. */
export function joinDetails(details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
