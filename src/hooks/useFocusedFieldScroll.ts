import { useRef, type RefObject } from 'react';
import { Platform, TextInput, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

interface FocusedFieldScroll {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** The scroll view's `onLayout`. */
  handleLayout: (event: LayoutChangeEvent) => void;
}

/**
 * Keeps the focused input, and `bottomMargin` under it, visible in a scroll view that the keyboard shrinks.
 * Android's scroll view does this by itself.
 */
export function useFocusedFieldScroll(bottomMargin: number): FocusedFieldScroll {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const viewportHeightRef = useRef(0);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const viewportHeight = nativeEvent.layout.height;
    const hasShrunk = viewportHeight < viewportHeightRef.current;
    viewportHeightRef.current = viewportHeight;
    if (Platform.OS !== 'ios' || !hasShrunk) return;

    const contentView = scrollRef.current?.getInnerViewRef();
    if (!contentView) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentView, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + bottomMargin - viewportHeight);
      if (offset > 0) scrollRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return { scrollRef, handleLayout };
}
