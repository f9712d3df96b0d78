import { buildDocument } from '../../../../test/builders';
import { matchesFilter } from '../documentFilter';

const DOCUMENT = buildDocument({ title: 'Ostéodensitométrie du rachis (100%)', category: 'examReport' });

describe('matchesFilter', () => {
  it.each([
    ['', true],
    ['OSTEO', true],
    [' rachis  ostéo ', true],
    ['(100%)', true],
    ['rachis hanche', false],
    ['.*', false],
  ])('answers the query "%s" with %s', (query, isMatch) => {
    expect(matchesFilter(DOCUMENT, { category: null, query })).toBe(isMatch);
  });

  it('leaves out a matching title of another category', () => {
    expect(matchesFilter(DOCUMENT, { category: 'letter', query: 'rachis' })).toBe(false);
  });
});
