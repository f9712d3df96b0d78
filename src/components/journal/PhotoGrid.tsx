import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Attachment } from '../../domain/attachments/attachment';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MIN_TOUCH_TARGET, SPACING } from '../../theme/metrics';
import { Touchable } from '../ui/Touchable';
import { Thumbnail } from './Thumbnail';

const MAX_TILE_SIZE = 140;

/** Square thumbnails that fill each row. Each opens the full-screen gallery. */
export function PhotoGrid({ photos }: { photos: readonly Attachment[] }): ReactElement {
  const { journal } = useLocalization().text;
  const navigation = useAppNavigation();
  const [{ width }, handleLayout] = useLayoutSize();
  const columnCount = Math.max(1, Math.ceil(width / MAX_TILE_SIZE));
  const tileSize = Math.max(MIN_TOUCH_TARGET, Math.floor((width + SPACING.sm) / columnCount - SPACING.sm));
  const attachmentIds = photos.map(({ id }) => id);
  return (
    <View onLayout={handleLayout} style={styles.grid}>
      {photos.map((photo, photoIndex) => (
        <Touchable
          key={photo.id}
          aria-label={journal.photoPosition(photoIndex + 1, photos.length)}
          onPress={() => navigation.navigate('PhotoGallery', { attachmentIds, initialIndex: photoIndex })}
        >
          <Thumbnail attachment={photo} size={tileSize} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
