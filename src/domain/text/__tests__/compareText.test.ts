import { compareLabels, compareSortKeys } from '../compareText';

it('orders labels alphabetically whatever their case and accents', () => {
  expect(['Zinc', 'Ébastine', 'cetirizine'].sort(compareLabels)).toEqual(['cetirizine', 'Ébastine', 'Zinc']);
});

it('orders a date before the times of that day', () => {
  const sortKeys = ['2027-01-11', '2027-01-10T08:00', '2027-01-10'];

  expect(sortKeys.sort(compareSortKeys)).toEqual(['2027-01-10', '2027-01-10T08:00', '2027-01-11']);
});

it('reports equal sort keys as a tie', () => {
  expect(compareSortKeys('2027-01-10', '2027-01-10')).toBe(0);
});
