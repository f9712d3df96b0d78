import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Attachment } from '../../domain/attachments/attachment';
import { clampValue } from '../../domain/attachments/geometry';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useLocalization } from '../../hooks/useLocalization';
import { SPACING } from '../../theme/metrics';
import { IconButton } from '../ui/IconButton';
import { ZoomableImage } from './ZoomableImage';

interface PhotoPagerProps {
  photos: readonly Attachment[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Pages through photos by swipe or buttons, while none is zoomed. Only the current one and its neighbours are decoded. */
export function PhotoPager({ photos, index, onIndexChange }: PhotoPagerProps): ReactElement {
  const { journal } = useLocalization().text;
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const swipedIndexRef = useRef<number | null>(null);
  const [size, handleLayout] = useLayoutSize();
  const [isZoomed, setIsZoomed] = useState(false);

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
    <View style={[styles.fill, { marginBottom: insets.bottom }]}>
      <ScrollView
        ref={scrollRef}
        horizontal
        tabIndex={0}
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEnabled={!isZoomed}
        scrollEventThrottle={50}
        onLayout={handleLayout}
        onContentSizeChange={scrollToIndex}
        onScroll={({ nativeEvent }) =>
          handleScroll(nativeEvent.contentOffset.x, nativeEvent.layoutMeasurement.width)
        }
        style={styles.fill}
      >
        {photos.map((photo, photoIndex) => (
          <View key={photo.id} aria-hidden={photoIndex !== index} style={size}>
            {Math.abs(photoIndex - index) <= 1 && (
              <ZoomableImage
                attachment={photo}
                accessibilityLabel={journal.photoPosition(photoIndex + 1, photos.length)}
                hasControls={photoIndex === index}
                onZoomChange={setIsZoomed}
              />
            )}
          </View>
        ))}
      </ScrollView>
      {photos.length > 1 && !isZoomed && (
        <View style={styles.buttons}>
          <IconButton
            icon={ChevronLeft}
            label={journal.photo.previous}
            isDisabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <IconButton
            icon={ChevronRight}
            label={journal.photo.next}
            isDisabled={index === photos.length - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  buttons: {
    position: 'absolute',
    left: SPACING.screen,
    bottom: SPACING.md,
    flexDirection: 'row',
    gap: SPACING.xs,
  },
});
