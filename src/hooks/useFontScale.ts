import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../theme/metrics';
import { useDevice } from './useDevice';

/** Returns the factor by which body text is enlarged. */
export function useFontScale(): number {
  // The system reports a new text size as a change of the window's dimensions.
  useWindowDimensions();
  return Math.min(useDevice().scaledText.getFontScale(), MAX_FONT_SCALE);
}
