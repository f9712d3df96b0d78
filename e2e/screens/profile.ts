import type { Dictionary } from '../../src/i18n/locales/en';
import type { PreviewUser } from '../support/PreviewUser';
import type { ScreenState } from '../support/screenStates';

async function openProfile(user: PreviewUser, text: Dictionary): Promise<void> {
  await user.openTab(text.common.tabs.Health);
  await user.openTab(text.medicines.sections.profile);
}

export const screenStates: ScreenState[] = [
  { name: 'empty', scenario: 'empty', steps: openProfile },
  { name: 'view', scenario: 'sample', steps: openProfile },
  { name: 'view-long-text', scenario: 'long-text', steps: openProfile },
  { name: 'view-error', scenario: 'empty,failing-reads', steps: openProfile },
  {
    name: 'editor-new',
    scenario: 'empty',
    steps: async (user, text) => {
      await openProfile(user, text);
      await user.pressButton(text.profile.add);
    },
  },
  {
    name: 'editor-reactions',
    scenario: 'sample',
    steps: async (user, text) => {
      await openProfile(user, text);
      await user.pressButton(text.profile.editGroup(text.profile.groups.reactions));
    },
  },
  {
    name: 'editor-invalid-phone',
    scenario: 'sample',
    steps: async (user, text) => {
      await openProfile(user, text);
      await user.pressButton(text.profile.editGroup(text.profile.groups.emergency));
      await user.fillField(text.profile.contacts.phone(2), '12');
      await user.pressButton(text.common.save);
    },
  },
];
