import { FULL_BOUNDS, moveBounds, moveEdge, toCropRectangle, trimEdge } from '../crop';

const IMAGE_SIZE = { width: 2000, height: 1000 };

describe('crop bounds', () => {
  it('keeps an edge inside the image', () => {
    expect(moveEdge(FULL_BOUNDS, 'left', -0.5)).toEqual(FULL_BOUNDS);
  });

  it('stops an edge before the opposite one', () => {
    expect(moveEdge(FULL_BOUNDS, 'top', 5).top).toBeCloseTo(0.9);
  });

  it('keeps the size of bounds that are moved against a side', () => {
    const bounds = { left: 0.25, top: 0.25, right: 0.75, bottom: 0.75 };

    expect(moveBounds(bounds, 1, -1)).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.5 });
  });

  it('gives a rectangle of any ratio, in pixels', () => {
    const bounds = trimEdge(trimEdge(FULL_BOUNDS, 'left', 0.75), 'bottom', 0.1);

    expect(toCropRectangle(bounds, IMAGE_SIZE)).toEqual({ x: 1500, y: 0, width: 500, height: 900 });
  });

  it('gives no rectangle for the whole image', () => {
    expect(toCropRectangle(FULL_BOUNDS, IMAGE_SIZE)).toBeNull();
  });
});
