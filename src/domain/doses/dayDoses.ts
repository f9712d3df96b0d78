import { compareLabels, compareSortKeys } from '../text/compareText';
import {
  splitLocalDateTime,
  toInstant,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
} from '../time/localDate';
import { findNextDoseDate } from '../treatments/doseDates';
import { groupTreatmentChains } from '../treatments/succession';
import { listDoseTimes, type Treatment } from '../treatments/treatment';
import { getDoseDate, getDoseDateTime, type DoseRecord } from './doseRecord';

/** The time in `scheduledFor` of a treatment that has no reminder time. */
const UNTIMED_DOSE_TIME = '00:00';

export interface DoseSources {
  treatments: readonly Treatment[];
  doseRecords: readonly DoseRecord[];
}

export interface ScheduledDose {
  treatment: Treatment;
  date: LocalDate;
  /** Null for a dose that is due at any time of the day. */
  time: LocalTime | null;
  record: DoseRecord | null;
}

export interface RecordedDose {
  treatment: Treatment;
  record: DoseRecord;
}

export interface DayDoses {
  scheduledDoses: ScheduledDose[];
  /** As-needed doses, and records that the schedule no longer has a dose for. */
  extraDoses: RecordedDose[];
}

export function getScheduledFor({ date, time }: Pick<ScheduledDose, 'date' | 'time'>): LocalDateTime {
  return `${date}T${time ?? UNTIMED_DOSE_TIME}`;
}

export function getDueTime({ date, time }: Pick<ScheduledDose, 'date' | 'time'>): Date {
  return toInstant(date, time ?? UNTIMED_DOSE_TIME);
}

function toMinuteOfDay(dateTime: LocalDateTime): number {
  return Number(dateTime.slice(11, 13)) * 60 + Number(dateTime.slice(14, 16));
}

function findNearestDose(doses: ScheduledDose[], scheduledFor: LocalDateTime): ScheduledDose | undefined {
  const measureGap = (dose: ScheduledDose): number =>
    Math.abs(toMinuteOfDay(getScheduledFor(dose)) - toMinuteOfDay(scheduledFor));
  return [...doses].sort((first, second) => measureGap(first) - measureGap(second))[0];
}

function listChains({ treatments }: DoseSources, date: LocalDate): Treatment[][] {
  return groupTreatmentChains(
    treatments.filter(({ startDate, endDate }) => startDate <= date && (endDate ?? date) >= date),
  );
}

/**
 * A record made before a dose change counts for the successor. One whose time was edited away counts for
 * the nearest open dose, so that a day never asks for more doses than its schedule has.
 */
function listChainDoses(chain: Treatment[], { doseRecords }: DoseSources, date: LocalDate): ScheduledDose[] {
  const treatment = chain.find((member) => findNextDoseDate(member, date) === date);
  if (treatment === undefined) return [];
  const records = doseRecords.filter(
    ({ treatmentId, scheduledFor }) =>
      scheduledFor?.startsWith(date) && chain.some(({ id }) => id === treatmentId),
  );

  const times = listDoseTimes(treatment);
  const doses = (times.length > 0 ? times : [null]).map((time): ScheduledDose => {
    const record = records.find(({ scheduledFor }) => scheduledFor === getScheduledFor({ date, time }));
    return { treatment, date, time, record: record ?? null };
  });
  for (const record of records) {
    if (doses.some((dose) => dose.record?.scheduledFor === record.scheduledFor)) continue;
    const openDoses = doses.filter((dose) => dose.record === null);
    const nearestDose = findNearestDose(openDoses, getDoseDateTime(record));
    if (nearestDose) nearestDose.record = record;
  }
  return doses;
}

/** Returns the doses that the schedules have on `date`, by time and then by name. */
export function listScheduledDoses(sources: DoseSources, date: LocalDate): ScheduledDose[] {
  return listChains(sources, date)
    .flatMap((chain) => listChainDoses(chain, sources, date))
    .sort(
      (first, second) =>
        compareSortKeys(getScheduledFor(first), getScheduledFor(second)) ||
        compareLabels(first.treatment.name, second.treatment.name),
    );
}

/** Finds what became of the dose of `treatmentId` at `scheduledFor` after edits and dose changes. */
export function findScheduledDose(
  sources: DoseSources,
  treatmentId: string,
  scheduledFor: LocalDateTime,
): ScheduledDose | undefined {
  const { date } = splitLocalDateTime(scheduledFor);
  const chain = listChains(sources, date).find((members) => members.some(({ id }) => id === treatmentId));
  const doses = listChainDoses(chain ?? [], sources, date);
  return (
    doses.find(({ record }) => record?.scheduledFor === scheduledFor) ?? findNearestDose(doses, scheduledFor)
  );
}

/** Pairs each record with its treatment, oldest first. */
export function listRecordedDoses({ treatments, doseRecords }: DoseSources): RecordedDose[] {
  return [...doseRecords]
    .sort((first, second) => compareSortKeys(getDoseDateTime(first), getDoseDateTime(second)))
    .flatMap((record) => {
      const treatment = treatments.find(({ id }) => id === record.treatmentId);
      return treatment ? [{ treatment, record }] : [];
    });
}

export function getDayDoses(sources: DoseSources, date: LocalDate): DayDoses {
  const scheduledDoses = listScheduledDoses(sources, date);
  const extraDoses = listRecordedDoses(sources).filter(
    ({ record }) => getDoseDate(record) === date && !scheduledDoses.some((dose) => dose.record === record),
  );
  return { scheduledDoses, extraDoses };
}
