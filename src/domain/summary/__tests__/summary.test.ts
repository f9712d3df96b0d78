import { buildDoseRecord, buildObservation, buildTreatment } from '../../../../test/builders';
import type { Observation } from '../../observations/observation';
import { calculateSummary, type Summary, type SummaryRecords } from '../summary';

const RANGE = { startDate: '2027-01-01', endDate: '2027-01-03' };

function summarizeRecords(records: Partial<SummaryRecords>): Summary {
  return calculateSummary(RANGE, { observations: [], doseRecords: [], treatments: [], ...records });
}

function buildEntry(day: number, overrides: Partial<Observation> = {}): Observation {
  return buildObservation({ occurredAt: `2027-01-0${day}T09:00:00+01:00`, ...overrides });
}

describe('calculateSummary', () => {
  it('keeps severity 0 distinct from a day without an entry', () => {
    const { days } = summarizeRecords({ observations: [buildEntry(2, { severity: 0 })] });

    expect(days.map(({ highestSeverity }) => highestSeverity)).toEqual([null, 0, null]);
  });

  it('takes the highest severity and the lowest mood of a day', () => {
    const observations = [
      buildEntry(1, { severity: 8, mood: 4 }),
      buildEntry(1, { severity: 3, mood: 2 }),
      buildEntry(1),
    ];

    expect(summarizeRecords({ observations }).days[0]).toMatchObject({ highestSeverity: 8, lowestMood: 2 });
  });

  it('counts a day with two entries once', () => {
    const summary = summarizeRecords({ observations: [buildEntry(1), buildEntry(1), buildEntry(3)] });

    expect(summary).toMatchObject({ entryCount: 3, entryDayCount: 2 });
  });

  it('counts a day as severe from severity 7', () => {
    const observations = [buildEntry(1, { severity: 6 }), buildEntry(2, { severity: 7 })];

    expect(summarizeRecords({ observations }).severeDayCount).toBe(1);
  });

  it('has no highest severity when none was entered', () => {
    expect(summarizeRecords({ observations: [buildEntry(1)] }).highestSeverity).toBeNull();
  });

  it('assigns an entry to its recorded day, not the day in the device zone', () => {
    const { days } = summarizeRecords({
      observations: [buildObservation({ occurredAt: '2027-01-01T23:30:00-05:00' })],
    });

    expect(days.map(({ entryCount }) => entryCount)).toEqual([1, 0, 0]);
  });

  it('merges the spellings of a symptom and counts its days', () => {
    const observations = [
      buildEntry(1, { symptoms: ['übelkeit'] }),
      buildEntry(1, { symptoms: ['U\u0308belkeit '] }),
      buildEntry(2, { symptoms: ['Übelkeit'] }),
    ];

    expect(summarizeRecords({ observations }).symptoms).toEqual([{ label: 'Übelkeit', dayCount: 2 }]);
  });

  it('orders triggers by day count, then by label', () => {
    const observations = [
      buildEntry(1, { triggers: ['Wine', 'Heat', 'Cold'] }),
      buildEntry(2, { triggers: ['Wine'] }),
    ];

    expect(summarizeRecords({ observations }).triggers.map(({ label }) => label)).toEqual([
      'Wine',
      'Cold',
      'Heat',
    ]);
  });

  it('lists only the observations that have a serious event', () => {
    const fainting = buildEntry(2, { seriousEvents: ['fainting'] });

    const summary = summarizeRecords({ observations: [buildEntry(1, { severity: 10 }), fainting] });

    expect(summary.seriousObservations).toEqual([fainting]);
  });

  it('lists only the taken doses of rescue medicines as rescue doses', () => {
    const rescue = buildTreatment({ isRescue: true });
    const regular = buildTreatment();
    const rescueDose = buildDoseRecord({ treatmentId: rescue.id });
    const doseRecords = [
      rescueDose,
      buildDoseRecord({ treatmentId: rescue.id, status: 'skipped' }),
      buildDoseRecord({ treatmentId: regular.id }),
    ];

    expect(summarizeRecords({ treatments: [rescue, regular], doseRecords }).rescueDoses).toEqual([
      rescueDose,
    ]);
  });

  it('counts taken and skipped doses for each treatment that has any', () => {
    const treatment = buildTreatment();
    const doseRecords = (['taken', 'taken', 'skipped'] as const).map((status) =>
      buildDoseRecord({ treatmentId: treatment.id, status }),
    );

    const { doseCounts } = summarizeRecords({ treatments: [treatment, buildTreatment()], doseRecords });

    expect(doseCounts).toEqual([{ treatment, takenCount: 2, skippedCount: 1 }]);
  });
});
