import { INITIAL_ZOOM, panZoom, scaleZoom } from '../zoom';

const LAYOUT = { frameSize: { width: 400, height: 800 }, fittedSize: { width: 400, height: 300 } };

describe('zoom', () => {
  it('keeps the point under the fingers still', () => {
    expect(scaleZoom(INITIAL_ZOOM, 2, { x: 300, y: 400 }, LAYOUT)).toMatchObject({ scale: 2, x: -100 });
  });

  it('never shrinks the image below its fitted size', () => {
    expect(scaleZoom(INITIAL_ZOOM, 0.5, { x: 0, y: 0 }, LAYOUT).scale).toBe(1);
  });

  it('pans only as far as the image overflows the frame', () => {
    expect(panZoom({ scale: 2, x: 0, y: 0 }, { x: 999, y: 999 }, LAYOUT)).toEqual({ scale: 2, x: 200, y: 0 });
  });
});
