import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildResult } from '../../../../test/builders';
import type { TestDevice } from '../../../../test/createTestDevice';
import { buildPdfDocument, toSeedRecords } from '../../../../test/documentFiles';
import { openTab, pressControl, renderApp } from '../../../../test/renderApp';

const SCAN = buildPdfDocument({ title: 'Bone scan', category: 'examReport' });
const LETTER = buildPdfDocument({ title: 'Référence', category: 'letter' });
const RESULTS = [
  buildResult({ testName: 'Spine T-score', documentId: SCAN.document.id }),
  buildResult({ testName: 'Tryptase' }),
];

async function openList(): Promise<TestDevice> {
  const { device } = await renderApp({ records: { ...toSeedRecords(SCAN, LETTER), results: RESULTS } });
  await openTab('Care');
  await openTab('Documents');
  await screen.findByText('Bone scan');
  return device;
}

async function openScan(): Promise<TestDevice> {
  const device = await openList();
  await pressControl(/^Bone scan/);
  await screen.findByText('1 of 1');
  return device;
}

describe('the document list', () => {
  it('filters by category', async () => {
    await openList();

    await pressControl('Letter', 'radio');

    expect(screen.getByText('Référence')).toBeOnTheScreen();
    expect(screen.queryByText('Bone scan')).not.toBeOnTheScreen();
  });

  it('searches by title', async () => {
    await openList();

    await userEvent.paste(screen.getByLabelText('Search documents'), 'refer');

    expect(screen.getByText('Référence')).toBeOnTheScreen();
    expect(screen.queryByText('Bone scan')).not.toBeOnTheScreen();
  });
});

describe('the document viewer', () => {
  it('shares a copy that is named after the title', async () => {
    const { shareSheet } = await openScan();

    await pressControl('Share');

    await waitFor(() => expect(shareSheet.requests[0]?.path).toMatch(/^temporary\/.+\/Bone scan\.pdf$/));
  });

  it('shows the path when the device cannot share', async () => {
    const { shareSheet } = await openScan();
    shareSheet.isAvailable = false;

    await pressControl('Share');

    expect(await screen.findByText(/temporary\/.+\/Bone%20scan\.pdf$/)).toBeOnTheScreen();
  });

  it('links a saved result', async () => {
    await openScan();
    await pressControl(/1 linked result/);

    await pressControl('Link a saved result');
    await pressControl(/^Tryptase/);

    expect(await screen.findByRole('button', { name: 'Unlink Tryptase' })).toBeOnTheScreen();
  });

  it('unlinks a result', async () => {
    await openScan();
    await pressControl(/1 linked result/);

    await pressControl('Unlink Spine T-score');

    await waitFor(() => expect(screen.queryByText('Spine T-score')).not.toBeOnTheScreen());
  });

  it('says before deleting that the linked result is kept', async () => {
    await openScan();

    await pressControl('Delete document');

    expect(await screen.findByText(/The linked result is kept\./)).toBeOnTheScreen();
  });

  it('deletes the document and returns to the list', async () => {
    await openScan();

    await pressControl('Delete document');
    await pressControl('Delete');

    await screen.findByText('Référence');
    await waitFor(() => expect(screen.queryByText('Bone scan')).not.toBeOnTheScreen());
  });
});
