import { buildResult } from '../../../../test/builders';
import { listLatestResults } from '../latestResults';

describe('listLatestResults', () => {
  it('pairs the last result of a test with the one before it', () => {
    const [oldest, previousResult, result] = [
      buildResult(),
      buildResult({ testName: 'tryptase ' }),
      buildResult(),
    ];

    expect(listLatestResults([oldest, previousResult, result])).toEqual([{ result, previousResult }]);
  });

  it('does not compare a reaction sample with a baseline sample', () => {
    const results = [buildResult({ sampleContext: 'baseline' }), buildResult({ sampleContext: 'reaction' })];

    expect(listLatestResults(results).map(({ previousResult }) => previousResult)).toEqual([null, null]);
  });

  it('puts a marked sample before a newer unmarked one', () => {
    const baseline = buildResult({ sampleContext: 'baseline', takenOn: '2026-11-01' });

    expect(listLatestResults([baseline, buildResult({ testName: 'Platelets' })])[0]?.result).toBe(baseline);
  });
});
