import { millisecondsInDay } from 'date-fns/constants';
import type { Appointment } from '../appointments/appointment';
import type { DoseSources } from '../doses/dayDoses';
import { toLocalDate } from '../time/localDate';
import type { Treatment } from '../treatments/treatment';
import {
  canUseRepeatingTriggers,
  compareFireTimes,
  listDatedDoseReminders,
  listRepeatingDoseReminders,
  mergeDoseReminders,
} from './doseReminders';
import { listAppointmentReminders, listExpiryReminders } from './eventReminders';
import type { DatedReminder, Reminder } from './reminder';

/** An open-ended treatment has endless dated reminders; this many are scheduled at a time. */
const MAX_OPEN_ENDED_COUNT = 60;
/** Later reminders of an open-ended treatment use spare capacity, and never make medicines share one. */
const OPEN_ENDED_PRIORITY_MS = 30 * millisecondsInDay;
const REFRESH_LEAD_MS = millisecondsInDay;

export interface PlanInput extends DoseSources {
  appointments: readonly Appointment[];
  currentTime: Date;
  /** The number of notifications that the platform keeps pending. */
  maxPendingCount: number;
}

interface Selection {
  repeating: Reminder[];
  /** Soonest first. */
  dated: DatedReminder[];
  /** Reminders that wait for a later run. Includes the soonest one, if there is any. */
  deferred: DatedReminder[];
}

function listCandidates(input: PlanInput, repeatingTreatments: readonly Treatment[]): Selection {
  const { treatments, appointments, currentTime, maxPendingCount } = input;
  const dated = [
    ...appointments.flatMap(listAppointmentReminders),
    ...treatments.flatMap(listExpiryReminders),
  ].filter(({ trigger }) => trigger.date > currentTime);
  const deferred: DatedReminder[] = [];

  for (const treatment of treatments) {
    if (repeatingTreatments.includes(treatment)) continue;
    const maxCount = treatment.endDate === null ? MAX_OPEN_ENDED_COUNT : maxPendingCount;
    const reminders = listDatedDoseReminders(treatment, input, maxCount + 1);
    dated.push(...reminders.slice(0, maxCount));
    deferred.push(...reminders.slice(maxCount));
  }
  const repeating = repeatingTreatments.flatMap(listRepeatingDoseReminders);
  return { repeating, dated: dated.sort(compareFireTimes), deferred };
}

function hasPriority({ subject, trigger }: DatedReminder, currentTime: Date): boolean {
  const isOpenEnded = subject.type === 'dose' && subject.treatments.some(({ endDate }) => endDate === null);
  return !isOpenEnded || trigger.date.getTime() - currentTime.getTime() <= OPEN_ENDED_PRIORITY_MS;
}

function countNotifications({ repeating, dated, deferred }: Selection): number {
  return repeating.length + dated.length + (deferred.length > 0 ? 1 : 0);
}

function mergeWhenOverLimit(candidates: Selection, { currentTime, maxPendingCount }: PlanInput): Selection {
  const { repeating, dated, deferred } = candidates;
  const priorityReminders = dated.filter((reminder) => hasPriority(reminder, currentTime));
  if (countNotifications({ ...candidates, dated: priorityReminders }) <= maxPendingCount) return candidates;
  return { repeating: mergeDoseReminders(repeating), dated: mergeDoseReminders(dated), deferred };
}

function deferWhenOverLimit(candidates: Selection, { maxPendingCount }: PlanInput): Selection {
  if (countNotifications(candidates) <= maxPendingCount) return candidates;
  const { repeating, dated, deferred } = candidates;
  const datedCount = Math.max(maxPendingCount - repeating.length - 1, 0);
  return {
    repeating,
    dated: dated.slice(0, datedCount),
    deferred: [...deferred, ...dated.slice(datedCount)],
  };
}

function selectReminders(input: PlanInput, repeatingTreatments: readonly Treatment[]): Selection {
  return deferWhenOverLimit(mergeWhenOverLimit(listCandidates(input, repeatingTreatments), input), input);
}

function getFirstFireTimeMs(reminders: readonly DatedReminder[]): number {
  return Math.min(...reminders.map(({ trigger }) => trigger.date.getTime()));
}

/** A deferred reminder gets its turn only after a dated one has fired and freed a slot. */
function isSchedulable(selection: Selection, maxPendingCount: number): boolean {
  const { dated, deferred } = selection;
  if (countNotifications(selection) > maxPendingCount) return false;
  return deferred.length === 0 || getFirstFireTimeMs(dated) < getFirstFireTimeMs(deferred);
}

/** Fires a day before the first deferred reminder, but not before a slot is free for it. */
function createRefreshReminder({ dated, deferred }: Selection): DatedReminder {
  const fireTimeMs = Math.max(getFirstFireTimeMs(deferred) - REFRESH_LEAD_MS, getFirstFireTimeMs(dated));
  return {
    identifier: 'refresh',
    trigger: { type: 'date', date: new Date(fireTimeMs) },
    subject: { type: 'refresh' },
  };
}

/**
 * Plans every notification, within `maxPendingCount`. Over the limit, medicines due in the same minute
 * share a notification; then the furthest dated ones are deferred, and a refresh reminder precedes them.
 * If repeating triggers alone leave no room, every treatment gets dated reminders instead.
 */
export function planReminders(input: PlanInput): Reminder[] {
  const today = toLocalDate(input.currentTime);
  const repeatingTreatments = input.treatments.filter((treatment) =>
    canUseRepeatingTriggers(treatment, today),
  );
  const preferredSelection = selectReminders(input, repeatingTreatments);
  const selection = isSchedulable(preferredSelection, input.maxPendingCount)
    ? preferredSelection
    : selectReminders(input, []);

  const { repeating, dated, deferred } = selection;
  return [...repeating, ...dated, ...(deferred.length > 0 ? [createRefreshReminder(selection)] : [])];
}
