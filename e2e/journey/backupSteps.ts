import { en } from '../../src/i18n/locales/en';
import type { PreviewUser } from '../support/PreviewUser';
import { downloadFile } from './deviceSteps';
import { expectTexts } from './formSteps';

const { backup, common, journal, more, privacy } = en;

/** Returns the path of the backup file. */
export async function exportBackup(user: PreviewUser): Promise<string> {
  await user.openTab(common.tabs.More);
  await user.pressButton(more.export);
  await user.pressButton(backup.export.create);
  const backupPath = await downloadFile(user, backup.export.saveToDirectory);
  await expectTexts(user, backup.export.savedTitle);
  return backupPath;
}

/** Starts on the empty Journal and ends on the restored one. */
export async function restoreBackup(user: PreviewUser, backupPath: string): Promise<void> {
  const { choose, confirmationWord, nothingToLose, openJournal, replaceAll } = backup.import;
  await user.pressButton(journal.list.restore);
  await user.chooseFiles(choose, backupPath);
  await user.pressButton(replaceAll);
  await expectTexts(user, nothingToLose);
  await user.fillField(privacy.typeToConfirm(confirmationWord), confirmationWord);
  await user.pressButton(replaceAll);
  await user.pressButton(openJournal);
}
