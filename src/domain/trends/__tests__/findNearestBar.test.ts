import type { ChartBar } from '../../charts/dailyChart';
import { findNearestBar } from '../findNearestBar';

function buildBar(x: number): ChartBar {
  return {
    x,
    y: 0,
    width: 10,
    height: 20,
    value: 2,
    range: { startDate: '2027-01-10', endDate: '2027-01-10' },
  };
}

describe('findNearestBar', () => {
  it.each([
    { x: -50, expectedX: 0 },
    { x: 54, expectedX: 0 },
    { x: 56, expectedX: 100 },
    { x: 500, expectedX: 100 },
  ])('returns the bar at $expectedX for x = $x', ({ x, expectedX }) => {
    expect(findNearestBar([buildBar(0), buildBar(100)], x)?.x).toBe(expectedX);
  });

  it('returns undefined without bars', () => {
    expect(findNearestBar([], 10)).toBeUndefined();
  });
});
