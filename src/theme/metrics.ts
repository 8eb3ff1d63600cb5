/** Sizes in dp. */
export const SCREEN_MARGIN = 16;
export const MAX_CONTENT_WIDTH = 560;
export const MIN_TOUCH_SIZE = 44;

export const RADII = { card: 20, panel: 28, pill: 999 } as const;

export const DURATIONS_MS = { keyPress: 80, change: 200, transition: 220, shake: 300 } as const;
