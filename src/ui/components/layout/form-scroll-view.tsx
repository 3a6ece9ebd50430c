import { useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

/** The space kept below the focused input, for its hint or error. */
const INPUT_MARGIN = 40;

function revealFocusedInput(scrollView: ScrollView | null, scrollOffset: number): void {
  scrollView?.getNativeScrollRef()?.measureInWindow((_viewX, viewTop, _viewWidth, viewHeight) => {
    TextInput.State.currentlyFocusedInput()?.measureInWindow(
      (_x, inputTop, _width, inputHeight) => {
        const hiddenHeight = inputTop + inputHeight + INPUT_MARGIN - (viewTop + viewHeight);
        if (hiddenHeight > 0) scrollView.scrollTo({ y: scrollOffset + hiddenHeight });
      },
    );
  });
}

export interface FormScrollViewProps extends Omit<
  ScrollViewProps,
  'onBlur' | 'onFocus' | 'onLayout' | 'onScroll'
> {
  ref?: RefObject<ScrollView | null>;
}

/** A scroll view that keeps the focused input visible when the keyboard makes it shorter. */
export function FormScrollView({ ref, ...props }: FormScrollViewProps): ReactElement {
  const defaultRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? defaultRef;
  const scrollOffset = useRef(0);
  // Keyboard events also reach the screens under this one, and the screen under a sheet.
  const hasFocusedInput = useRef(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (hasFocusedInput.current) revealFocusedInput(scrollViewRef.current, scrollOffset.current);
    });
    return () => subscription.remove();
  }, [scrollViewRef]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      {...props}
      // iOS resizes the view before `keyboardDidShow`, and Android after it.
      onLayout={() => {
        if (hasFocusedInput.current && Keyboard.isVisible()) {
          revealFocusedInput(scrollViewRef.current, scrollOffset.current);
        }
      }}
      onFocus={(event) => {
        event.stopPropagation();
        hasFocusedInput.current = true;
      }}
      onBlur={() => {
        hasFocusedInput.current = false;
      }}
      onScroll={(event) => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
    />
  );
}
