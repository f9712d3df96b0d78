import { isTimestamp } from '../../time/timestamp';
import { normalizeTimestamp } from '../normalizeTimestamp';

it.each([
  ['2027-01-10T23:30:00Z', '2027-01-11T00:30:00+01:00'],
  ['2027-07-10T10:00:05.000Z', '2027-07-10T12:00:05+02:00'],
  ['2027-01-10T10:00:05.123Z', '2027-01-10T11:00:05.123+01:00'],
  ['2027-01-10T10:00Z', '2027-01-10T11:00:00+01:00'],
  ['2027-01-10T10:00', '2027-01-10T10:00:00+01:00'],
  ['2027-01-10T10:00+0530', '2027-01-10T10:00:00+05:30'],
  ['2027-01-10T23:30:00+00:00', '2027-01-10T23:30:00+00:00'],
  ['2027-01-10T10:00:00.123456-05:00', '2027-01-10T10:00:00.123456-05:00'],
])('reads %s as %s in Paris', (text, expectedTimestamp) => {
  expect(normalizeTimestamp(text)).toBe(expectedTimestamp);
});

it.each(['2027-02-30T10:00:00Z', '2027-01-10T25:00:00Z', '2027-01-10', '10/01/2027 10:00', ''])(
  'leaves %j invalid',
  (text) => {
    expect(isTimestamp(normalizeTimestamp(text))).toBe(false);
  },
);
