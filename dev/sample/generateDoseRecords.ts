import { addMinutes } from 'date-fns/addMinutes';
import { createUnscheduledDose, type DoseRecord } from '../../src/domain/doses/doseRecord';
import type { Observation } from '../../src/domain/observations/observation';
import {
  countDaysBetween,
  listDates,
  toInstant,
  type LocalDate,
  type LocalTime,
} from '../../src/domain/time/localDate';
import { toTimestamp } from '../../src/domain/time/timestamp';
import { WEEKDAYS } from '../../src/domain/treatments/schedule';
import { isTreatmentCurrent, type Treatment } from '../../src/domain/treatments/treatment';
import type { SampleContext } from './SampleContext';

const MAX_DELAY_MINUTES = 20;
const SKIP_PROBABILITY = 0.04;
const RESCUE_SEVERITY = 6;

function isDoseDay({ schedule }: Treatment, date: LocalDate): boolean {
  if (schedule.type === 'weekly')
    return schedule.weekdays.some((day) => day === WEEKDAYS[toInstant(date).getDay()]);
  if (schedule.type === 'interval')
    return countDaysBetween(schedule.anchorDate, date) % schedule.intervalDays === 0;
  return schedule.type === 'daily';
}

function generateScheduledDose(
  context: SampleContext,
  treatment: Treatment,
  date: LocalDate,
  time: LocalTime,
): DoseRecord[] {
  const takenAt = addMinutes(toInstant(date, time), context.random.drawInteger(0, MAX_DELAY_MINUTES));
  if (takenAt > context.currentTime) return [];

  const dose = {
    ...createUnscheduledDose(context.random.drawId(), treatment, toTimestamp(takenAt)),
    scheduledFor: `${date}T${time}`,
  };
  return [
    context.random.drawBoolean(SKIP_PROBABILITY) ? { ...dose, status: 'skipped', takenAt: null } : dose,
  ];
}

function generateRescueDoses(
  context: SampleContext,
  treatments: Treatment[],
  observation: Observation,
): DoseRecord[] {
  const [antihistamine, adrenalinePen] = treatments.filter(({ isRescue }) => isRescue);
  return [
    (observation.severity ?? 0) >= RESCUE_SEVERITY ? antihistamine : undefined,
    observation.seriousEvents.length > 0 ? adrenalinePen : undefined,
  ]
    .filter((treatment) => treatment !== undefined)
    .map((treatment) => ({
      ...createUnscheduledDose(context.random.drawId(), treatment, observation.occurredAt),
      observationId: observation.id,
    }));
}

export function generateDoseRecords(
  context: SampleContext,
  treatments: Treatment[],
  observations: Observation[],
): DoseRecord[] {
  const dates = listDates({ startDate: context.getDate(1 - context.dayCount), endDate: context.getDate(0) });
  const scheduledDoses = treatments.flatMap((treatment) =>
    dates
      .filter((date) => isTreatmentCurrent(treatment, date) && isDoseDay(treatment, date))
      .flatMap((date) =>
        treatment.reminderTimes.flatMap((time) => generateScheduledDose(context, treatment, date, time)),
      ),
  );
  const rescueDoses = observations.flatMap((observation) =>
    generateRescueDoses(context, treatments, observation),
  );
  return [...scheduledDoses, ...rescueDoses];
}
