import type { Attachment } from '../attachments/attachment';
import { deduplicateLabels } from '../text/labels';
import type { Timestamp } from '../time/timestamp';
import { parseDuration, toDurationText, type DurationText } from './duration';
import { hasDetail, MAX_NOTES_LENGTH, type Observation, type SeriousEvent } from './observation';
import { isTooFarInFuture } from './occurrenceTime';

/** The picked labels, and the text still in the input, which counts as one more. */
export interface LabelSelection {
  labels: string[];
  inputText: string;
}

export interface ObservationFormValues {
  occurredAt: Timestamp;
  symptoms: LabelSelection;
  severity: number | null;
  mood: number | null;
  photos: Attachment[];
  notes: string;
  triggers: LabelSelection;
  duration: DurationText;
  seriousEvents: SeriousEvent[];
  /** The medicines taken for this observation. */
  treatmentIds: string[];
}

/** The editor's content. `observationId` is chosen before the first save, so saving twice writes one record. */
export interface ObservationDraft {
  observationId: string;
  values: ObservationFormValues;
}

export type ObservationContent = Omit<Observation, 'id' | 'createdAt' | 'updatedAt'>;

export type ObservationProblem = 'missingDetail' | 'futureTime' | 'notesTooLong' | 'invalidDuration';

export function createFormValues(occurredAt: Timestamp, symptoms: string[] = []): ObservationFormValues {
  return {
    occurredAt,
    symptoms: { labels: symptoms, inputText: '' },
    severity: null,
    mood: null,
    photos: [],
    notes: '',
    triggers: { labels: [], inputText: '' },
    duration: toDurationText(null),
    seriousEvents: [],
    treatmentIds: [],
  };
}

export function toFormValues(
  observation: Observation,
  photos: Attachment[],
  treatmentIds: string[],
): ObservationFormValues {
  return {
    ...createFormValues(observation.occurredAt, observation.symptoms),
    severity: observation.severity,
    mood: observation.mood,
    photos,
    notes: observation.notes,
    triggers: { labels: observation.triggers, inputText: '' },
    duration: toDurationText(observation.durationMinutes),
    seriousEvents: observation.seriousEvents,
    treatmentIds,
  };
}

export function listSelectedLabels({ labels, inputText }: LabelSelection): string[] {
  return deduplicateLabels([...labels, inputText]);
}

/** An invalid duration becomes null; `findObservationProblem` reports it. */
export function toObservationContent(values: ObservationFormValues): ObservationContent {
  const durationMinutes = parseDuration(values.duration);
  return {
    occurredAt: values.occurredAt,
    symptoms: listSelectedLabels(values.symptoms),
    severity: values.severity,
    mood: values.mood,
    notes: values.notes.trim(),
    triggers: listSelectedLabels(values.triggers),
    durationMinutes: durationMinutes === 'invalid' ? null : durationMinutes,
    seriousEvents: values.seriousEvents,
    attachmentIds: values.photos.map(({ id }) => id),
  };
}

export function areNotesTooLong(notes: string): boolean {
  return notes.trim().length > MAX_NOTES_LENGTH;
}

/** Returns the first reason that `values` cannot be saved. */
export function findObservationProblem(
  values: ObservationFormValues,
  currentTime: Date,
): ObservationProblem | null {
  if (!hasDetail(toObservationContent(values))) return 'missingDetail';
  if (isTooFarInFuture(values.occurredAt, currentTime)) return 'futureTime';
  if (areNotesTooLong(values.notes)) return 'notesTooLong';
  return parseDuration(values.duration) === 'invalid' ? 'invalidDuration' : null;
}

/** True when `values` hold nothing but a time. */
export function isFormBlank(values: ObservationFormValues): boolean {
  const content = toObservationContent(values);
  const lists = [content.attachmentIds, content.triggers, content.seriousEvents, values.treatmentIds];
  return (
    !hasDetail(content) &&
    parseDuration(values.duration) === null &&
    lists.every(({ length }) => length === 0)
  );
}
