import { appointmentTable } from '../../src/data/repositories/appointmentRepository';
import { attachmentTable } from '../../src/data/repositories/attachmentRepository';
import { doctorTable } from '../../src/data/repositories/doctorRepository';
import { documentTable } from '../../src/data/repositories/documentRepository';
import { doseRecordTable } from '../../src/data/repositories/doseRecordRepository';
import { frequentSymptomTable } from '../../src/data/repositories/frequentSymptomRepository';
import { observationTable } from '../../src/data/repositories/observationRepository';
import { profileTable } from '../../src/data/repositories/profileRepository';
import { resultTable } from '../../src/data/repositories/resultRepository';
import { treatmentTable } from '../../src/data/repositories/treatmentRepository';
import type { SqlExecutor } from '../../src/platform/DatabaseDriver';
import type { SampleRecords } from './SampleRecords';

/** Saves the given record types, each before those that refer to it. */
export async function saveSampleRecords(sql: SqlExecutor, records: Partial<SampleRecords>): Promise<void> {
  if (records.profile) await profileTable.saveValue(sql, records.profile);
  await observationTable.saveRecords(sql, records.observations ?? []);
  await attachmentTable.saveRecords(sql, records.attachments ?? []);
  await frequentSymptomTable.saveRecords(sql, records.frequentSymptoms ?? []);
  await doctorTable.saveRecords(sql, records.doctors ?? []);
  await appointmentTable.saveRecords(sql, records.appointments ?? []);
  await treatmentTable.saveRecords(sql, records.treatments ?? []);
  await doseRecordTable.saveRecords(sql, records.doseRecords ?? []);
  await documentTable.saveRecords(sql, records.documents ?? []);
  await resultTable.saveRecords(sql, records.results ?? []);
}
