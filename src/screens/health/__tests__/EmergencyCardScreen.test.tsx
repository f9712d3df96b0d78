import { screen, waitFor } from '@testing-library/react-native';
import { buildProfile, buildTreatment } from '../../../../test/builders';
import { pressControl, renderApp } from '../../../../test/renderApp';
import type { SeedRecords } from '../../../../test/seedRecords';

const profile = buildProfile({
  diagnosis: 'systemicMastocytosis',
  emergencyContacts: [{ name: 'Sam', phone: '+442079460123' }],
});

async function openCard(records: SeedRecords = { profile }) {
  const { device } = await renderApp({ records });
  await pressControl('Emergency card');
  return device;
}

it('leads to the profile while it is empty', async () => {
  await openCard({});

  await pressControl('Add your profile');

  expect(await screen.findByLabelText('Full name')).toBeOnTheScreen();
});

it('shows an expired rescue medicine without a profile', async () => {
  await openCard({ treatments: [buildTreatment({ isRescue: true, expiresOn: '2027-01-09' })] });

  expect(await screen.findByText('Expired: replace it (9 Jan 2027)')).toBeOnTheScreen();
});

it('dials a contact', async () => {
  const device = await openCard();

  await pressControl(/^Call Sam/);

  expect(device.linkOpener.openedUrls).toEqual(['tel:+442079460123']);
});

it("changes its language without changing the app's", async () => {
  await openCard();

  await pressControl('Deutsch', 'radio');
  expect(screen.getByText('Systemische Mastozytose')).toBeOnTheScreen();
  await pressControl('Close');

  expect(await screen.findByRole('tab', { name: 'Journal' })).toBeOnTheScreen();
});

it('prints in the chosen language', async () => {
  const { pdfPrinter } = await openCard();
  await pressControl('Français', 'radio');

  await pressControl('Print');

  await waitFor(() => expect(pdfPrinter.printedPaths).toEqual([pdfPrinter.requests[0]?.outputPath]));
  expect(pdfPrinter.requests[0].html).toContain('Mastocytose systémique');
});

it('says when printing fails', async () => {
  const { pdfPrinter } = await openCard();
  jest.spyOn(pdfPrinter, 'createPdf').mockRejectedValue(new Error('renderer crashed'));

  await pressControl('Print');

  expect(await screen.findByText(/couldn’t be prepared for printing/)).toBeOnTheScreen();
});
