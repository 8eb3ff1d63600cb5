import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 500;

/** True on flip-phone cover screens and in landscape, where decoration gives way to content. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
