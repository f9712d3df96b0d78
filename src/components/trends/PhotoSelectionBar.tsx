import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPhotoDate, type TimelinePhoto } from '../../domain/trends/photoTimeline';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '../../theme/metrics';
import { Thumbnail } from '../journal/Thumbnail';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

interface PhotoSelectionBarProps {
  /** At most two. */
  selectedPhotos: readonly TimelinePhoto[];
  onClear: () => void;
}

/** Keeps the selection in view while the timeline scrolls, above the action that it allows. */
export function PhotoSelectionBar({ selectedPhotos, onClear }: PhotoSelectionBarProps): ReactElement {
  const { text, formatDate } = useLocalization();
  const navigation = useAppNavigation();
  const { timeline } = text.trends;
  const attachmentIds = selectedPhotos.map(({ attachment }) => attachment.id);
  const selectedCount = selectedPhotos.length;
  const dates = selectedPhotos.map((photo) => formatDate(getPhotoDate(photo))).join('\n');
  const message = [timeline.chooseTwo, timeline.chooseSecond][selectedCount] ?? dates;
  useAnnouncement(selectedCount > 0 ? message : undefined);

  return (
    <>
      <View style={styles.selection}>
        {selectedPhotos.map(({ attachment }) => (
          <Thumbnail key={attachment.id} attachment={attachment} size={MIN_TOUCH_TARGET} />
        ))}
        <AppText
          variant="label"
          align={selectedCount === 0 ? 'center' : 'left'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </AppText>
        {selectedCount > 0 && (
          <IconButton icon={X} variant="plain" label={timeline.clearSelection} onPress={onClear} />
        )}
      </View>
      {selectedCount === 1 && (
        <Button
          label={timeline.viewPhoto}
          variant="secondary"
          onPress={() => navigation.navigate('PhotoGallery', { attachmentIds, initialIndex: 0 })}
        />
      )}
      {selectedCount === 2 && (
        <Button
          label={timeline.compare}
          onPress={() => navigation.navigate('PhotoComparison', { attachmentIds })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  selection: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flex: 1, marginLeft: SPACING.xs },
});
