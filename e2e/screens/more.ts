import type { Dictionary } from '../../src/i18n/locales/en';
import type { PreviewUser } from '../support/PreviewUser';
import type { ScreenState } from '../support/screenStates';

async function openSetting(user: PreviewUser, text: Dictionary, name: string): Promise<void> {
  await user.openTab(text.common.tabs.More);
  await user.pressButton(name);
}

export const screenStates: ScreenState[] = [
  { name: 'settings-empty', scenario: 'empty', steps: (user, text) => user.openTab(text.common.tabs.More) },
  { name: 'settings', scenario: 'sample', steps: (user, text) => user.openTab(text.common.tabs.More) },
  { name: 'language', scenario: 'empty', steps: (user, text) => openSetting(user, text, text.more.language) },
  { name: 'about', scenario: 'empty', steps: (user, text) => openSetting(user, text, text.more.about.title) },
  { name: 'privacy', scenario: 'empty', steps: (user, text) => openSetting(user, text, text.privacy.title) },
  {
    name: 'privacy-with-lock',
    scenario: 'empty,locked',
    async steps(user, text) {
      await user.pressButton('Authenticate');
      await openSetting(user, text, text.privacy.title);
    },
  },
  {
    name: 'erase',
    scenario: 'empty',
    async steps(user, text) {
      await openSetting(user, text, text.privacy.title);
      await user.pressButton(text.privacy.erase);
    },
  },
  {
    name: 'resource-offline',
    scenario: 'empty,offline',
    async steps(user, text) {
      await user.openTab(text.common.tabs.More);
      await user.pressControl('link', text.more.resources.centres);
    },
  },
];
