import { useEffect, useRef } from 'react';
import type { RefObject } from 'react';
import { Keyboard, TextInput } from 'react-native';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { spacing } from '../../theme';

interface ScrollBindings extends Pick<ScrollViewProps, 'onScroll' | 'onFocus' | 'onBlur'> {
  ref: RefObject<ScrollView | null>;
}

/** The margin for the hint or error below an input. */
const INPUT_MARGIN = spacing.xxl;

/** Returns ScrollView props that scroll its focused input into view when the keyboard opens. */
export function useScrollToFocusedInput(): ScrollBindings {
  const ref = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const containsFocus = useRef(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = ref.current;
      const input = TextInput.State.currentlyFocusedInput();
      if (!scrollView || !input || !containsFocus.current) return;
      scrollView.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
        input.measureInWindow((_inputX, inputTop, _inputWidth, inputHeight) => {
          const overlap = inputTop + inputHeight + INPUT_MARGIN - (top + height);
          if (overlap > 0) scrollView.scrollTo({ y: scrollOffset.current + overlap });
        });
      });
    });
    return () => subscription.remove();
  }, []);

  return {
    ref,
    onScroll(event) {
      scrollOffset.current = event.nativeEvent.contentOffset.y;
    },
    onFocus() {
      containsFocus.current = true;
    },
    onBlur() {
      containsFocus.current = false;
    },
  };
}
