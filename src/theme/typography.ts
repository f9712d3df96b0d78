import type { TextStyle } from 'react-native';
import type { FONT_SOURCES } from './fonts';

/** Each weight is its own family, because Android ignores `fontWeight` for fonts loaded at run time. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} satisfies Record<string, keyof typeof FONT_SOURCES>;

export type FontWeight = keyof typeof FONT_FAMILIES;

/** A generous average width of a semi-bold character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;

/** Estimates the width of the longest of `texts`, to choose a layout before they are measured. */
export function estimateTextWidth(texts: readonly string[], fontSize: number): number {
  return Math.max(0, ...texts.map((text) => text.length)) * fontSize * CHARACTER_WIDTH_RATIO;
}

export const TEXT_STYLES = {
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  figure: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  headline: { fontFamily: FONT_FAMILIES.bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.2 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 22 },
  section: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 20 },
  row: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15, lineHeight: 20 },
  bodyLarge: { fontFamily: FONT_FAMILIES.regular, fontSize: 18, lineHeight: 26 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  /** Only for tab and chart labels. */
  micro: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
