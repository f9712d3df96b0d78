/** Joins the non-empty `details` for one line of supporting text. */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
