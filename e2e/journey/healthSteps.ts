import type { LocalDate } from '../../src/domain/time/localDate';
import { en } from '../../src/i18n/locales/en';
import type { PreviewUser } from '../support/PreviewUser';
import { openSection, pickDate, pickOption, submitForm } from './formSteps';

const { common, medicines, profile, results } = en;
const { editor } = medicines;

export interface Medicine {
  name: string;
  dose: string;
  /** Defaults to mg. */
  unit?: string;
  /** Defaults to daily. */
  schedule?: keyof typeof editor.scheduleTypes;
  weekday?: string;
  interval?: { count: number; unit: keyof typeof editor.intervalUnits };
  timesPerDay?: number;
  instructions?: string;
  /** Defaults to today. */
  startDate?: LocalDate;
  dayCount?: number;
  isRescue?: boolean;
  expiryDate?: LocalDate;
}

export async function addProfile(user: PreviewUser): Promise<void> {
  const { fields, contacts } = profile;
  await openSection(user, common.tabs.Health, medicines.sections.profile);
  await user.pressButton(profile.add);
  await user.fillField(fields.fullName, 'Robin Example');
  await pickDate(user, fields.birthDate, '1988-06-14');
  await user.pressControl('radio', profile.diagnoses.systemicMastocytosis);
  await user.fillField(fields.allergies, 'Wasp venom');
  await user.pressButton('Heat');
  await user.fillField(fields.medicinesToAvoid, 'Codeine');
  await user.pressButton(contacts.add);
  await user.fillField(contacts.name(1), 'Sam Example');
  await user.fillField(contacts.phone(1), '020 7946 0123');
  await submitForm(user);
}

async function fillSchedule(user: PreviewUser, medicine: Medicine): Promise<void> {
  const { schedule, weekday, interval, timesPerDay, startDate, dayCount } = medicine;
  if (schedule) await user.pressControl('radio', editor.scheduleTypes[schedule]);
  if (weekday) await user.pressControl('checkbox', weekday);
  if (interval) {
    await user.fillField(editor.interval, String(interval.count));
    await pickOption(user, editor.intervalUnit, editor.intervalUnits[interval.unit]);
  }
  if (timesPerDay) await user.pressButton(editor.timesPerDay(timesPerDay));
  if (startDate) await pickDate(user, editor.startDate, startDate);
  if (dayCount) {
    await user.pressControl('radio', editor.endModes.duration);
    await user.fillField(editor.dayCount, String(dayCount));
  }
}

/** Starts and ends on the Medicines section. */
export async function addMedicine(user: PreviewUser, medicine: Medicine): Promise<void> {
  await user.pressButton(medicines.list.add);
  await user.fillField(editor.name, medicine.name);
  await user.fillField(editor.dose, medicine.dose);
  if (medicine.unit) await pickOption(user, editor.unit, medicine.unit);
  await fillSchedule(user, medicine);
  if (medicine.instructions) await user.fillField(editor.frequency, medicine.instructions);
  if (medicine.isRescue) await user.pressControl('switch', medicines.list.rescue);
  if (medicine.expiryDate) {
    await user.pressButton(editor.more);
    await pickDate(user, medicines.detail.expiryDate, medicine.expiryDate);
  }
  await submitForm(user);
}

export async function addBaselineTryptase(user: PreviewUser, value: string): Promise<void> {
  await openSection(user, common.tabs.Health, medicines.sections.results);
  await user.pressButton(results.add);
  await user.pressButton('Tryptase');
  await user.fillField(results.fields.value, value);
  await user.fillField(results.fields.unit, 'ug/l');
  await user.pressControl('radio', results.sampleContexts.baseline);
  await submitForm(user);
}
