import type { ViewStyle } from 'react-native';
import { MAX_CONTENT_WIDTH, RADIUS } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';

/** The fill and outline of cards, tiles and chips. */
export function getSurfaceStyle(
  { colors, borderWidth }: Theme,
  borderRadius: number = RADIUS.card,
): ViewStyle {
  return { backgroundColor: colors.surface, borderColor: colors.outlineVariant, borderWidth, borderRadius };
}

export function getSelectedStyle({ colors }: Theme): ViewStyle {
  return { backgroundColor: colors.primary, borderColor: colors.primary };
}

export const CONTENT_COLUMN_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
};

export const FLOATING_SHADOW = '0 6px 16px rgba(0, 0, 0, 0.28)';
