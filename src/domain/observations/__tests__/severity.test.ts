import { getSeverityBand } from '../severity';

it.each([
  [0, 'mild'],
  [3, 'mild'],
  [4, 'moderate'],
  [6, 'moderate'],
  [7, 'severe'],
  [10, 'severe'],
])('puts severity %i in the %s band', (severity, expectedBand) => {
  expect(getSeverityBand(severity)).toBe(expectedBand);
});
