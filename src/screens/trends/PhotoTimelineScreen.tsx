import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { PhotoSelectionBar } from '../../components/trends/PhotoSelectionBar';
import { PhotoTimelineList } from '../../components/trends/PhotoTimelineList';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorState } from '../../components/ui/ErrorState';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { StackScreen } from '../../components/ui/StackScreen';
import { togglePhotoId } from '../../domain/trends/photoTimeline';
import { usePhotoTimeline } from '../../hooks/trends/usePhotoTimeline';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function PhotoTimelineScreen(): ReactElement {
  const { timeline, empty } = useLocalization().text.trends;
  const navigation = useAppNavigation();
  const timelineQuery = usePhotoTimeline();
  const [requestedIds, setRequestedIds] = useState<string[]>([]);
  const photos = timelineQuery.data ?? [];

  if (photos.length === 0) {
    return (
      <StackScreen title={timeline.title}>
        <QueryBoundary query={timelineQuery}>
          {() => (
            <EmptyState
              icon={Images}
              title={timeline.emptyTitle}
              message={timeline.emptyMessage}
              action={{ label: empty.action, onPress: () => navigation.navigate('ObservationEditor') }}
            />
          )}
        </QueryBoundary>
      </StackScreen>
    );
  }

  // A photo that was deleted meanwhile leaves the selection.
  const selectedPhotos = requestedIds.flatMap(
    (id) => photos.find(({ attachment }) => attachment.id === id) ?? [],
  );
  const selectedIds = selectedPhotos.map(({ attachment }) => attachment.id);

  function loadOlderPhotos(): void {
    // By default a page load would cancel the reload that follows a save.
    if (timelineQuery.hasNextPage) void timelineQuery.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <StackScreen
      title={timeline.title}
      isScrollable={false}
      isFullWidth
      footer={<PhotoSelectionBar selectedPhotos={selectedPhotos} onClear={() => setRequestedIds([])} />}
    >
      <PhotoTimelineList
        photos={photos}
        selectedIds={selectedIds}
        onToggle={(id) => setRequestedIds(togglePhotoId(selectedIds, id))}
        onEndReached={loadOlderPhotos}
        footer={
          timelineQuery.isFetchNextPageError ? <ErrorState isCompact onRetry={loadOlderPhotos} /> : null
        }
      />
    </StackScreen>
  );
}
