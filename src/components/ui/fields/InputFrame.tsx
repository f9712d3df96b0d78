import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../../theme/metrics';
import type { Theme } from '../../../theme/themes';
import { useStyles } from '../../../theme/useTheme';
import { getSurfaceStyle } from '../surfaceStyles';

export const INPUT_HEIGHT = 48;
export const INPUT_PADDING = 14;

interface InputFrameProps {
  isFocused?: boolean;
  hasError?: boolean;
  children: ReactNode;
}

/** The outlined box of a text input or a picker. */
export function InputFrame({ isFocused = false, hasError = false, children }: InputFrameProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>{children}</View>
  );
}

function createStyles(theme: Theme) {
  const { colors } = theme;
  return StyleSheet.create({
    frame: {
      ...getSurfaceStyle(theme, RADIUS.control),
      borderColor: colors.outline,
      flexDirection: 'row',
      alignItems: 'center',
    },
    focused: { borderColor: colors.primaryText, boxShadow: `0 0 0 1px ${colors.primaryText}` },
    invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  });
}
