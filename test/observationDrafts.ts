import {
  createFormValues,
  type ObservationDraft,
  type ObservationFormValues,
} from '../src/domain/observations/observationForm';
import { storePickedPhoto } from '../src/services/attachments/storePhoto';
import type { Attachment } from '../src/domain/attachments/attachment';
import type { TestServices } from './createTestDevice';

export const DRAFT_OBSERVATION_ID = 'draft-observation';

export function buildDraft(overrides: Partial<ObservationFormValues> = {}): ObservationDraft {
  const values = createFormValues('2027-01-10T14:05:00+01:00', ['Flushing']);
  return { observationId: DRAFT_OBSERVATION_ID, values: { ...values, ...overrides } };
}

/** Stores a 4000 × 3000 photo, whose file is pending until a draft or an observation takes it. */
export function storeTestPhoto(services: TestServices): Promise<Attachment> {
  const [sourceUri = ''] = services.photoSource.offerPhotos();
  return storePickedPhoto(services, { sourceUri, ownerType: 'observation', ownerId: DRAFT_OBSERVATION_ID });
}
