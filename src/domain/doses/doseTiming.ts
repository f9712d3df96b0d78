import { millisecondsInHour } from 'date-fns/constants';
import { shiftDate, toLocalDate, type LocalDate } from '../time/localDate';
import { getRecordedDate, toTimestamp, type Timestamp } from '../time/timestamp';
import { findNextDoseDate } from '../treatments/doseDates';
import type { Treatment } from '../treatments/treatment';
import { getDueTime, listScheduledDoses, type DoseSources, type ScheduledDose } from './dayDoses';

/** How long a dose from the evening before is still offered after its time. */
const LAST_NIGHT_WINDOW_MS = 8 * millisecondsInHour;
/** How long an open dose stays the next one after its time. */
const NEXT_DOSE_WINDOW_MS = 2 * millisecondsInHour;

type DoseTime = Pick<ScheduledDose, 'date' | 'time'>;

function isDueSince(dose: DoseTime, currentTime: Date, windowMs: number): boolean {
  return getDueTime(dose).getTime() >= currentTime.getTime() - windowMs;
}

/** Returns the `takenAt` of a dose ticked at `currentTime`: null when an earlier day is being corrected. */
export function getTakenAt(dose: DoseTime, currentTime: Date): Timestamp | null {
  const isRecent =
    dose.date >= toLocalDate(currentTime) || isDueSince(dose, currentTime, LAST_NIGHT_WINDOW_MS);
  return isRecent ? toTimestamp(currentTime) : null;
}

/** Returns yesterday's late doses, except those taken before midnight. */
export function listLastNightDoses(sources: DoseSources, currentTime: Date): ScheduledDose[] {
  const yesterday = shiftDate(toLocalDate(currentTime), -1);
  return listScheduledDoses(sources, yesterday).filter((dose) => {
    const takenAt = dose.record?.takenAt;
    const isTakenBeforeMidnight = takenAt ? getRecordedDate(takenAt) <= yesterday : false;
    return !isTakenBeforeMidnight && isDueSince(dose, currentTime, LAST_NIGHT_WINDOW_MS);
  });
}

/** Returns the first open dose that is due soon or was due recently. One without a time is due all day. */
export function findNextDose(sources: DoseSources, currentTime: Date): ScheduledDose | null {
  const today = toLocalDate(currentTime);
  const [nextDate] = sources.treatments
    .flatMap((treatment) => findNextDoseDate(treatment, shiftDate(today, 1)) ?? [])
    .sort();
  const openDoses = [shiftDate(today, -1), today, ...(nextDate ? [nextDate] : [])]
    .flatMap((date) => listScheduledDoses(sources, date))
    .filter(({ record }) => record === null);
  const nextDose = openDoses.find((dose) =>
    dose.time === null ? dose.date >= today : isDueSince(dose, currentTime, NEXT_DOSE_WINDOW_MS),
  );
  return nextDose ?? null;
}

/** Returns today while one of the treatment's doses is open, and otherwise its next day with a dose. */
export function findNextOpenDoseDate(
  treatment: Treatment,
  sources: DoseSources,
  today: LocalDate,
): LocalDate | null {
  const isOpenToday = listScheduledDoses(sources, today).some(
    (dose) => dose.treatment.id === treatment.id && dose.record === null,
  );
  return isOpenToday ? today : findNextDoseDate(treatment, shiftDate(today, 1));
}
