import { joinDetails } from '../domain/text/joinDetails';
import { countDaysBetween, getWeekdayDate, shiftDate, type LocalDate } from '../domain/time/localDate';
import { findLastDoseDate } from '../domain/treatments/doseDates';
import { getExpiryStatus } from '../domain/treatments/expiry';
import { listWeekdays, WEEKDAYS, type Schedule, type Weekday } from '../domain/treatments/schedule';
import { listDoseTimes, type DoseUnit, type Treatment } from '../domain/treatments/treatment';
import type { Localization } from './createLocalization';

function isUnitSymbol(unit: DoseUnit): unit is 'mg' | 'µg' | 'mL' | 'IU' {
  return unit === 'mg' || unit === 'µg' || unit === 'mL' || unit === 'IU';
}

export function formatDoseUnit({ text }: Localization, unit: DoseUnit, amount: number): string {
  return isUnitSymbol(unit) ? text.medicines.unitSymbols[unit] : text.medicines.unitWords[unit](amount);
}

/** Returns "10 mg" or "2 tablets", joined by a no-break space, and "" without an amount. */
export function formatDose(localization: Localization, amount: number | null, unit: DoseUnit): string {
  if (amount === null) return '';
  return `${localization.formatNumber(amount)}\u00a0${formatDoseUnit(localization, unit, amount)}`;
}

type NamedDose = Pick<Treatment, 'name' | 'dose' | 'doseUnit'>;

/** Returns "Cetirizine 10 mg", or the name alone without a dose. */
export function formatTreatmentTitle(
  localization: Localization,
  { name, dose, doseUnit }: NamedDose,
): string {
  return `${name} ${formatDose(localization, dose, doseUnit)}`.trim();
}

/** Returns the title as a notification prints it: "Cetirizine 10mg", but "Ketotifen 2 tablets". */
export function formatCompactTreatmentTitle(localization: Localization, treatment: NamedDose): string {
  const { name, dose, doseUnit } = treatment;
  if (dose === null || !isUnitSymbol(doseUnit)) return formatTreatmentTitle(localization, treatment);
  return `${name} ${localization.formatNumber(dose)}${formatDoseUnit(localization, doseUnit, dose)}`;
}

export function formatWeekday(
  { formatDate }: Localization,
  weekday: Weekday,
  style: 'weekday' | 'shortWeekday',
): string {
  return formatDate(getWeekdayDate(WEEKDAYS.indexOf(weekday)), style);
}

/** Returns "Daily", "Every Mon, Thu", "Every 4 weeks" or "As needed". */
export function formatRecurrence(localization: Localization, schedule: Schedule): string {
  const labels = localization.text.medicines.schedule;
  switch (schedule.type) {
    case 'daily':
    case 'asNeeded':
      return labels[schedule.type];
    case 'weekly': {
      const weekdays = listWeekdays(localization.locale.firstWeekday).filter((weekday) =>
        schedule.weekdays.includes(weekday),
      );
      const style = weekdays.length === 1 ? 'weekday' : 'shortWeekday';
      return labels.everyWeekday(weekdays.map((day) => formatWeekday(localization, day, style)).join(', '));
    }
    case 'interval': {
      const { intervalDays } = schedule;
      if (intervalDays === 1) return labels.daily;
      return intervalDays % 7 === 0 ? labels.everyWeeks(intervalDays / 7) : labels.everyDays(intervalDays);
    }
  }
}

/** Returns the recurrence, the times and the free text: "Daily · 08:00, 20:00 · before meals". */
export function formatSchedule(localization: Localization, treatment: Treatment): string {
  const times = listDoseTimes(treatment).map(localization.formatTime).join(', ');
  return joinDetails(formatRecurrence(localization, treatment.schedule), times, treatment.frequency.trim());
}

/** Returns "Expires 3 Mar 2028", "Expires in 21 days" or "Expired: replace it". */
export function formatExpiry(
  { text, formatDate }: Localization,
  expiresOn: LocalDate,
  today: LocalDate,
): string {
  const labels = text.medicines.expiry;
  const status = getExpiryStatus(expiresOn, today);
  if (status === 'expired') return labels.expired;
  if (status === 'valid') return labels.onDate(formatDate(expiresOn));
  return expiresOn === today ? labels.today : labels.inDays(countDaysBetween(today, expiresOn));
}

/** Returns the title, with what tells it apart when another of `choices` has the same one, such as a second pen. */
export function formatTreatmentChoice(
  localization: Localization,
  treatment: Treatment,
  choices: readonly Treatment[],
): string {
  const title = formatTreatmentTitle(localization, treatment);
  const isUnique = choices.every(
    (choice) => choice.id === treatment.id || formatTreatmentTitle(localization, choice) !== title,
  );
  const { frequency, expiresOn } = treatment;
  const expiryText =
    expiresOn && localization.text.medicines.expiry.onDate(localization.formatDate(expiresOn));
  return isUnique ? title : joinDetails(title, frequency || expiryText);
}

/** Returns "Starts 17 Jan 2027", "Since 1 Jan 2027" or "1 Jan 2027 – 10 Jan 2027". */
export function formatTreatmentPeriod(
  { text, formatDate }: Localization,
  { startDate, endDate }: Treatment,
  today: LocalDate,
): string {
  if (startDate > today) return text.medicines.list.starts(formatDate(startDate));
  if (endDate === null) return text.medicines.history.since(formatDate(startDate));
  return `${formatDate(startDate)} – ${formatDate(endDate)}`;
}

/** Says which day is the last, since `endDate` itself has no dose. Returns null without an `endDate`. */
export function formatLastDose(
  { text, formatDate }: Localization,
  treatment: Pick<Treatment, 'schedule' | 'startDate' | 'endDate' | 'reminderTimes'>,
): string | null {
  const labels = text.medicines.editor;
  const { schedule, endDate, reminderTimes } = treatment;
  if (endDate === null) return null;
  if (schedule.type === 'asNeeded') return labels.lastDay(formatDate(shiftDate(endDate, -1), 'full'));
  const lastDate = findLastDoseDate(treatment);
  if (lastDate === null) return labels.noDose;
  const dateText = formatDate(lastDate, 'full');
  return reminderTimes.length > 0 ? labels.lastReminder(dateText) : labels.lastDose(dateText);
}
