import type { DateRange, LocalDate } from '../../domain/time/localDate';
import { FrequentSymptomsScreen } from '../../screens/journal/FrequentSymptomsScreen';
import { JournalSearchScreen } from '../../screens/journal/JournalSearchScreen';
import { ObservationDetailScreen } from '../../screens/journal/ObservationDetailScreen';
import { ObservationEditorScreen } from '../../screens/journal/ObservationEditorScreen';
import { PhotoGalleryScreen } from '../../screens/journal/PhotoGalleryScreen';
import type { ScreenMap } from '../routes';

export type JournalRoutes = {
  ObservationEditor:
    | { observationId?: string; date?: LocalDate; symptoms?: string[]; shouldResumeDraft?: boolean }
    | undefined;
  ObservationDetail: { observationId: string };
  JournalSearch: { symptom?: string; trigger?: string; range?: DateRange } | undefined;
  PhotoGallery: { attachmentIds: string[]; initialIndex: number };
  FrequentSymptoms: undefined;
};

export const journalScreens: ScreenMap<keyof JournalRoutes> = {
  ObservationEditor: ObservationEditorScreen,
  ObservationDetail: ObservationDetailScreen,
  JournalSearch: JournalSearchScreen,
  PhotoGallery: PhotoGalleryScreen,
  FrequentSymptoms: FrequentSymptomsScreen,
};
