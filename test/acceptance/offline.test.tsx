import { screen, waitFor } from '@testing-library/react-native';
import { createBackup } from '../backup/backupSteps';
import { buildHistory } from '../backup/seedHistory';
import { addPhoto, openEditor, saveAndClose } from '../journal';
import { enterText, openTab, pressControl, renderApp } from '../renderApp';
import { pressSharePdf } from '../report/reportScreenActions';

const NETWORK_API_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const SECTIONS_BY_TAB = {
  Calendar: [],
  Health: ['Profile', 'Medicines', 'History', 'Results'],
  Care: ['Appointments', 'Doctors', 'Documents'],
  More: [],
};

let calledApiNames: string[];

// `jest.spyOn` would throw for an API that the test environment lacks. Each test file has its own globals.
beforeEach(() => {
  calledApiNames = [];
  for (const name of NETWORK_API_NAMES) {
    const value = jest.fn(() => void calledApiNames.push(name));
    Object.defineProperty(globalThis, name, { value, configurable: true });
  }
});

it('calls no network API in a journey through a save, each tab, a report and an export', async () => {
  const { device } = await renderApp({ records: buildHistory() });

  await openEditor();
  await enterText('Type another symptom', 'Hives');
  await addPhoto(device);
  await saveAndClose();

  for (const [tabName, sectionNames] of Object.entries(SECTIONS_BY_TAB)) {
    await openTab(tabName);
    for (const sectionName of sectionNames) await openTab(sectionName);
  }

  await pressControl('PDF report');
  await pressSharePdf();
  await waitFor(() => expect(device.shareSheet.requests).toHaveLength(1));
  await pressControl('Back');

  await createBackup();
  await pressControl('Share');
  await screen.findByText('Did you save the file?');

  expect(calledApiNames).toEqual([]);
});
