import {
  countTreatmentDoseRecords,
  listLatestDoseRecords,
} from '../../data/repositories/doseRecordRepository';
import { listAllTreatments, treatmentTable } from '../../data/repositories/treatmentRepository';
import type { DoseRecord } from '../../domain/doses/doseRecord';
import { toLocalDate, type LocalDate } from '../../domain/time/localDate';
import { groupTreatmentChains, listDoseChangeChain } from '../../domain/treatments/succession';
import { isTreatmentCurrent, treatmentSchema, type Treatment } from '../../domain/treatments/treatment';
import type { SqlExecutor } from '../../platform/DatabaseDriver';
import { createId } from '../createId';
import type { Services } from '../Services';

export interface TreatmentDetail {
  treatment: Treatment;
  /** The treatment with its predecessors and successors, oldest first. */
  chain: Treatment[];
  /** Newest first. */
  latestDoseRecords: DoseRecord[];
  doseRecordCount: number;
}

export type DoseChange = Pick<Treatment, 'id' | 'dose' | 'doseUnit'>;

function writeTreatment(sql: SqlExecutor, treatment: Treatment): Promise<void> {
  return treatmentTable.saveRecord(sql, treatmentSchema.validateSync(treatment));
}

async function readCurrentTreatment(sql: SqlExecutor, id: string, today: LocalDate): Promise<Treatment> {
  const treatment = await treatmentTable.findRecord(sql, id);
  if (treatment === null || !isTreatmentCurrent(treatment, today)) {
    throw new Error(`treatment ${id} must be current on ${today}`);
  }
  return treatment;
}

export function loadAllTreatments({ database }: Services): Promise<Treatment[]> {
  return database.runRead(listAllTreatments);
}

export function loadTreatment({ database }: Services, id: string): Promise<Treatment | null> {
  return database.runRead((sql) => treatmentTable.findRecord(sql, id));
}

export function loadTreatmentDetail(
  { database }: Services,
  id: string,
  maxDoseCount: number,
): Promise<TreatmentDetail | null> {
  return database.runRead(async (sql) => {
    const chains = groupTreatmentChains(await listAllTreatments(sql));
    const chain = chains.find((members) => members.some((member) => member.id === id));
    const treatment = chain?.find((member) => member.id === id);
    if (!chain || !treatment) return null;
    return {
      treatment,
      chain,
      latestDoseRecords: await listLatestDoseRecords(sql, id, maxDoseCount),
      doseRecordCount: await countTreatmentDoseRecords(sql, id),
    };
  });
}

/** The name links a medicine's doses, so a corrected one also applies before and after its dose changes. */
export function saveTreatment({ database }: Services, treatment: Treatment): Promise<void> {
  return database.runTransaction(async (sql) => {
    const chain = listDoseChangeChain(await listAllTreatments(sql), treatment.id);
    const isRenamed = chain.some(({ id, name }) => id === treatment.id && name !== treatment.name);
    if (isRenamed) {
      await treatmentTable.saveRecords(
        sql,
        chain.map((member) => ({ ...member, name: treatment.name })),
      );
    }
    await writeTreatment(sql, treatment);
  });
}

export function stopTreatment(
  { database, clock }: Services,
  { id, reason }: { id: string; reason: string },
): Promise<void> {
  const today = toLocalDate(clock.getCurrentTime());
  return database.runTransaction(async (sql) => {
    const treatment = await readCurrentTreatment(sql, id, today);
    await writeTreatment(sql, { ...treatment, endDate: today, stopReason: reason.trim() || null });
  });
}

/** Stops the treatment today and starts a successor with the same cycle and end. Resolves to the successor. */
export function changeDose(
  { database, clock }: Services,
  { id, dose, doseUnit }: DoseChange,
): Promise<Treatment> {
  const today = toLocalDate(clock.getCurrentTime());
  return database.runTransaction(async (sql) => {
    const treatment = await readCurrentTreatment(sql, id, today);
    const successor = { ...treatment, id: createId(), dose, doseUnit, startDate: today };
    await writeTreatment(sql, { ...treatment, endDate: today, stopReason: null });
    await writeTreatment(sql, successor);
    return successor;
  });
}

/** Also deletes the treatment's dose records. */
export function deleteTreatment({ database }: Services, id: string): Promise<void> {
  return database.runTransaction((sql) => treatmentTable.deleteRecord(sql, id));
}
