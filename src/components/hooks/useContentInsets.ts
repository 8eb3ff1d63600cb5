import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '@/theme';

interface ContentInsets {
  paddingHorizontal: number;
  paddingBottom: number;
}

/**
 * Padding that centres a column of at most `MAX_CONTENT_WIDTH` inside the safe area. It goes
 * inside a scroll view, which would clip the shadows of its cards if the padding were outside.
 */
export function useContentInsets(): ContentInsets {
  const { width } = useWindowDimensions();
  const { left, right, bottom } = useSafeAreaInsets();

  return {
    paddingHorizontal: Math.max(left, right, (width - MAX_CONTENT_WIDTH) / 2) + SCREEN_MARGIN,
    paddingBottom: bottom + SCREEN_MARGIN,
  };
}
