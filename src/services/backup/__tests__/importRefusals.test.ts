import { importFiles, writePickedFile } from '../../../../test/backup/backupFiles';
import { buildMinimalBackup } from '../../../../test/backup/buildMinimalBackup';
import { listOrphanPaths, readSnapshot } from '../../../../test/backup/deviceSnapshot';
import { openSeededServices } from '../../../../test/backup/seedHistory';
import { buildDoseRecord } from '../../../../test/builders';
import type { TestServices } from '../../../../test/createTestDevice';
import { MAX_ATTACHMENT_BYTES } from '../../../domain/attachments/attachment';
import { MAX_PART_BYTES, MAX_RECORD_LENGTH } from '../../../domain/backup/backupFormat';
import type { PickedFile } from '../../../platform/FilePicker';

const BACKUP_TEXT = JSON.stringify(buildMinimalBackup());

/** A backup that a test may give values of any type. */
// eslint-disable-next-line @typescript-eslint/no-explicit-any
type ChangeBackup = (backup: any) => unknown;

let services: TestServices;

beforeEach(async () => {
  services = await openSeededServices();
});

/** Resolves to the problem, after checking that the refusal changed nothing. */
async function getRefusal(files: PickedFile[]) {
  const expectedSnapshot = await readSnapshot(services);
  const error = await importFiles(services, files).catch((rejection) => rejection);
  expect(await readSnapshot(services)).toEqual(expectedSnapshot);
  expect(await listOrphanPaths(services)).toEqual([]);
  return error?.problem;
}

function writeChangedBackup(changeBackup: ChangeBackup) {
  const backup = buildMinimalBackup();
  changeBackup(backup);
  return writePickedFile(backup);
}

function writePart(partIndex: number, overrides = {}) {
  return writePickedFile({ ...buildMinimalBackup(), backupId: 'a', partIndex, partCount: 3, ...overrides });
}

function buildScheduledDose() {
  return buildDoseRecord({ treatmentId: 'treatment-1', scheduledFor: '2027-01-02T08:00' });
}

