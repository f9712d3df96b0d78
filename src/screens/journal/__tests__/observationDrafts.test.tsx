import { screen, waitFor } from '@testing-library/react-native';
import { buildObservation } from '../../../../test/builders';
import { createTestDevice, type TestDevice } from '../../../../test/createTestDevice';
import {
  addPhoto,
  answerDialog,
  listStoredObservations,
  openEditor,
  saveAndClose,
} from '../../../../test/journal';
import { buildDraft } from '../../../../test/observationDrafts';
import {
  emitStatuses,
  enterText,
  pressControl,
  relaunchApp,
  renderApp,
  withServices,
} from '../../../../test/renderApp';
import * as pageRepository from '../../../data/repositories/observationPageRepository';
import { loadDraft, saveDraft } from '../../../services/observations/draftService';

afterEach(() => jest.restoreAllMocks());

async function readDraftNotes(device: TestDevice): Promise<string | undefined> {
  return (await withServices(device, loadDraft))?.values.notes;
}

async function launchWithDraft() {
  const device = createTestDevice();
  await withServices(device, (services) => saveDraft(services, buildDraft({ notes: 'Unfinished' })));
  return renderApp({ device, records: { observations: [buildObservation({ symptoms: ['Cramps'] })] } });
}

describe('drafts', () => {
  it('returns the text and the photo after the process is killed', async () => {
    const notes = 'a'.repeat(200);
    const { device } = await renderApp();
    await openEditor();
    await enterText('Notes', notes);
    await addPhoto(device);
    await waitFor(async () => expect((await withServices(device, loadDraft))?.values.photos).toHaveLength(1));

    await relaunchApp(device);
    await pressControl('Resume');

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue(notes);
    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  it('autosaves without reloading the list', async () => {
    const { device } = await renderApp();
    await openEditor();
    const readPage = jest.spyOn(pageRepository, 'readObservationPage');

    await enterText('Notes', 'Typed');

    await waitFor(async () => expect(await readDraftNotes(device)).toBe('Typed'));
    expect(readPage).not.toHaveBeenCalled();
  });

  it('is written at once when the app goes to the background', async () => {
    const { device } = await renderApp();
    await openEditor();
    await enterText('Notes', 'Typed');

    await emitStatuses(device, 'background');

    expect(await readDraftNotes(device)).toBe('Typed');
  });

  it('receives the photo of a camera that outlived the activity', async () => {
    const { device } = await renderApp();
    const takePhoto = jest
      .spyOn(device.photoSource, 'takePhoto')
      .mockReturnValue(new Promise(() => undefined));
    await openEditor();
    await pressControl('Take a photo');
    await waitFor(() => expect(takePhoto).toHaveBeenCalled());
    device.photoSource.pendingUris = device.photoSource.offerPhotos();

    await relaunchApp(device);
    await pressControl('Resume');

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  it('is offered before another observation is edited', async () => {
    await launchWithDraft();
    await pressControl(/^Cramps, /);

    await pressControl('Edit');
    await pressControl('Resume');

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Unfinished');
  });

  it('gives way to the requested editor when it is discarded', async () => {
    const { device } = await launchWithDraft();

    await openEditor();
    await pressControl('Discard it');

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('');
    expect(await readDraftNotes(device)).toBeUndefined();
  });

  it('ends with the save', async () => {
    const { device } = await launchWithDraft();
    await pressControl('Resume');

    await saveAndClose();

    expect(await listStoredObservations(device)).toHaveLength(2);
    await waitFor(() => expect(screen.queryByText('You have an unfinished observation')).toBeNull());
  });

  it('asks before leaving, then deletes the draft and its photo', async () => {
    const { device } = await renderApp();
    await openEditor();
    await addPhoto(device);

    await pressControl('Close');
    await answerDialog('Discard');

    await waitFor(() => expect(device.fileStore.listPaths()).toEqual([]));
    expect(await readDraftNotes(device)).toBeUndefined();
  });

  it('leaves an untouched editor without a question', async () => {
    await renderApp();
    await openEditor();
    await screen.findByLabelText('Notes');

    await pressControl('Close');

    expect(await screen.findByText('No observations yet')).toBeOnTheScreen();
  });
});
