import { screen, waitFor } from '@testing-library/react-native';
import { buildAppointment, buildDoseRecord, buildObservation, buildTreatment } from '../builders';
import type { TestDevice } from '../createTestDevice';
import { openTab, pressControl, renderApp } from '../renderApp';
import type { SeedRecords } from '../seedRecords';

const rescueTreatment = buildTreatment({ name: 'Adrenaline pen', isRescue: true, startDate: '2026-01-01' });

/**
 * The last visit was on 12 December, so "since last visit" and "30 days" are the same range. The records
 * cover the cases in which separate calculations would disagree.
 */
const RECORDS: SeedRecords = {
  appointments: [
    buildAppointment({ startsAt: '2026-12-12T10:00:00+01:00', status: 'done' }),
    buildAppointment({ title: 'Follow-up' }),
  ],
  observations: [
    // Recorded on the day before the range, at an instant that is inside it in the device's zone.
    buildObservation({ occurredAt: '2026-12-11T23:30:00-05:00', severity: 10 }),
    // The first minute of the range.
    buildObservation({ occurredAt: '2026-12-12T00:00:00+01:00', severity: 7, seriousEvents: ['fainting'] }),
    // Two entries on one day, with two spellings of one symptom.
    buildObservation({
      occurredAt: '2027-01-02T08:00:00+01:00',
      severity: 8,
      symptoms: ['flushing', 'Hives'],
    }),
    buildObservation({ occurredAt: '2027-01-02T20:00:00+01:00', severity: 7, triggers: ['Heat'] }),
    buildObservation({ occurredAt: '2027-01-05T09:00:00+01:00', severity: 0, symptoms: [] }),
    // An entry without a severity, on the last day of the range.
    buildObservation({ occurredAt: '2027-01-10T09:00:00+01:00' }),
  ],
  treatments: [rescueTreatment],
  doseRecords: ['2026-12-11T23:59', '2026-12-12T00:05', '2027-01-02T08:10', '2027-01-02T20:10'].map((time) =>
    buildDoseRecord({ treatmentId: rescueTreatment.id, takenAt: `${time}:00+01:00` }),
  ),
};

const EXPECTED_COVERAGE = '4 of 30';
const EXPECTED_SYMPTOMS = ['Flushing, 3 days', 'Hives, 1 day'];
const EXPECTED_TRIGGERS = ['Heat, 1 day'];
const EXPECTED_FIGURES = [
  `${EXPECTED_COVERAGE}, days with an entry`,
  '2, days at severity 7 or more',
  '1, serious event',
  '3, rescue doses recorded',
];

async function openAppointment(): Promise<TestDevice> {
  const { device } = await renderApp({ records: RECORDS });
  await openTab('Care');
  await pressControl(/Follow-up/);
  await screen.findByText(/^Since your last visit/);
  return device;
}

async function shareVisitReport(device: TestDevice): Promise<string> {
  await pressControl('Make a report for this visit');
  await screen.findByText('5 observations');
  await pressControl('Share PDF');
  await waitFor(() => expect(device.shareSheet.requests).toHaveLength(1));
  return device.pdfPrinter.requests[0]?.html.replace(/(<[^>]*>|\s)+/g, ' ') ?? '';
}

describe('the same range has the same numbers', () => {
  it('in Trends', async () => {
    await renderApp({ records: RECORDS });

    await pressControl(/^Last 14 days/);

    for (const label of [...EXPECTED_FIGURES, ...EXPECTED_SYMPTOMS, ...EXPECTED_TRIGGERS]) {
      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('in the appointment summary', async () => {
    await openAppointment();

    expect(screen.getByText(`Entries on ${EXPECTED_COVERAGE} days`, { exact: false })).toBeOnTheScreen();
    for (const label of EXPECTED_SYMPTOMS) expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('in the report', async () => {
    const device = await openAppointment();

    const reportText = await shareVisitReport(device);

    for (const label of [...EXPECTED_FIGURES, ...EXPECTED_SYMPTOMS, ...EXPECTED_TRIGGERS]) {
      expect(reportText).toContain(` ${label.replace(',', '')} `);
    }
  });
});
