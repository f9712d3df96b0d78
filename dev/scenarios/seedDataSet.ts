import type { Attachment } from '../../src/domain/attachments/attachment';
import { getThumbnailPath } from '../../src/services/files/filePaths';
import type { Services } from '../../src/services/Services';
import type { BlobStore } from '../browser/BlobStore';
import { createSamplePdf } from '../sample/createSamplePdf';
import { generateLargeHistory, generateSampleYear } from '../sample/generateSampleRecords';
import { lengthenText } from '../sample/lengthenText';
import type { SampleRecords } from '../sample/SampleRecords';
import { saveSampleRecords } from '../sample/saveSampleRecords';
import { drawPrescription, drawSkinPhoto } from './drawSampleImages';
import type { PreviewOptions } from './parsePreviewOptions';

const DISTINCT_PHOTO_COUNT = 3;

function generateDataSet(
  { dataSetName, observationCount }: PreviewOptions,
  currentTime: Date,
): SampleRecords {
  if (dataSetName === 'large') return generateLargeHistory(currentTime, observationCount);
  const records = generateSampleYear(currentTime);
  return dataSetName === 'long-text' ? lengthenText(records) : records;
}

/** Stores a file for each attachment, and resolves to the attachments with their real sizes. */
async function storeFiles(blobStore: BlobStore, attachments: Attachment[]): Promise<Attachment[]> {
  const pdf = new Blob([createSamplePdf()]);
  const [prescription, ...photos] = await Promise.all([
    drawPrescription(),
    ...Array.from({ length: DISTINCT_PHOTO_COUNT }, (_, photoIndex) => drawSkinPhoto(photoIndex)),
  ]);

  return Promise.all(
    attachments.map(async (attachment, index) => {
      const isImage = attachment.mimeType === 'image/jpeg';
      const photo = attachment.ownerType === 'observation' ? photos[index % photos.length] : undefined;
      const blob = photo ?? (isImage ? prescription : pdf);
      await blobStore.putBlob(attachment.fileUri, blob);
      if (isImage) await blobStore.putBlob(getThumbnailPath(attachment.fileUri), blob);
      return { ...attachment, sizeBytes: blob.size };
    }),
  );
}

export async function seedDataSet(
  services: Services,
  blobStore: BlobStore,
  options: PreviewOptions,
): Promise<void> {
  const records = generateDataSet(options, services.clock.getCurrentTime());
  const attachments = await storeFiles(blobStore, records.attachments);
  await services.database.runTransaction((sql) => saveSampleRecords(sql, { ...records, attachments }));
  await services.scheduler.requestPermission();
}
