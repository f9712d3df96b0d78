import type { Profile } from '../profile/profile';
import type { PortableSettings } from '../settings/settings';
import type { DoseUnit } from '../treatments/treatment';
import type { RecordKind } from './BackupError';
import {
  isJsonObject,
  mapCollections,
  type CollectionName,
  type RecordCounts,
  type RecordLists,
  type RecordTypes,
} from './backupFormat';
import { IntegrityChecker } from './IntegrityChecker';
import { parseRecord } from './parseRecord';

function createRecordLists(): RecordLists {
  return mapCollections(() => []);
}

/** Validates the records of a backup as they are parsed, and hands them on in batches. */
export class RecordCollector {
  readonly checker = new IntegrityChecker();
  profile: Profile | null = null;
  settings: PortableSettings = parseRecord('settings', {});

  private earlierPartIds: Partial<Record<RecordKind, ReadonlySet<unknown>>> = {};
  private batch: RecordLists | null = null;
  private readonly unitsByTreatmentId = new Map<string, DoseUnit>();
  private readonly idsWithoutDoseUnit = new Set<string>();

  /** A part may repeat the records of an earlier one; only a repeat within a part is an error. */
  startPart(): void {
    this.earlierPartIds = mapCollections((name) => new Set<unknown>(this.checker.listIds(name)));
  }

  addRecord(kind: RecordKind, record: unknown): void {
    if (isJsonObject(record) && this.earlierPartIds[kind]?.has(record.id)) return;
    if (kind === 'profile') this.profile = parseRecord(kind, record);
    else if (kind === 'settings') this.settings = parseRecord(kind, record);
    else if (kind === 'doseRecords') this.addDoseRecord(record);
    else if (kind === 'treatments') {
      const { id, doseUnit } = this.addToBatch(kind, record);
      this.unitsByTreatmentId.set(id, doseUnit);
    } else this.addToBatch(kind, record);
  }

  /** Returns the records added since the last call, or null when there are none. */
  takeBatch(): RecordLists | null {
    const { batch } = this;
    this.batch = null;
    return batch;
  }

  getCounts(): RecordCounts {
    return { profile: this.profile ? 1 : 0, ...mapCollections((name) => this.checker.countRecords(name)) };
  }

  /** Gives each dose record that had no `doseUnit` that of its treatment, which may have come later in the file. */
  inheritDoseUnits({ doseRecords }: RecordLists): void {
    for (const doseRecord of doseRecords) {
      if (!this.idsWithoutDoseUnit.has(doseRecord.id)) continue;
      doseRecord.doseUnit = this.unitsByTreatmentId.get(doseRecord.treatmentId) ?? doseRecord.doseUnit;
    }
  }

  private addDoseRecord(record: unknown): void {
    if (isJsonObject(record) && (record.doseUnit ?? null) === null) {
      this.idsWithoutDoseUnit.add(this.addToBatch('doseRecords', { ...record, doseUnit: 'unit' }).id);
    } else {
      this.addToBatch('doseRecords', record);
    }
  }

  private addToBatch<Name extends CollectionName>(collectionName: Name, value: unknown): RecordTypes[Name] {
    const record = parseRecord(collectionName, value, this.checker.countRecords(collectionName) + 1);
    this.checker.addRecord(collectionName, record);
    this.batch ??= createRecordLists();
    this.batch[collectionName].push(record);
    return record;
  }
}
