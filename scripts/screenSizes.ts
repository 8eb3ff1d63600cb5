const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const ANDROID_INSETS = { ...NO_INSETS, top: 24, bottom: 16 };

/** The window sizes that the app is designed for, in dp, each with typical safe-area insets. */
export const SCREEN_SIZES = {
  '390x844': { width: 390, height: 844, insets: { ...NO_INSETS, top: 44, bottom: 20 } },
  '360x640': { width: 360, height: 640, insets: ANDROID_INSETS },
  '412x915': { width: 412, height: 915, insets: { ...NO_INSETS, top: 40, bottom: 48 } },
  '344x882': { width: 344, height: 882, insets: ANDROID_INSETS },
  '280x653': { width: 280, height: 653, insets: ANDROID_INSETS },
  '352x339': { width: 352, height: 339, insets: { ...NO_INSETS, bottom: 16 } },
  '424x360': { width: 424, height: 360, insets: ANDROID_INSETS },
  '844x390': { width: 844, height: 390, insets: { top: 0, right: 47, bottom: 21, left: 47 } },
  '673x841': { width: 673, height: 841, insets: ANDROID_INSETS },
};

export type ScreenSizeName = keyof typeof SCREEN_SIZES;
