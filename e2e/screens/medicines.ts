import type { PreviewUser } from '../support/PreviewUser';
import type { ScreenState } from '../support/screenStates';

type Steps = NonNullable<ScreenState['steps']>;
type Dictionary = Parameters<Steps>[1];

const openMedicines: Steps = (user, text) => user.openTab(text.common.tabs.Health);

async function openHistory(user: PreviewUser, text: Dictionary): Promise<void> {
  await openMedicines(user, text);
  await user.openTab(text.medicines.sections.history);
}

async function openEditor(user: PreviewUser, text: Dictionary): Promise<void> {
  await openMedicines(user, text);
  await user.pressButton(text.medicines.list.add);
}

async function openDetail(user: PreviewUser, text: Dictionary, name: string): Promise<void> {
  await openHistory(user, text);
  await user.pressButton(new RegExp(`^${name}`));
}

export const screenStates: ScreenState[] = [
  { name: 'list', scenario: 'sample', steps: openMedicines },
  { name: 'list-empty', scenario: 'empty', steps: openMedicines },
  { name: 'list-long-text', scenario: 'long-text', steps: openMedicines },
  { name: 'list-loading', scenario: 'sample,slow-reads', steps: openMedicines },
  { name: 'list-error', scenario: 'sample,failing-reads', steps: openMedicines },
  { name: 'notice-notifications-off', scenario: 'sample,denied', steps: openMedicines },
  { name: 'notice-inexact-alarms', scenario: 'sample,inexact-alarms', steps: openMedicines },
  { name: 'notice-scheduling-failed', scenario: 'sample,failing-scheduler', steps: openMedicines },
  {
    name: 'dose-skipped',
    scenario: 'sample',
    async steps(user, text) {
      await openMedicines(user, text);
      await user.pressButton(text.medicines.doses.skipDose('Cromolyn'));
    },
  },
  {
    name: 'dose-edit',
    scenario: 'sample',
    async steps(user, text) {
      await openMedicines(user, text);
      await user.pressButton(text.medicines.doses.editDose('Cromolyn'));
    },
  },
  {
    name: 'dose-as-needed',
    scenario: 'sample',
    async steps(user, text) {
      await openMedicines(user, text);
      await user.pressButton(text.medicines.doses.logAsNeeded);
      await user.pressControl('radio', 'Diphenhydramine');
    },
  },
  {
    name: 'dose-log',
    scenario: 'sample',
    async steps(user, text) {
      await openMedicines(user, text);
      await user.pressButton(text.medicines.doses.earlierDays);
    },
  },
  { name: 'history', scenario: 'sample', steps: openHistory },
  { name: 'history-long-text', scenario: 'long-text', steps: openHistory },
  { name: 'history-empty', scenario: 'empty', steps: openHistory },
  { name: 'detail', scenario: 'sample', steps: (user, text) => openDetail(user, text, 'Cromolyn 200') },
  { name: 'detail-rescue', scenario: 'sample', steps: (user, text) => openDetail(user, text, 'Adrenaline') },
  {
    name: 'detail-future',
    scenario: 'sample',
    steps: (user, text) => openDetail(user, text, 'Prednisolone'),
  },
  {
    name: 'detail-stopped',
    scenario: 'sample',
    steps: (user, text) => openDetail(user, text, 'Montelukast'),
  },
  {
    name: 'detail-long-text',
    scenario: 'long-text',
    steps: (user, text) => openDetail(user, text, 'Cetirizine'),
  },
  {
    name: 'detail-stop',
    scenario: 'sample',
    async steps(user, text) {
      await openDetail(user, text, 'Cetirizine');
      await user.pressButton(text.medicines.stop.action);
    },
  },
  {
    name: 'detail-change-dose',
    scenario: 'sample',
    async steps(user, text) {
      await openDetail(user, text, 'Cetirizine');
      await user.pressButton(text.medicines.changeDose.action);
    },
  },
  {
    name: 'detail-delete',
    scenario: 'sample',
    async steps(user, text) {
      await openDetail(user, text, 'Cetirizine');
      await user.pressButton(text.medicines.detail.delete);
    },
  },
  { name: 'editor-new', scenario: 'empty', steps: openEditor },
  {
    name: 'editor-errors',
    scenario: 'empty',
    async steps(user, text) {
      const { editor } = text.medicines;
      await openEditor(user, text);
      await user.fillField(editor.dose, '1,2,3');
      await user.pressControl('radio', editor.scheduleTypes.weekly);
      await user.pressButton(text.common.save);
    },
  },
  {
    name: 'editor-course',
    scenario: 'sample',
    async steps(user, text) {
      const { editor } = text.medicines;
      await openDetail(user, text, 'Iron');
      await user.pressButton(text.common.edit);
      await user.pressControl('radio', editor.endModes.duration);
      await user.fillField(editor.dayCount, '90');
      await user.pressButton(editor.more);
    },
  },
];
