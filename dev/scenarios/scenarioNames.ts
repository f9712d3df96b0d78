export const DATA_SET_NAMES = ['empty', 'sample', 'long-text', 'large'] as const;
export type DataSetName = (typeof DATA_SET_NAMES)[number];

export const FAILURE_NAMES = [
  'no-sqlcipher',
  'failing-secure-store',
  'lost-key',
  'corrupt-database',
  'newer-database',
  'render-crash',
  'denied',
  'failing-scheduler',
  'inexact-alarms',
  'full-disk',
  'offline',
  'no-handlers',
  'slow-reads',
  'failing-reads',
] as const;
export type FailureName = (typeof FAILURE_NAMES)[number];

/** Starts the app with its lock turned on. */
export const LOCKED_SCENARIO_NAME = 'locked';

/** A window event whose `detail` names a failure to start while the app runs. */
export const FAILURE_EVENT_NAME = 'startfailure';

export const RENDER_CRASH_MESSAGE = 'Simulated error of the render-crash scenario';
