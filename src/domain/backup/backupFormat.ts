import type { Appointment } from '../appointments/appointment';
import type { Attachment } from '../attachments/attachment';
import type { Doctor } from '../doctors/doctor';
import type { MedicalDocument } from '../documents/document';
import type { DoseRecord } from '../doses/doseRecord';
import type { FrequentSymptom } from '../observations/frequentSymptom';
import type { Observation } from '../observations/observation';
import type { Result } from '../results/result';
import type { Treatment } from '../treatments/treatment';

export const BACKUP_FORMAT = 'mast-tracker-backup';
export const BACKUP_SCHEMA_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/json';

/** 500 MB in binary units, so that a file which any file manager shows as 500 MB is accepted. */
export const MAX_PART_BYTES = 500 * 1024 * 1024;
/** 500 MB in decimal units, so that no file manager shows an exported part as larger. */
export const MAX_EXPORTED_PART_BYTES = 500_000_000;
export const MAX_PART_COUNT = 1000;
/** A real backup nests 6 levels deep. */
export const MAX_NESTING_DEPTH = 32;
/** The length of one record's JSON text. An observation with the longest notes has about 2,500 characters. */
export const MAX_RECORD_LENGTH = 2 * 1024 * 1024;

export interface RecordTypes {
  observations: Observation;
  documents: MedicalDocument;
  attachments: Attachment;
  frequentSymptoms: FrequentSymptom;
  doctors: Doctor;
  appointments: Appointment;
  treatments: Treatment;
  doseRecords: DoseRecord;
  results: Result;
}

export type CollectionName = keyof RecordTypes;

/** The arrays of `records`, in the order of an export: each record comes after the one that it depends on. */
export const COLLECTION_NAMES: readonly CollectionName[] = [
  'observations',
  'documents',
  'attachments',
  'frequentSymptoms',
  'doctors',
  'appointments',
  'treatments',
  'doseRecords',
  'results',
];

export type RecordLists = { [Name in CollectionName]: RecordTypes[Name][] };

/** `profile` is 0 or 1. */
export type RecordCounts = Record<CollectionName | 'profile', number>;

export function mapCollections<Value>(
  getValue: (collectionName: CollectionName) => Value,
): Record<CollectionName, Value> {
  const entries = COLLECTION_NAMES.map((collectionName) => [collectionName, getValue(collectionName)]);
  return Object.fromEntries(entries) as Record<CollectionName, Value>;
}

export function isCollectionName(key: unknown): key is CollectionName {
  return COLLECTION_NAMES.includes(key as CollectionName);
}

export function sumRecordCounts(counts: RecordCounts): number {
  return Object.values(counts).reduce((total, count) => total + count, 0);
}

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function getBase64Length(byteCount: number): number {
  return Math.ceil(byteCount / 3) * 4;
}
