import { useCallback } from 'react';

import { formatClipboardText } from '@/format';
import { useStores, useToastStore } from '@/state/hooks';

import { useLocale } from './useLocale';

/** Returns a function that copies a canonical number and confirms it with a toast. */
export function useCopyNumber(): (value: string) => void {
  const { clipboard } = useStores().services;
  const showToast = useToastStore((state) => state.showToast);
  const { numberFormat } = useLocale();

  return useCallback(
    (value) => {
      clipboard.writeText(formatClipboardText(value, numberFormat)).then(
        () => showToast('copied'),
        () => showToast('copyFailed'),
      );
    },
    [clipboard, numberFormat, showToast],
  );
}
