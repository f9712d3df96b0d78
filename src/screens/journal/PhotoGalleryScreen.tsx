import { useState, type ReactElement } from 'react';
import { PhotoPager } from '../../components/journal/PhotoPager';
import { ErrorState } from '../../components/ui/ErrorState';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { StackScreen } from '../../components/ui/StackScreen';
import { useAttachments } from '../../hooks/journal/useAttachments';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalization } from '../../hooks/useLocalization';
import type { StackRouteProps } from '../../navigation/routes';

export function PhotoGalleryScreen({ route }: StackRouteProps<'PhotoGallery'>): ReactElement {
  const { attachmentIds, initialIndex } = route.params;
  const { photoPosition, photo } = useLocalization().text.journal;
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
    </StackScreen>
  );
}
