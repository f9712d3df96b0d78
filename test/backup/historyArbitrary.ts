import * as fc from 'fast-check';
import { APPOINTMENT_STATUSES, REMINDER_OFFSETS_MINUTES } from '../../src/domain/appointments/appointment';
import { DOCUMENT_CATEGORIES } from '../../src/domain/documents/document';
import { DOSE_STATUSES } from '../../src/domain/doses/doseRecord';
import { SERIOUS_EVENTS } from '../../src/domain/observations/observation';
import { DIAGNOSES, SEXES } from '../../src/domain/profile/profile';
import { SAMPLE_CONTEXTS } from '../../src/domain/results/result';
import { LANGUAGE_PREFERENCES, THEME_PREFERENCES } from '../../src/domain/settings/settings';
import { getLabelKey } from '../../src/domain/text/labels';
import { WEEKDAYS } from '../../src/domain/treatments/schedule';
import { DOSE_UNITS } from '../../src/domain/treatments/treatment';
import { buildAttachment } from '../builders';

function createList<Value>(element: fc.Arbitrary<Value>): fc.Arbitrary<Value[]> {
  return fc.array(element, { maxLength: 3 });
}

function createObject<Fields>(fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> }) {
  return fc.record(fields, { noNullPrototype: true });
}

const character = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.constantFrom('\0', '\uFEFF', '"', '\\', '\r', '\n', '\u2028', '😀', 'µ', '/', "'", 'e\u0301'),
);
const text = fc.string({ unit: character, maxLength: 12 });
const label = text.filter((value) => value.trim() !== '');
const id = fc.noBias(fc.uuid());
const isoText = fc
  .date({ min: new Date('1920-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((value) => value.toISOString());
const date = isoText.map((value) => value.slice(0, 10));
const time = isoText.map((value) => value.slice(11, 16));
const timestamp = fc
  .tuple(isoText, fc.constantFrom(19, 23), fc.constantFrom('+00:00', '+05:45', '-11:00', '+14:00'))
  .map(([value, length, offset]) => value.slice(0, length) + offset);
const amount = fc.double({ min: Number.MIN_VALUE, noNaN: true, noDefaultInfinity: true });
const phone = fc.stringMatching(/^\+[1-9][0-9]{6,14}$/);
const doseUnit = fc.constantFrom(...DOSE_UNITS);
const bytes = fc.uint8Array({ minLength: 1, maxLength: 2000, size: 'max' });

const profile = createObject({
  fullName: fc.option(text),
  birthDate: fc.option(date),
  sex: fc.constantFrom(null, ...SEXES),
  bloodGroup: fc.option(text),
  weightKg: fc.option(amount),
  diagnosis: fc.constantFrom(null, ...DIAGNOSES),
  diagnosisDate: fc.option(date),
  diagnosisDetails: text,
  history: text,
  allergies: createList(label),
  triggers: createList(label),
  medicinesToAvoid: createList(label),
  medicinesTolerated: createList(label),
  emergencyNotes: text,
  emergencyContacts: createList(createObject({ name: text, phone })),
  updatedAt: timestamp,
});

const observation = createObject({
  id,
  occurredAt: timestamp,
  symptoms: createList(label),
  severity: fc.option(fc.nat(10)),
  mood: fc.option(fc.integer({ min: 1, max: 5 })),
  notes: label,
  triggers: createList(label),
  durationMinutes: fc.option(fc.nat()),
  seriousEvents: fc.subarray([...SERIOUS_EVENTS]),
  createdAt: timestamp,
  updatedAt: timestamp,
  contents: createList(bytes),
});

const appointment = createObject({
  id,
  doctorId: fc.option(id),
  title: text,
  startsAt: timestamp,
  place: text,
  reminderMinutes: fc.constantFrom(null, ...REMINDER_OFFSETS_MINUTES),
  prepItems: createList(createObject({ id, text: label, done: fc.boolean() })),
  status: fc.constantFrom(...APPOINTMENT_STATUSES),
  visitNotes: text,
});

const doseRecord = createObject({
  id,
  status: fc.constantFrom(...DOSE_STATUSES),
  takenAt: timestamp,
  amount: fc.option(amount),
  doseUnit,
  scheduledFor: fc.option(fc.noBias(isoText).map((value) => value.slice(0, 16))),
});

const treatment = createObject({
  id,
  name: label,
  dose: fc.option(amount),
  doseUnit,
  frequency: text,
  schedule: fc.oneof(
    createObject({ type: fc.constantFrom('daily', 'asNeeded') }),
    createObject({ type: fc.constant('weekly'), weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }) }),
    createObject({
      type: fc.constant('interval'),
      intervalDays: fc.integer({ min: 1, max: 365 }),
      anchorDate: date,
    }),
  ),
  startDate: date,
  endDate: fc.option(date),
  stopReason: fc.option(text),
  reminderTimes: createList(time),
  isRescue: fc.boolean(),
  expiresOn: fc.option(date),
  notes: text,
  doses: createList(doseRecord),
}).filter(({ startDate, endDate }) => endDate === null || endDate >= startDate);

const result = createObject({
  id,
  testName: label,
  value: fc.option(fc.oneof(amount, fc.integer())),
  valueText: fc.option(label),
  unit: text,
  takenOn: date,
  takenTime: fc.option(time),
  sampleContext: fc.constantFrom(null, ...SAMPLE_CONTEXTS),
  referenceRange: text,
  comment: text,
}).filter(({ value, valueText }) => value !== null || valueText !== null);

const unlinkedHistory = createObject({
  profile: fc.option(profile, { nil: undefined }),
  settings: createObject({
    theme: fc.constantFrom(...THEME_PREFERENCES),
    language: fc.constantFrom(...LANGUAGE_PREFERENCES),
  }),
  observations: createList(observation),
  frequentSymptoms: fc.uniqueArray(createObject({ id, label, useCount: fc.nat(), sortOrder: fc.integer() }), {
    maxLength: 3,
    selector: (symptom) => getLabelKey(symptom.label),
  }),
  doctors: createList(
    createObject({
      id,
      name: label,
      specialty: text,
      phone: fc.option(phone),
      email: fc.option(text),
      address: text,
      notes: text,
    }),
  ),
  appointments: createList(appointment),
  treatments: createList(treatment),
  documents: createList(
    createObject({
      id,
      title: text,
      category: fc.constantFrom(...DOCUMENT_CATEGORIES),
      docDate: date,
      content: bytes,
    }),
  ),
  results: createList(result),
});

/** Valid records of every type with consistent references, and the bytes of each attachment by path. */
export const historyArbitrary = unlinkedHistory.map((history) => {
  const files = new Map<string, Uint8Array>();
  const attachments: ReturnType<typeof buildAttachment>[] = [];

  function addAttachment(
    ownerType: 'observation' | 'document',
    ownerId: string,
    content: Uint8Array,
  ): string {
    const mimeType = ownerType === 'document' ? 'application/pdf' : 'image/jpeg';
    const attachment = buildAttachment({ ownerType, ownerId, mimeType, sizeBytes: content.length });
    attachments.push(attachment);
    files.set(attachment.fileUri, content);
    return attachment.id;
  }

  const records = {
    ...history,
    attachments,
    observations: history.observations.map(({ contents, ...fields }) => ({
      ...fields,
      attachmentIds: contents.map((content) => addAttachment('observation', fields.id, content)),
    })),
    documents: history.documents.map(({ content, ...fields }) => ({
      ...fields,
      attachmentId: addAttachment('document', fields.id, content),
    })),
    treatments: history.treatments.map(({ doses, ...fields }) => fields),
    doseRecords: history.treatments.flatMap(({ id: treatmentId, doses }) =>
      doses.map((dose, index) => ({
        ...dose,
        treatmentId,
        observationId: history.observations[index]?.id ?? null,
      })),
    ),
    results: history.results.map((fields, index) => ({
      ...fields,
      documentId: history.documents[index]?.id ?? null,
    })),
  };
  return { records, files };
});
