import type { Schema } from 'yup';
import { observationTable } from '../../../src/data/repositories/observationRepository';
import { appointmentSchema } from '../../../src/domain/appointments/appointment';
import { attachmentSchema } from '../../../src/domain/attachments/attachment';
import { doctorSchema } from '../../../src/domain/doctors/doctor';
import { documentSchema } from '../../../src/domain/documents/document';
import { doseRecordSchema } from '../../../src/domain/doses/doseRecord';
import { frequentSymptomSchema } from '../../../src/domain/observations/frequentSymptom';
import { observationSchema } from '../../../src/domain/observations/observation';
import { profileSchema } from '../../../src/domain/profile/profile';
import { resultSchema } from '../../../src/domain/results/result';
import { toEpochMs } from '../../../src/domain/time/timestamp';
import { treatmentSchema } from '../../../src/domain/treatments/treatment';
import { openTestServices } from '../../../test/createTestDevice';
import { generateLargeHistory, generateSampleYear } from '../generateSampleRecords';
import { lengthenText } from '../lengthenText';
import type { SampleRecords } from '../SampleRecords';
import { saveSampleRecords } from '../saveSampleRecords';

const CURRENT_TIME = new Date(2027, 0, 10, 9, 0);
const SCHEMAS: Record<keyof SampleRecords, Schema> = {
  profile: profileSchema,
  observations: observationSchema,
  attachments: attachmentSchema,
  frequentSymptoms: frequentSymptomSchema,
  doctors: doctorSchema,
  appointments: appointmentSchema,
  treatments: treatmentSchema,
  doseRecords: doseRecordSchema,
  documents: documentSchema,
  results: resultSchema,
};

function listInvalidRecords(records: SampleRecords): unknown[] {
  return Object.entries(SCHEMAS).flatMap(([recordType, schema]) =>
    [records[recordType as keyof SampleRecords]].flat().filter((record) => !schema.isValidSync(record)),
  );
}

describe('generateSampleYear', () => {
  const records = generateSampleYear(CURRENT_TIME);

  it('returns only valid records', () => {
    expect(listInvalidRecords(records)).toEqual([]);
  });

  it('stays valid with very long text', () => {
    expect(listInvalidRecords(lengthenText(records))).toEqual([]);
  });

  it('returns the same records for the same time', () => {
    expect(generateSampleYear(CURRENT_TIME)).toEqual(records);
  });

  it('returns no observation after the current time', () => {
    const instantsMs = records.observations.map(({ occurredAt }) => toEpochMs(occurredAt));

    expect(Math.max(...instantsMs)).toBeLessThanOrEqual(CURRENT_TIME.getTime());
  });

  it("satisfies the database's constraints", async () => {
    const { database } = await openTestServices();

    await database.runTransaction((sql) => saveSampleRecords(sql, records));

    expect(await database.runRead((sql) => observationTable.countRecords(sql))).toBe(
      records.observations.length,
    );
  });
});

describe('generateLargeHistory', () => {
  it.each([1, 100, 1000])('returns exactly %i observations', (observationCount) => {
    expect(generateLargeHistory(CURRENT_TIME, observationCount).observations).toHaveLength(observationCount);
  });
});
