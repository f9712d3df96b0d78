import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { useStyles } from '../../theme/useTheme';
import { getSurfaceStyle } from './surfaceStyles';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, which must then contain no other control. */
  onPress?: () => void;
  /** Makes a screen reader read the card as one sentence. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, accessibilityLabel, style }: CardProps): ReactElement {
  const styles = useStyles(createStyles);
  const sharedProps = { 'aria-label': accessibilityLabel, style: [styles.card, style], children };
  if (onPress) return <Touchable {...sharedProps} onPress={onPress} />;
  if (accessibilityLabel) return <View {...sharedProps} accessible role="group" />;
  return <View {...sharedProps} />;
}

function createStyles(theme: Theme) {
  return StyleSheet.create({
    card: { ...getSurfaceStyle(theme), padding: SPACING.lg, gap: SPACING.sm },
  });
}
