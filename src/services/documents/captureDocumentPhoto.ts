import { documentCaptureTable } from '../../data/repositories/documentRepository';
import type { DocumentFields } from '../../domain/documents/documentForm';
import type { PhotoPickResult } from '../../platform/PhotoSource';
import { storePickedPhoto } from '../attachments/storePhoto';
import { createId } from '../createId';
import type { Services } from '../Services';
import { getImportProblem, type StagingResult } from './stageDocumentFile';

// Android may destroy the activity while a picker is open, and report the photo at the next launch without
// saying who asked for it. A row in `documentCaptureTable` says that the document editor did.

export interface RecoveredCapture {
  fields: DocumentFields;
  result: StagingResult;
}

async function stagePhoto(services: Services, sourceUri: string | undefined): Promise<StagingResult> {
  if (sourceUri === undefined) return { status: 'cancelled' };
  try {
    const attachment = await storePickedPhoto(services, {
      sourceUri,
      ownerType: 'document',
      ownerId: createId(),
    });
    return { status: 'staged', attachment, suggestedTitle: '' };
  } catch (error) {
    return { status: 'refused', problem: getImportProblem(error) };
  }
}

/** A row that outlives a failed deletion is deleted at the next launch. */
function endCapture({ database }: Services): Promise<void> {
  return database.runTransaction((sql) => documentCaptureTable.deleteValue(sql)).catch(() => undefined);
}

/** Never rejects. `fields` are the editor's current values, kept in case the app is relaunched meanwhile. */
export async function captureDocumentPhoto(
  services: Services,
  { source, fields }: { source: 'camera' | 'library'; fields: DocumentFields },
): Promise<StagingResult> {
  const { database, photoSource } = services;
  try {
    await database.runTransaction((sql) => documentCaptureTable.saveValue(sql, fields));
  } catch (error) {
    return { status: 'refused', problem: getImportProblem(error) };
  }

  const picking = source === 'camera' ? photoSource.takePhoto() : photoSource.pickPhotos(1);
  const pickResult = await picking.catch((): PhotoPickResult => ({ status: 'unavailable' }));
  await endCapture(services);

  switch (pickResult.status) {
    case 'picked':
      return stagePhoto(services, pickResult.uris[0]);
    case 'cancelled':
      return { status: 'cancelled' };
    case 'denied':
      return { status: 'refused', problem: `${source}Denied` };
    case 'unavailable':
      return { status: 'refused', problem: `${source}Unavailable` };
  }
}

/** Resolves to the editor's state if the app was relaunched while that editor had a picker open. */
export async function recoverDocumentCapture(services: Services): Promise<RecoveredCapture | null> {
  const fields = await services.database.runRead((sql) => documentCaptureTable.findValue(sql));
  if (!fields) return null;
  const [uri, ...surplusUris] = await services.photoSource.getPendingPhotoUris().catch(() => []);
  await endCapture(services);
  await Promise.allSettled(surplusUris.map((surplusUri) => services.photoSource.releasePhoto(surplusUri)));
  if (uri === undefined && fields.title.trim() === '') return null;
  return { fields, result: await stagePhoto(services, uri) };
}
