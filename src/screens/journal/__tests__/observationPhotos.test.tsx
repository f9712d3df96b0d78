import { screen } from '@testing-library/react-native';
import { rmSync } from 'node:fs';
import { buildAttachment, buildObservation } from '../../../../test/builders';
import { encodeFakeImage } from '../../../../test/fakes/FakeImageEncoder';
import { addPhoto, openEditor, saveAndClose } from '../../../../test/journal';
import { enterText, pressControl, relaunchApp, renderApp, withServices } from '../../../../test/renderApp';
import { attachmentTable } from '../../../data/repositories/attachmentRepository';

async function openGallery(): Promise<void> {
  const attachments = [buildAttachment(), buildAttachment()];
  const observations = [buildObservation({ attachmentIds: attachments.map(({ id }) => id) })];
  await renderApp({ records: { observations, attachments } });
  await pressControl(/2 photos$/);
  await pressControl('Photo 1 of 2');
}

describe('photos in the editor', () => {
  it('explains a denied camera and opens the settings', async () => {
    const { device } = await renderApp();
    const openAppSettings = jest.spyOn(device.linkOpener, 'openAppSettings');
    device.photoSource.nextResult = { status: 'denied' };
    await openEditor();

    await pressControl('Take a photo');
    await pressControl('Open settings');

    expect(screen.getByText(/isn’t allowed to use the camera/)).toBeOnTheScreen();
    expect(openAppSettings).toHaveBeenCalled();
  });

  it('explains an unreadable image and keeps the entry', async () => {
    const { device } = await renderApp();
    device.photoSource.offerPhotos(['not an image']);
    await openEditor();
    await enterText('Notes', 'Still here');

    await pressControl('Choose photos');

    expect(await screen.findByText(/A photo couldn’t be read/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Still here');
  });

  it('asks the library only for the photos that still fit', async () => {
    const { device } = await renderApp();
    await openEditor();
    await addPhoto(device);
    const pickPhotos = jest.spyOn(device.photoSource, 'pickPhotos');
    device.photoSource.offerPhotos(Array.from({ length: 9 }, () => encodeFakeImage(80, 60)));

    await pressControl('Choose photos');
    await screen.findByRole('button', { name: 'Photo 10 of 10', disabled: false });

    expect(pickPhotos).toHaveBeenCalledWith(9);
    expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull();
  });

  it('crops with the buttons and keeps only the cropped files', async () => {
    const { device } = await renderApp();
    await openEditor();
    await pressControl('Severity 2', 'radio');
    await addPhoto(device);

    await pressControl('Photo 1 of 1');
    await pressControl('Bottom', 'radio');
    await pressControl('Trim');
    await pressControl('Done');
    await screen.findByRole('button', { name: 'Save', busy: false });
    await saveAndClose();

    const photos = await withServices(device, ({ database }) =>
      database.runRead((sql) => attachmentTable.selectRecords(sql)),
    );
    expect(photos).toMatchObject([{ width: 2000, height: 1425 }]);
    expect(device.fileStore.listPaths()).toHaveLength(2);
  });

  it('decodes the photo to crop at its real size', async () => {
    const { device } = await renderApp();
    await openEditor();
    await addPhoto(device);

    await pressControl('Photo 1 of 1');

    const images = screen.container.queryAll(({ props }) => props.allowDownscaling === false);
    expect(images).toHaveLength(1);
  });

  it('removes a photo', async () => {
    const { device } = await renderApp();
    await openEditor();
    await addPhoto(device);

    await pressControl('Photo 1 of 1');
    await pressControl('Remove photo');

    expect(screen.queryByRole('button', { name: 'Photo 1 of 1' })).toBeNull();
  });
});

describe('the gallery', () => {
  it("opens a photo from the app's own file after its source and the cache are deleted", async () => {
    const { device } = await renderApp();
    await openEditor();
    await pressControl('Severity 2', 'radio');
    await addPhoto(device);
    await saveAndClose();
    rmSync(device.photoSource.cacheDirectory, { recursive: true });

    await relaunchApp(device);
    await pressControl(/1 photo$/);
    await pressControl('Photo 1 of 1');
    await screen.findByRole('button', { name: 'Zoom in' });

    const [photoPath] = device.fileStore.listPaths();
    expect(screen.getByLabelText('Photo 1 of 1')).toHaveProp('source', [
      { uri: device.fileStore.getUri(photoPath) },
    ]);
  });

  it('moves to the next photo with a button', async () => {
    await openGallery();

    await pressControl('Next photo');

    expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  it('offers buttons to move around a zoomed photo', async () => {
    await openGallery();

    await pressControl('Zoom in');

    expect(screen.getByRole('button', { name: 'Move left' })).toBeOnTheScreen();
  });
});
