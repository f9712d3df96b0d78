import { clampReportRange, findRangeError, getPresetRange, RANGE_PRESETS } from '../reportRange';

describe('getPresetRange', () => {
  it('counts today among the last 90 days', () => {
    expect(getPresetRange('last90Days', '2027-01-10')).toEqual({
      startDate: '2026-10-13',
      endDate: '2027-01-10',
    });
  });

  it.each(RANGE_PRESETS)('gives a valid range for %s on a leap day', (preset) => {
    expect(findRangeError(getPresetRange(preset, '2028-02-29'))).toBeNull();
  });
});

describe('findRangeError', () => {
  it.each([
    ['2027-01-10', null],
    ['2027-01-11', 'reversed'],
    ['2025-01-11', null],
    ['2025-01-10', 'tooLong'],
  ])('judges %s to 2027-01-10 as %s', (startDate, expectedError) => {
    expect(findRangeError({ startDate, endDate: '2027-01-10' })).toBe(expectedError);
  });
});

describe('clampReportRange', () => {
  it('keeps the last two years of a longer range', () => {
    expect(clampReportRange({ startDate: '2020-05-01', endDate: '2027-01-10' }).startDate).toBe('2025-01-11');
  });
});
