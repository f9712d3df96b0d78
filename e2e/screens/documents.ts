import { createSamplePdf } from '../../dev/sample/createSamplePdf';
import type { Dictionary } from '../../src/i18n/locales/en';
import { readFixture } from '../support/pdfFiles';
import type { PreviewUser } from '../support/PreviewUser';
import type { ScreenState } from '../support/screenStates';

type Steps = (user: PreviewUser, text: Dictionary) => Promise<void>;

const openList: Steps = async (user, text) => {
  await user.openTab(text.common.tabs.Care);
  await user.openTab(text.care.sections.documents);
};

const openEditor: Steps = async (user, text) => {
  await openList(user, text);
  await user.pressButton(text.documents.add);
};

async function waitForPdfText(user: PreviewUser): Promise<void> {
  await user.page.locator('iframe').last().contentFrame().getByText('Sample University Hospital').waitFor();
}

const openPdf: Steps = async (user, text) => {
  await openList(user, text);
  await user.pressButton('Bone scan report');
  await waitForPdfText(user);
};

const openSheet: Steps = async (user, text) => {
  await openPdf(user, text);
  await user.page.getByRole('button', { name: 'Bone scan report' }).last().click();
};

async function chooseFile(user: PreviewUser, text: Dictionary, buffer: Buffer): Promise<void> {
  await openEditor(user, text);
  const file = { name: 'Blood_test_January.pdf', mimeType: 'application/pdf', buffer };
  await user.chooseFiles(text.documents.editor.sources.file, file);
}

export const screenStates: ScreenState[] = [
  { name: 'list-empty', scenario: 'empty', steps: openList },
  { name: 'list', scenario: 'sample', steps: openList },
  { name: 'list-long-text', scenario: 'long-text', steps: openList },
  { name: 'list-loading', scenario: 'sample,slow-reads', steps: openList },
  { name: 'list-error', scenario: 'sample,failing-reads', steps: openList },
  {
    name: 'list-no-match',
    scenario: 'sample',
    async steps(user, text) {
      await openList(user, text);
      await (await user.findControl('searchbox', text.documents.search)).fill('marrow');
    },
  },
  { name: 'viewer-pdf', scenario: 'sample', steps: openPdf },
  {
    name: 'viewer-image',
    scenario: 'sample',
    async steps(user, text) {
      await openList(user, text);
      await user.pressButton('Cromolyn prescription');
    },
  },
  {
    name: 'viewer-no-sharing',
    scenario: 'sample,no-handlers',
    async steps(user, text) {
      await openPdf(user, text);
      await user.pressButton(text.common.share);
    },
  },
  {
    name: 'viewer-old-web-view',
    scenario: 'sample',
    async steps(user, text) {
      await user.page.addInitScript('if (window !== top) CSS.supports = () => false');
      await openList(user, text);
      await user.pressButton('Bone scan report');
      await user.findControl('button', text.documents.viewer.openInSystemViewer);
    },
  },
  { name: 'sheet', scenario: 'sample', steps: openSheet },
  {
    name: 'sheet-link-result',
    scenario: 'sample',
    async steps(user, text) {
      await openSheet(user, text);
      await user.pressButton(text.documents.results.link);
    },
  },
  { name: 'editor-empty', scenario: 'empty', steps: openEditor },
  {
    name: 'editor-pdf',
    scenario: 'empty',
    async steps(user, text) {
      await chooseFile(user, text, Buffer.from(createSamplePdf()));
      await waitForPdfText(user);
    },
  },
  {
    name: 'editor-photo',
    scenario: 'empty',
    async steps(user, text) {
      await openEditor(user, text);
      await user.chooseFiles(text.documents.editor.sources.library, 'assets/images/icon.png');
      await user.findControl('button', text.documents.editor.removeFile);
    },
  },
  {
    name: 'editor-password',
    scenario: 'empty',
    async steps(user, text) {
      await chooseFile(user, text, readFixture('user-password.pdf'));
      await user.revealText(text.documents.problems.passwordProtected);
    },
  },
  {
    name: 'editor-camera-denied',
    scenario: 'empty,denied',
    async steps(user, text) {
      await openEditor(user, text);
      await user.pressButton(text.documents.editor.sources.camera);
    },
  },
  {
    name: 'editor-invalid',
    scenario: 'empty',
    async steps(user, text) {
      await openEditor(user, text);
      await user.pressButton(text.common.save);
    },
  },
];
