import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { TestDevice } from '../../../../test/createTestDevice';
import { buildPdfDocument, encodeFakePdf, offerFile, toSeedRecords } from '../../../../test/documentFiles';
import { openTab, pressControl, relaunchApp, renderApp } from '../../../../test/renderApp';

async function openEditor(): Promise<TestDevice> {
  const { device } = await renderApp();
  await openTab('Care');
  await openTab('Documents');
  await pressControl('Add a document');
  return device;
}

async function chooseFile(device: TestDevice, content: string | Buffer): Promise<void> {
  offerFile(device, content, 'Blood_test.pdf');
  await pressControl('Files');
}

async function pressSave(): Promise<void> {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
  await pressControl('Save');
}

describe('the document editor', () => {
  it('adds a PDF under its file name and the chosen category', async () => {
    await chooseFile(await openEditor(), encodeFakePdf(2));
    await screen.findByText('2 pages');

    await pressControl('Letter', 'radio');
    await pressSave();

    expect(await screen.findByRole('button', { name: /^Blood test, Letter/ })).toBeOnTheScreen();
  });

  it('keeps a typed title when a file is chosen', async () => {
    const device = await openEditor();
    await userEvent.paste(screen.getByLabelText('Title'), 'Tryptase');

    await chooseFile(device, encodeFakePdf());

    await screen.findByText('1 page');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tryptase');
  });

  it('asks for a file and a title', async () => {
    await openEditor();

    await pressSave();

    expect(await screen.findByText('Choose a file or take a photo.')).toBeOnTheScreen();
    expect(screen.getByText('Give the document a title.')).toBeOnTheScreen();
  });

  it.each([
    [/protected by a password/, encodeFakePdf('passwordProtected')],
    [/is damaged/, encodeFakePdf('damaged')],
    [/not a PDF or a picture/, 'Dear colleague'],
  ])('refuses a file with the message %s and keeps no copy', async (message, content) => {
    const device = await openEditor();

    await chooseFile(device, content);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    await waitFor(() => expect(device.fileStore.listPaths()).toEqual([]));
  });

  it('accepts a PDF that an old web view cannot check', async () => {
    await chooseFile(await openEditor(), encodeFakePdf('unsupported'));
    await screen.findByRole('button', { name: 'Remove the file' });

    await pressSave();

    expect(await screen.findByText('Document saved')).toBeOnTheScreen();
  });

  it('removes the file when the import is abandoned', async () => {
    const device = await openEditor();
    await chooseFile(device, encodeFakePdf());
    await screen.findByText('1 page');

    await pressControl('Close');
    await pressControl('Discard');

    await waitFor(() => expect(device.fileStore.listPaths()).toEqual([]));
  });

  it('offers the settings when the camera is denied', async () => {
    const device = await openEditor();
    device.photoSource.nextResult = { status: 'denied' };

    await pressControl('Camera');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('reopens with the photo after the system ended the app behind the camera', async () => {
    const device = await openEditor();
    const takePhoto = jest
      .spyOn(device.photoSource, 'takePhoto')
      .mockReturnValue(new Promise(() => undefined));
    await pressControl('Camera');
    await waitFor(() => expect(takePhoto).toHaveBeenCalled());
    device.photoSource.pendingUris = device.photoSource.offerPhotos();

    await relaunchApp(device);

    expect(await screen.findByText('Picture · 1 kB')).toBeOnTheScreen();
  });

  it('renames a document', async () => {
    await renderApp({ records: toSeedRecords(buildPdfDocument({ title: 'Bone scan' })) });
    await openTab('Care');
    await openTab('Documents');
    await pressControl(/^Bone scan/);
    await pressControl('Edit document');

    await userEvent.paste(await screen.findByLabelText('Title'), 'Spine scan');
    await pressSave();

    expect(await screen.findByRole('button', { name: /^Spine scan/ })).toBeOnTheScreen();
  });
});
