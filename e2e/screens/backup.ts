import type { Dictionary } from '../../src/i18n/locales/en';
import { buildMinimalBackup } from '../../test/backup/buildMinimalBackup';
import type { PreviewUser } from '../support/PreviewUser';
import type { ScreenState } from '../support/screenStates';

async function openExport(user: PreviewUser, text: Dictionary): Promise<void> {
  await user.openTab(text.common.tabs.More);
  await user.pressButton(text.more.export);
}

async function createBackup(user: PreviewUser, text: Dictionary): Promise<void> {
  await openExport(user, text);
  await user.pressButton(text.backup.export.create);
  await user.revealText(text.backup.export.readyTitle);
}

async function openImport(user: PreviewUser, text: Dictionary): Promise<void> {
  await user.openTab(text.common.tabs.More);
  await user.pressButton(text.more.import);
}

async function chooseBackup(
  user: PreviewUser,
  text: Dictionary,
  content: unknown = buildMinimalBackup(),
): Promise<void> {
  const buffer = Buffer.from(JSON.stringify(content));
  await openImport(user, text);
  await user.chooseFiles(text.backup.import.choose, {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer,
  });
}

async function openConfirmation(user: PreviewUser, text: Dictionary): Promise<void> {
  await chooseBackup(user, text);
  await user.pressButton(text.backup.import.replaceAll);
}

function createExportState(
  name: string,
  scenario: string,
  steps: NonNullable<ScreenState['steps']>,
): ScreenState {
  return {
    name,
    scenario,
    async steps(user, text) {
      await createBackup(user, text);
      await steps(user, text);
    },
  };
}

export const screenStates: ScreenState[] = [
  { name: 'export', scenario: 'sample', steps: openExport },
  { name: 'export-empty', scenario: 'empty', steps: openExport },
  {
    name: 'export-progress',
    scenario: 'sample',
    async steps(user, text) {
      await openExport(user, text);
      await user.revealText(text.backup.export.introTitle);
      await user.startFailure('slow-reads');
      await user.pressButton(text.backup.export.create);
    },
  },
  {
    name: 'export-no-space',
    scenario: 'sample,full-disk',
    async steps(user, text) {
      await openExport(user, text);
      await user.pressButton(text.backup.export.create);
      await user.revealText(text.backup.nothingChanged);
    },
  },
  { name: 'export-ready', scenario: 'sample', steps: createBackup },
  createExportState('export-shared', 'sample', (user, text) => user.pressButton(text.common.share)),
  createExportState('export-no-sharing', 'sample,no-handlers', (user, text) =>
    user.pressButton(text.common.share),
  ),
  createExportState('export-saved', 'sample', async (user, text) => {
    await user.pressButton(text.backup.export.saveToDirectory);
    await user.revealText(text.backup.export.savedTitle);
  }),
  { name: 'import', scenario: 'empty', steps: openImport },
  { name: 'import-summary', scenario: 'empty', steps: (user, text) => chooseBackup(user, text) },
  { name: 'import-confirm', scenario: 'sample', steps: openConfirmation },
  { name: 'import-confirm-fresh', scenario: 'empty', steps: openConfirmation },
  {
    name: 'import-restored',
    scenario: 'empty',
    async steps(user, text) {
      const { confirmationWord, replaceAll, restoredTitle } = text.backup.import;
      await openConfirmation(user, text);
      await user.fillField(text.privacy.typeToConfirm(confirmationWord), confirmationWord);
      await user.pressButton(replaceAll);
      await user.revealText(restoredTitle);
    },
  },
  {
    name: 'import-not-a-backup',
    scenario: 'empty',
    steps: (user, text) => chooseBackup(user, text, 'Shopping list'),
  },
  {
    name: 'import-invalid-record',
    scenario: 'empty',
    async steps(user, text) {
      const backup = buildMinimalBackup();
      for (const observation of backup.records.observations) observation.severity = 11;
      await chooseBackup(user, text, backup);
      await user.pressButton(text.backup.supportDetail);
    },
  },
];
