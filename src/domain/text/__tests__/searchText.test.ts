import { toSearchText } from '../searchText';

it.each([
  ['Œdème', 'oedeme'],
  ['Schweiß', 'schweiss'],
  ['Übelkeit', 'ubelkeit'],
  ['l’effort', "l'effort"],
])('folds %s to %s', (text, expectedText) => {
  expect(toSearchText(text)).toBe(expectedText);
});
