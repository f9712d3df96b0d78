import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import { estimateTextWidth, TEXT_STYLES } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { joinLabels } from './joinLabels';
import { Touchable } from './Touchable';

/** When labels and values need more of the width than this, each bar goes under its label. */
const MAX_TEXT_WIDTH_RATIO = 0.65;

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
  color?: ColorToken;
}

/** Horizontal bars with their labels and values, for the inside of a `Card`. */
export function BarList({ items, color = 'appointment' }: BarListProps): ReactElement {
  const { colors } = useTheme();
  const windowWidth = useWindowDimensions().width;
  const hasLargeText = useHasLargeText();
  const fontScale = useFontScale();
  const [listWidth, setListWidth] = useState(windowWidth - 4 * SPACING.screen);
  const maxValue = Math.max(...items.map((item) => item.value));
  const labels = items.map((item) => item.label);
  const valueTexts = items.map((item) => item.valueText);
  const labelWidth = estimateTextWidth(labels, TEXT_STYLES.label.fontSize * fontScale);
  const valueWidth = estimateTextWidth(valueTexts, TEXT_STYLES.caption.fontSize * fontScale);
  const isStacked = labelWidth + valueWidth > listWidth * MAX_TEXT_WIDTH_RATIO;
  const stackedLabelStyle = hasLargeText ? styles.unbrokenLabel : styles.fill;

  return (
    <View onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width)}>
      {items.map(({ label, value, valueText, onPress }) => {
        const sentence = joinLabels(label, valueText);
        const percentage = (100 * value) / maxValue;
        const bar = value > 0 && (
          <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
        );
        const content = (
          <>
            <View style={[styles.line, hasLargeText && styles.wrappingLine]}>
              <AppText variant="label" style={isStacked ? stackedLabelStyle : { minWidth: labelWidth }}>
                {label}
              </AppText>
              {!isStacked && <View style={styles.fill}>{bar}</View>}
              <AppText
                variant="caption"
                color="onSurfaceVariant"
                align="right"
                isTabular
                style={isStacked ? styles.stackedValue : { minWidth: valueWidth }}
              >
                {valueText}
              </AppText>
              {onPress && <Icon icon={ChevronRight} color="onSurfaceVariant" size={16} />}
            </View>
            {isStacked && bar}
          </>
        );
        return onPress ? (
          <Touchable
            key={label}
            aria-label={sentence}
            onPress={onPress}
            style={[styles.row, styles.pressableRow]}
          >
            {content}
          </Touchable>
        ) : (
          <View key={label} accessible role="group" aria-label={sentence} style={styles.row}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: SPACING.xs, paddingVertical: 5 },
  pressableRow: { minHeight: MIN_TOUCH_TARGET },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrappingLine: { flexWrap: 'wrap', rowGap: 0 },
  unbrokenLabel: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  fill: { flex: 1, minWidth: 0 },
  bar: { height: 10, minWidth: 10, borderRadius: RADIUS.full },
  stackedValue: { maxWidth: '50%' },
});
