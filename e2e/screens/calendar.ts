import type { Dictionary } from '../../src/i18n/locales/en';
import type { PreviewUser } from '../support/PreviewUser';
import type { ScreenState } from '../support/screenStates';

function openCalendar(user: PreviewUser, text: Dictionary): Promise<void> {
  return user.openTab(text.common.tabs.Calendar);
}

export const screenStates: ScreenState[] = [
  { name: 'month', scenario: 'sample', steps: openCalendar },
  { name: 'empty', scenario: 'empty', steps: openCalendar },
  { name: 'long-text', scenario: 'long-text', steps: openCalendar },
  { name: 'loading', scenario: 'sample,slow-reads', steps: openCalendar },
  { name: 'error', scenario: 'sample,failing-reads', steps: openCalendar },
  {
    name: 'appointment-day',
    scenario: 'sample',
    async steps(user, text) {
      await openCalendar(user, text);
      await user.pressButton(text.calendar.appointmentCount(1));
    },
  },
  {
    name: 'month-picker',
    scenario: 'sample',
    async steps(user, text) {
      await openCalendar(user, text);
      await user.pressButton(text.calendar.chooseMonth);
    },
  },
  {
    name: 'add-to-day',
    scenario: 'sample',
    async steps(user, text) {
      await openCalendar(user, text);
      await user.pressButton(text.calendar.addToDay);
    },
  },
];
