import { screen } from '@testing-library/react-native';
import { buildAttachment, buildDocument, buildResult } from '../../../../test/builders';
import { createTestDevice, type TestDevice } from '../../../../test/createTestDevice';
import { LOCALES } from '../../../../test/fakes/FakeLocaleSource';
import { pickDate } from '../../../../test/pickDate';
import { enterText, openTab, pressControl, renderApp, withServices } from '../../../../test/renderApp';
import type { SeedRecords } from '../../../../test/seedRecords';
import { en } from '../../../i18n/locales/en';
import { loadResultList } from '../../../services/results/resultService';

const DOCUMENT_RECORDS = {
  attachments: [buildAttachment({ id: 'scanFile', ownerType: 'document', ownerId: 'scan' })],
  documents: [buildDocument({ id: 'scan', attachmentId: 'scanFile', docDate: '2026-09-18' })],
};

async function openResults(records: SeedRecords = {}, device = createTestDevice()) {
  await renderApp({ device, records });
  await openTab('Health');
  await openTab('Results');
  return device;
}

async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await enterText(label, text);
  }
}

async function saveAndListResults(device: TestDevice) {
  await pressControl('Save');
  await screen.findByRole('heading', { name: 'All results' });
  return (await withServices(device, (services) => loadResultList(services, 'name', 10))).results;
}

it.each([
  ['', /^Enter a value/],
  ['5,205', /^Do you mean 5205 or 5.205/],
])('refuses the value "%s" and keeps what was typed', async (value, expectedMessage) => {
  await openResults();
  await pressControl('Add result');
  await fillFields({ Test: 'Ferritin', Value: value });

  await pressControl('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Test')).toHaveDisplayValue('Ferritin');
  expect(screen.getByLabelText('Value')).toHaveDisplayValue(value);
});

it('keeps 7,5 when it is reopened and saved unchanged', async () => {
  const device = createTestDevice();
  device.localeSource.locale = LOCALES['de-DE'];
  await openResults({ settings: { language: 'en' } }, device);
  await pressControl('Add result');
  await fillFields({ Test: 'Ferritin', Value: '7,5' });
  await pressControl('Save');

  await pressControl(/^Ferritin.*7,5$/);

  expect(await saveAndListResults(device)).toMatchObject([{ value: 7.5, valueText: null }]);
});

it("fills in a suggested test's last unit", async () => {
  await openResults({ results: [buildResult({ unit: 'ng/mL' })] });
  await pressControl('Add result');

  await pressControl('Tryptase');

  expect(screen.getByLabelText('Unit')).toHaveDisplayValue('ng/mL');
});

it('keeps the date for the next result of the same sample', async () => {
  const device = await openResults();
  await pressControl('Add result');
  await fillFields({ Test: 'Ferritin', Value: '80' });
  await pickDate('Date', '2027-01-04');

  await pressControl('Save and add another');
  await screen.findByText('Ferritin saved');
  await fillFields({ Test: 'Wasp IgE', Value: '<1.0' });

  expect(await saveAndListResults(device)).toMatchObject([
    { value: 80, takenOn: '2027-01-04' },
    { valueText: '<1.0', takenOn: '2027-01-04' },
  ]);
});

it('links a document', async () => {
  const device = await openResults({ ...DOCUMENT_RECORDS, results: [buildResult()] });
  await pressControl(/^Tryptase/);

  await pressControl(/^More details/);
  await pressControl(/^Document/);
  await pressControl(/^Bone scan/, 'radio');

  expect(await saveAndListResults(device)).toMatchObject([{ documentId: 'scan' }]);
});

it('starts a result from a document with its link and date', async () => {
  await renderApp({ records: DOCUMENT_RECORDS });
  await openTab('Care');
  await openTab('Documents');
  await pressControl(/^Bone scan/);
  await pressControl(/Link a result/);

  await pressControl('Add a new result');

  expect(await screen.findByRole('button', { name: 'Document, Bone scan' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Date, .*18 Sep/ })).toBeOnTheScreen();
});

it('follows an unlink in the document viewer, and keeps what was typed', async () => {
  const device = await openResults({ ...DOCUMENT_RECORDS, results: [buildResult({ documentId: 'scan' })] });
  await pressControl(/^Tryptase/);
  await fillFields({ Comment: 'Fasting' });
  await pressControl('Open document');
  await pressControl(/1 linked result/);

  await pressControl(en.documents.results.unlink('Tryptase'));
  await screen.findByText('Result unlinked');
  await pressControl('Close');
  await pressControl('Back');

  expect(await saveAndListResults(device)).toMatchObject([{ documentId: null, comment: 'Fasting' }]);
});

it('deletes a result after confirmation', async () => {
  await openResults({ results: [buildResult()] });
  await pressControl(/^Tryptase/);

  await pressControl('Delete result');
  await pressControl('Delete');

  expect(await screen.findByRole('heading', { name: 'No results yet' })).toBeOnTheScreen();
});

it('asks before discarding an edited result', async () => {
  await openResults();
  await pressControl('Add result');
  await fillFields({ Value: '12' });

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('with two values of one test', () => {
  const results = [
    buildResult(),
    buildResult({ value: 86, takenOn: '2026-11-03', sampleContext: 'reaction' }),
  ];

  it('describes the chart in text', async () => {
    await openResults({ results });

    const name = /12.5 µg\/L, 4 Jan 2027; 86 µg\/L, 3 Nov 2026, During a reaction$/;
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });

  it('opens each value of the chart as a row', async () => {
    await openResults({ results });

    await pressControl('Tryptase, 12.5, µg/L · 4 Jan 2027');

    expect(
      await screen.findByRole('button', { name: '3 Nov 2026, During a reaction, 86 µg/L' }),
    ).toBeOnTheScreen();
  });
});
