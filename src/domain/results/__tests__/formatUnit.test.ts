import { formatUnit } from '../formatUnit';

describe('formatUnit', () => {
  it.each([
    ['ug/l', 'µg/L'],
    ['mcg/L', 'µg/L'],
    ['\u03bcg/l', 'µg/L'],
    [' ug / l ', 'µg/L'],
    ['10^9/L', '×10⁹/L'],
    ['x10e9/l', '×10⁹/L'],
    ['10*12/l', '×10¹²/L'],
    ['10⁹/l', '×10⁹/L'],
    ['x10^3/uL', '×10³/µL'],
    ['ng/ml', 'ng/mL'],
    ['/mm3', '/mm³'],
    ['G/l', 'G/L'],
    ['g/l', 'g/L'],
  ])('writes %s as %s', (unit, expectedUnit) => {
    expect(formatUnit(unit)).toBe(expectedUnit);
  });

  it.each(['', '%', 'MU/l', 'UG/L', 'cells/hpf', '109/L', 'constructor'])('keeps "%s" as typed', (unit) => {
    expect(formatUnit(unit)).toBe(unit);
  });
});
