import type { CropRectangle } from '../../platform/ImageEncoder';
import { clampValue, type Size } from './geometry';

export const CROP_EDGES = ['left', 'top', 'right', 'bottom'] as const;
export type CropEdge = (typeof CROP_EDGES)[number];

/** The position of each edge, as a fraction of the image's width or height. */
export type CropBounds = Record<CropEdge, number>;

export const FULL_BOUNDS: CropBounds = { left: 0, top: 0, right: 1, bottom: 1 };

const MIN_EXTENT = 0.1;

/** Moves `edge` right or down by `distance`, keeping it inside the image and apart from the opposite edge. */
export function moveEdge(bounds: CropBounds, edge: CropEdge, distance: number): CropBounds {
  const limitsByEdge: Record<CropEdge, [number, number]> = {
    left: [0, bounds.right - MIN_EXTENT],
    top: [0, bounds.bottom - MIN_EXTENT],
    right: [bounds.left + MIN_EXTENT, 1],
    bottom: [bounds.top + MIN_EXTENT, 1],
  };
  return { ...bounds, [edge]: clampValue(bounds[edge] + distance, ...limitsByEdge[edge]) };
}

/** Moves `edge` towards the centre by `distance`, or outwards when `distance` is negative. */
export function trimEdge(bounds: CropBounds, edge: CropEdge, distance: number): CropBounds {
  return moveEdge(bounds, edge, edge === 'left' || edge === 'top' ? distance : -distance);
}

/** Moves all edges together, as far as the image allows. */
export function moveBounds({ left, top, right, bottom }: CropBounds, x: number, y: number): CropBounds {
  const offsetX = clampValue(x, -left, 1 - right);
  const offsetY = clampValue(y, -top, 1 - bottom);
  return { left: left + offsetX, top: top + offsetY, right: right + offsetX, bottom: bottom + offsetY };
}

/** Returns whole pixels inside `imageSize`, or null when `bounds` keep the whole image. */
export function toCropRectangle(bounds: CropBounds, imageSize: Size): CropRectangle | null {
  const x = Math.min(Math.round(bounds.left * imageSize.width), imageSize.width - 1);
  const y = Math.min(Math.round(bounds.top * imageSize.height), imageSize.height - 1);
  const width = Math.max(1, Math.round(bounds.right * imageSize.width) - x);
  const height = Math.max(1, Math.round(bounds.bottom * imageSize.height) - y);
  return width === imageSize.width && height === imageSize.height ? null : { x, y, width, height };
}
