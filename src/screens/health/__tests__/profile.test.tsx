import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../../../test/builders';
import { pickDate } from '../../../../test/pickDate';
import { enterText, openTab, pressControl, renderApp } from '../../../../test/renderApp';
import type { Profile } from '../../../domain/profile/profile';

async function openProfile(profile?: Profile) {
  await renderApp({ records: { profile } });
  await openTab('Health');
  await openTab('Profile');
}

it('shows a new profile after it is saved', async () => {
  await openProfile();
  await pressControl('Add your profile');
  await enterText('Full name', 'Alex Sample');
  await pickDate('Date of birth', '1985-03-12');
  await enterText('Weight', '64,5');
  await pressControl('Systemic mastocytosis', 'radio');
  await enterText('Allergies', 'Wasp venom');
  await pressControl('Add a contact');
  await enterText('Name of contact 1', 'Sam');
  await enterText('Phone of contact 1', '02079460123');

  await pressControl('Save');

  for (const rowLabel of [
    'Full name, Alex Sample',
    'Date of birth, 12 Mar 1985',
    'Weight, 64.5 kg',
    'Diagnosis, Systemic mastocytosis',
    'Allergies, Wasp venom',
    'Emergency contacts, Sam · 020 7946 0123',
  ]) {
    expect(await screen.findByLabelText(rowLabel)).toBeOnTheScreen();
  }
});

it('keeps the folded groups when one group is edited', async () => {
  await openProfile(
    buildProfile({ fullName: 'Alex', emergencyContacts: [{ name: 'Sam', phone: '+442079460123' }] }),
  );
  await pressControl('Edit Allergies and triggers');
  await pressControl('Heat');

  await pressControl('Save');

  expect(await screen.findByLabelText('Known triggers, Heat')).toBeOnTheScreen();
  expect(screen.getByLabelText('Full name, Alex')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Emergency contacts, Sam/)).toBeOnTheScreen();
});

it('unfolds the group of an invalid field', async () => {
  await openProfile(buildProfile({ diagnosisDate: '2021-03-09' }));
  await pressControl('Edit About you');
  await screen.findByLabelText('Full name');
  await pickDate('Date of birth', '2022-01-01');

  await pressControl('Save');

  expect(await screen.findByText('This is before your date of birth.')).toBeOnTheScreen();
});

it('removes a contact', async () => {
  const emergencyContacts = [
    { name: 'Sam', phone: '+442079460123' },
    { name: 'Robin', phone: '+442079460456' },
  ];
  await openProfile(buildProfile({ emergencyContacts }));
  await pressControl('Edit In an emergency');

  await pressControl('Remove contact 1');
  await pressControl('Save');

  expect(await screen.findByLabelText('Emergency contacts, Robin · 020 7946 0456')).toBeOnTheScreen();
});

it('closes an unedited profile without a question', async () => {
  await openProfile(buildProfile({ emergencyContacts: [{ name: 'Sam', phone: '+442079460123' }] }));
  await pressControl('Edit In an emergency');
  await screen.findByLabelText('Emergency notes');

  await pressControl('Close');

  expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
});
