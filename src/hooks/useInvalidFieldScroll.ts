import { createContext, useRef, useState, type RefObject } from 'react';
import type { ViewInstance } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

type ScrollToField = (field: ViewInstance) => void;

/** A field calls it while it has an error, and again whenever the function changes. */
export const InvalidFieldContext = createContext<ScrollToField | null>(null);

interface InvalidFieldScroll {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<ViewInstance | null>;
  /** Null until the first `restartScroll`. */
  scrollToField: ScrollToField | null;
  /** Call it on each save attempt. */
  restartScroll: () => void;
}

/** Scrolls a form to its topmost invalid field, so that a refused save never looks like a dead button. */
export function useInvalidFieldScroll(): InvalidFieldScroll {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);
  const isReducedMotion = useReducedMotion();
  const [scrollToField, setScrollToField] = useState<ScrollToField | null>(null);

  function restartScroll(): void {
    let topmostOffset = Infinity;
    setScrollToField(() => (field: ViewInstance) => {
      if (!contentRef.current) return;
      field.measureLayout(contentRef.current, (_left, top) => {
        if (top >= topmostOffset) return;
        topmostOffset = top;
        scrollRef.current?.scrollTo({ y: top, animated: !isReducedMotion });
      });
    });
  }

  return { scrollRef, contentRef, scrollToField, restartScroll };
}
