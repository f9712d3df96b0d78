import { suggestTitle } from '../documentForm';

describe('suggestTitle', () => {
  it.each([
    ['Bone_scan.PDF', 'Bone scan'],
    ['Letter 04.01.2027', 'Letter 04.01.2027'],
    ['2027-01-04  labs.jpeg', '2027-01-04 labs'],
    ['.pdf', ''],
  ])('turns %s into "%s"', (fileName, expectedTitle) => {
    expect(suggestTitle(fileName)).toBe(expectedTitle);
  });
});
