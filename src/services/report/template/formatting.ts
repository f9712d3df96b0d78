import type { DoseRecord } from '../../../domain/doses/doseRecord';
import type { Observation } from '../../../domain/observations/observation';
import type { Result } from '../../../domain/results/result';
import { getRecordedDate, getRecordedTime, type Timestamp } from '../../../domain/time/timestamp';
import { formatDateRange } from '../../../i18n/formatDateRange';
import { formatTreatmentTitle } from '../../../i18n/formatTreatment';
import type { ReportContext } from './ReportContext';

export function formatRange(context: ReportContext): string {
  return formatDateRange(context, context.content.range);
}

export function formatBirthDate({ labels, formatDate, content: { profile } }: ReportContext): string {
  return profile?.birthDate ? labels.born(formatDate(profile.birthDate)) : '';
}

/** Returns the day and time at which the moment was lived, whatever the device's zone is now. */
export function formatRecordedTime({ formatDate, formatTime }: ReportContext, timestamp: Timestamp): string {
  return `${formatDate(getRecordedDate(timestamp))}, ${formatTime(getRecordedTime(timestamp))}`;
}

export function formatSeriousEvents({ text }: ReportContext, { seriousEvents }: Observation): string {
  return seriousEvents.map((event) => text.journal.seriousEvents[event]).join(', ');
}

export function formatSampleContext({ text }: ReportContext, { sampleContext }: Result): string {
  return sampleContext ? text.results.sampleContexts[sampleContext] : '';
}

/** Returns the medicine with the amount of this record, which may differ from the treatment's dose. */
export function formatDoseRecord(
  context: ReportContext,
  { treatmentId, amount, doseUnit }: DoseRecord,
): string {
  const name = context.content.treatments.find(({ id }) => id === treatmentId)?.name ?? '';
  return formatTreatmentTitle(context, { name, dose: amount, doseUnit });
}

/** Returns the medicines recorded as taken for an observation. */
export function formatLinkedDoses(context: ReportContext, { id }: Observation): string {
  return (context.dosesByObservationId.get(id) ?? [])
    .map((dose) => formatDoseRecord(context, dose))
    .join(', ');
}
