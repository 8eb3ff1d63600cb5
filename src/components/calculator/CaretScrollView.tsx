import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme';

import { Icon } from '../Icon';

/** How much text stays visible on each side of the caret. */
const CARET_MARGIN = 40;
const MARKER_SIZE = 16;

interface CaretScrollViewProps {
  caretOffset: number;
  lineWidth: number;
  lineHeight: number;
  viewportWidth: number;
  children: ReactNode;
}

/** Scrolls a line just enough to show its caret, and marks each side on which text is hidden. */
export function CaretScrollView({
  caretOffset,
  lineWidth,
  lineHeight,
  viewportWidth,
  children,
}: CaretScrollViewProps): ReactNode {
  const { secondaryText } = usePalette();
  const scrollViewRef = useRef<ScrollView>(null);
  const [scrollOffset, setScrollOffset] = useState(0);
  const hiddenWidth = lineWidth - viewportWidth;

  const revealCaret = useEffectEvent(() => {
    const minOffset = caretOffset + CARET_MARGIN - viewportWidth;
    const maxOffset = Math.min(caretOffset - CARET_MARGIN, hiddenWidth);
    const offset = Math.min(maxOffset, Math.max(minOffset, scrollOffset));
    scrollViewRef.current?.scrollTo({ x: Math.max(0, offset), animated: false });
  });
  useEffect(() => {
    // Android runs a scroll command before the same frame's layout, and clamps it to the old width.
    const frameId = requestAnimationFrame(() => revealCaret());
    return () => cancelAnimationFrame(frameId);
  }, [caretOffset, hiddenWidth]);

  return (
    <View style={styles.fill}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
        contentContainerStyle={styles.fill}
      >
        {children}
      </ScrollView>
      {hiddenWidth > 1 && (
        <View style={[styles.markers, { height: lineHeight }]}>
          <Icon
            name="chevron-left"
            size={MARKER_SIZE}
            color={scrollOffset > 1 ? secondaryText : 'transparent'}
          />
          <Icon
            name="chevron-right"
            size={MARKER_SIZE}
            color={scrollOffset < hiddenWidth - CARET_MARGIN ? secondaryText : 'transparent'}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  markers: {
    position: 'absolute',
    left: -MARKER_SIZE,
    right: -MARKER_SIZE,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
});
