import { ProgressTracker } from '../ProgressTracker';

afterEach(() => jest.restoreAllMocks());

it('reports progress and lets timers run once an interval has passed', async () => {
  const events: (number | string)[] = [];
  const clockSpy = jest.spyOn(performance, 'now').mockReturnValue(0);
  const tracker = new ProgressTracker(4, { onProgress: (fraction) => events.push(fraction) });
  setTimeout(() => events.push('timer'), 0);

  await tracker.addWork(1);
  clockSpy.mockReturnValue(1000);
  await tracker.addWork(1);

  expect(events).toEqual([0.5, 'timer']);
});
