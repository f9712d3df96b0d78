import { deduplicateLabels, isSameLabel } from '../labels';

it('matches labels across case, padding and Unicode form', () => {
  expect(isSameLabel(' ÉRYTHÈME', 'érythème'.normalize('NFD'))).toBe(true);
});

it('distinguishes labels that differ by an accent', () => {
  expect(isSameLabel('côte', 'cote')).toBe(false);
});

it('keeps the first spelling of each label and drops blank ones', () => {
  expect(deduplicateLabels(['Hives ', ' ', 'hives', 'Itching'])).toEqual(['Hives', 'Itching']);
});
