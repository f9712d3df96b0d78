const TIME = '2027-01-09T22:30:00.000Z';

export const PHOTO_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0xff, 0xff, 0xfb, 0x00, 0xff, 0xd9]);
const PDF_BYTES = Buffer.from('%PDF-1.4\n%%EOF\n');

export type MinimalBackup = ReturnType<typeof buildMinimalBackup>;

/** A backup as another program writes it: only the format's first fields, times in `Z`, and enums in words. */
export function buildMinimalBackup() {
  return {
    format: 'mast-tracker-backup',
    schemaVersion: 1,
    exportedAt: TIME,
    records: {
      profile: {
        diagnosis: 'systemic mastocytosis',
        history: '',
        allergies: ['Latex'],
        triggers: [],
        emergencyNotes: '',
        updatedAt: TIME,
      },
      settings: { theme: 'highContrast', schemaVersion: 1 },
      observations: [
        {
          id: 'observation-1',
          occurredAt: TIME,
          symptoms: ['flushing'],
          severity: 6,
          notes: '',
          attachmentIds: ['photo-1'],
          createdAt: TIME,
          updatedAt: TIME,
        },
      ],
      attachments: [
        {
          id: 'photo-1',
          ownerType: 'observation',
          ownerId: 'observation-1',
          fileUri: 'photos/1.jpg',
          mimeType: 'image/jpeg',
          sizeBytes: PHOTO_BYTES.length,
          createdAt: TIME,
        },
        {
          id: 'pdf-1',
          ownerType: 'document',
          ownerId: 'document-1',
          fileUri: 'documents/1.pdf',
          mimeType: 'application/pdf',
          sizeBytes: PDF_BYTES.length,
          createdAt: TIME,
        },
      ],
      frequentSymptoms: [{ id: 'symptom-1', label: 'hives', useCount: 3, sortOrder: 0 }],
      doctors: [{ id: 'doctor-1', name: 'Dr Example', specialty: '', address: '', notes: '' }],
      appointments: [
        {
          id: 'appointment-1',
          doctorId: 'doctor-1',
          startsAt: '2027-02-01T09:00:00Z',
          place: '',
          reminderMinutes: null,
          notificationId: 'n-1',
          prepItems: [{ id: 'item-1', text: 'Ask', done: false }],
          status: 'upcoming',
        },
      ],
      treatments: [
        {
          id: 'treatment-1',
          name: 'Cetirizine',
          dose: 10,
          doseUnit: 'mg',
          frequency: 'daily',
          startDate: '2027-01-01',
          reminderTimes: ['08:00'],
          notificationIds: ['n-2'],
        },
      ],
      results: [
        {
          id: 'result-1',
          testName: 'Tryptase',
          value: 12.5,
          unit: 'µg/L',
          takenOn: '2027-01-04',
          comment: '',
        },
      ],
      documents: [
        {
          id: 'document-1',
          title: 'Bone scan',
          category: 'exam report',
          docDate: '2027-01-04',
          attachmentId: 'pdf-1',
        },
      ],
    },
    files: [
      { id: 'photo-1', mimeType: 'image/jpeg', base64: PHOTO_BYTES.toString('base64') },
      { id: 'pdf-1', mimeType: 'application/pdf', base64: PDF_BYTES.toString('base64') },
    ],
  };
}
