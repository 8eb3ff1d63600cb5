import { useEffect, useRef, type RefObject } from 'react';
import type { HostInstance } from 'react-native';

import { useStores } from '@/state/hooks';
import { DURATIONS_MS } from '@/theme';

/** A view cannot take the screen reader's focus while it is still sliding onto the screen. */
const FOCUS_DELAY_MS = DURATIONS_MS.transition + 80;

/** Returns a ref whose element takes the screen reader's focus after it mounts. */
export function useInitialFocus<Element extends HostInstance>(): RefObject<Element | null> {
  const { screenReader } = useStores().services;
  const elementRef = useRef<Element>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (elementRef.current !== null) screenReader.moveFocus(elementRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [screenReader]);

  return elementRef;
}
