import { toSearchText } from '../text/searchText';
import type { DocumentCategory, MedicalDocument } from './document';

export interface DocumentFilter {
  /** Null is every category. */
  category: DocumentCategory | null;
  query: string;
}

export const EMPTY_FILTER: DocumentFilter = { category: null, query: '' };

/** The title must contain each word of `query`, in any order, ignoring case and accents. */
export function matchesFilter({ title, category }: MedicalDocument, filter: DocumentFilter): boolean {
  if (filter.category !== null && filter.category !== category) return false;
  const searchText = toSearchText(title);
  return toSearchText(filter.query)
    .split(/\s+/)
    .every((word) => searchText.includes(word));
}
