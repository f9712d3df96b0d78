import { screen } from '@testing-library/react-native';
import { sumRecordCounts } from '../../src/domain/backup/backupFormat';
import { loadRecordCounts } from '../../src/services/backup/backupStatus';
import { openTab, pressControl, renderApp, withServices } from '../renderApp';

const EMPTY_LISTS = [
  { tabs: ['Journal'], title: 'No observations yet', addLabel: 'Add first observation' },
  { tabs: ['Calendar'], title: 'Nothing recorded on this day', addLabel: 'Add observation' },
  { tabs: ['Health', 'Profile'], title: 'No profile yet', addLabel: 'Add your profile' },
  { tabs: ['Health', 'Medicines'], title: 'No medicines yet', addLabel: 'Add medicine' },
  { tabs: ['Health', 'History'], title: 'No treatments yet', addLabel: 'Add medicine' },
  { tabs: ['Health', 'Results'], title: 'No results yet', addLabel: 'Add result' },
  { tabs: ['Care', 'Appointments'], title: 'No appointments yet', addLabel: 'Add appointment' },
  { tabs: ['Care', 'Doctors'], title: 'No doctors yet', addLabel: 'Add doctor' },
  { tabs: ['Care', 'Documents'], title: 'No documents yet', addLabel: 'Add a document' },
];

async function openTabs(tabs: string[]): Promise<void> {
  for (const tab of tabs) await openTab(tab);
}

describe('1. Empty start', () => {
  it.each(EMPTY_LISTS)(
    'shows $title with a button that opens an editor',
    async ({ tabs, title, addLabel }) => {
      await renderApp();
      await openTabs(tabs);
      await screen.findByText(title);

      await pressControl(addLabel);

      expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
    },
  );

  it('shows "No frequent symptoms yet" in More, with an add button', async () => {
    await renderApp();
    await openTab('More');

    await pressControl(/^Frequent symptoms/);

    expect(await screen.findByText('No frequent symptoms yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add frequent symptom' })).toBeOnTheScreen();
  });

  it('holds no record after every tab was opened', async () => {
    const { device } = await renderApp();

    await openTabs([...EMPTY_LISTS.flatMap(({ tabs }) => tabs), 'More']);

    expect(sumRecordCounts(await withServices(device, loadRecordCounts))).toBe(0);
  });
});
