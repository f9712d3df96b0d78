import { screen, userEvent, within } from '@testing-library/react-native';
import { observationTable } from '../src/data/repositories/observationRepository';
import type { Observation } from '../src/domain/observations/observation';
import type { TestDevice } from './createTestDevice';
import { pressControl, withServices } from './renderApp';

export function listStoredObservations(device: TestDevice): Promise<Observation[]> {
  return withServices(device, ({ database }) =>
    database.runRead((sql) => observationTable.selectRecords(sql)),
  );
}

export function openEditor(): Promise<void> {
  return pressControl(/^Add (first )?observation$/);
}

/** Adds the editor's first photo from the library. */
export async function addPhoto(device: TestDevice): Promise<void> {
  device.photoSource.offerPhotos();
  await pressControl('Choose photos');
  await screen.findByRole('button', { name: 'Photo 1 of 1', disabled: false });
}

/** Presses Save and waits until the editor has closed. */
export async function saveAndClose(): Promise<void> {
  await pressControl('Save');
  await screen.findByRole('button', { name: 'Add observation' });
}

export async function answerDialog(name: string): Promise<void> {
  await userEvent.press(within(await screen.findByTestId('dialog')).getByRole('button', { name }));
}
