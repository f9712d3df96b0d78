import { basename, dirname } from 'node:path';
import { buildResult } from '../../../../test/builders';
import { openTestServices, type TestServices } from '../../../../test/createTestDevice';
import { buildPdfDocument, encodeFakePdf, offerFile, toSeedRecords } from '../../../../test/documentFiles';
import { encodeFakeImage } from '../../../../test/fakes/FakeImageEncoder';
import { seedRecords } from '../../../../test/seedRecords';
import { listStoredDocuments } from '../../../data/repositories/documentRepository';
import { resultTable } from '../../../data/repositories/resultRepository';
import type { Attachment } from '../../../domain/attachments/attachment';
import { removeOrphanFiles } from '../../files/pendingFiles';
import { deleteDocument, saveDocument } from '../documentService';
import { createSharedCopy } from '../sharedCopy';
import { discardStagedFile, pickDocumentFile } from '../stageDocumentFile';

const FIELDS = { title: 'Bone scan', category: 'examReport', docDate: '2027-01-04' } as const;

async function addDocument(services: TestServices, content = encodeFakePdf()): Promise<Attachment> {
  offerFile(services, content);
  const result = await pickDocumentFile(services);
  if (result.status !== 'staged') throw new Error(`Expected status staged, received ${result.status}`);
  await saveDocument(services, { fields: FIELDS, attachment: result.attachment });
  return result.attachment;
}

describe('saveDocument', () => {
  it('protects the file from the editor’s and the launch’s clean-up', async () => {
    const services = await openTestServices();
    const attachment = await addDocument(services);

    await discardStagedFile(services, attachment);
    await removeOrphanFiles(services);

    expect(services.fileStore.listPaths()).toEqual([attachment.fileUri]);
  });

  it('updates the same record when it is called again', async () => {
    const services = await openTestServices();
    const attachment = await addDocument(services);

    await saveDocument(services, { fields: { ...FIELDS, title: 'Spine scan' }, attachment });

    expect(await services.database.runRead(listStoredDocuments)).toMatchObject([
      { document: { title: 'Spine scan' } },
    ]);
  });
});

describe('deleteDocument', () => {
  it('removes the file, its thumbnail and its shared copies', async () => {
    const services = await openTestServices();
    const attachment = await addDocument(services, encodeFakeImage(800, 600));
    await createSharedCopy(services, attachment, 'Bone scan');
    await createSharedCopy(services, attachment, 'Spine scan');

    await deleteDocument(services, attachment.ownerId);

    expect(services.fileStore.listPaths()).toEqual([]);
  });

  it('keeps a linked result, without the link', async () => {
    const services = await openTestServices();
    const stored = buildPdfDocument();
    const result = buildResult({ documentId: stored.document.id });
    await seedRecords(services, { ...toSeedRecords(stored), results: [result] });

    await deleteDocument(services, stored.document.id);

    expect(await services.database.runRead((sql) => resultTable.selectRecords(sql))).toEqual([
      { ...result, documentId: null },
    ]);
  });
});

describe('createSharedCopy', () => {
  it.each([
    ['Ostéodensitométrie', 'Ostéodensitométrie.pdf'],
    ['Labs 04/01', 'Labs 04 01.pdf'],
    ['../../notes', 'notes.pdf'],
    ['report.PDF', 'report.PDF'],
    ['line\nbreak\0end', 'line break end.pdf'],
    ['???', 'Document.pdf'],
    ['検'.repeat(300), `${'検'.repeat(60)}.pdf`],
  ])('names the copy after title %#', async (title, expectedName) => {
    const services = await openTestServices();
    const attachment = await addDocument(services);

    const { path } = await createSharedCopy(services, attachment, title);

    expect([dirname(dirname(path)), basename(path)]).toEqual(['temporary', expectedName]);
  });
});
