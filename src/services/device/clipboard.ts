import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { ClipboardService } from '@/services';

export const deviceClipboardService: ClipboardService = {
  readText: () => getStringAsync(),
  writeText: async (text) => {
    await setStringAsync(text);
  },
};
