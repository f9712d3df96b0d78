import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../../domain/attachments/geometry';
import { INITIAL_ZOOM, panZoom, scaleZoom, type Zoom, type ZoomLayout } from '../../domain/attachments/zoom';

const DOUBLE_TAP_FACTOR = 3;

interface ZoomControls {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  imageStyle: AnimatedStyle<ViewStyle>;
  /** The scale after the last gesture or button press. */
  scale: number;
  zoomBy: (factor: number) => void;
  panBy: (offset: Point) => void;
}

/** Pinch, drag and double tap on the UI thread, with the same movements as functions for buttons. */
export function useZoom(layout: ZoomLayout, onZoomChange?: (isZoomed: boolean) => void): ZoomControls {
  const [settledZoom, setSettledZoom] = useState(INITIAL_ZOOM);
  const liveZoom = useSharedValue({ ...INITIAL_ZOOM });

  function settleZoom(zoom: Zoom): void {
    setSettledZoom(zoom);
    onZoomChange?.(zoom.scale > 1);
  }

  function animateZoom(zoom: Zoom): void {
    liveZoom.set(withTiming({ ...zoom }, { duration: 180 }));
    settleZoom(zoom);
  }

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      liveZoom.set(scaleZoom(liveZoom.get(), scaleChange, { x: focalX, y: focalY }, layout));
    },
    onDeactivate: () => scheduleOnRN(settleZoom, liveZoom.get()),
  });
  const panGesture = usePanGesture({
    // At scale 1 a drag belongs to the pager around the image.
    enabled: settledZoom.scale > 1,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      liveZoom.set(panZoom(liveZoom.get(), { x: changeX, y: changeY }, layout));
    },
    onDeactivate: () => scheduleOnRN(settleZoom, liveZoom.get()),
  });
  const doubleTapGesture = useTapGesture({
    runOnJS: true,
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) =>
      animateZoom(
        settledZoom.scale > 1 ? INITIAL_ZOOM : scaleZoom(settledZoom, DOUBLE_TAP_FACTOR, { x, y }, layout),
      ),
  });
  const imageStyle = useAnimatedStyle<ViewStyle>(() => {
    const { x, y, scale } = liveZoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const center = { x: layout.frameSize.width / 2, y: layout.frameSize.height / 2 };

  return {
    gesture: useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture),
    imageStyle,
    scale: settledZoom.scale,
    zoomBy: (factor) => animateZoom(scaleZoom(settledZoom, factor, center, layout)),
    panBy: (offset) => animateZoom(panZoom(settledZoom, offset, layout)),
  };
}
