import { rmSync, writeFileSync } from 'node:fs';
import { exportFiles, importFiles, readPickedFile } from '../../../../test/backup/backupFiles';
import { listOrphanPaths, readSnapshot } from '../../../../test/backup/deviceSnapshot';
import { buildHistory, openSeededServices, seedPhotos } from '../../../../test/backup/seedHistory';
import { buildAttachment, buildDoctor, buildObservation } from '../../../../test/builders';
import { openTestServices, type TestServices } from '../../../../test/createTestDevice';
import { setTimeZone } from '../../../../test/timeZone';
import { MAX_RECORD_LENGTH } from '../../../domain/backup/backupFormat';
import type { PickedFile } from '../../../platform/FilePicker';
import { TaskCancelledError } from '../../cancellation';
import { deleteObservation } from '../../observations/observationService';
import { exportBackup } from '../exportBackup';

async function exportJson(services: TestServices) {
  const [file] = await exportFiles(services);
  return JSON.parse(readPickedFile(file));
}

async function restoreSnapshot(files: PickedFile[]) {
  const services = await openTestServices();
  await importFiles(services, files);
  return readSnapshot(services);
}

describe('layout', () => {
  it('has exactly the five top-level keys when it is one file', async () => {
    const backup = await exportJson(await openSeededServices());

    expect(backup).toEqual({
      format: 'mast-tracker-backup',
      schemaVersion: 1,
      exportedAt: '2027-01-10T14:05:00+01:00',
      records: expect.any(Object),
      files: Array(2).fill({
        id: expect.any(String),
        mimeType: expect.any(String),
        base64: expect.any(String),
      }),
    });
  });

  it('writes the notification fields empty', async () => {
    const { records } = await exportJson(await openSeededServices());

    expect([records.treatments[0].notificationIds, records.appointments[0].notificationId]).toEqual([
      [],
      null,
    ]);
  });

  it('leaves out the settings that are local to the device', async () => {
    const { records } = await exportJson(await openSeededServices({ settings: { isAppLockEnabled: true } }));

    expect(records.settings).toEqual({ theme: 'system', language: 'system', schemaVersion: 1 });
  });
});

describe('round trip', () => {
  it('restores every record type and file', async () => {
    const services = await openSeededServices();

    expect(await restoreSnapshot(await exportFiles(services))).toEqual(await readSnapshot(services));
  });

  it('restores a device without records', async () => {
    const services = await openTestServices();

    expect(await restoreSnapshot(await exportFiles(services))).toEqual(await readSnapshot(services));
  });

  it('restores 200 photos of 500 kB through a file store that refuses reads over 32 MB', async () => {
    const [source, target] = [await openTestServices(), await openTestServices()];
    await seedPhotos(source, 200, 500_000);
    for (const { fileStore } of [source, target]) {
      const openReader = fileStore.openReader.bind(fileStore);
      fileStore.readBase64 = () => Promise.reject(new Error('a whole-file read is refused'));
      fileStore.openReader = async (path) => {
        const { readChunk, close } = await openReader(path);
        return {
          close,
          readChunk: (count) => (count > 32e6 ? Promise.reject(new Error('too large')) : readChunk(count)),
        };
      };
    }

    await importFiles(target, await exportFiles(source));

    expect(await readSnapshot(target)).toEqual(await readSnapshot(source));
  });

  it('keeps an entry made at 23:30 in London on its day and time in Paris', async () => {
    setTimeZone('Europe/London');
    const observation = buildObservation({ occurredAt: '2027-01-09T23:30:00+00:00' });
    const files = await exportFiles(await openSeededServices({ observations: [observation] }));
    setTimeZone('Europe/Paris');

    const { observations } = await restoreSnapshot(files);

    expect(observations[0].occurredAt).toBe('2027-01-09T23:30:00+00:00');
  });

  it('is a snapshot from before a deletion that starts meanwhile', async () => {
    const history = buildHistory();
    const services = await openSeededServices(history);
    const expectedSnapshot = await readSnapshot(services);

    const [files] = await Promise.all([
      exportFiles(services),
      deleteObservation(services, { observationId: history.observations[0].id }),
    ]);

    expect(await restoreSnapshot(files)).toEqual(expectedSnapshot);
  });
});

