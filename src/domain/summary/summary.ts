import type { DoseRecord } from '../doses/doseRecord';
import type { Observation } from '../observations/observation';
import { MIN_SEVERE_SEVERITY } from '../observations/severity';
import { compareSortKeys } from '../text/compareText';
import { listDates, type DateRange, type LocalDate } from '../time/localDate';
import { getRecordedDate } from '../time/timestamp';
import type { Treatment } from '../treatments/treatment';
import { countLabelDays, type LabelCount } from './countLabelDays';
import { listMedicineChanges, type MedicineChange } from './medicineChanges';

export interface SummaryRecords {
  /** The observations of the range, oldest first. */
  observations: readonly Observation[];
  doseRecords: readonly DoseRecord[];
  /** The treatments that start, run or stop in the range, and those of `doseRecords`. */
  treatments: readonly Treatment[];
}

/** A null value is unknown: it never means that the day was free of symptoms. */
export interface DaySummary {
  date: LocalDate;
  entryCount: number;
  highestSeverity: number | null;
  lowestMood: number | null;
}

export interface DoseCount {
  treatment: Treatment;
  takenCount: number;
  skippedCount: number;
}

export interface Summary {
  range: DateRange;
  /** One element for each day of the range. */
  days: DaySummary[];
  entryCount: number;
  entryDayCount: number;
  severeDayCount: number;
  highestSeverity: number | null;
  /** Most days first. */
  symptoms: LabelCount[];
  triggers: LabelCount[];
  /** The observations that have a serious event, oldest first. */
  seriousObservations: Observation[];
  /** The taken doses of rescue medicines, oldest first. */
  rescueDoses: DoseRecord[];
  /** The treatments that have a dose record in the range. */
  doseCounts: DoseCount[];
  /** Oldest first. */
  medicineChanges: MedicineChange[];
}

/** Returns the result of `select` (`Math.min` or `Math.max`) over the known values, or null without any. */
export function selectKnownValue(
  select: (first: number, second: number) => number,
  values: readonly (number | null)[],
): number | null {
  const knownValues = values.filter((value) => value !== null);
  return knownValues.length === 0 ? null : knownValues.reduce((first, second) => select(first, second));
}

function summarizeDays(range: DateRange, observations: readonly Observation[]): DaySummary[] {
  const daysByDate = new Map<LocalDate, DaySummary>(
    listDates(range).map((date) => [date, { date, entryCount: 0, highestSeverity: null, lowestMood: null }]),
  );
  for (const { occurredAt, severity, mood } of observations) {
    const day = daysByDate.get(getRecordedDate(occurredAt));
    if (!day) continue;
    day.entryCount += 1;
    day.highestSeverity = selectKnownValue(Math.max, [day.highestSeverity, severity]);
    day.lowestMood = selectKnownValue(Math.min, [day.lowestMood, mood]);
  }
  return [...daysByDate.values()];
}

function countDoses({ treatments, doseRecords }: SummaryRecords): DoseCount[] {
  const countsById = new Map<string, DoseCount>(
    treatments.map((treatment) => [treatment.id, { treatment, takenCount: 0, skippedCount: 0 }]),
  );
  for (const { treatmentId, status } of doseRecords) {
    const doseCount = countsById.get(treatmentId);
    if (doseCount) doseCount[status === 'taken' ? 'takenCount' : 'skippedCount'] += 1;
  }
  return [...countsById.values()].filter(({ takenCount, skippedCount }) => takenCount + skippedCount > 0);
}

function listRescueDoses({ treatments, doseRecords }: SummaryRecords): DoseRecord[] {
  const getTime = ({ takenAt, scheduledFor }: DoseRecord): string => takenAt ?? scheduledFor ?? '';
  const rescueIds = new Set(treatments.filter(({ isRescue }) => isRescue).map(({ id }) => id));
  return doseRecords
    .filter(({ treatmentId, status }) => status === 'taken' && rescueIds.has(treatmentId))
    .sort((first, second) => compareSortKeys(getTime(first), getTime(second)));
}

/** The one calculation behind Trends, the appointment summary and the report. */
export function calculateSummary(range: DateRange, records: SummaryRecords): Summary {
  const { observations, treatments } = records;
  const days = summarizeDays(range, observations);
  const severities = days.map(({ highestSeverity }) => highestSeverity);
  return {
    range,
    days,
    entryCount: observations.length,
    entryDayCount: days.filter(({ entryCount }) => entryCount > 0).length,
    severeDayCount: severities.filter((value) => value !== null && value >= MIN_SEVERE_SEVERITY).length,
    highestSeverity: selectKnownValue(Math.max, severities),
    symptoms: countLabelDays(observations, 'symptoms'),
    triggers: countLabelDays(observations, 'triggers'),
    seriousObservations: observations.filter(({ seriousEvents }) => seriousEvents.length > 0),
    rescueDoses: listRescueDoses(records),
    doseCounts: countDoses(records),
    medicineChanges: listMedicineChanges(range, treatments),
  };
}
