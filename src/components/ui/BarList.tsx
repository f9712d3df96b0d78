import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { joinLabels } from './joinLabels';
import { Touchable } from './Touchable';

export interface BarListItem {
  /** Unique in its list. */
  label: string;
  value: number;
  /** `value` in words, such as "31 days". */
  valueText: string;
  onPress?: () => void;
}

interface BarListProps {
  items: readonly BarListItem[];
  /** The value of a full bar. Defaults to the largest in `items`. */
  maxValue?: number;
  color?: ColorToken;
}

/** Horizontal bars with their labels and values, for the inside of a `Card`. */
export function BarList({
  items,
  maxValue = Math.max(...items.map((item) => item.value)),
  color = 'appointment',
}: BarListProps): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <View>
      {items.map(({ label, value, valueText, onPress }) => {
        const percentage = value > 0 ? Math.min(100, (100 * value) / maxValue) : 0;
        const rowStyle = [styles.row, hasLargeText && styles.wrappedRow];
        const content = (
          <>
            <AppText variant="label" style={hasLargeText ? styles.fullWidthLabel : styles.label}>
              {label}
            </AppText>
            <View style={styles.track}>
              {value > 0 && (
                <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
              )}
            </View>
            <AppText variant="caption" color="onSurfaceVariant" align="right" isTabular style={styles.value}>
              {valueText}
            </AppText>
          </>
        );
        const sentence = joinLabels(label, valueText);
        return onPress ? (
          <Touchable
            key={label}
            aria-label={sentence}
            onPress={onPress}
            style={[rowStyle, styles.pressableRow]}
          >
            {content}
            <Icon icon={ChevronRight} color="onSurfaceVariant" size={16} />
          </Touchable>
        ) : (
          <View key={label} accessible role="group" aria-label={sentence} style={rowStyle}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm, paddingVertical: 5 },
  wrappedRow: { flexWrap: 'wrap' },
  pressableRow: { minHeight: MIN_TOUCH_TARGET },
  label: { width: '40%' },
  fullWidthLabel: { width: '100%' },
  track: { flex: 1 },
  bar: { height: 10, minWidth: 10, borderRadius: RADIUS.full },
  value: { minWidth: 58 },
});
