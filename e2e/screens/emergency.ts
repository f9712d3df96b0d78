import type { Dictionary } from '../../src/i18n/locales/en';
import { LANGUAGE_NAMES } from '../../src/i18n/languageNames';
import type { PreviewUser } from '../support/PreviewUser';
import type { ScreenState } from '../support/screenStates';

function openCard(user: PreviewUser, text: Dictionary): Promise<void> {
  return user.pressButton(text.emergency.title);
}

export const screenStates: ScreenState[] = [
  { name: 'empty', scenario: 'empty', steps: openCard },
  { name: 'card', scenario: 'sample', steps: openCard },
  {
    name: 'card-contacts',
    scenario: 'sample',
    steps: async (user, text) => {
      await openCard(user, text);
      await user.revealText(text.emergency.sections.doctors);
    },
  },
  { name: 'card-long-text', scenario: 'long-text', steps: openCard },
  {
    name: 'card-error',
    scenario: 'empty',
    steps: async (user, text) => {
      await user.startFailure('failing-reads');
      await openCard(user, text);
      await user.findControl('button', text.common.tryAgain);
    },
  },
  {
    name: 'pdf-preview',
    scenario: 'sample',
    steps: async (user, text) => {
      await openCard(user, text);
      await user.pressButton(text.emergency.sharePdf);
      await user.page.frameLocator('iframe').locator('canvas').first().waitFor({ timeout: 60_000 });
    },
  },
  {
    name: 'card-in-french',
    scenario: 'sample',
    steps: async (user, text) => {
      await openCard(user, text);
      await user.pressControl('radio', LANGUAGE_NAMES.fr);
    },
  },
  {
    name: 'lock-screen',
    scenario: 'sample,locked',
    steps: (user) => user.pressButton('Reject'),
  },
  {
    name: 'card-when-locked',
    scenario: 'sample,locked',
    steps: async (user, text) => {
      await user.pressButton('Reject');
      await openCard(user, text);
    },
  },
];
