import type { ScreenReaderService } from '@/services';

/** For the browser preview, whose `AccessibilityInfo` always reports a screen reader. */
export const fakeScreenReaderService: ScreenReaderService = {
  isEnabled: async () => false,
  announceText: () => undefined,
  moveFocus: () => undefined,
};
