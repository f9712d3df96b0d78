import { splitDuration } from '../domain/observations/duration';
import type { ObservationContent } from '../domain/observations/observationForm';
import { getSeverityBand } from '../domain/observations/severity';
import { truncateText } from '../domain/text/truncateText';
import type { Localization } from './createLocalization';

/** Returns a text such as "1 h 30 min". */
export function formatDuration({ text }: Localization, durationMinutes: number): string {
  const { hours, minutes } = splitDuration(durationMinutes);
  if (hours === 0) return text.journal.minuteCount(minutes);
  const hourText = text.journal.hourCount(hours);
  return minutes === 0 ? hourText : `${hourText} ${text.journal.minuteCount(minutes)}`;
}

const MAX_PREVIEW_LENGTH = 120;

export function formatNotesPreview(notes: string): string {
  return truncateText(notes.trim().replace(/\s+/g, ' '), MAX_PREVIEW_LENGTH);
}

/** Names an observation by its symptoms, or else by its notes, mood or severity. */
export function formatObservationTitle({ text }: Localization, observation: ObservationContent): string {
  const { symptoms, notes, mood, severity } = observation;
  if (symptoms.length > 0) return symptoms.join(', ');
  if (notes.trim() !== '') return formatNotesPreview(notes);
  if (mood !== null) return text.journal.moodValue(text.common.moodLabel(mood));
  return severity === null ? text.journal.observation : text.common.severityBands[getSeverityBand(severity)];
}
