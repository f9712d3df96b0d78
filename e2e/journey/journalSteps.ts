import { en } from '../../src/i18n/locales/en';
import type { PreviewUser } from '../support/PreviewUser';
import { expect } from '../support/test';
import { closeScreens, submitForm } from './formSteps';

const { common, journal, more } = en;
/** 1,024 pixels square. */
const PHOTO_PATH = 'assets/images/icon.png';

export interface JournalEntry {
  symptoms: string[];
  severity: number;
  trigger?: string;
  medicineName?: string;
}

export async function logFirstReaction(user: PreviewUser): Promise<void> {
  await user.pressButton(journal.list.addFirst);
  await user.pressControl('checkbox', 'Flushing');
  await user.pressControl('checkbox', 'Hives');
  await user.pressControl('radio', common.severityValue(6));
  await user.fillField(common.notes, 'Ten minutes after a hot shower');
  await user.chooseFiles(journal.photo.choose, PHOTO_PATH);
  await expect(user.page.getByRole('button', { name: journal.photoPosition(1, 1) })).toBeEnabled();
  await submitForm(user);
}

export async function addFrequentSymptoms(user: PreviewUser, labels: string[]): Promise<void> {
  await user.openTab(common.tabs.More);
  await user.pressButton(more.frequentSymptoms);
  for (const label of labels) {
    await user.pressButton(journal.frequent.add);
    await user.fillField(journal.frequent.label, label);
    await submitForm(user);
  }
  await closeScreens(user);
}

/** Starts and ends on the Journal. */
export async function logEntry(user: PreviewUser, entry: JournalEntry): Promise<void> {
  await user.pressButton(journal.list.add);
  for (const symptom of entry.symptoms) await user.pressControl('checkbox', symptom);
  await user.pressControl('radio', common.severityValue(entry.severity));
  if (entry.trigger) {
    await user.pressButton(journal.editor.moreDetails);
    await user.pressControl('checkbox', entry.trigger);
  }
  if (entry.medicineName) await user.pressControl('checkbox', entry.medicineName);
  await submitForm(user);
}
