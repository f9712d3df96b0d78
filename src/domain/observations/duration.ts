import { minutesInHour } from 'date-fns/constants';
import { parseNumber } from '../numbers/parseNumber';

/** The two inputs of a duration, as typed. */
export interface DurationText {
  hours: string;
  minutes: string;
}

export function splitDuration(durationMinutes: number): { hours: number; minutes: number } {
  return {
    hours: Math.floor(durationMinutes / minutesInHour),
    minutes: durationMinutes % minutesInHour,
  };
}

export function toDurationText(durationMinutes: number | null): DurationText {
  if (durationMinutes === null) return { hours: '', minutes: '' };
  const { hours, minutes } = splitDuration(durationMinutes);
  return {
    hours: hours > 0 ? String(hours) : '',
    minutes: minutes > 0 || hours === 0 ? String(minutes) : '',
  };
}

const MAX_INPUT_VALUE = 1_000_000;

/** Returns 0 for blank `text`, and NaN for a negative, ambiguous or unreadable one. */
function parseInput(text: string): number {
  const parsedNumber = parseNumber(text, '');
  const value = parsedNumber.type === 'valid' ? (parsedNumber.value ?? 0) : NaN;
  return value >= 0 && value <= MAX_INPUT_VALUE ? value : NaN;
}

/** Returns the total in minutes, null when both inputs are blank, and `invalid` unless it is whole. */
export function parseDuration({ hours, minutes }: DurationText): number | null | 'invalid' {
  if (hours.trim() === '' && minutes.trim() === '') return null;
  // toFixed removes the binary error of a product such as 4.1 × 60.
  const durationMinutes = Number((parseInput(hours) * minutesInHour + parseInput(minutes)).toFixed(6));
  return Number.isInteger(durationMinutes) ? durationMinutes : 'invalid';
}
