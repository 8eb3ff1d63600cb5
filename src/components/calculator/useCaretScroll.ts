import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

/** How much text stays visible on each side of the caret. */
const CARET_MARGIN = 40;

interface CaretScrollProps extends Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> {
  ref: RefObject<ScrollView | null>;
}

/** Returns props for a horizontal scroll view, which then moves just enough to show `caretOffset`. */
export function useCaretScroll(
  caretOffset: number,
  contentWidth: number,
  viewportWidth: number,
): CaretScrollProps {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    const minOffset = caretOffset + CARET_MARGIN - viewportWidth;
    const maxOffset = Math.min(caretOffset - CARET_MARGIN, contentWidth - viewportWidth);
    const offset = Math.min(maxOffset, Math.max(minOffset, scrollOffsetRef.current));
    scrollViewRef.current?.scrollTo({ x: Math.max(0, offset), animated: false });
  }, [caretOffset, contentWidth, viewportWidth]);

  return {
    ref: scrollViewRef,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      scrollOffsetRef.current = nativeEvent.contentOffset.x;
    },
  };
}
