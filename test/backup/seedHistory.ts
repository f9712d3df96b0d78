import { randomBytes } from 'node:crypto';
import type { Services } from '../../src/services/Services';
import {
  buildAppointment,
  buildAttachment,
  buildDoctor,
  buildDocument,
  buildDoseRecord,
  buildFrequentSymptom,
  buildObservation,
  buildProfile,
  buildResult,
  buildTreatment,
} from '../builders';
import { openTestServices, type TestServices } from '../createTestDevice';
import { seedRecords, type SeedRecords } from '../seedRecords';

/** One record of each type, with every kind of reference, a photo and a PDF. */
export function buildHistory() {
  const photo = buildAttachment();
  const pdf = buildAttachment({
    ownerType: 'document',
    mimeType: 'application/pdf',
    width: null,
    height: null,
  });
  const observation = buildObservation({ id: photo.ownerId, severity: 6, attachmentIds: [photo.id] });
  const document = buildDocument({ id: pdf.ownerId, attachmentId: pdf.id });
  const doctor = buildDoctor();
  const treatment = buildTreatment({ reminderTimes: ['08:00', '20:00'] });
  return {
    profile: buildProfile({ fullName: 'Alex Example', allergies: ['Wasp venom'] }),
    settings: { theme: 'dark' },
    observations: [observation],
    attachments: [photo, pdf],
    frequentSymptoms: [buildFrequentSymptom()],
    doctors: [doctor],
    appointments: [buildAppointment({ doctorId: doctor.id })],
    treatments: [treatment],
    doseRecords: [buildDoseRecord({ treatmentId: treatment.id, observationId: observation.id })],
    documents: [document],
    results: [buildResult({ documentId: document.id })],
  } satisfies SeedRecords;
}

export async function openSeededServices(records: SeedRecords = buildHistory()): Promise<TestServices> {
  const services = await openTestServices();
  await seedRecords(services, records);
  return services;
}

/** Adds `photoCount` observations, each with a photo of `sizeBytes` random bytes. */
export async function seedPhotos(services: Services, photoCount: number, sizeBytes: number): Promise<void> {
  const attachments = Array.from({ length: photoCount }, () => buildAttachment({ sizeBytes }));
  for (const { fileUri } of attachments) {
    const writer = await services.fileStore.openWriter(fileUri);
    await writer.writeChunk(randomBytes(sizeBytes));
    await writer.close();
  }
  const observations = attachments.map(({ id, ownerId }) =>
    buildObservation({ id: ownerId, attachmentIds: [id] }),
  );
  await seedRecords(services, { observations, attachments });
}
