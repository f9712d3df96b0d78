import { documentCaptureTable } from '../../data/repositories/documentRepository';
import type { DocumentFields } from '../../domain/documents/documentForm';
import { requestPhotos, type PhotoOrigin } from '../attachments/requestPhotos';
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
  { source, fields }: { source: PhotoOrigin; fields: DocumentFields },
): Promise<StagingResult> {
  try {
    await services.database.runTransaction((sql) => documentCaptureTable.saveValue(sql, fields));
  } catch (error) {
    return { status: 'refused', problem: getImportProblem(error) };
  }

  const result = await requestPhotos(services, source, 1);
  await endCapture(services);
  return result.status === 'picked' ? stagePhoto(services, result.uris[0]) : result;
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
