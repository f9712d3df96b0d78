import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { countDaysBetween } from '../../domain/time/localDate';
import {
  COMPARISON_LAYOUTS,
  getDefaultLayout,
  type ComparisonLayout,
} from '../../domain/trends/comparisonLayout';
import { getPhotoDate, type PhotoComparison } from '../../domain/trends/photoTimeline';
import { useLocalization } from '../../hooks/useLocalization';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CONTENT_COLUMN_STYLE } from '../ui/surfaceStyles';
import { ComparisonPane } from './ComparisonPane';

export function PhotoComparisonView({ earlierPhoto, laterPhoto }: PhotoComparison): ReactElement {
  const { comparison } = useLocalization().text.trends;
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [selectedLayout, setSelectedLayout] = useState<ComparisonLayout>();
  const layout =
    selectedLayout ?? getDefaultLayout([earlierPhoto.attachment, laterPhoto.attachment], windowSize);
  // After a change of time zone, the later photo can have the earlier date.
  const dayCount = Math.abs(countDaysBetween(getPhotoDate(earlierPhoto), getPhotoDate(laterPhoto)));

  return (
    <View style={[styles.container, { paddingBottom: insets.bottom + SPACING.md }]}>
      <AppText
        variant="label"
        color="onSurfaceVariant"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {dayCount === 0 ? comparison.sameDay : comparison.interval(dayCount)}
      </AppText>
      <View style={[styles.panes, layout === 'sideBySide' && styles.sideBySide]}>
        <ComparisonPane photo={earlierPhoto} />
        <ComparisonPane photo={laterPhoto} />
      </View>
      <View style={CONTENT_COLUMN_STYLE}>
        <SegmentedControl
          options={COMPARISON_LAYOUTS.map((value) => ({ value, label: comparison.layouts[value] }))}
          value={layout}
          onChange={setSelectedLayout}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.cardGap, paddingHorizontal: SPACING.screen },
  panes: { flex: 1, gap: SPACING.sm },
  sideBySide: { flexDirection: 'row' },
});
