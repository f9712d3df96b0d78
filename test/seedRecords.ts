import { appointmentTable } from '../src/data/repositories/appointmentRepository';
import { attachmentTable } from '../src/data/repositories/attachmentRepository';
import { doctorTable } from '../src/data/repositories/doctorRepository';
import { documentTable } from '../src/data/repositories/documentRepository';
import { doseRecordTable } from '../src/data/repositories/doseRecordRepository';
import { frequentSymptomTable } from '../src/data/repositories/frequentSymptomRepository';
import { observationTable } from '../src/data/repositories/observationRepository';
import { profileTable } from '../src/data/repositories/profileRepository';
import { resultTable } from '../src/data/repositories/resultRepository';
import { writeSettings } from '../src/data/repositories/settingsRepository';
import { treatmentTable } from '../src/data/repositories/treatmentRepository';
import type { Appointment } from '../src/domain/appointments/appointment';
import type { Attachment } from '../src/domain/attachments/attachment';
import type { Doctor } from '../src/domain/doctors/doctor';
import type { MedicalDocument } from '../src/domain/documents/document';
import type { DoseRecord } from '../src/domain/doses/doseRecord';
import type { FrequentSymptom } from '../src/domain/observations/frequentSymptom';
import type { Observation } from '../src/domain/observations/observation';
import type { Profile } from '../src/domain/profile/profile';
import type { Result } from '../src/domain/results/result';
import type { Settings } from '../src/domain/settings/settings';
import type { Treatment } from '../src/domain/treatments/treatment';
import type { Services } from '../src/services/Services';
import { encodeFakeImage } from './fakes/FakeImageEncoder';

export interface SeedRecords {
  profile?: Profile;
  settings?: Partial<Settings>;
  observations?: Observation[];
  attachments?: Attachment[];
  frequentSymptoms?: FrequentSymptom[];
  doctors?: Doctor[];
  appointments?: Appointment[];
  treatments?: Treatment[];
  doseRecords?: DoseRecord[];
  documents?: MedicalDocument[];
  results?: Result[];
}

/** Stores the records, and a fake image for each attachment that has no file yet. */
export async function seedRecords({ database, fileStore }: Services, records: SeedRecords): Promise<void> {
  for (const { fileUri } of records.attachments ?? []) {
    if ((await fileStore.getSize(fileUri)) !== null) continue;
    await fileStore.writeBase64(fileUri, encodeFakeImage(2000, 1500).toString('base64'));
  }
  await database.runTransaction(async (sql) => {
    if (records.profile) await profileTable.saveValue(sql, records.profile);
    await writeSettings(sql, records.settings ?? {});
    await observationTable.saveRecords(sql, records.observations ?? []);
    await attachmentTable.saveRecords(sql, records.attachments ?? []);
    await frequentSymptomTable.saveRecords(sql, records.frequentSymptoms ?? []);
    await doctorTable.saveRecords(sql, records.doctors ?? []);
    await appointmentTable.saveRecords(sql, records.appointments ?? []);
    await treatmentTable.saveRecords(sql, records.treatments ?? []);
    await doseRecordTable.saveRecords(sql, records.doseRecords ?? []);
    await documentTable.saveRecords(sql, records.documents ?? []);
    await resultTable.saveRecords(sql, records.results ?? []);
  });
}
