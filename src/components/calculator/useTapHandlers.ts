import { useRef } from 'react';
import type { PressableProps } from 'react-native';

/**
 * Reports how far from its left edge a `Pressable` was tapped; it needs `pointerEvents: 'box-only'`.
 * TalkBack's click has no position, and counts as a tap beyond the right edge.
 */
export function useTapHandlers(
  onTap: (offset: number) => void,
): Pick<PressableProps, 'onPressIn' | 'onPress'> {
  const offsetRef = useRef(Infinity);

  return {
    onPressIn: ({ nativeEvent }) => {
      offsetRef.current = nativeEvent.locationX;
    },
    onPress: () => {
      onTap(offsetRef.current);
      offsetRef.current = Infinity;
    },
  };
}
