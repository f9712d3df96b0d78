import { writePickedFile } from '../../../../test/backup/backupFiles';
import { buildMinimalBackup } from '../../../../test/backup/buildMinimalBackup';
import { listOrphanPaths, readSnapshot, type Snapshot } from '../../../../test/backup/deviceSnapshot';
import { openSeededServices } from '../../../../test/backup/seedHistory';
import type { TestServices } from '../../../../test/createTestDevice';
import { createFormValues } from '../../../domain/observations/observationForm';
import { storePickedPhoto } from '../../attachments/storePhoto';
import { TaskCancelledError } from '../../cancellation';
import { loadDraft, saveDraft } from '../../observations/draftService';
import { commitImport } from '../commitImport';
import type { TaskOptions } from '../ProgressTracker';
import { discardImport, stageImport } from '../stageImport';

const NEW_DATA = { attachments: [{ id: 'photo-1' }, { id: 'pdf-1' }] };

let services: TestServices;
let oldSnapshot: Snapshot;

beforeEach(async () => {
  services = await openSeededServices();
  oldSnapshot = await readSnapshot(services);
});

function stageBackup(options?: TaskOptions) {
  return stageImport(services, [writePickedFile(buildMinimalBackup())], options);
}

it('changes no record by staging', async () => {
  await stageBackup();

  expect(await readSnapshot(services)).toEqual(oldSnapshot);
});

it('leaves no file when staging is cancelled', async () => {
  const controller = new AbortController();
  const writeBase64 = services.fileStore.writeBase64.bind(services.fileStore);
  services.fileStore.writeBase64 = (path, base64) => writeBase64(path, base64).then(() => controller.abort());

  await expect(stageBackup({ signal: controller.signal })).rejects.toThrow(TaskCancelledError);

  expect(await listOrphanPaths(services)).toEqual([]);
});

it('leaves no file after a discard', async () => {
  await discardImport(await stageBackup());

  expect(await listOrphanPaths(services)).toEqual([]);
});

it('keeps the old data when the commit is cancelled', async () => {
  const commit = commitImport(services, await stageBackup(), { signal: AbortSignal.abort() });

  await expect(commit).rejects.toThrow(TaskCancelledError);
  expect(await readSnapshot(services)).toEqual(oldSnapshot);
});

it('can commit again after a failed commit', async () => {
  const stagedImport = await stageBackup();
  await commitImport(services, stagedImport, { signal: AbortSignal.abort() }).catch(() => undefined);

  await commitImport(services, stagedImport);

  expect(await readSnapshot(services)).toMatchObject(NEW_DATA);
});

it('keeps the new files when a discard follows the commit', async () => {
  const stagedImport = await stageBackup();
  await commitImport(services, stagedImport);

  await discardImport(stagedImport);

  expect(await readSnapshot(services)).toMatchObject(NEW_DATA);
});

it('keeps the new files when two commits run at once', async () => {
  const stagedImport = await stageBackup();

  await Promise.allSettled([commitImport(services, stagedImport), commitImport(services, stagedImport)]);

  expect(await readSnapshot(services)).toMatchObject(NEW_DATA);
});

it('refuses to commit once a discard has started', async () => {
  const stagedImport = await stageBackup();

  await Promise.allSettled([discardImport(stagedImport), commitImport(services, stagedImport)]);

  expect(await readSnapshot(services)).toEqual(oldSnapshot);
});

it('keeps a pending draft with its photo', async () => {
  const [sourceUri] = services.photoSource.offerPhotos();
  const photo = await storePickedPhoto(services, { sourceUri, ownerType: 'observation', ownerId: 'draft-1' });
  const values = { ...createFormValues('2027-01-10T14:00:00+01:00', ['Hives']), photos: [photo] };
  await saveDraft(services, { observationId: 'draft-1', values });

  await commitImport(services, await stageBackup());

  expect(await loadDraft(services)).toMatchObject({ observationId: 'draft-1', values });
});
