import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TrendsContent } from '../../components/trends/TrendsContent';
import { IconButton } from '../../components/ui/IconButton';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { StackScreen } from '../../components/ui/StackScreen';
import { CONTENT_COLUMN_STYLE } from '../../components/ui/surfaceStyles';
import { getPresetRange, type RangePreset } from '../../domain/report/reportRange';
import { useSummary } from '../../hooks/summary/useSummary';
import { useToday } from '../../hooks/useCurrentTime';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SPACING } from '../../theme/metrics';

/** A subset of the report's presets, so that the same name means the same days in both. */
const PRESETS: readonly RangePreset[] = ['last30Days', 'last90Days', 'lastYear'];

export function TrendsScreen(): ReactElement {
  const { trends, report } = useLocalization().text;
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const [preset, setPreset] = useState<RangePreset>('last30Days');
  const summaryQuery = useSummary(getPresetRange(preset, useToday()));

  return (
    <StackScreen
      title={trends.title}
      isScrollable={false}
      isFullWidth
      actions={
        <IconButton
          icon={Images}
          label={trends.timeline.title}
          onPress={() => navigation.navigate('PhotoTimeline')}
        />
      }
      subHeader={
        <View style={CONTENT_COLUMN_STYLE}>
          <SegmentedControl
            accessibilityLabel={report.period}
            options={PRESETS.map((value) => ({ value, label: report.presets[value] }))}
            value={preset}
            onChange={setPreset}
          />
        </View>
      }
    >
      <ScreenScrollView
        contentContainerStyle={{ maxWidth: '100%', paddingBottom: SPACING.xl + insets.bottom }}
      >
        <QueryBoundary query={summaryQuery}>{(summary) => <TrendsContent summary={summary} />}</QueryBoundary>
      </ScreenScrollView>
    </StackScreen>
  );
}
