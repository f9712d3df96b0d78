import { changeOccurredAt, getInitialOccurredAt } from '../occurrenceTime';

const TOKYO_TIMESTAMP = '2027-01-04T23:30:15+09:00';

describe('getInitialOccurredAt', () => {
  it('uses the current time of day on the requested date', () => {
    expect(getInitialOccurredAt(new Date(2027, 0, 10, 14, 5), '2027-01-04')).toBe(
      '2027-01-04T14:05:00+01:00',
    );
  });
});

describe('changeOccurredAt', () => {
  it('returns the same timestamp when the picker confirms the same minute', () => {
    expect(changeOccurredAt(TOKYO_TIMESTAMP, '2027-01-04T23:30')).toBe(TOKYO_TIMESTAMP);
  });

  it('keeps the offset of another zone for a time on the same day', () => {
    expect(changeOccurredAt(TOKYO_TIMESTAMP, '2027-01-04T22:00')).toBe('2027-01-04T22:00:00+09:00');
  });

  it("takes the device's offset on another day", () => {
    expect(changeOccurredAt(TOKYO_TIMESTAMP, '2027-01-09T23:30')).toBe('2027-01-09T23:30:00+01:00');
  });

  it("follows the device's clock change within a day", () => {
    expect(changeOccurredAt('2027-03-28T09:00:00+02:00', '2027-03-28T01:00')).toBe(
      '2027-03-28T01:00:00+01:00',
    );
  });
});
