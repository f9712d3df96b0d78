import { waitFor } from '@testing-library/react-native';
import { buildObservation, buildResult } from '../builders';
import type { TestDevice } from '../createTestDevice';
import { openReportScreen, pressSharePdf } from '../report/reportScreenActions';
import { readReportText } from '../report/readReportText';

async function generateReport(): Promise<TestDevice> {
  const device = await openReportScreen({
    observations: ['flushing', 'hives', 'cramps'].map((symptom, index) =>
      buildObservation({ symptoms: [symptom], occurredAt: `2027-01-0${index + 1}T09:00:00+01:00` }),
    ),
    results: [buildResult({ testName: 'Tryptase', value: 12.5, unit: 'ug/l' })],
  });
  await pressSharePdf();
  await waitFor(() => expect(device.shareSheet.requests).toHaveLength(1));
  return device;
}

describe('9. PDF report', () => {
  it('opens the share sheet with the PDF', async () => {
    const { shareSheet, pdfPrinter } = await generateReport();

    expect(shareSheet.requests).toMatchObject([
      { path: pdfPrinter.requests[0]?.outputPath, mimeType: 'application/pdf' },
    ]);
  });

  it('lists the results, with the unit written as µg/L, and the observations', async () => {
    const device = await generateReport();

    expect(readReportText(device)).toMatch(
      /Results .*Tryptase 12\.5 µg\/L.* Observations .*09:00 flushing .*09:00 hives .*09:00 cramps/,
    );
  });
});
