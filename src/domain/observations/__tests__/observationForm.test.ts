import { buildAttachment } from '../../../../test/builders';
import { parseDuration, toDurationText } from '../duration';
import {
  createFormValues,
  findObservationProblem,
  isFormBlank,
  toObservationContent,
  type ObservationFormValues,
} from '../observationForm';

const CURRENT_TIME = new Date('2027-01-10T14:05:00+01:00');

function buildValues(overrides: Partial<ObservationFormValues> = {}): ObservationFormValues {
  return { ...createFormValues('2027-01-10T14:05:00+01:00'), ...overrides };
}

describe('findObservationProblem', () => {
  it.each<[string, Partial<ObservationFormValues>]>([
    ['a picked symptom', { symptoms: { labels: ['Hives'], inputText: '' } }],
    ['text left in the symptom field', { symptoms: { labels: [], inputText: 'Hives' } }],
    ['severity 0', { severity: 0 }],
    ['a mood', { mood: 1 }],
    ['2,000 characters of notes', { notes: 'a'.repeat(2000) }],
    ['a time 5 minutes ahead', { mood: 1, occurredAt: '2027-01-10T14:10:00+01:00' }],
  ])('accepts %s', (_description, overrides) => {
    expect(findObservationProblem(buildValues(overrides), CURRENT_TIME)).toBeNull();
  });

  it.each<[string, Partial<ObservationFormValues>, string]>([
    ['blank text', { notes: ' \n', symptoms: { labels: [], inputText: ' ' } }, 'missingDetail'],
    ['a photo alone', { photos: [buildAttachment()] }, 'missingDetail'],
    ['a time over 5 minutes ahead', { mood: 1, occurredAt: '2027-01-10T14:10:01+01:00' }, 'futureTime'],
    ['2,001 characters of notes', { notes: 'a'.repeat(2001) }, 'notesTooLong'],
    ['a duration in words', { mood: 1, duration: { hours: 'two', minutes: '' } }, 'invalidDuration'],
  ])('refuses %s', (_description, overrides, expectedProblem) => {
    expect(findObservationProblem(buildValues(overrides), CURRENT_TIME)).toBe(expectedProblem);
  });
});

describe('toObservationContent', () => {
  it('keeps one label when the typed text repeats a picked symptom', () => {
    const values = buildValues({ symptoms: { labels: ['Übelkeit'], inputText: ' u\u0308belkeit ' } });

    expect(toObservationContent(values).symptoms).toEqual(['Übelkeit']);
  });
});

describe('isFormBlank', () => {
  it('is true for a time alone', () => {
    expect(isFormBlank(buildValues())).toBe(true);
  });

  it('is false for a photo alone', () => {
    expect(isFormBlank(buildValues({ photos: [buildAttachment()] }))).toBe(false);
  });
});

describe('parseDuration', () => {
  it.each([
    ['', '', null],
    ['1', '30', 90],
    ['1,5', '', 90],
    ['4.1', '', 246],
    ['', '90', 90],
    ['', '1.5', 'invalid'],
    ['-1', '90', 'invalid'],
  ])('reads hours %j and minutes %j as %j', (hours, minutes, expectedDuration) => {
    expect(parseDuration({ hours, minutes })).toBe(expectedDuration);
  });

  it.each([null, 0, 45, 60, 1505])('restores %j from its text', (durationMinutes) => {
    expect(parseDuration(toDurationText(durationMinutes))).toBe(durationMinutes);
  });
});
