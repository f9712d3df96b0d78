import { isTryptaseTest } from '../tryptase';

it.each([
  'Tryptase',
  'serum TRYPTASE (total)',
  'Tryptase sérique',
  'Tryptasémie basale',
  'Serumtryptase',
  'Mastzell-Tryptase',
  'Tryptasespiegel',
  'Triptasa',
  'BST',
  'sBT',
])('matches %s', (testName) => {
  expect(isTryptaseTest(testName)).toBe(true);
});

it.each([
  'Tryptophan',
  'Alpha-1 antitrypsin',
  'Substance P',
  'Tryptase gene copy number',
  'Alpha-tryptasémie héréditaire',
  'Tryptase TPSAB1',
  'Tryptase-Genotyp',
])('does not match %s', (testName) => {
  expect(isTryptaseTest(testName)).toBe(false);
});
