import type { Dictionary } from '../../src/i18n/locales/en';
import type { PreviewUser } from '../support/PreviewUser';
import type { ScreenState } from '../support/screenStates';

const SAMPLE_PHOTO = 'assets/images/icon.png';
const AUTOSAVE_WAIT_MS = 1_500;

function openEditor(user: PreviewUser, { journal }: Dictionary): Promise<void> {
  return user.pressButton(new RegExp(`^(${journal.list.add}|${journal.list.addFirst})$`));
}

function openDetail(user: PreviewUser, { journal }: Dictionary): Promise<void> {
  return user.pressButton(journal.photoCount(3));
}

async function openGallery(user: PreviewUser, text: Dictionary): Promise<void> {
  await openDetail(user, text);
  await user.pressButton(text.journal.photoPosition(2, 3));
}

async function openFrequentSymptoms(user: PreviewUser, text: Dictionary): Promise<void> {
  await user.openTab(text.common.tabs.More);
  await user.pressButton(text.more.frequentSymptoms);
}

async function searchJournal(user: PreviewUser, { journal }: Dictionary, query: string): Promise<void> {
  await user.pressButton(journal.list.search);
  await user.page.getByRole('searchbox').fill(query);
}

/** Needs the persistent storage, which an empty scenario selects. */
async function interruptEditor(user: PreviewUser, text: Dictionary): Promise<void> {
  await openEditor(user, text);
  await user.fillField(text.journal.editor.typeSymptom, 'Flushing');
  await user.pressControl('radio', text.common.severityValue(6));
  await user.page.waitForTimeout(AUTOSAVE_WAIT_MS);
  await user.page.reload();
  await user.revealText(text.journal.draft.title);
}

export const screenStates: ScreenState[] = [
  {
    name: 'list-empty',
    scenario: 'empty',
    steps: (user, text) => user.revealText(text.journal.list.emptyTitle),
  },
  { name: 'list', scenario: 'sample', steps: (user, text) => user.revealText(text.common.today) },
  {
    name: 'list-long-text',
    scenario: 'long-text',
    steps: (user, text) => user.revealText(text.common.today),
  },
  { name: 'list-loading', scenario: 'sample,slow-reads' },
  { name: 'list-error', scenario: 'sample,failing-reads' },
  {
    name: 'editor-first-use',
    scenario: 'empty',
    async steps(user, text) {
      await openEditor(user, text);
      await user.pressButton(text.common.save);
    },
  },
  {
    name: 'editor-filled',
    scenario: 'sample',
    async steps(user, text) {
      await openDetail(user, text);
      await user.pressButton(text.common.edit);
      await user.pressButton(text.journal.editor.moreDetails);
      await user.revealText(text.common.today);
    },
  },
  {
    name: 'editor-type-ahead',
    scenario: 'sample',
    async steps(user, text) {
      await openEditor(user, text);
      await user.fillField(text.journal.editor.typeSymptom, 'pa');
    },
  },
  {
    name: 'editor-browse',
    scenario: 'sample',
    async steps(user, text) {
      await openEditor(user, text);
      await user.pressButton(text.journal.editor.browseSymptoms);
    },
  },
  {
    name: 'editor-camera-denied',
    scenario: 'empty,denied',
    async steps(user, text) {
      await openEditor(user, text);
      await user.pressButton(text.journal.photo.take);
      await user.revealText(text.common.openSettings);
    },
  },
  {
    name: 'editor-long-text',
    scenario: 'long-text',
    async steps(user, text) {
      await openDetail(user, text);
      await user.pressButton(text.common.edit);
      await user.findControl('button', text.journal.editor.moreDetails);
    },
  },
  {
    name: 'editor-save-failed',
    scenario: 'empty,full-disk',
    async steps(user, text) {
      await openEditor(user, text);
      await user.pressControl('radio', text.common.severityValue(6));
      await user.pressButton(text.common.save);
      await user.revealText(text.common.errors.storageFull);
    },
  },
  { name: 'draft-notice', scenario: '', steps: interruptEditor },
  {
    name: 'draft-prompt',
    scenario: '',
    async steps(user, text) {
      await interruptEditor(user, text);
      await openEditor(user, text);
    },
  },
  {
    name: 'crop',
    scenario: 'empty',
    async steps(user, text) {
      await openEditor(user, text);
      await user.chooseFiles(text.journal.photo.choose, SAMPLE_PHOTO);
      await user.pressButton(text.journal.photoPosition(1, 1));
      await user.pressButton(text.journal.crop.trim);
      await user.pressButton(text.journal.crop.trim);
    },
  },
  { name: 'detail', scenario: 'sample', steps: openDetail },
  { name: 'detail-long-text', scenario: 'long-text', steps: openDetail },
  {
    name: 'detail-delete',
    scenario: 'sample',
    async steps(user, text) {
      await openDetail(user, text);
      await user.pressButton(text.journal.deletion.action);
    },
  },
  { name: 'gallery', scenario: 'sample', steps: openGallery },
  {
    name: 'gallery-zoomed',
    scenario: 'sample',
    async steps(user, text) {
      await openGallery(user, text);
      await user.pressButton(text.journal.zoom.in);
    },
  },
  { name: 'search-start', scenario: 'sample', steps: (user, text) => searchJournal(user, text, '') },
  {
    name: 'search-results',
    scenario: 'sample',
    async steps(user, text) {
      await searchJournal(user, text, 'hives');
      await user.pressControl('checkbox', text.common.severityBands.moderate);
    },
  },
  {
    name: 'search-no-match',
    scenario: 'sample',
    async steps(user, text) {
      await searchJournal(user, text, 'xylophone');
      await user.revealText(text.journal.search.emptyTitle);
    },
  },
  { name: 'frequent-empty', scenario: 'empty', steps: openFrequentSymptoms },
  { name: 'frequent-list', scenario: 'sample', steps: openFrequentSymptoms },
  {
    name: 'frequent-rename',
    scenario: 'sample',
    async steps(user, text) {
      await openFrequentSymptoms(user, text);
      await user.pressButton(/^Hives, /);
    },
  },
];
