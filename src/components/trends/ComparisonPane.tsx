import Maximize from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRecordedTime } from '../../domain/time/timestamp';
import { getPhotoDate, type TimelinePhoto } from '../../domain/trends/photoTimeline';
import { useLocalization } from '../../hooks/useLocalization';
import { useViewWidth } from '../../hooks/useViewWidth';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MAX_BAR_FONT_SCALE, MIN_ROW_HEIGHT, SPACING } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { useStyles } from '../../theme/useTheme';
import { ZoomableImage } from '../journal/ZoomableImage';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { joinLabels } from '../ui/joinLabels';
import { getSurfaceStyle } from '../ui/surfaceStyles';
import { Touchable } from '../ui/Touchable';

/** A narrower pane has no room for the zoom buttons, which the full-screen view still has. */
const MIN_WIDTH_FOR_CONTROLS = 320;

/** One photo of a comparison, above a caption that opens its observation. */
export function ComparisonPane({ photo }: { photo: TimelinePhoto }): ReactElement {
  const styles = useStyles(createStyles);
  const { text, formatDate, formatTime } = useLocalization();
  const navigation = useAppNavigation();
  const [width, handleLayout] = useViewWidth();
  const { attachment, observation } = photo;
  const { occurredAt, severity, symptoms } = observation;
  const { comparison } = text.trends;
  const date = formatDate(getPhotoDate(photo));
  const details = joinLabels(
    formatTime(getRecordedTime(occurredAt)),
    severity !== null && text.common.severityValue(severity),
    ...symptoms,
  );

  return (
    <View onLayout={handleLayout} style={styles.pane}>
      <View style={styles.picture}>
        <ZoomableImage
          attachment={attachment}
          accessibilityLabel={comparison.photoOf(date)}
          hasControls={width >= MIN_WIDTH_FOR_CONTROLS}
        />
        <View style={styles.fullScreenButton}>
          <IconButton
            icon={Maximize}
            label={joinLabels(comparison.fullScreen, date)}
            onPress={() =>
              navigation.navigate('PhotoGallery', { attachmentIds: [attachment.id], initialIndex: 0 })
            }
          />
        </View>
      </View>
      <Touchable
        aria-label={joinLabels(date, details)}
        onPress={() => navigation.navigate('ObservationDetail', { observationId: observation.id })}
        style={styles.caption}
      >
        <AppText variant="row" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {date}
        </AppText>
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {details}
        </AppText>
      </Touchable>
    </View>
  );
}

function createStyles(theme: Theme) {
  return StyleSheet.create({
    pane: { ...getSurfaceStyle(theme), flex: 1, overflow: 'hidden' },
    picture: { flex: 1, backgroundColor: theme.colors.surfaceVariant },
    fullScreenButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
    caption: { minHeight: MIN_ROW_HEIGHT, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  });
}
