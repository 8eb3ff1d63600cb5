import { AccessibilityInfo } from 'react-native';

import type { ScreenReaderService } from '@/services';

export const deviceScreenReaderService: ScreenReaderService = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  // Without `queue`, VoiceOver's echo of the activated key and the announcement cut each other off.
  announceText: (text) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  moveFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};
