export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A worklet, because gestures call it on the UI thread. */
export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns the largest size with the proportions of `imageSize` that fits in `frameSize`. */
export function fitSize(imageSize: Size, frameSize: Size): Size {
  const scale = Math.min(frameSize.width / imageSize.width, frameSize.height / imageSize.height);
  return { width: imageSize.width * scale, height: imageSize.height * scale };
}
