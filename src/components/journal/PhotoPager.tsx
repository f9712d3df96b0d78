import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import type { Attachment } from '../../domain/attachments/attachment';
import { clampValue } from '../../domain/attachments/zoom';
import { useLayoutSize } from '../../hooks/journal/useLayoutSize';
import { useLocalization } from '../../hooks/useLocalization';
import { ZoomableImage } from './ZoomableImage';

interface PhotoPagerProps {
  photos: readonly Attachment[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Swipes between photos. Only the current one and its neighbours are decoded. */
export function PhotoPager({ photos, index, onIndexChange }: PhotoPagerProps): ReactElement {
  const { journal } = useLocalization().text;
  const scrollRef = useRef<ScrollViewInstance>(null);
  const swipedIndexRef = useRef<number | null>(null);
  const [size, handleLayout] = useLayoutSize();
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  const [zoomResetCount, setZoomResetCount] = useState(0);

  // A button can leave a zoomed photo. New keys reset the zoom, so that swiping works on return.
  if (zoomedIndex !== null && zoomedIndex !== index) {
    setZoomedIndex(null);
    setZoomResetCount(zoomResetCount + 1);
  }

  function scrollToIndex(): void {
    scrollRef.current?.scrollTo({ x: index * size.width, animated: false });
  }

  const followIndex = useEffectEvent(() => {
    if (index !== swipedIndexRef.current) scrollToIndex();
    swipedIndexRef.current = null;
  });
  useEffect(() => followIndex(), [index]);

  function handleScroll(offsetX: number, pageWidth: number): void {
    const swipedIndex = clampValue(Math.round(offsetX / pageWidth), 0, photos.length - 1);
    // During a rotation the offset still refers to the previous width.
    if (Math.abs(pageWidth - size.width) > 1 || swipedIndex === index) return;
    swipedIndexRef.current = swipedIndex;
    onIndexChange(swipedIndex);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEnabled={zoomedIndex === null}
      scrollEventThrottle={50}
      onLayout={handleLayout}
      onContentSizeChange={scrollToIndex}
      onScroll={({ nativeEvent }) =>
        handleScroll(nativeEvent.contentOffset.x, nativeEvent.layoutMeasurement.width)
      }
      style={styles.pager}
    >
      {photos.map((photo, photoIndex) => (
        <View key={photo.id} aria-hidden={photoIndex !== index} style={size}>
          {Math.abs(photoIndex - index) <= 1 && (
            <ZoomableImage
              key={zoomResetCount}
              attachment={photo}
              accessibilityLabel={journal.photoPosition(photoIndex + 1, photos.length)}
              hasControls={photoIndex === index}
              onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? photoIndex : null)}
            />
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
