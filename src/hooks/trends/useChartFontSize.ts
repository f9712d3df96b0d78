import { MAX_BAR_FONT_SCALE } from '../../theme/metrics';
import { TEXT_STYLES } from '../../theme/typography';
import { useFontScale } from '../useFontScale';

/** SVG text ignores the system text size and cannot wrap, so it is scaled here, up to a limit. */
export function useChartFontSize(): number {
  return TEXT_STYLES.micro.fontSize * Math.min(useFontScale(), MAX_BAR_FONT_SCALE);
}
