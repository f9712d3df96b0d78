const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/**
 * The typographic form of each part of a unit, on either side of a slash. The table is case-sensitive,
 * because case carries meaning: `G/L` counts cells and `g/L` weighs, and `mU` is not `MU`.
 */
const TYPOGRAPHIC_PARTS = new Map(
  Object.entries({
    l: 'L',
    dl: 'dL',
    ml: 'mL',
    ul: 'µL',
    uL: 'µL',
    µl: 'µL',
    mcl: 'µL',
    mcL: 'µL',
    fl: 'fL',
    nl: 'nL',
    pl: 'pL',
    ug: 'µg',
    mcg: 'µg',
    umol: 'µmol',
    mcmol: 'µmol',
    ukat: 'µkat',
    uU: 'µU',
    uIU: 'µIU',
    uUI: 'µUI',
    mm3: 'mm³',
    'mm^3': 'mm³',
    cm2: 'cm²',
    'cm^2': 'cm²',
    m2: 'm²',
    'm^2': 'm²',
    '24h': '24 h',
  }),
);

/** The parts that are already in their typographic form. */
const PLAIN_PARTS = new Set([
  ...['', 'kg', 'g', 'mg', 'ng', 'pg', 'mol', 'mmol', 'nmol', 'pmol', 'mEq', 'G', 'T'],
  ...['U', 'mU', 'kU', 'kUA', 'IU', 'mIU', 'kIU', 'UI', 'mUI', 'kUI', 'IE', 'min', 'h', 'd'],
  ...TYPOGRAPHIC_PARTS.values(),
]);

const POWER_OF_TEN_PATTERN = /^[xX×*]?\s*10(?:(?:\^|\*\*?|[eE])(\d{1,2})|([⁰¹²³⁴⁵⁶⁷⁸⁹]{1,2}))$/;

function findTypographicPart(part: string): string | undefined {
  const [, digits, superscript] = POWER_OF_TEN_PATTERN.exec(part) ?? [];
  if (digits) return `×10${digits.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)))}`;
  if (superscript) return `×10${superscript}`;
  return PLAIN_PARTS.has(part) ? part : TYPOGRAPHIC_PARTS.get(part);
}

/** Returns the typographic form of `unit`, such as µg/L for `ug/l`. A unit with an unknown part stays as typed. */
export function formatUnit(unit: string): string {
  const typedUnit = unit.trim();
  // Greek keyboards give U+03BC, and the table has the micro sign U+00B5.
  const parts = typedUnit.replace(/\u03bc/g, 'µ').split('/');
  const typographicParts = parts.map((part) => findTypographicPart(part.trim()));
  return typographicParts.includes(undefined) ? typedUnit : typographicParts.join('/');
}
