import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { useDevice } from '../../hooks/useDevice';
import { MAX_FONT_SCALE } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import { FONT_FAMILIES, TEXT_STYLES, type FontWeight, type TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

/** Headings grow less than body text, since a single word would otherwise be wider than a phone. */
const MAX_SCALED_FONT_SIZE = 36;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for numbers in columns. */
  isTabular?: boolean;
  isHeading?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  weight,
  align,
  isTabular = false,
  isHeading = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const { Text } = useDevice().scaledText;
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / TEXT_STYLES[variant].fontSize)}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
