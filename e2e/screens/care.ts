import type { Dictionary } from '../../src/i18n/locales/en';
import type { PreviewUser } from '../support/PreviewUser';
import type { ScreenState } from '../support/screenStates';

function openCare(user: PreviewUser, text: Dictionary): Promise<void> {
  return user.openTab(text.common.tabs.Care);
}

async function openLoadedAppointments(user: PreviewUser, text: Dictionary): Promise<void> {
  await openCare(user, text);
  await user.findControl('button', text.care.appointments.add);
}

async function openDoctors(user: PreviewUser, text: Dictionary): Promise<void> {
  await openCare(user, text);
  await user.openTab(text.care.sections.doctors);
}

async function openAppointment(user: PreviewUser, text: Dictionary, title: string): Promise<void> {
  await openCare(user, text);
  await user.pressButton(title);
}

export const screenStates: ScreenState[] = [
  { name: 'appointments-empty', scenario: 'empty', steps: openLoadedAppointments },
  { name: 'appointments', scenario: 'sample', steps: openLoadedAppointments },
  { name: 'appointments-long-text', scenario: 'long-text', steps: openLoadedAppointments },
  { name: 'appointments-loading', scenario: 'sample,slow-reads', steps: openCare },
  { name: 'appointments-error', scenario: 'sample,failing-reads', steps: openCare },
  {
    name: 'appointment',
    scenario: 'sample',
    steps: (user, text) => openAppointment(user, text, 'Haematology follow-up'),
  },
  {
    name: 'appointment-notifications-off',
    scenario: 'sample,denied',
    steps: (user, text) => openAppointment(user, text, 'Haematology follow-up'),
  },
  {
    name: 'appointment-long-text',
    scenario: 'long-text',
    steps: (user, text) => openAppointment(user, text, text.care.preparation.progress(1, 3)),
  },
  {
    name: 'appointment-done',
    scenario: 'sample',
    steps: (user, text) => openAppointment(user, text, 'Treatment review'),
  },
  {
    name: 'appointment-cancelled',
    scenario: 'sample',
    steps: (user, text) => openAppointment(user, text, 'Skin tests'),
  },
  {
    name: 'appointment-started',
    scenario: 'sample',
    steps: (user, text) => openAppointment(user, text, 'Blood test'),
  },
  {
    name: 'appointment-mark-done',
    scenario: 'sample',
    async steps(user, text) {
      await openAppointment(user, text, 'Blood test');
      await user.revealText(text.care.sinceLastVisit.title);
      await user.pressButton(text.care.appointments.markDone);
    },
  },
  {
    name: 'appointment-add-item',
    scenario: 'sample',
    async steps(user, text) {
      await openAppointment(user, text, 'Haematology follow-up');
      await user.pressButton(text.care.preparation.add);
    },
  },
  {
    name: 'appointment-carry',
    scenario: 'sample',
    async steps(user, text) {
      await openAppointment(user, text, 'Haematology follow-up');
      await user.pressButton(text.care.appointments.cancel);
      await user.pressButton(text.care.preparation.carry(2));
    },
  },
  {
    name: 'editor-new-invalid',
    scenario: 'empty',
    async steps(user, text) {
      await openCare(user, text);
      await user.pressButton(text.care.appointments.add);
      await user.pressButton(text.common.save);
    },
  },
  {
    name: 'editor',
    scenario: 'sample',
    async steps(user, text) {
      await openAppointment(user, text, 'Haematology follow-up');
      await user.pressButton(text.care.appointments.edit);
      await user.findControl('textbox', text.care.preparation.itemLabel(3));
    },
  },
  {
    name: 'editor-long-text',
    scenario: 'long-text',
    async steps(user, text) {
      await openAppointment(user, text, text.care.preparation.progress(1, 3));
      await user.pressButton(text.care.appointments.edit);
      await (await user.findControl('textbox', text.care.preparation.itemLabel(3))).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'editor-past-reminder',
    scenario: 'sample',
    async steps(user, text) {
      await openAppointment(user, text, 'Blood test');
      await user.pressButton(text.care.appointments.edit);
      await user.revealText(text.care.reminder.pastWarning);
    },
  },
  { name: 'doctors-empty', scenario: 'empty', steps: openDoctors },
  { name: 'doctors', scenario: 'sample', steps: openDoctors },
  { name: 'doctors-long-text', scenario: 'long-text', steps: openDoctors },
  {
    name: 'doctor-without-dialer',
    scenario: 'sample,no-handlers',
    async steps(user, text) {
      await openDoctors(user, text);
      await user.pressButton('Dr Maya Example, Haematology');
      await user.pressButton('7946 0001');
    },
  },
  {
    name: 'doctor-editor-invalid',
    scenario: 'empty',
    async steps(user, text) {
      await openDoctors(user, text);
      await user.pressButton(text.care.doctors.add);
      await user.fillField(text.care.doctors.phone, '0123');
      await user.pressButton(text.common.save);
    },
  },
];
