import { screen, waitFor } from '@testing-library/react-native';
import { buildProfile } from '../../../../test/builders';
import { createTestDevice } from '../../../../test/createTestDevice';
import { LOCALES } from '../../../../test/fakes/FakeLocaleSource';
import { openTab, pressControl, relaunchApp, renderApp } from '../../../../test/renderApp';

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await openTab('More');
  return app;
}

it('keeps the chosen theme after a relaunch', async () => {
  const { device } = await openSettings();
  await pressControl('Dark', 'radio');
  await screen.findByRole('radio', { name: 'Dark', checked: true });

  await relaunchApp(device);
  await openTab('More');

  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('follows the language of the device', async () => {
  const device = createTestDevice();
  device.localeSource.locale = LOCALES['de-DE'];

  await renderApp({ device });

  expect(await screen.findByRole('tab', { name: 'Tagebuch' })).toBeOnTheScreen();
});

it('switches to the chosen language', async () => {
  await openSettings();

  await pressControl(/^Language/);
  await pressControl('Français', 'radio');

  expect(await screen.findByRole('heading', { name: 'Réglages et données' })).toBeOnTheScreen();
});

it.each([
  ['systemicMastocytosis', 'https://www.orpha.net/en/disease/detail/2467'],
  ['mcas', 'https://pmc.ncbi.nlm.nih.gov/articles/PMC8659997/'],
] as const)('opens the recommendations for the diagnosis %s', async (diagnosis, expectedUrl) => {
  const { device } = await openSettings({ records: { profile: buildProfile({ diagnosis }) } });

  await pressControl(/^Recommendations for doctors/, 'link');

  await waitFor(() => expect(device.linkOpener.openedUrls).toEqual([expectedUrl]));
});

it('shows a notice and opens nothing when offline', async () => {
  const { device } = await openSettings();
  device.linkOpener.hasConnection = false;

  await pressControl(/^Rare-disease centres/, 'link');

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect(device.linkOpener.openedUrls).toEqual([]);
});

it('says on the About page that the data stays on the device, with the version', async () => {
  await openSettings();

  await pressControl(/^About/);

  expect(await screen.findByRole('heading', { name: 'All data stays on this device' })).toBeOnTheScreen();
  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});
