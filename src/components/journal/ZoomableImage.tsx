import { Image } from 'expo-image';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { Attachment } from '../../domain/attachments/attachment';
import { fitSize } from '../../domain/attachments/geometry';
import { MAX_ZOOM_SCALE } from '../../domain/attachments/zoom';
import { useZoom } from '../../hooks/journal/useZoom';
import { useDevice } from '../../hooks/useDevice';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useLocalization } from '../../hooks/useLocalization';
import { SPACING } from '../../theme/metrics';
import { ErrorState } from '../ui/ErrorState';
import { IconButton } from '../ui/IconButton';

const ZOOM_STEP = 2;

/** `x` and `y` move the image, as fractions of the frame, so they are opposite to the direction of view. */
const PAN_BUTTONS = [
  { direction: 'left', icon: ArrowLeft, x: 0.4, y: 0 },
  { direction: 'up', icon: ArrowUp, x: 0, y: 0.4 },
  { direction: 'down', icon: ArrowDown, x: 0, y: -0.4 },
  { direction: 'right', icon: ArrowRight, x: -0.4, y: 0 },
] as const;

interface ZoomableImageProps {
  attachment: Attachment;
  accessibilityLabel: string;
  /** Pass false for a page of a pager that is off screen. */
  hasControls?: boolean;
  onZoomChange?: (isZoomed: boolean) => void;
}

/** Fills its parent. Zooms by pinch, double tap or buttons. */
export function ZoomableImage({
  attachment,
  accessibilityLabel,
  hasControls = true,
  onZoomChange,
}: ZoomableImageProps): ReactElement {
  const { fileStore } = useDevice();
  const { photo, zoom } = useLocalization().text.journal;
  const [frameSize, handleLayout] = useLayoutSize();
  const [imageSize, setImageSize] = useState({
    width: attachment.width ?? 1,
    height: attachment.height ?? 1,
  });
  const [hasFailed, setHasFailed] = useState(false);
  const { gesture, imageStyle, scale, zoomBy, panBy } = useZoom(
    { frameSize, fittedSize: fitSize(imageSize, frameSize) },
    onZoomChange,
  );

  if (hasFailed) return <ErrorState title={photo.unavailable} message={photo.unavailableMessage} />;
  return (
    <View style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={handleLayout} style={styles.frame}>
          <Animated.View style={[styles.fill, imageStyle]}>
            <Image
              source={{ uri: fileStore.getUri(attachment.fileUri) }}
              accessible
              accessibilityLabel={accessibilityLabel}
              contentFit="contain"
              cachePolicy="memory"
              allowDownscaling={false}
              onLoad={({ source }) => setImageSize({ width: source.width, height: source.height })}
              onError={() => setHasFailed(true)}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      {hasControls && (
        <View style={styles.controls}>
          {scale > 1 &&
            PAN_BUTTONS.map(({ direction, icon, x, y }) => (
              <IconButton
                key={direction}
                icon={icon}
                label={zoom.directions[direction]}
                onPress={() => panBy({ x: x * frameSize.width, y: y * frameSize.height })}
              />
            ))}
          <IconButton
            icon={ZoomOut}
            label={zoom.out}
            isDisabled={scale <= 1}
            onPress={() => zoomBy(1 / ZOOM_STEP)}
          />
          <IconButton
            icon={ZoomIn}
            label={zoom.in}
            isDisabled={scale >= MAX_ZOOM_SCALE}
            onPress={() => zoomBy(ZOOM_STEP)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    right: SPACING.screen,
    bottom: SPACING.md,
    flexDirection: 'row',
    gap: SPACING.xs,
  },
});
