import { act, screen, waitFor } from '@testing-library/react-native';
import { buildAppointment, buildObservation, buildResult } from '../../../../test/builders';
import { buildPackedPhotoRecords } from '../../../../test/buildPhotoRecords';
import type { TestDevice } from '../../../../test/createTestDevice';
import { pickDate } from '../../../../test/pickDate';
import { openTab, pressControl, renderApp } from '../../../../test/renderApp';
import { readReportText } from '../../../../test/report/readReportText';
import { openReportScreen, pressSharePdf } from '../../../../test/report/reportScreenActions';
import { MAX_REPORT_PHOTO_COUNT } from '../../../domain/report/reportPhotos';
import { StorageFullError } from '../../../platform/errors';

const RECORDS = { observations: [buildObservation()], results: [buildResult()] };

async function shareReport(device: TestDevice): Promise<string> {
  await pressSharePdf();
  await waitFor(() => expect(device.shareSheet.requests).toHaveLength(1));
  return readReportText(device);
}

/** Starts a build whose printer waits, and resolves to the function that lets it finish. */
async function startPendingBuild(device: TestDevice): Promise<() => void> {
  const { promise, resolve } = Promise.withResolvers<void>();
  jest.spyOn(device.pdfPrinter, 'createPdf').mockReturnValue(promise);
  await pressSharePdf();
  await screen.findByText('Laying out the pages');
  return resolve;
}

it('ends the default range on the new date when reopened 10 days later', async () => {
  const device = await openReportScreen(RECORDS);
  await pressControl('Back');
  device.clock.currentTime = new Date(2027, 0, 20, 14, 5);

  await pressControl('PDF report');

  expect(await shareReport(device)).toContain('23 Oct 2026 to 20 Jan 2027');
});

it('reports on the range of a preset', async () => {
  const device = await openReportScreen(RECORDS);

  await pressControl('1 year', 'radio');

  expect(await shareReport(device)).toContain('11 Jan 2026 to 10 Jan 2027');
});

it('says that an empty range has nothing to report', async () => {
  await openReportScreen({});

  expect(screen.getByText('Nothing to report in this range')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

it('refuses a range of more than two years', async () => {
  await openReportScreen(RECORDS);

  await pickDate('From', '2024-12-01');

  expect(await screen.findByText(/2 years at most/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

it('leaves out a section that is switched off', async () => {
  const device = await openReportScreen(RECORDS);

  await pressControl(/^Results/, 'switch');

  expect(await shareReport(device)).not.toContain('Tryptase');
});

it('writes the report in another language than the app', async () => {
  const device = await openReportScreen(RECORDS);

  await pressControl('Deutsch', 'radio');

  expect(await shareReport(device)).toContain('Gesundheitsbericht');
});

it('says before building that photos will be left out', async () => {
  await openReportScreen(buildPackedPhotoRecords(MAX_REPORT_PHOTO_COUNT + 1));

  expect(screen.getByText(/Only the 100 newest of 101 photos fit/)).toBeOnTheScreen();
});

it.each(['Cancel', 'Back'])('opens no share sheet after %s during a build', async (buttonName) => {
  const device = await openReportScreen(RECORDS);
  const finishPrinting = await startPendingBuild(device);

  await pressControl(buttonName);
  await act(async () => finishPrinting());

  expect(device.shareSheet.requests).toEqual([]);
});

it('previews the report, and shares the same file from the viewer', async () => {
  const device = await openReportScreen(RECORDS);

  await pressControl('Preview');
  await pressControl('Share');

  const expectedRequest = { path: device.pdfPrinter.requests[0]?.outputPath };
  await waitFor(() => expect(device.shareSheet.requests).toMatchObject([expectedRequest]));
});

it('shows the file path when sharing is unavailable', async () => {
  const device = await openReportScreen(RECORDS);
  device.shareSheet.isAvailable = false;

  await pressSharePdf();

  expect(await screen.findByText(/Health-report_2026-10-13_2027-01-10\.pdf/)).toBeOnTheScreen();
});

it('says that the device is out of space', async () => {
  const device = await openReportScreen(RECORDS);
  jest.spyOn(device.pdfPrinter, 'createPdf').mockRejectedValue(new StorageFullError());

  await pressSharePdf();

  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
});

it.each([
  ['2026-11-02', '2 Nov 2026'],
  ['2022-03-01', '11 Jan 2025'],
])('after a visit on %s, reports from %s with the preparation list', async (lastVisitDate, expectedStart) => {
  const appointments = [
    buildAppointment({ startsAt: `${lastVisitDate}T10:00:00+01:00`, status: 'done' }),
    buildAppointment({
      title: 'Follow-up',
      prepItems: [{ id: 'item', text: 'Ask about bones', done: false }],
    }),
  ];
  const { device } = await renderApp({ records: { ...RECORDS, appointments } });
  await openTab('Care');
  await pressControl(/Follow-up/);

  await pressControl('Make a report for this visit');

  expect(await shareReport(device)).toMatch(
    new RegExp(`${expectedStart} to 10 Jan 2027.*Questions for this visit Ask about bones`),
  );
});
