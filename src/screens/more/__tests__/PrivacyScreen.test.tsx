import { screen, waitFor, type UserEventInstance } from '@testing-library/react-native';
import { buildAttachment, buildObservation, buildTreatment } from '../../../../test/builders';
import { createTestDevice } from '../../../../test/createTestDevice';
import { openTab, pressControl, renderApp, withServices } from '../../../../test/renderApp';
import { observationTable } from '../../../data/repositories/observationRepository';

async function openPrivacy(records = {}, device = createTestDevice()) {
  const app = await renderApp({ device, records });
  await openTab('More');
  await pressControl(/^Privacy/);
  return app;
}

async function eraseAllData(user: UserEventInstance) {
  await pressControl(/^Erase all data/);
  await user.type(await screen.findByLabelText('Type ERASE to confirm'), 'erase ');
  await pressControl('Erase everything');
}

it('turns the app lock on after the owner authenticates', async () => {
  await openPrivacy();

  await pressControl(/^App lock/, 'switch');

  expect(await screen.findByRole('switch', { name: /^App lock/, checked: true })).toBeOnTheScreen();
});

it('leaves the app lock off on a device without a passcode, and says why', async () => {
  const { device } = await openPrivacy();
  device.authenticator.hasPasscode = false;

  await pressControl(/^App lock/, 'switch');

  expect(await screen.findByText(/Set a passcode/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /^App lock/ })).not.toBeChecked();
});

it('disables erasure until the word is typed', async () => {
  await openPrivacy();

  await pressControl(/^Erase all data/);

  expect(await screen.findByRole('button', { name: 'Erase everything' })).toBeDisabled();
});

it('erases every record and file, and replaces the key', async () => {
  const observation = buildObservation();
  const { device, user } = await openPrivacy({
    observations: [observation],
    attachments: [buildAttachment({ ownerId: observation.id })],
  });
  const originalKey = device.keyStore.key;

  await eraseAllData(user);

  await screen.findByRole('tab', { name: 'Journal', selected: true });
  expect(device.keyStore.key).not.toBe(originalKey);
  expect(device.fileStore.listPaths()).toEqual([]);
  expect(
    await withServices(device, ({ database }) =>
      database.runRead((sql) => observationTable.countRecords(sql)),
    ),
  ).toBe(0);
});

it('cancels every reminder with the erasure', async () => {
  const device = createTestDevice();
  device.scheduler.permission = 'granted';
  const { user } = await openPrivacy({ treatments: [buildTreatment({ reminderTimes: ['20:00'] })] }, device);
  await waitFor(() => expect(device.scheduler.requests).toHaveLength(1));

  await eraseAllData(user);

  await screen.findByText('No observations yet');
  expect(device.scheduler.requests).toEqual([]);
});

it('says so when the erasure fails', async () => {
  const { device, user } = await openPrivacy();
  jest.spyOn(device.databaseDriver, 'deleteDatabase').mockRejectedValue(new Error('EIO'));

  await eraseAllData(user);

  expect(await screen.findByRole('heading', { name: 'Not everything could be erased' })).toBeOnTheScreen();
});
