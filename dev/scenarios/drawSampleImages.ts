import { createCanvasContext } from '../browser/createCanvasContext';
import { PHOTO_FORMAT, SCAN_FORMAT } from '../sample/generateAttachments';
import { SeededRandom } from '../sample/SeededRandom';

type Context = OffscreenCanvasRenderingContext2D;

const JPEG_OPTIONS = { type: 'image/jpeg', quality: 0.8 };
const SKIN_COLOR = '#e6b698';
const PRESCRIPTION_LINES = [
  'Dr Maya Example, Haematology',
  'Prescription for Alex Sample',
  '',
  'Cromolyn 200 mg',
  '4 times a day, before meals',
  '',
  'This is a fictional document.',
];

/** `color` is `#rrggbb`, and `alpha` two hexadecimal digits. */
function drawPatch(
  context: Context,
  x: number,
  y: number,
  radius: number,
  color: string,
  alpha: string,
): void {
  const gradient = context.createRadialGradient(x, y, radius / 5, x, y, radius);
  gradient.addColorStop(0, color + alpha);
  gradient.addColorStop(1, `${color}00`);
  context.fillStyle = gradient;
  context.fillRect(x - radius, y - radius, radius * 2, radius * 2);
}

/** Draws reddened skin with weals. Each `photoIndex` gives another picture. */
export function drawSkinPhoto(photoIndex: number): Promise<Blob> {
  const { width, height } = PHOTO_FORMAT;
  const random = new SeededRandom(987_654_321 + photoIndex * 7919);
  const context = createCanvasContext(width, height, SKIN_COLOR);
  drawPatch(context, random.drawInteger(300, 900), random.drawInteger(250, 650), 520, '#d5544e', '90');

  for (let wealIndex = 0; wealIndex < 8 + photoIndex * 9; wealIndex += 1) {
    const x = random.drawInteger(120, width - 120);
    const y = random.drawInteger(100, height - 100);
    const radius = random.drawInteger(30, 110);
    drawPatch(context, x, y, radius, '#cc4444', '80');
    drawPatch(context, x, y, radius / 2, '#f2cbb6', 'a0');
  }
  return context.canvas.convertToBlob(JPEG_OPTIONS);
}

export function drawPrescription(): Promise<Blob> {
  const context = createCanvasContext(SCAN_FORMAT.width, SCAN_FORMAT.height, '#fbfaf5');
  context.fillStyle = '#22304a';
  context.font = '42px serif';
  PRESCRIPTION_LINES.forEach((line, lineIndex) => context.fillText(line, 90, 160 + lineIndex * 80));
  return context.canvas.convertToBlob(JPEG_OPTIONS);
}