describe('parts', () => {
  const maxPartBytes = 500_000;

  async function openLargeServices() {
    const services = await openTestServices();
    await seedPhotos(services, 40, 10_000);
    return services;
  }

  it('splits attachments of 80% of the limit into two numbered parts', async () => {
    const files = await exportFiles(await openLargeServices(), { maxPartBytes });

    expect(files.map(({ name }) => name)).toEqual([
      'mastlight-backup-2027-01-10-part-1.json',
      'mastlight-backup-2027-01-10-part-2.json',
    ]);
  });

  it('imports the parts together in any order', async () => {
    const services = await openLargeServices();

    const files = await exportFiles(services, { maxPartBytes });

    expect(await restoreSnapshot(files.reverse())).toEqual(await readSnapshot(services));
  });

  it('keeps each part within the limit when the records alone exceed it', async () => {
    const observations = Array.from({ length: 30 }, () => buildObservation({ notes: '€'.repeat(500) }));

    const files = await exportFiles(await openSeededServices({ observations }), { maxPartBytes: 10_000 });

    expect(files.filter(({ sizeBytes }) => sizeBytes! > 10_000)).toEqual([]);
  });

  it('reports the real size of each part', async () => {
    const services = await openLargeServices();

    const { parts } = await exportBackup(services, { maxPartBytes });

    for (const { path, sizeBytes } of parts) expect(await services.fileStore.getSize(path)).toBe(sizeBytes);
  });
});

describe('damage on the device', () => {
  async function openWithoutFiles() {
    const services = await openSeededServices();
    rmSync(services.fileStore.resolvePath('attachments'), { recursive: true });
    return services;
  }

  it('names the owner of each missing file', async () => {
    const { omissions } = await exportBackup(await openWithoutFiles());

    expect(omissions).toMatchObject([
      { kind: 'observations', label: '2027-01-10' },
      { kind: 'documents', label: 'Bone scan' },
    ]);
  });

  it('exports everything else when files are missing', async () => {
    const snapshot = await restoreSnapshot(await exportFiles(await openWithoutFiles()));

    expect(snapshot).toMatchObject({
      observations: [{ attachmentIds: [] }],
      documents: [],
      results: [{ documentId: null }],
    });
  });

  it('exports the real size of a file that differs from its record', async () => {
    const history = buildHistory();
    const services = await openSeededServices(history);
    writeFileSync(services.fileStore.resolvePath(history.attachments[0].fileUri), 'short');

    const { attachments } = await restoreSnapshot(await exportFiles(services));

    expect(attachments[0].sizeBytes).toBe(5);
  });

  it('leaves out an attachment that nothing lists', async () => {
    const backup = await exportJson(await openSeededServices({ attachments: [buildAttachment()] }));

    expect([backup.records.attachments, backup.files]).toEqual([[], []]);
  });

  it.each([
    ['invalid', { phone: 'not a number' }],
    ['too long', { notes: 'x'.repeat(MAX_RECORD_LENGTH) }],
  ])('names a stored record that is %s instead of writing it', async (_, overrides) => {
    const services = await openSeededServices({ doctors: [buildDoctor(overrides)] });

    await expect(exportBackup(services)).rejects.toMatchObject({
      problem: { type: 'invalidRecord', record: { kind: 'doctors', label: 'Dr Example' } },
    });
  });
});

describe('interruption', () => {
  it('refuses to start without enough free space', async () => {
    const services = await openSeededServices();
    jest.spyOn(services.fileStore, 'getFreeByteCount').mockResolvedValue(100);

    await expect(exportBackup(services)).rejects.toMatchObject({ problem: { type: 'notEnoughSpace' } });
  });

  it('leaves no file when it is cancelled', async () => {
    const services = await openSeededServices();

    await expect(exportBackup(services, { signal: AbortSignal.abort() })).rejects.toThrow(TaskCancelledError);

    expect(await listOrphanPaths(services)).toEqual([]);
  });
});
