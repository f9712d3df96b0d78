import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useLayoutSize } from './useLayoutSize';

/** Returns a view's width and its `onLayout` handler. Until then, the width is that of a screen's content. */
export function useViewWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [{ width }, handleLayout] = useLayoutSize();
  const contentWidth = useWindowDimensions().width - 2 * SPACING.screen;
  return [width || contentWidth, handleLayout];
}
