import type { ObservationDraft } from '../../domain/observations/observationForm';
import { SingletonTable } from '../db/SingletonTable';

export const observationDraftTable = new SingletonTable<ObservationDraft>('observationDraft');
