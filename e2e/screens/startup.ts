import type { ScreenState } from '../support/screenStates';

export const screenStates: ScreenState[] = [
  { name: 'no-sqlcipher', scenario: 'no-sqlcipher' },
  { name: 'failing-secure-store', scenario: 'failing-secure-store' },
  { name: 'lost-key', scenario: 'lost-key' },
  {
    name: 'start-over-confirmation',
    scenario: 'lost-key',
    steps: (user, text) => user.pressButton(text.startup.startOver),
  },
  { name: 'corrupt-database', scenario: 'corrupt-database' },
  { name: 'newer-database', scenario: 'newer-database' },
  {
    name: 'render-crash',
    scenario: 'render-crash',
    steps: (user, text) => user.revealText(text.startup.crashTitle),
  },
];
