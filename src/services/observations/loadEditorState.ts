import { listFrequentSymptoms } from '../../data/repositories/frequentSymptomRepository';
import { listLatestObservations, observationTable } from '../../data/repositories/observationRepository';
import { profileTable } from '../../data/repositories/profileRepository';
import { readSettings } from '../../data/repositories/settingsRepository';
import {
  createFormValues,
  toFormValues,
  type ObservationDraft,
} from '../../domain/observations/observationForm';
import { getInitialOccurredAt } from '../../domain/observations/occurrenceTime';
import { deduplicateLabels } from '../../domain/text/labels';
import type { LocalDate } from '../../domain/time/localDate';
import type { SqlExecutor } from '../../platform/DatabaseDriver';
import { createId } from '../createId';
import { readObservationTreatmentIds } from '../doses/observationDoses';
import type { Services } from '../Services';
import { loadDraft } from './draftService';
import { findObservationWithPhotos } from './observationService';

const RECENT_OBSERVATION_COUNT = 100;

export interface EditorRequest {
  observationId?: string;
  date?: LocalDate;
  symptoms?: string[];
}

/** What the editor starts from. */
export interface EditorEntry extends ObservationDraft {
  /** True when an observation with `observationId` exists. */
  isSaved: boolean;
}

export interface LabelSources {
  frequentSymptoms: string[];
  shouldSuggestSymptoms: boolean;
  recentSymptoms: string[];
  profileTriggers: string[];
  recentTriggers: string[];
}

export interface EditorState {
  /** Null when the requested observation no longer exists. */
  requestedEntry: EditorEntry | null;
  pendingEntry: EditorEntry | null;
  labelSources: LabelSources;
}

async function readLabelSources(sql: SqlExecutor): Promise<LabelSources> {
  const observations = await listLatestObservations(sql, RECENT_OBSERVATION_COUNT);
  return {
    frequentSymptoms: (await listFrequentSymptoms(sql)).map(({ label }) => label),
    shouldSuggestSymptoms: (await readSettings(sql)).shouldSuggestSymptoms,
    recentSymptoms: deduplicateLabels(observations.flatMap(({ symptoms }) => symptoms)),
    profileTriggers: (await profileTable.findValue(sql))?.triggers ?? [],
    recentTriggers: deduplicateLabels(observations.flatMap(({ triggers }) => triggers)),
  };
}

async function readSavedEntry(sql: SqlExecutor, observationId: string): Promise<EditorEntry | null> {
  const saved = await findObservationWithPhotos(sql, observationId);
  if (!saved) return null;
  const treatmentIds = await readObservationTreatmentIds(sql, observationId);
  return {
    observationId,
    values: toFormValues(saved.observation, saved.photos, treatmentIds),
    isSaved: true,
  };
}

function createEntry({ date, symptoms }: EditorRequest, currentTime: Date): EditorEntry {
  const values = createFormValues(getInitialOccurredAt(currentTime, date), symptoms);
  return { observationId: createId(), values, isSaved: false };
}

export async function loadEditorState(services: Services, request: EditorRequest): Promise<EditorState> {
  const draft = await loadDraft(services);
  return services.database.runRead(async (sql) => ({
    requestedEntry: request.observationId
      ? await readSavedEntry(sql, request.observationId)
      : createEntry(request, services.clock.getCurrentTime()),
    pendingEntry: draft && {
      ...draft,
      isSaved: (await observationTable.findRecord(sql, draft.observationId)) !== null,
    },
    labelSources: await readLabelSources(sql),
  }));
}
