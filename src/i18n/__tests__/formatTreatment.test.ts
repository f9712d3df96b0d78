import { buildTreatment } from '../../../test/builders';
import { LOCALES } from '../../../test/fakes/FakeLocaleSource';
import type { Schedule } from '../../domain/treatments/schedule';
import { createLocalization } from '../createLocalization';
import {
  formatCompactTreatmentTitle,
  formatDose,
  formatExpiry,
  formatRecurrence,
  formatSchedule,
} from '../formatTreatment';

const english = createLocalization('en', LOCALES['en-GB']);

describe('formatDose', () => {
  it.each([
    ['en-GB', 10, 'mg', '10\u00a0mg'],
    ['en-GB', 1, 'drops', '1\u00a0drop'],
    ['en-GB', 1.5, 'tablet', '1.5\u00a0tablets'],
    ['fr-FR', 1.5, 'tablet', '1,5\u00a0comprimé'],
    ['de-DE', 20000, 'IU', '20000\u00a0IE'],
  ] as const)('prints in %s %s %s as "%s"', (localeTag, amount, unit, expectedText) => {
    expect(formatDose(createLocalization('system', LOCALES[localeTag]), amount, unit)).toBe(expectedText);
  });
});

describe('formatCompactTreatmentTitle', () => {
  it.each([
    [10, 'mg', 'Cetirizine 10mg'],
    [2, 'tablet', 'Cetirizine 2\u00a0tablets'],
    [null, 'mg', 'Cetirizine'],
  ] as const)('prints %s %s as "%s"', (dose, doseUnit, expectedText) => {
    expect(formatCompactTreatmentTitle(english, buildTreatment({ dose, doseUnit }))).toBe(expectedText);
  });
});

describe('formatRecurrence', () => {
  it.each<[Schedule, string]>([
    [{ type: 'weekly', weekdays: ['sunday'] }, 'Every Sunday'],
    [{ type: 'weekly', weekdays: ['sunday', 'monday'] }, 'Every Mon, Sun'],
    [{ type: 'interval', intervalDays: 2, anchorDate: '2027-01-01' }, 'Every other day'],
    [{ type: 'interval', intervalDays: 28, anchorDate: '2027-01-01' }, 'Every 4 weeks'],
    [{ type: 'asNeeded' }, 'As needed'],
  ])('prints %j as "%s"', (schedule, expectedText) => {
    expect(formatRecurrence(english, schedule)).toBe(expectedText);
  });
});

describe('formatSchedule', () => {
  it('adds the times in order and the free text', () => {
    const treatment = buildTreatment({ reminderTimes: ['20:00', '08:00'], frequency: 'before meals' });

    expect(formatSchedule(english, treatment)).toBe('Daily · 08:00, 20:00 · before meals');
  });
});

describe('formatExpiry', () => {
  it.each([
    ['2027-01-09', 'Expired: replace it'],
    ['2027-01-10', 'Expires today'],
    ['2027-02-09', 'Expires in 30 days'],
    ['2027-02-10', 'Expires 10 Feb 2027'],
  ])('prints %s as "%s"', (expiresOn, expectedText) => {
    expect(formatExpiry(english, expiresOn, '2027-01-10')).toBe(expectedText);
  });
});
