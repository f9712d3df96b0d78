import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRecordedTime } from '../../domain/time/timestamp';
import { getPhotoDate, type TimelinePhoto } from '../../domain/trends/photoTimeline';
import { useLocalization } from '../../hooks/useLocalization';
import { RADIUS, SPACING } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { useStyles } from '../../theme/useTheme';
import { Thumbnail } from '../journal/Thumbnail';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { joinLabels } from '../ui/joinLabels';
import { getSelectedStyle, getSurfaceStyle } from '../ui/surfaceStyles';
import { Touchable } from '../ui/Touchable';

interface TimelineCellProps {
  photo: TimelinePhoto;
  /** The side of the thumbnail. */
  size: number;
  isSelected: boolean;
  onToggle: (attachmentId: string) => void;
}

export function TimelineCell({ photo, size, isSelected, onToggle }: TimelineCellProps): ReactElement {
  const styles = useStyles(createStyles);
  const { text, formatDate, formatTime } = useLocalization();
  const { attachment, observation } = photo;
  const { attachmentIds, occurredAt, symptoms } = observation;
  const date = formatDate(getPhotoDate(photo), 'dayMonth');
  const details = joinLabels(...symptoms) || formatTime(getRecordedTime(occurredAt));
  const position =
    attachmentIds.length > 1 &&
    text.trends.timeline.photoPosition(attachmentIds.indexOf(attachment.id) + 1, attachmentIds.length);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={joinLabels(date, details, position)}
      hasHaptic
      onPress={() => onToggle(attachment.id)}
      style={{ width: size }}
    >
      <View style={styles.picture}>
        <Thumbnail attachment={attachment} size={size} />
        {isSelected && <View style={styles.outline} />}
        <View style={[styles.checkbox, isSelected && styles.checked]}>
          {isSelected && <Icon icon={Check} color="onPrimary" size={16} strokeWidth={3} />}
        </View>
      </View>
      <AppText variant="caption" weight="semiBold">
        {date}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
        {details}
      </AppText>
    </Touchable>
  );
}

function createStyles(theme: Theme) {
  return StyleSheet.create({
    picture: { marginBottom: SPACING.xs },
    outline: {
      position: 'absolute',
      inset: 0,
      borderRadius: RADIUS.control,
      borderWidth: 3,
      borderColor: theme.colors.primary,
    },
    checkbox: {
      ...getSurfaceStyle(theme, RADIUS.full),
      position: 'absolute',
      top: SPACING.sm,
      right: SPACING.sm,
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderColor: theme.colors.outline,
    },
    checked: getSelectedStyle(theme),
  });
}
