import { PALETTES, type ColorToken } from '../palettes';

const SURFACE_TOKENS: ColorToken[] = ['background', 'surface', 'surfaceVariant'];
const TEXT_TOKENS: ColorToken[] = [
  'onSurface',
  'onSurfaceVariant',
  'primaryText',
  'appointment',
  'severityMild',
  'severityModerate',
  'severitySevere',
  'error',
];
const GRAPHIC_TOKENS: ColorToken[] = [
  'outline',
  'severityMildFill',
  'severityModerateFill',
  'severitySevereFill',
];

const TEXT_PAIRS: [ColorToken, ColorToken][] = [
  ...TEXT_TOKENS.flatMap((text) =>
    SURFACE_TOKENS.map((surface): [ColorToken, ColorToken] => [text, surface]),
  ),
  ['onPrimary', 'primary'],
  ['onError', 'error'],
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor: string): number {
  function getChannel(offset: number): number {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  { themeName: 'light', minTextRatio: 4.5, minGraphicRatio: 3 },
  { themeName: 'dark', minTextRatio: 4.5, minGraphicRatio: 3 },
  { themeName: 'highContrast', minTextRatio: 7, minGraphicRatio: 7 },
] as const)('the $themeName palette', ({ themeName, minTextRatio, minGraphicRatio }) => {
  const palette = PALETTES[themeName];

  it.each(TEXT_PAIRS)(`gives %s text on %s a contrast of ${minTextRatio}:1`, (text, surface) => {
    expect(getContrastRatio(palette[text], palette[surface])).toBeGreaterThanOrEqual(minTextRatio);
  });

  it.each(GRAPHIC_TOKENS)(`gives %s on a card a contrast of ${minGraphicRatio}:1`, (graphic) => {
    expect(getContrastRatio(palette[graphic], palette.surface)).toBeGreaterThanOrEqual(minGraphicRatio);
  });
});
