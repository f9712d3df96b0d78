export function createCanvasContext(
  width: number,
  height: number,
  backgroundColor: string,
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error(`The browser gave no 2D context for a ${width} × ${height} canvas`);
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, width, height);
  return context;
}
