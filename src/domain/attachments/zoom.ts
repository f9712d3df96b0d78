import { clampValue, type Point, type Size } from './geometry';

/** `x` and `y` are the offset of the image's centre from the frame's centre. */
export interface Zoom extends Point {
  scale: number;
}

export const MAX_ZOOM_SCALE = 8;
export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

// Gestures call the worklets below on the UI thread.

export interface ZoomLayout {
  frameSize: Size;
  /** The image's size at scale 1. */
  fittedSize: Size;
}

/** Moves the image by `offset`, as far as it still covers the frame. */
export function panZoom(zoom: Zoom, offset: Point, { frameSize, fittedSize }: ZoomLayout): Zoom {
  'worklet';
  const maxX = Math.max(0, (fittedSize.width * zoom.scale - frameSize.width) / 2);
  const maxY = Math.max(0, (fittedSize.height * zoom.scale - frameSize.height) / 2);
  return {
    scale: zoom.scale,
    x: clampValue(zoom.x + offset.x, -maxX, maxX),
    y: clampValue(zoom.y + offset.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`, keeping still what is at `focus`, a point from the frame's top left. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, layout: ZoomLayout): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: (zoom.x - (focus.x - layout.frameSize.width / 2)) * growth,
    y: (zoom.y - (focus.y - layout.frameSize.height / 2)) * growth,
  };
  return panZoom({ scale, x: zoom.x, y: zoom.y }, offset, layout);
}
