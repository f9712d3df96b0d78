import * as fc from 'fast-check';
import {
  exportFiles,
  importFiles,
  readPickedFile,
  writePickedFile,
} from '../../../../test/backup/backupFiles';
import { listOrphanPaths, readSnapshot } from '../../../../test/backup/deviceSnapshot';
import { historyArbitrary } from '../../../../test/backup/historyArbitrary';
import { openSeededServices } from '../../../../test/backup/seedHistory';
import { openTestServices } from '../../../../test/createTestDevice';
import { seedRecords } from '../../../../test/seedRecords';
import { BackupError } from '../../../domain/backup/BackupError';

type JsonObject = Record<string, unknown>;

function listFields(parent: JsonObject): { parent: JsonObject; key: string }[] {
  return Object.entries(parent).flatMap(([key, value]) => [
    { parent, key },
    ...(typeof value === 'object' && value !== null ? listFields(value as JsonObject) : []),
  ]);
}

function createMutationArbitrary(text: string) {
  const bytes = Buffer.from(text);
  const splicedBytes = fc
    .tuple(
      fc.noBias(fc.nat(bytes.length)),
      fc.constantFrom(0, 1, 2, 40, bytes.length),
      fc.uint8Array({ maxLength: 2 }),
    )
    .map(([index, removedCount, insertion]) =>
      Buffer.concat([bytes.subarray(0, index), insertion, bytes.subarray(index + removedCount)]),
    );
  const fieldIndex = fc.noBias(fc.nat(listFields(JSON.parse(text)).length - 1));
  const replacedField = fc
    .tuple(fieldIndex, fc.oneof(fc.constant(undefined), fc.jsonValue({ maxDepth: 2 }), fc.double()))
    .map(([index, value]) => {
      const backup = JSON.parse(text);
      const { parent, key } = listFields(backup)[index];
      parent[key] = value;
      return backup;
    });
  return fc.oneof(splicedBytes, replacedField);
}

it('restores arbitrary records and files exactly, in one part or several', async () => {
  const target = await openTestServices();

  await fc.assert(
    fc.asyncProperty(
      historyArbitrary,
      fc.constantFrom(undefined, 8000),
      async ({ records, files }, maxPartBytes) => {
        const source = await openTestServices();
        for (const [path, bytes] of files)
          await source.fileStore.writeBase64(path, Buffer.from(bytes).toString('base64'));
        await seedRecords(source, records);

        await importFiles(target, await exportFiles(source, { maxPartBytes }));

        const snapshot = await readSnapshot(target);
        expect(snapshot).toEqual(await readSnapshot(source));
        expect(snapshot).toMatchObject({
          ...records,
          profile: records.profile ?? null,
          attachments: expect.any(Array),
        });
        await source.database.close();
      },
    ),
    { seed: 5, numRuns: 40 },
  );
});

it('either refuses a mutated backup and changes nothing, or imports data that exports again', async () => {
  const services = await openSeededServices();
  const [original] = await exportFiles(await openSeededServices());

  await fc.assert(
    fc.asyncProperty(createMutationArbitrary(readPickedFile(original)), async (content) => {
      const oldSnapshot = await readSnapshot(services);

      const error = await importFiles(services, [writePickedFile(content)]).catch((rejection) => rejection);

      if (error)
        expect([error, await readSnapshot(services)]).toEqual([expect.any(BackupError), oldSnapshot]);
      else {
        await importFiles(services, await exportFiles(services));
        await services.fileStore.deleteDirectory('temporary');
      }
      expect(await listOrphanPaths(services)).toEqual([]);
    }),
    { seed: 6, numRuns: 300 },
  );
});
