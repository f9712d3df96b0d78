import { setTimeZone } from '../../../../test/timeZone';
import { getOccurrenceDate, type DoseTarget } from '../reminderTarget';

function buildTarget(time: string, date: string | null = null): DoseTarget {
  return { type: 'dose', treatmentId: 'id', date, time };
}

describe('getOccurrenceDate', () => {
  it('returns the day of a dated reminder, however late it was delivered', () => {
    expect(getOccurrenceDate(buildTarget('08:00', '2027-01-08'), new Date(2027, 0, 10))).toBe('2027-01-08');
  });

  it('returns the earlier day for 23:50 delivered after midnight', () => {
    expect(getOccurrenceDate(buildTarget('23:50'), new Date(2027, 0, 10, 0, 30))).toBe('2027-01-09');
  });

  it('returns the later day for 00:00 delivered a second early', () => {
    expect(getOccurrenceDate(buildTarget('00:00'), new Date(2027, 0, 9, 23, 59, 59))).toBe('2027-01-10');
  });

  it('keeps the day of a reminder delivered in Paris and answered in New York', () => {
    setTimeZone('America/New_York');

    expect(getOccurrenceDate(buildTarget('21:00'), new Date('2027-01-10T21:00:00+01:00'))).toBe('2027-01-10');
  });
});
