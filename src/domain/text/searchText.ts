/** Characters that Unicode decomposition leaves alone, with what people type for them. */
const REPLACEMENTS: Record<string, string> = { ß: 'ss', œ: 'oe', æ: 'ae', ø: 'o', '’': "'", '‘': "'" };

/** Folds case and accents. Stored in `observations.searchText`, so a change needs a migration. */
export function toSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßœæø’‘]/g, (character) => REPLACEMENTS[character] ?? character);
}
