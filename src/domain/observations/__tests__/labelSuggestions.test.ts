import { findMatchingLabels } from '../labelSuggestions';

describe('findMatchingLabels', () => {
  it('ignores case and accents', () => {
    expect(findMatchingLabels(['Démangeaisons', 'Toux'], 'DEM')).toEqual(['Démangeaisons']);
  });

  it('puts the labels that start with the query first', () => {
    expect(findMatchingLabels(['Bone pain', 'Palpitations'], 'pa')).toEqual(['Palpitations', 'Bone pain']);
  });
});
