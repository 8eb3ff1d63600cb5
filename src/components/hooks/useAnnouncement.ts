import { useEffect } from 'react';

import { useStores } from '@/state/hooks';

/** Has the screen reader speak `text` whenever it changes to a non-null value. */
export function useAnnouncement(text: string | null): void {
  const { screenReader } = useStores().services;

  useEffect(() => {
    if (text !== null) screenReader.announceText(text);
  }, [screenReader, text]);
}
