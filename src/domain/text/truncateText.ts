/** Keeps the first `maxLength` code points, and marks a cut with an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength).join('')}…` : text;
}
