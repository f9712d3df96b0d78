import { buildPackedPhotoRecords } from '../../../../test/buildPhotoRecords';
import { openTestServices, type TestServices } from '../../../../test/createTestDevice';
import { readReportText } from '../../../../test/report/readReportText';
import { seedRecords } from '../../../../test/seedRecords';
import { ALL_PARTS } from '../../../domain/report/reportContent';
import { MAX_EMBEDDED_PHOTO_BYTES, MAX_REPORT_PHOTO_COUNT } from '../../../domain/report/reportPhotos';
import { StorageFullError } from '../../../platform/errors';
import { TaskCancelledError } from '../../cancellation';
import { buildReport, type ReportProgress, type ReportRequest } from '../buildReport';

const REQUEST: ReportRequest = {
  range: { startDate: '2026-12-01', endDate: '2026-12-31' },
  parts: ALL_PARTS,
  language: 'en',
};

async function seedPhotos(photoCount: number): Promise<{ services: TestServices; firstPath: string }> {
  const services = await openTestServices();
  const records = buildPackedPhotoRecords(photoCount);
  await seedRecords(services, records);
  return { services, firstPath: records.attachments[0]?.fileUri ?? '' };
}

function listEmbeddedImages({ pdfPrinter }: TestServices): string[] {
  const matches = pdfPrinter.requests[0]?.html.matchAll(/base64,([^"]+)"/g) ?? [];
  return [...matches].map(([, base64 = '']) => Buffer.from(base64, 'base64').subarray(4).toString());
}

describe('the photos of a report', () => {
  it('are embedded at a width of 800 px', async () => {
    const { services } = await seedPhotos(1);

    await buildReport(services, REQUEST);

    expect(listEmbeddedImages(services)).toEqual(['image 800x600']);
  });

  it('are encoded smaller when they exceed their share of the byte limit', async () => {
    const { services } = await seedPhotos(1);
    jest
      .spyOn(services.fileStore, 'readBase64')
      .mockResolvedValueOnce('A'.repeat(MAX_EMBEDDED_PHOTO_BYTES + 1));

    await buildReport(services, REQUEST);

    expect(listEmbeddedImages(services)).toEqual(['image 640x480']);
  });

  it('are listed as left out, oldest first, beyond the limit', async () => {
    const { services } = await seedPhotos(MAX_REPORT_PHOTO_COUNT + 12);

    await buildReport(services, REQUEST);

    expect(readReportText(services)).toContain(
      'Left out to limit the file size 12 photos 1 Dec 2026, 09:00 (10) 2 Dec 2026, 09:00 (2)',
    );
  });

  it.each([
    ['missing', ({ fileStore }: TestServices, path: string) => fileStore.deleteFile(path)],
    ['corrupt', ({ fileStore }: TestServices, path: string) => fileStore.writeBase64(path, 'AAAA')],
  ])('are listed as left out when the file is %s', async (_, damageFile) => {
    const { services, firstPath } = await seedPhotos(2);
    await damageFile(services, firstPath);

    await buildReport(services, REQUEST);

    expect(readReportText(services)).toContain('could not be read 1 photo 1 Dec 2026, 09:00 (1)');
  });

  it('are neither embedded nor mentioned when switched off', async () => {
    const { services } = await seedPhotos(2);

    await buildReport(services, { ...REQUEST, parts: { ...ALL_PARTS, photos: false } });

    expect(services.pdfPrinter.requests[0]?.html.split('<body>')[1]).not.toMatch(/photo/i);
  });

  it('have no symptom in their caption when observations are switched off', async () => {
    const { services } = await seedPhotos(1);

    await buildReport(services, { ...REQUEST, parts: { ...ALL_PARTS, observations: false } });

    expect(readReportText(services)).not.toContain('Flushing');
  });

  it('fail the build when the disk is full', async () => {
    const { services } = await seedPhotos(1);
    jest.spyOn(services.imageEncoder, 'encodeJpeg').mockRejectedValue(new StorageFullError());

    await expect(buildReport(services, REQUEST)).rejects.toThrow(StorageFullError);
  });

  it('are encoded no further after signal aborts', async () => {
    const { services } = await seedPhotos(5);
    const controller = new AbortController();
    const onProgress = ({ step }: ReportProgress): void => {
      if (step === 'photos') controller.abort();
    };

    const build = buildReport(services, REQUEST, { signal: controller.signal, onProgress });

    await expect(build).rejects.toThrow(TaskCancelledError);
    expect(services.imageEncoder.requests).toHaveLength(1);
  });
});
