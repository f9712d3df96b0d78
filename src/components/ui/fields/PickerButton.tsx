import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../../theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { joinLabels } from '../joinLabels';
import { Touchable } from '../Touchable';
import { INPUT_HEIGHT, INPUT_PADDING } from './InputFrame';

interface PickerButtonProps {
  label: string;
  valueText: string | null;
  placeholder: string;
  icon?: LucideIcon;
  hasChevron?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Shows the current value inside an `InputFrame`, and opens its picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  hasChevron = false,
  onPress,
  style,
}: PickerButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={joinLabels(label, valueText ?? placeholder)}
      onPress={onPress}
      style={[styles.button, style]}
    >
      {icon && <Icon icon={icon} color="primaryText" />}
      <AppText
        variant={valueText === null ? 'body' : 'row'}
        color={valueText === null ? 'onSurfaceVariant' : 'onSurface'}
        style={styles.value}
      >
        {valueText ?? placeholder}
      </AppText>
      {hasChevron && <Icon icon={ChevronDown} color="onSurfaceVariant" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    minHeight: INPUT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.cardGap,
    paddingHorizontal: INPUT_PADDING,
    paddingVertical: SPACING.sm,
  },
  value: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
