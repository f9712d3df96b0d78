import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, RADIUS } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import type { Theme } from '../../theme/themes';
import { useStyles } from '../../theme/useTheme';
import { Icon } from './Icon';
import { getSurfaceStyle } from './surfaceStyles';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `surface` is the round button of a header; `plain` has no fill, for use inside a row or card. */
  variant?: 'surface' | 'plain';
  color?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = variant === 'plain' ? 'onSurfaceVariant' : 'onSurface',
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, variant === 'surface' && styles.surface]}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

function createStyles(theme: Theme) {
  return StyleSheet.create({
    button: {
      width: MIN_TOUCH_TARGET,
      height: MIN_TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
    },
    surface: getSurfaceStyle(theme, RADIUS.full),
  });
}
