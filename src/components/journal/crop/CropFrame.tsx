import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { moveBounds, moveEdge, type CropBounds } from '../../../domain/attachments/crop';
import { fitSize, type Point, type Size } from '../../../domain/attachments/geometry';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { MIN_TOUCH_TARGET, RADIUS } from '../../../theme/metrics';
import type { Theme } from '../../../theme/themes';
import { useStyles } from '../../../theme/useTheme';

const CORNERS = [
  ['left', 'top'],
  ['right', 'top'],
  ['left', 'bottom'],
  ['right', 'bottom'],
] as const;

/** Keeps the handles of an uncropped photo on screen, and clear of the system's edge gestures. */
const IMAGE_MARGIN = 32;

interface DragAreaProps {
  testID: string;
  style: ViewStyle[];
  onDrag: (change: Point) => void;
  children?: ReactElement;
}

function DragArea({ onDrag, ...viewProps }: DragAreaProps): ReactElement {
  const gesture = usePanGesture({
    testID: viewProps.testID,
    runOnJS: true,
    minDistance: 0,
    onUpdate: ({ changeX, changeY }) => onDrag({ x: changeX, y: changeY }),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}

interface CropFrameProps {
  uri: string;
  imageSize: Size;
  bounds: CropBounds;
  accessibilityLabel: string;
  onImageLoad: (imageSize: Size) => void;
  onChange: (getBounds: (bounds: CropBounds) => CropBounds) => void;
}

/** The photo, dimmed outside `bounds`, with a draggable rectangle and corners. */
export function CropFrame({
  uri,
  imageSize,
  bounds,
  accessibilityLabel,
  onImageLoad,
  onChange,
}: CropFrameProps): ReactElement {
  const styles = useStyles(createStyles);
  const [frameSize, handleLayout] = useLayoutSize();
  const { width, height } = fitSize(imageSize, {
    width: Math.max(1, frameSize.width - 2 * IMAGE_MARGIN),
    height: Math.max(1, frameSize.height - 2 * IMAGE_MARGIN),
  });
  // The handles are children of the whole frame, because Android ignores touches outside a parent's bounds.
  const origin = { x: (frameSize.width - width) / 2, y: (frameSize.height - height) / 2 };
  const imageBox = { left: origin.x, top: origin.y, width, height };
  const cropBox = {
    left: origin.x + bounds.left * width,
    top: origin.y + bounds.top * height,
    width: (bounds.right - bounds.left) * width,
    height: (bounds.bottom - bounds.top) * height,
  };
  const maskWidths = {
    borderLeftWidth: bounds.left * width,
    borderTopWidth: bounds.top * height,
    borderRightWidth: (1 - bounds.right) * width,
    borderBottomWidth: (1 - bounds.bottom) * height,
  };

  return (
    <View accessible role="img" aria-label={accessibilityLabel} onLayout={handleLayout} style={styles.frame}>
      <Image
        source={{ uri }}
        cachePolicy="memory"
        accessibilityLabel=""
        // On Android, `onLoad` reports the decoded size, and the crop needs the real one.
        allowDownscaling={false}
        onLoad={({ source }) => onImageLoad(source)}
        style={[styles.image, imageBox]}
      />
      <View style={[styles.mask, imageBox, maskWidths]} />
      <DragArea
        testID="crop-rectangle"
        style={[styles.rectangle, cropBox]}
        onDrag={({ x, y }) => onChange((current) => moveBounds(current, x / width, y / height))}
      />
      {CORNERS.map(([edgeX, edgeY]) => (
        <DragArea
          key={`${edgeY}-${edgeX}`}
          testID={`crop-${edgeY}-${edgeX}`}
          style={[
            styles.handle,
            { left: origin.x + bounds[edgeX] * width, top: origin.y + bounds[edgeY] * height },
          ]}
          onDrag={({ x, y }) =>
            onChange((current) => moveEdge(moveEdge(current, edgeX, x / width), edgeY, y / height))
          }
        >
          <View style={styles.knob} />
        </DragArea>
      ))}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    frame: { flex: 1 },
    image: { position: 'absolute' },
    mask: { position: 'absolute', borderColor: colors.scrim },
    rectangle: { position: 'absolute', borderWidth: 2, borderColor: colors.primary },
    handle: {
      position: 'absolute',
      width: MIN_TOUCH_TARGET,
      height: MIN_TOUCH_TARGET,
      margin: -MIN_TOUCH_TARGET / 2,
      alignItems: 'center',
      justifyContent: 'center',
    },
    knob: {
      width: 22,
      height: 22,
      borderRadius: RADIUS.full,
      borderWidth: 2,
      borderColor: colors.onPrimary,
      backgroundColor: colors.primary,
    },
  });
}
