import {
  frequentSymptomTable,
  incrementUseCount,
  listFrequentSymptoms,
} from '../../data/repositories/frequentSymptomRepository';
import { writeSettings } from '../../data/repositories/settingsRepository';
import {
  frequentSymptomSchema,
  getNextSortOrder,
  reorderSymptoms,
  type FrequentSymptom,
} from '../../domain/observations/frequentSymptom';
import { cleanLabel, isSameLabel } from '../../domain/text/labels';
import { createId } from '../createId';
import type { Services } from '../Services';

/** Saves the symptoms that `getChangedSymptoms` derives from the current list. */
function updateFrequentSymptoms(
  { database }: Services,
  getChangedSymptoms: (symptoms: FrequentSymptom[]) => FrequentSymptom[],
): Promise<void> {
  return database.runTransaction(async (sql) => {
    const changedSymptoms = getChangedSymptoms(await listFrequentSymptoms(sql));
    await frequentSymptomTable.saveRecords(
      sql,
      changedSymptoms.map((symptom) => frequentSymptomSchema.validateSync(symptom)),
    );
  });
}

export function loadFrequentSymptoms({ database }: Services): Promise<FrequentSymptom[]> {
  return database.runRead(listFrequentSymptoms);
}

/** Changes nothing when `label` is already frequent. */
export function addFrequentSymptom(services: Services, label: string): Promise<void> {
  return updateFrequentSymptoms(services, (symptoms) =>
    symptoms.some((symptom) => isSameLabel(symptom.label, label))
      ? []
      : [{ id: createId(), label: cleanLabel(label), useCount: 0, sortOrder: getNextSortOrder(symptoms) }],
  );
}

/** Observations keep the label that they were saved with. */
export function renameFrequentSymptom(
  services: Services,
  { id, label }: Pick<FrequentSymptom, 'id' | 'label'>,
): Promise<void> {
  return updateFrequentSymptoms(services, (symptoms) =>
    symptoms
      .filter((symptom) => symptom.id === id)
      .map((symptom) => ({ ...symptom, label: cleanLabel(label) })),
  );
}

export function moveFrequentSymptom(
  services: Services,
  { id, offset }: { id: string; offset: number },
): Promise<void> {
  return updateFrequentSymptoms(services, (symptoms) => reorderSymptoms(symptoms, id, offset));
}

/** Ends the manual order, so that the most used symptoms come first. */
export function resetFrequentSymptomOrder(services: Services): Promise<void> {
  return updateFrequentSymptoms(services, (symptoms) =>
    symptoms.map((symptom) => ({ ...symptom, sortOrder: 0 })),
  );
}

export function deleteFrequentSymptom({ database }: Services, id: string): Promise<void> {
  return database.runTransaction(async (sql) => {
    await frequentSymptomTable.deleteRecord(sql, id);
    await writeSettings(sql, { shouldSuggestSymptoms: false });
  });
}

export function recordSymptomPick({ database }: Services, label: string): Promise<void> {
  return database.runTransaction((sql) => incrementUseCount(sql, label));
}
