import type { ChartBar } from '../charts/dailyChart';

/** Returns the bar whose centre is closest to `x`, or undefined when `bars` is empty. */
export function findNearestBar(bars: readonly ChartBar[], x: number): ChartBar | undefined {
  const getDistance = (bar: ChartBar): number => Math.abs(bar.x + bar.width / 2 - x);
  return [...bars].sort((first, second) => getDistance(first) - getDistance(second))[0];
}
