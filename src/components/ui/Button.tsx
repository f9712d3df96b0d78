import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { MIN_ROW_HEIGHT, MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import type { Theme } from '../../theme/themes';
import { useStyles, useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { getSurfaceStyle } from './surfaceStyles';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'onSurface',
  text: 'primaryText',
  danger: 'error',
  dangerFilled: 'onError',
} satisfies Record<string, ColorToken>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = variant === 'text',
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        hasLargeText && styles.tight,
        styles[variant],
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isBusy && !hasLargeText && icon && <Icon icon={icon} color={labelColor} />}
      <AppText
        variant={isCompact ? 'label' : 'heading'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function createStyles(theme: Theme) {
  return StyleSheet.create({
    button: {
      minHeight: MIN_ROW_HEIGHT,
      minWidth: MIN_TOUCH_TARGET,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      paddingHorizontal: 20,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.card,
    },
    compact: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: 14 },
    tight: { paddingHorizontal: SPACING.md },
    primary: { backgroundColor: theme.colors.primary },
    secondary: getSurfaceStyle(theme),
    text: { paddingHorizontal: SPACING.xs },
    danger: getSurfaceStyle(theme),
    dangerFilled: { backgroundColor: theme.colors.error },
    label: { flexShrink: 1 },
  });
}
