import { buildResult } from '../../../../test/builders';
import { calculateResultChart, listValueTicks } from '../resultChart';
import type { NumericResult } from '../resultSeries';

function buildNumericResult({ value = 12.5, ...overrides }: Partial<NumericResult> = {}): NumericResult {
  return { ...buildResult(overrides), value };
}

it.each([
  [
    [28.4, 56],
    [0, 20, 40, 60],
  ],
  [
    [-1.8, -2.7],
    [-3, -2, -1, 0],
  ],
  [
    [-1, 1.5],
    [-1, 0, 1, 2],
  ],
  [
    [0.1, 0.29],
    [0, 0.1, 0.2, 0.3],
  ],
  [
    [0, 0],
    [0, 1],
  ],
])('spans %j with the ticks %j', (values, expectedTicks) => {
  expect(listValueTicks(values)).toEqual(expectedTicks);
});

it('spaces the points by time, oldest first', () => {
  const results = ['2027-01-05', '2027-01-01', '2027-01-02'].map((takenOn) =>
    buildNumericResult({ takenOn }),
  );

  expect(calculateResultChart(results)?.points.map(({ x }) => x)).toEqual([0, 0.25, 1]);
});

it('puts the highest tick at the top', () => {
  const results = [
    buildNumericResult({ value: 60, takenOn: '2027-01-01' }),
    buildNumericResult({ value: 15 }),
  ];

  expect(calculateResultChart(results)?.points.map(({ y }) => Math.abs(y))).toEqual([0, 0.75]);
});

it('marks only reaction samples', () => {
  const results = (['baseline', 'reaction', null] as const).map((sampleContext) =>
    buildNumericResult({ sampleContext }),
  );

  expect(calculateResultChart(results)?.points.map(({ isReaction }) => isReaction)).toEqual([
    false,
    true,
    false,
  ]);
});

it('centres samples of the same instant above one date', () => {
  const chart = calculateResultChart([buildNumericResult(), buildNumericResult()]);

  expect(chart).toMatchObject({
    points: [{ x: 0.5 }, { x: 0.5 }],
    dateTicks: [{ date: '2027-01-04', x: 0.5 }],
  });
});
