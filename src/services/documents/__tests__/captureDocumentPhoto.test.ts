import { readdirSync } from 'node:fs';
import { openTestServices, type TestServices } from '../../../../test/createTestDevice';
import { buildDraft } from '../../../../test/observationDrafts';
import { loadDraft, saveDraft } from '../../observations/draftService';
import { captureDocumentPhoto, recoverDocumentCapture } from '../captureDocumentPhoto';

const FIELDS = { title: 'Prescription', category: 'prescription', docDate: '2027-01-04' } as const;

/** Opens a camera that never answers, and leaves its photo for the next launch. */
async function interruptCamera(services: TestServices): Promise<void> {
  await new Promise<void>((resolve) => {
    jest.spyOn(services.photoSource, 'takePhoto').mockImplementationOnce(() => new Promise(() => resolve()));
    void captureDocumentPhoto(services, { source: 'camera', fields: FIELDS });
  });
  services.photoSource.pendingUris = services.photoSource.offerPhotos();
}

describe('captureDocumentPhoto', () => {
  it.each([
    ['camera', 'denied', 'cameraDenied'],
    ['library', 'unavailable', 'libraryUnavailable'],
  ] as const)('reports a %s that is %s', async (source, status, problem) => {
    const services = await openTestServices();
    services.photoSource.nextResult = { status };

    expect(await captureDocumentPhoto(services, { source, fields: FIELDS })).toEqual({
      status: 'refused',
      problem,
    });
  });

  it('leaves nothing to recover once the camera has answered', async () => {
    const services = await openTestServices();
    services.photoSource.offerPhotos();

    await captureDocumentPhoto(services, { source: 'camera', fields: FIELDS });

    expect(await recoverDocumentCapture(services)).toBeNull();
  });
});

describe('a photo that arrives after the activity was destroyed', () => {
  it('returns as a document with the values that were typed', async () => {
    const services = await openTestServices();
    await interruptCamera(services);

    expect(await recoverDocumentCapture(services)).toMatchObject({
      fields: FIELDS,
      result: { attachment: { ownerType: 'document' } },
    });
  });

  it('leaves the picker’s cache', async () => {
    const services = await openTestServices();
    await interruptCamera(services);

    await recoverDocumentCapture(services);

    expect(readdirSync(services.photoSource.cacheDirectory)).toEqual([]);
  });

  it('does not join a pending observation draft', async () => {
    const services = await openTestServices();
    await saveDraft(services, buildDraft({ notes: 'Flushing after lunch' }));
    await interruptCamera(services);

    expect((await loadDraft(services))?.values.photos).toEqual([]);
  });

  it('is left to the journal when the document editor did not ask for it', async () => {
    const services = await openTestServices();
    services.photoSource.pendingUris = services.photoSource.offerPhotos();

    await recoverDocumentCapture(services);

    expect(services.photoSource.pendingUris).toHaveLength(1);
  });
});
