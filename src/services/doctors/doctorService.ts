import { doctorTable } from '../../data/repositories/doctorRepository';
import { doctorSchema, type Doctor } from '../../domain/doctors/doctor';
import type { DoctorFields } from '../../domain/doctors/doctorForm';
import { compareLabels } from '../../domain/text/compareText';
import { toSearchText } from '../../domain/text/searchText';
import { createId } from '../createId';
import type { Services } from '../Services';

export interface SaveDoctorInput {
  /** Absent for a new doctor. */
  doctorId?: string;
  fields: DoctorFields;
}

/** Sorts by name in JavaScript, because SQLite's collations fold ASCII only. */
export async function listDoctors({ database }: Services): Promise<Doctor[]> {
  const doctors = await database.runRead((sql) => doctorTable.selectRecords(sql));
  return doctors.sort((first, second) => compareLabels(toSearchText(first.name), toSearchText(second.name)));
}

export function findDoctor({ database }: Services, doctorId: string): Promise<Doctor | null> {
  return database.runRead((sql) => doctorTable.findRecord(sql, doctorId));
}

export async function saveDoctor(
  { database }: Services,
  { doctorId = createId(), fields }: SaveDoctorInput,
): Promise<Doctor> {
  const doctor = doctorSchema.validateSync({ id: doctorId, ...fields });
  await database.runTransaction((sql) => doctorTable.saveRecord(sql, doctor));
  return doctor;
}

/** The doctor's appointments stay, and keep their `doctorId`. */
export function deleteDoctor({ database }: Services, doctorId: string): Promise<void> {
  return database.runTransaction((sql) => doctorTable.deleteRecord(sql, doctorId));
}
