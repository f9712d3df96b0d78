import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsAboveTabBar } from '../../hooks/useIsAboveTabBar';
import { SPACING } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { useStyles } from '../../theme/useTheme';
import { Icon } from './Icon';
import { FLOATING_SHADOW } from './surfaceStyles';
import { Touchable } from './Touchable';

export interface AddButtonProps {
  /** The accessible name, such as "Add observation". */
  label: string;
  onPress: () => void;
}

/** Floats at the bottom right corner of its parent. */
export function AddButton({ label, onPress }: AddButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottom = SPACING.screen + (useIsAboveTabBar() ? 0 : insets.bottom);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { bottom }]}
      pressedStyle={styles.pressed}
    >
      <Icon icon={Plus} color="onPrimary" size={28} />
    </Touchable>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    button: {
      position: 'absolute',
      right: SPACING.screen,
      width: 60,
      height: 60,
      borderRadius: 20,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.primary,
      boxShadow: FLOATING_SHADOW,
    },
    pressed: { transform: [{ scale: 0.92 }] },
  });
}
