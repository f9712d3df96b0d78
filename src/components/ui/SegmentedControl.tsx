import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { estimateTextWidth } from '../../theme/typography';
import { useStyles } from '../../theme/useTheme';
import { AppText } from './AppText';
import { TAB_LIST_PROPS } from './tabListProps';
import { Touchable } from './Touchable';

const LABEL_FONT_SIZE = 14;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  /** Null selects no segment. */
  value: Value | null;
  onChange: (value: Value) => void;
  /** `tab` switches the content below; `radio` sets a value. */
  role?: 'tab' | 'radio';
  accessibilityLabel?: string;
}

/** Segments have equal widths while every label fits; otherwise they follow their labels and wrap. */
export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  role = 'tab',
  accessibilityLabel,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  const windowWidth = useWindowDimensions().width;
  const fontScale = useFontScale();
  const [trackWidth, setTrackWidth] = useState(windowWidth - 2 * SPACING.screen);
  const labels = options.map((option) => option.label);
  const longestLabelWidth = estimateTextWidth(labels, LABEL_FONT_SIZE * fontScale);
  const hasEqualWidths = (longestLabelWidth + 2 * SPACING.xs) * options.length <= trackWidth;

  return (
    <View
      {...(role === 'tab' ? TAB_LIST_PROPS : { role: 'radiogroup' })}
      aria-label={accessibilityLabel}
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      style={styles.track}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-label={option.label}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            hasHaptic
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              hasEqualWidths && styles.equalSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            <AppText
              weight={isSelected ? 'bold' : 'semiBold'}
              color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
              align="center"
              style={[styles.label, !hasEqualWidths && styles.condensedLabel]}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

function createStyles({ colors, isHighContrast, borderWidth }: Theme) {
  const outlineWidth = isHighContrast ? borderWidth : 0;
  return StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: 3 - outlineWidth,
      borderRadius: RADIUS.control + 3,
      borderWidth: outlineWidth,
      borderColor: colors.outline,
      backgroundColor: colors.surfaceVariant,
    },
    segment: {
      flexGrow: 1,
      maxWidth: '100%',
      minWidth: MIN_TOUCH_TARGET,
      minHeight: MIN_TOUCH_TARGET,
      justifyContent: 'center',
      padding: SPACING.xs,
      borderRadius: RADIUS.control,
    },
    equalSegment: { flexBasis: 0 },
    selectedSegment: { backgroundColor: colors.primary },
    label: { fontSize: LABEL_FONT_SIZE, lineHeight: 18 },
    condensedLabel: { fontSize: 13, letterSpacing: -0.2 },
  });
}
