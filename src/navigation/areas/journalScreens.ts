import type { DateRange, LocalDate } from '../../domain/time/localDate';
import type { ScreenMap } from '../routes';

export type JournalRoutes = {
  ObservationEditor: { observationId?: string; date?: LocalDate; symptoms?: string[] } | undefined;
  ObservationDetail: { observationId: string };
  JournalSearch: { symptom?: string; trigger?: string; range?: DateRange } | undefined;
  PhotoGallery: { attachmentIds: string[]; initialIndex: number };
  FrequentSymptoms: undefined;
};

export const journalScreens: ScreenMap<keyof JournalRoutes> = {};
