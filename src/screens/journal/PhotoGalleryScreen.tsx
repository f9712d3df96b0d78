import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PhotoPager } from '../../components/journal/PhotoPager';
import { ErrorState } from '../../components/ui/ErrorState';
import { IconButton } from '../../components/ui/IconButton';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { StackScreen } from '../../components/ui/StackScreen';
import { useAttachments } from '../../hooks/journal/useAttachments';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalization } from '../../hooks/useLocalization';
import type { StackRouteProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';

export function PhotoGalleryScreen({ route }: StackRouteProps<'PhotoGallery'>): ReactElement {
  const { attachmentIds, initialIndex } = route.params;
  const { photoPosition, photo } = useLocalization().text.journal;
  const insets = useSafeAreaInsets();
  const query = useAttachments(attachmentIds);
  const [index, setIndex] = useState(initialIndex);
  const photoCount = query.data?.length ?? attachmentIds.length;
  const title = photoPosition(index + 1, photoCount);
  useAnnouncement(title);

  return (
    <StackScreen title={title} leading="close" isScrollable={false} isFullWidth>
      <QueryBoundary query={query}>
        {(photos) =>
          photos.length === 0 ? (
            <ErrorState title={photo.unavailable} message={photo.unavailableMessage} />
          ) : (
            <PhotoPager photos={photos} index={index} onIndexChange={setIndex} />
          )
        }
      </QueryBoundary>
      <View style={[styles.buttons, { paddingBottom: insets.bottom + SPACING.md }]}>
        {photoCount > 1 && (
          <>
            <IconButton
              icon={ChevronLeft}
              label={photo.previous}
              isDisabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <IconButton
              icon={ChevronRight}
              label={photo.next}
              isDisabled={index === photoCount - 1}
              onPress={() => setIndex(index + 1)}
            />
          </>
        )}
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xl },
});
