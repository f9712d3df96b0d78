import {
  LANGUAGES,
  THEME_PREFERENCES,
  type Language,
  type ThemePreference,
} from '../../src/domain/settings/settings';
import { isLocalDate, isLocalTime, type LocalDate, type LocalTime } from '../../src/domain/time/localDate';
import {
  DATA_SET_NAMES,
  FAILURE_NAMES,
  LOCKED_SCENARIO_NAME,
  type DataSetName,
  type FailureName,
} from './scenarioNames';

const SCENARIO_NAMES = [...DATA_SET_NAMES, ...FAILURE_NAMES, LOCKED_SCENARIO_NAME];
const FONT_SCALES = ['1', '1.3', '1.5', '2'];
const DEFAULT_OBSERVATION_COUNT = 50_000;

export interface PreviewOptions {
  /** False for every scenario, so that none touches the data stored without one. */
  isPersistent: boolean;
  dataSetName: DataSetName;
  failureNames: FailureName[];
  isLocked: boolean;
  /** The size of the `large` data set. */
  observationCount: number;
  theme?: ThemePreference;
  language?: Language;
  /** The system's text size; 1 by default. */
  fontScale: number;
  /** The time of day at which the app's clock starts. */
  time?: LocalTime;
  /** The day of `time`; today by default. */
  date?: LocalDate;
}

export function parseChoice<Choice extends string>(
  name: string,
  value: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find((candidate) => candidate === value);
  if (choice === undefined)
    throw new Error(`${name} must be one of ${choices.join(', ')}, received ${value}`);
  return choice;
}

function parseCount(value: string): number {
  if (!/^[1-9]\d*$/.test(value)) throw new Error(`count must be a positive integer, received ${value}`);
  return Number(value);
}

function parseDate(value: string): LocalDate {
  if (!isLocalDate(value)) throw new Error(`date must have the form YYYY-MM-DD, received ${value}`);
  return value;
}

function parseTime(value: string): LocalTime {
  if (!isLocalTime(value)) throw new Error(`time must have the form HH:mm, received ${value}`);
  return value;
}

export function parsePreviewOptions(query: string): PreviewOptions {
  const { scenario, count, theme, language, fontScale, time, date } = Object.fromEntries(
    new URLSearchParams(query),
  );
  const names = scenario
    ? scenario.split(',').map((name) => parseChoice('scenario', name, SCENARIO_NAMES))
    : [];
  return {
    isPersistent: names.length === 0,
    dataSetName: DATA_SET_NAMES.find((name) => names.includes(name)) ?? 'empty',
    failureNames: FAILURE_NAMES.filter((name) => names.includes(name)),
    isLocked: names.includes(LOCKED_SCENARIO_NAME),
    observationCount: count ? parseCount(count) : DEFAULT_OBSERVATION_COUNT,
    theme: theme ? parseChoice('theme', theme, THEME_PREFERENCES) : undefined,
    language: language ? parseChoice('language', language, LANGUAGES) : undefined,
    fontScale: fontScale ? Number(parseChoice('fontScale', fontScale, FONT_SCALES)) : 1,
    time: time ? parseTime(time) : undefined,
    date: date ? parseDate(date) : undefined,
  };
}
