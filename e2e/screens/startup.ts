import { buildMinimalBackup } from '../../test/backup/buildMinimalBackup';
import type { ScreenState } from '../support/screenStates';

function createRestoreState(name: string, content: string): ScreenState {
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) };
  return {
    name,
    scenario: 'lost-key',
    steps: (user, text) => user.chooseFiles(text.startup.restoreBackup, file),
  };
}

export const screenStates: ScreenState[] = [
  { name: 'no-sqlcipher', scenario: 'no-sqlcipher' },
  { name: 'failing-secure-store', scenario: 'failing-secure-store' },
  { name: 'lost-key', scenario: 'lost-key' },
  {
    name: 'start-over-confirmation',
    scenario: 'lost-key',
    steps: (user, text) => user.pressButton(text.startup.startOver),
  },
  createRestoreState('restore-confirmation', JSON.stringify(buildMinimalBackup())),
  createRestoreState('restore-refusal', 'Shopping list'),
  { name: 'corrupt-database', scenario: 'corrupt-database' },
  { name: 'newer-database', scenario: 'newer-database' },
  {
    name: 'render-crash',
    scenario: 'render-crash',
    steps: (user, text) => user.revealText(text.startup.crashTitle),
  },
];
