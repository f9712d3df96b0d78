import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { buildProfile } from '../../../../test/builders';
import { createTestDevice } from '../../../../test/createTestDevice';
import { pressControl, renderApp } from '../../../../test/renderApp';
import type { Profile } from '../../../domain/profile/profile';

const PROFILE = buildProfile({
  allergies: ['Wasp venom'],
  emergencyContacts: [{ name: 'Sam', phone: '+442079460123' }],
});

async function launchLocked(shouldShowEmergencyCardWhenLocked: boolean, profile: Profile) {
  const device = createTestDevice();
  device.authenticator.isOwnerPresent = false;
  await renderApp({
    device,
    records: { profile, settings: { isAppLockEnabled: true, shouldShowEmergencyCardWhenLocked } },
  });
  return device;
}

async function openLockedCard() {
  const device = await launchLocked(true, PROFILE);
  await pressControl('Emergency card');
  await screen.findByText('Wasp venom');
  return device;
}

function listButtonNames() {
  return screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
}

it('offers no emergency card unless the patient allows it', async () => {
  await launchLocked(false, PROFILE);

  expect(listButtonNames()).toEqual(['Unlock']);
});

it('lets the card only dial and close', async () => {
  await openLockedCard();

  expect(listButtonNames()).toEqual(['Close', 'Call Sam, +44 20 7946 0123']);
});

it('does not lead from an empty card to the profile', async () => {
  await launchLocked(true, buildProfile());

  await pressControl('Emergency card');

  await screen.findByText('This card is empty');
  expect(listButtonNames()).toEqual(['Close']);
});

it('is still locked after the card is closed', async () => {
  await openLockedCard();

  await pressControl('Close');

  expect(listButtonNames()).toEqual(['Emergency card', 'Unlock']);
});

if (Platform.OS === 'android') {
  it('closes the card with Back, and stays locked', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openLockedCard();
    const [, handleBack] = addListener.mock.lastCall!;

    await act(async () => handleBack({} as Parameters<typeof handleBack>[0]));

    expect(listButtonNames()).toEqual(['Emergency card', 'Unlock']);
  });
}
