import { useFontScale } from './useFontScale';

const MIN_LARGE_FONT_SCALE = 1.4;

/** True when the system text is so large that side-by-side texts should stack. */
export function useHasLargeText(): boolean {
  return useFontScale() >= MIN_LARGE_FONT_SCALE;
}
