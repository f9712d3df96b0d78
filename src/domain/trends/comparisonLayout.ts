import type { Attachment } from '../attachments/attachment';
import type { Size } from '../attachments/geometry';

export const COMPARISON_LAYOUTS = ['sideBySide', 'stacked'] as const;
export type ComparisonLayout = (typeof COMPARISON_LAYOUTS)[number];

function isLandscape({ width, height }: Pick<Attachment, 'width' | 'height'>): boolean {
  return width !== null && height !== null && width > height;
}

/** Landscape `attachments` in a portrait window are stacked, because side by side they would be far smaller. */
export function getDefaultLayout(attachments: readonly Attachment[], windowSize: Size): ComparisonLayout {
  return attachments.every(isLandscape) && !isLandscape(windowSize) ? 'stacked' : 'sideBySide';
}
