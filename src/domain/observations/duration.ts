export const MINUTES_PER_HOUR = 60;

/** The two inputs of a duration, as typed. */
export interface DurationText {
  hours: string;
  minutes: string;
}

export function splitDuration(durationMinutes: number): { hours: number; minutes: number } {
  return {
    hours: Math.floor(durationMinutes / MINUTES_PER_HOUR),
    minutes: durationMinutes % MINUTES_PER_HOUR,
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

/** Returns 0 for blank `text`, and NaN unless it is a number with at most two decimals. */
function parseHundredths(text: string): number {
  const numberText = text.trim().replace(',', '.');
  return /^\d{0,6}(\.\d{1,2})?$/.test(numberText) ? Math.round(Number(numberText) * 100) : NaN;
}

/** Returns the total in minutes, null when both inputs are blank, and `invalid` unless it is whole. */
export function parseDuration({ hours, minutes }: DurationText): number | null | 'invalid' {
  if (hours.trim() === '' && minutes.trim() === '') return null;
  const durationMinutes = (parseHundredths(hours) * MINUTES_PER_HOUR + parseHundredths(minutes)) / 100;
  return Number.isInteger(durationMinutes) ? durationMinutes : 'invalid';
}
