import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';

interface ScrollAnchor {
  scrollViewProps: Pick<ScrollViewProps, 'onContentSizeChange' | 'onTouchStart'> & {
    ref: RefObject<ScrollView | null>;
  };
  /** For a direct child of the scroll view. */
  onAnchorLayout: (event: LayoutChangeEvent) => void;
}

/** Keeps one child at the top of a scroll view while content loads, until the first touch. */
export function useScrollAnchor(isEnabled: boolean): ScrollAnchor {
  const scrollViewRef = useRef<ScrollView>(null);
  const anchorOffset = useRef(0);
  const hasTouched = useRef(false);

  function scrollToAnchor(): void {
    if (!isEnabled || hasTouched.current) return;
    scrollViewRef.current?.scrollTo({ y: anchorOffset.current, animated: false });
  }

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      onContentSizeChange: scrollToAnchor,
      onTouchStart: () => {
        hasTouched.current = true;
      },
    },
    onAnchorLayout: (event) => {
      anchorOffset.current = event.nativeEvent.layout.y;
      scrollToAnchor();
    },
  };
}
