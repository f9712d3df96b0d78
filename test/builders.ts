import { randomUUID } from 'node:crypto';
import type { Appointment } from '../src/domain/appointments/appointment';
import type { Attachment } from '../src/domain/attachments/attachment';
import type { Doctor } from '../src/domain/doctors/doctor';
import type { MedicalDocument } from '../src/domain/documents/document';
import type { DoseRecord } from '../src/domain/doses/doseRecord';
import type { FrequentSymptom } from '../src/domain/observations/frequentSymptom';
import type { Observation } from '../src/domain/observations/observation';
import { profileSchema, type Profile } from '../src/domain/profile/profile';
import type { Result } from '../src/domain/results/result';
import type { Treatment } from '../src/domain/treatments/treatment';

const TIMESTAMP = '2027-01-10T09:00:00+01:00';

export function buildObservation(overrides: Partial<Observation> = {}): Observation {
  return {
    id: randomUUID(),
    occurredAt: TIMESTAMP,
    symptoms: ['Flushing'],
    severity: null,
    mood: null,
    notes: '',
    triggers: [],
    durationMinutes: null,
    seriousEvents: [],
    attachmentIds: [],
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildAttachment(overrides: Partial<Attachment> = {}): Attachment {
  return {
    id: randomUUID(),
    ownerType: 'observation',
    ownerId: randomUUID(),
    fileUri: `attachments/${randomUUID()}.jpg`,
    mimeType: 'image/jpeg',
    width: 2000,
    height: 1500,
    sizeBytes: 19,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildFrequentSymptom(overrides: Partial<FrequentSymptom> = {}): FrequentSymptom {
  return { id: randomUUID(), label: 'Hives', useCount: 0, sortOrder: 0, ...overrides };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return { ...(profileSchema.getDefault() as Profile), updatedAt: TIMESTAMP, ...overrides };
}

export function buildDoctor(overrides: Partial<Doctor> = {}): Doctor {
  return {
    id: randomUUID(),
    name: 'Dr Example',
    specialty: '',
    phone: null,
    email: null,
    address: '',
    notes: '',
    ...overrides,
  };
}

export function buildAppointment(overrides: Partial<Appointment> = {}): Appointment {
  return {
    id: randomUUID(),
    doctorId: null,
    title: '',
    startsAt: '2027-01-14T10:30:00+01:00',
    place: '',
    reminderMinutes: null,
    prepItems: [],
    status: 'upcoming',
    visitNotes: '',
    ...overrides,
  };
}

export function buildTreatment(overrides: Partial<Treatment> = {}): Treatment {
  return {
    id: randomUUID(),
    name: 'Cetirizine',
    dose: 10,
    doseUnit: 'mg',
    frequency: '',
    schedule: { type: 'daily' },
    startDate: '2027-01-01',
    endDate: null,
    stopReason: null,
    reminderTimes: [],
    isRescue: false,
    expiresOn: null,
    notes: '',
    ...overrides,
  };
}

export function buildDoseRecord(overrides: Partial<DoseRecord> = {}): DoseRecord {
  return {
    id: randomUUID(),
    treatmentId: randomUUID(),
    status: 'taken',
    takenAt: TIMESTAMP,
    amount: 10,
    doseUnit: 'mg',
    scheduledFor: null,
    observationId: null,
    ...overrides,
  };
}

export function buildResult(overrides: Partial<Result> = {}): Result {
  return {
    id: randomUUID(),
    testName: 'Tryptase',
    value: 12.5,
    valueText: null,
    unit: 'µg/L',
    takenOn: '2027-01-04',
    takenTime: null,
    sampleContext: null,
    referenceRange: '',
    comment: '',
    documentId: null,
    ...overrides,
  };
}

export function buildDocument(overrides: Partial<MedicalDocument> = {}): MedicalDocument {
  return {
    id: randomUUID(),
    title: 'Bone scan',
    category: 'examReport',
    docDate: '2027-01-04',
    attachmentId: randomUUID(),
    ...overrides,
  };
}
