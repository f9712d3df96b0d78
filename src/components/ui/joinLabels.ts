/** Joins the non-empty `parts` into one sentence for a screen reader. */
export function joinLabels(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(', ');
}
