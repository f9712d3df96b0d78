import type { Dictionary } from '../../src/i18n/locales/en';
import type { PreviewUser } from '../support/PreviewUser';
import type { ScreenState } from '../support/screenStates';

async function openResults(user: PreviewUser, text: Dictionary): Promise<void> {
  await user.openTab(text.common.tabs.Health);
  await user.openTab(text.medicines.sections.results);
}

async function openNewResult(user: PreviewUser, text: Dictionary): Promise<void> {
  await openResults(user, text);
  await user.pressButton(text.results.add);
}

export const screenStates: ScreenState[] = [
  { name: 'empty', scenario: 'empty', steps: openResults },
  { name: 'list', scenario: 'sample', steps: openResults },
  {
    name: 'list-by-name',
    scenario: 'long-text',
    steps: async (user, text) => {
      await openResults(user, text);
      await user.pressButton(text.results.switchOrder.date);
    },
  },
  {
    name: 'load-error',
    scenario: 'sample',
    steps: async (user, text) => {
      await user.openTab(text.common.tabs.Health);
      await user.startFailure('failing-reads');
      await user.openTab(text.medicines.sections.results);
    },
  },
  {
    name: 'series',
    scenario: 'sample',
    steps: async (user, text) => {
      await openResults(user, text);
      await user.pressButton(/^Tryptase, 28/);
    },
  },
  { name: 'editor-new', scenario: 'empty', steps: openNewResult },
  {
    name: 'editor-errors',
    scenario: 'empty',
    steps: async (user, text) => {
      await openNewResult(user, text);
      await user.fillField(text.results.fields.value, '5,205');
      await user.pressButton(text.common.save);
    },
  },
  {
    name: 'editor-with-document',
    scenario: 'sample',
    steps: async (user, text) => {
      await openResults(user, text);
      await user.pressButton('Spine T-score');
      await user.revealText(text.results.delete);
    },
  },
];