it.each([
  ['notABackup', 'text', 'Shopping list'],
  ['notABackup', 'text that starts like JSON', '"Dear doctor'],
  ['notABackup', 'an image', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
  ['notABackup', 'a JSON array', [1, 2]],
  ['notABackup', 'JSON without a format', { records: { observations: [1] } }],
  [
    'notABackup',
    'another format that is named last',
    { schemaVersion: 9, records: { doctors: [1] }, format: 'other' },
  ],
  ['empty', 'no bytes', ''],
  ['empty', 'white space', '\uFEFF \r\n'],
  ['truncated', 'a cut in the records', BACKUP_TEXT.slice(0, 500)],
  ['truncated', 'a cut in a file', BACKUP_TEXT.slice(0, -10)],
  ['truncated', 'a missing last brace', BACKUP_TEXT.slice(0, -1)],
  ['damaged', 'a syntax error', BACKUP_TEXT.replace('"doctors":', '"doctors";')],
  ['damaged', 'invalid UTF-8', Buffer.from(BACKUP_TEXT, 'latin1')],
  ['damaged', 'a second document', BACKUP_TEXT + BACKUP_TEXT],
  ['damaged', 'no records', { ...buildMinimalBackup(), records: undefined, files: [] }],
  [
    'damaged',
    'an object in place of an array',
    { ...buildMinimalBackup(), records: { observations: { a: {} } } },
  ],
  ['damaged', 'no schemaVersion', { ...buildMinimalBackup(), schemaVersion: undefined }],
  ['newerSchema', 'schemaVersion 2', { ...buildMinimalBackup(), schemaVersion: 2 }],
  [
    'newerSchema',
    'schemaVersion 2 after an invalid record',
    {
      format: 'mast-tracker-backup',
      records: { doctors: [{}] },
      padding: ' '.repeat(300_000),
      schemaVersion: 2,
    },
  ],
  ['limitExceeded', 'deep nesting', `${BACKUP_TEXT.slice(0, -1)},"a":${'['.repeat(100_000)}`],
  [
    'limitExceeded',
    'an oversized text',
    BACKUP_TEXT.replace('Dr Example', 'x'.repeat(2 * MAX_RECORD_LENGTH)),
  ],
])('reports %s for %s', async (type, _, content) => {
  expect(await getRefusal([writePickedFile(content)])).toEqual({ type });
});

it.each<[string, string, number | null, ChangeBackup]>([
  ['a value out of range', 'observations', 1, ({ records }) => (records.observations[0].severity = 11)],
  ['a number as text', 'results', 1, ({ records }) => (records.results[0].value = '12.5')],
  ['an impossible date', 'treatments', 1, ({ records }) => (records.treatments[0].startDate = '2027-02-30')],
  ['a null record', 'doctors', 2, ({ records }) => records.doctors.push(null)],
  ['an invalid profile', 'profile', null, ({ records }) => (records.profile.allergies = 'Latex')],
  ['an unknown theme', 'settings', null, ({ records }) => (records.settings.theme = 'sepia')],
  ['a repeated id', 'doctors', 2, ({ records }) => records.doctors.push(records.doctors[0])],
  [
    'a repeated label',
    'frequentSymptoms',
    2,
    ({ records }) => records.frequentSymptoms.push({ id: 'b', label: ' HIVES' }),
  ],
  [
    'a repeated checklist id',
    'appointments',
    1,
    ({ records }) => records.appointments[0].prepItems.push({ id: 'item-1', text: 'B', done: true }),
  ],
  [
    'a repeated scheduled dose',
    'doseRecords',
    2,
    ({ records }) => (records.doseRecords = [buildScheduledDose(), buildScheduledDose()]),
  ],
  [
    'a dose without its treatment',
    'doseRecords',
    1,
    ({ records }) => (records.doseRecords = [buildDoseRecord()]),
  ],
  ['a result without its document', 'results', 1, ({ records }) => (records.results[0].documentId = 'gone')],
  [
    'an attachment that its owner does not list',
    'attachments',
    1,
    ({ records }) => (records.observations[0].attachmentIds = []),
  ],
  [
    'an attachment with another owner',
    'attachments',
    2,
    ({ records }) => (records.attachments[1].ownerId = 'other'),
  ],
  [
    'an attachment with two owners',
    'documents',
    1,
    ({ records }) => (records.documents[0].attachmentId = 'photo-1'),
  ],
  [
    'a file without an attachment',
    'attachments',
    null,
    ({ files }) => files.push({ id: 'extra', base64: 'AAAA' }),
  ],
  ['a repeated file', 'attachments', null, ({ files }) => files.push(files[0])],
])('identifies the record with %s', async (_, kind, recordNumber, changeBackup) => {
  expect(await getRefusal([writeChangedBackup(changeBackup)])).toMatchObject({
    type: 'invalidRecord',
    record: { kind, recordNumber },
  });
});

it.each<[string, string, ChangeBackup]>([
  ['missingAttachment', 'no file entry', ({ files }) => files.pop()],
  ['missingAttachment', 'no attachment record', ({ records }) => records.attachments.pop()],
  ['damagedAttachment', 'no base64', ({ files }) => delete files[1].base64],
  ['damagedAttachment', 'too few bytes', ({ files }) => (files[1].base64 = files[1].base64.slice(4))],
  ['damagedAttachment', 'an invalid character', ({ files }) => (files[1].base64 = `!${files[1].base64}`)],
])('reports %s with its owner for %s', async (type, _, changeBackup) => {
  expect(await getRefusal([writeChangedBackup(changeBackup)])).toMatchObject({
    type,
    record: { kind: 'documents', label: 'Bone scan' },
  });
});

it('refuses a file entry above the attachment limit', async () => {
  const base64 = Buffer.alloc(MAX_ATTACHMENT_BYTES + 1).toString('base64');

  const problem = await getRefusal([writeChangedBackup(({ files }) => (files[0].base64 = base64))]);

  expect(problem).toEqual({ type: 'limitExceeded' });
});

it('names the missing parts', async () => {
  expect(await getRefusal([writePart(2)])).toEqual({
    type: 'missingParts',
    partNumbers: [1, 3],
    partCount: 3,
  });
});

it.each([
  ['parts of two backups', () => [writePart(1), writePart(2), writePart(3, { backupId: 'b' })]],
  ['the same part twice', () => [writePart(1), writePart(2), writePart(2)]],
  ['two whole backups', () => [writePickedFile(BACKUP_TEXT), writePickedFile(BACKUP_TEXT)]],
])('refuses %s', async (_, writeFiles) => {
  expect(await getRefusal(writeFiles())).toEqual({ type: 'mixedBackups' });
});

it('refuses a file over 500 MB before reading it', async () => {
  const file = { uri: 'file:///never-opened', name: 'large.json', sizeBytes: MAX_PART_BYTES + 1 };

  expect(await getRefusal([file])).toEqual({ type: 'tooLarge' });
});

it('refuses a file over 500 MB whose provider reported no size', async () => {
  jest.spyOn(services.fileStore, 'getSize').mockResolvedValueOnce(MAX_PART_BYTES + 1);

  expect(await getRefusal([{ ...writePickedFile(BACKUP_TEXT), sizeBytes: null }])).toEqual({
    type: 'tooLarge',
  });
});

it('says how much space is missing', async () => {
  const file = writePickedFile(BACKUP_TEXT);
  jest.spyOn(services.fileStore, 'getFreeByteCount').mockResolvedValue(file.sizeBytes!);

  expect(await getRefusal([file])).toEqual({ type: 'notEnoughSpace', missingByteCount: file.sizeBytes });
});

it('reports a file that its provider cannot deliver', async () => {
  const file = { ...writePickedFile(''), uri: `${writePickedFile('').uri}.gone` };

  expect(await getRefusal([file])).toEqual({ type: 'unreadable' });
});

it('releases the picked file after a refusal', async () => {
  const file = writePickedFile('Shopping list');

  await getRefusal([file]);

  expect(services.filePicker.releasedFiles).toEqual([file]);
});
