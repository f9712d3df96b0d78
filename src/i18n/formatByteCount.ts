import type { Localization } from './createLocalization';

const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;

/** Rounds up, so that a small file never reads as empty and freeing this much is always enough. */
export function formatByteCount({ text, formatNumber }: Localization, byteCount: number): string {
  return byteCount < MEGABYTE
    ? text.backup.kilobytes(formatNumber(Math.ceil(byteCount / KILOBYTE)))
    : text.backup.megabytes(formatNumber(Math.ceil((byteCount * 10) / MEGABYTE) / 10));
}
