import { toSearchText } from '../text/searchText';

/** The word in any compound or inflection, its Romance spelling, and the usual laboratory abbreviations. */
const TRYPTASE_PATTERN = /tr[yi]ptas|\b(bst|sbt|mct)\b/;
/** A test for hereditary alpha-tryptasaemia counts gene copies, not a blood level. */
const GENE_TEST_PATTERN = /tpsab|tpsb|heredit|genot|geneti|gene?s?\b|copy|[ck]opie/;

export function isTryptaseTest(testName: string): boolean {
  const searchText = toSearchText(testName);
  return TRYPTASE_PATTERN.test(searchText) && !GENE_TEST_PATTERN.test(searchText);
}
