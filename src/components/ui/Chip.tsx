import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { MIN_TOUCH_TARGET, RADIUS } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { useStyles } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { getSelectedStyle, getSurfaceStyle } from './surfaceStyles';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Without it, the chip is a static tag. */
  onPress?: () => void;
  /** When given, the chip is a checkbox, or a radio button if `role` says so. */
  isSelected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  /** Shows a cross and names the chip "Remove …". */
  isRemovable?: boolean;
  icon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  isRemovable = false,
  icon,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles(createStyles);
  const { text } = useLocalization();
  const isFilled = isSelected === true || isRemovable;
  const leadingIcon = isSelected ? Check : icon;
  const content = (
    <>
      {leadingIcon && <Icon icon={leadingIcon} color={isFilled ? 'onPrimary' : 'primaryText'} size={16} />}
      <AppText variant="label" color={isFilled ? 'onPrimary' : 'onSurface'} style={styles.label}>
        {label}
      </AppText>
      {isRemovable && <Icon icon={X} color="onPrimary" size={16} />}
    </>
  );

  if (!onPress) return <View style={[styles.chip, styles.tag]}>{content}</View>;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? (isRemovable ? text.common.removeItem(label) : label)}
      aria-checked={role === 'button' ? undefined : isSelected}
      hasHaptic
      onPress={onPress}
      style={[styles.chip, isFilled && styles.filled]}
    >
      {content}
    </Touchable>
  );
}

function createStyles(theme: Theme) {
  return StyleSheet.create({
    chip: {
      ...getSurfaceStyle(theme, RADIUS.control),
      minHeight: MIN_TOUCH_TARGET,
      minWidth: MIN_TOUCH_TARGET,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 14,
      paddingVertical: 6,
    },
    tag: { minHeight: 0, paddingHorizontal: 12, backgroundColor: theme.colors.surfaceVariant },
    filled: getSelectedStyle(theme),
    label: { flexShrink: 1, minWidth: 0 },
  });
}
