import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/theme';

import { SHORT_GRID, TALL_GRID, type KeyGrid } from './keyGrids';

export const HEADER_HEIGHT = 60;
export const BANNER_HEIGHT = 60;
export const COMPACT_GAP = 4;

/** The rows of the helper strip, from the top. */
export const STRIP_METRICS = {
  regular: { gap: 12, chipHeight: 44, hintHeight: 44 },
  compact: { gap: 5, chipHeight: 36, hintHeight: 20 },
};

const MAX_KEY_DIAMETER = 88;
const MIN_CELL_SIZE = MIN_TOUCH_SIZE + 2;
/** The largest share of its cell's width and height that a key takes. */
const KEY_WIDTH_RATIO = 0.83;
const KEY_HEIGHT_RATIO = 0.89;
/** An unfolded screen has height to spare, so its rows spread out. */
const UNFOLDED_KEY_HEIGHT_RATIO = 0.7;

const MIN_STACKED_HEIGHT = 520;
const MIN_SPLIT_WIDTH = 560;
const MAX_SPLIT_WIDTH = 1040;
const MIN_UNFOLDED_HEIGHT = 560;
const PANE_WIDTH_RATIO = 0.46;
const NARROW_WIDTH = 320;
const NARROW_MARGIN = 12;
const BOTTOM_PADDING = 8;

/** Keys shrink to leave the display this much; a banner may then reduce it to the minimum. */
const PREFERRED_DISPLAY_HEIGHT = { regular: 132, compact: 72 };
const MIN_DISPLAY_HEIGHT_WITH_BANNER = 104;

export interface Size {
  width: number;
  height: number;
}

export interface KeypadGeometry {
  grid: KeyGrid;
  /** A key's touch area. */
  cellWidth: number;
  cellHeight: number;
  keyDiameter: number;
}

interface CalculatorGeometry {
  /** `stacked` suits a phone and `compact` a flip cover; the others put the keypad beside the display. */
  layout: 'stacked' | 'compact' | 'landscape' | 'unfolded';
  /** The width of the header and the helper strip. */
  paneWidth: number;
  display: Size;
  keypad: KeypadGeometry;
  canFitBanner: boolean;
}

/** Lays the Calculator out in `area`, the window less its insets. A banner never resizes the keys. */
export function computeGeometry(area: Size, hasBanner: boolean): CalculatorGeometry {
  if (area.width >= MIN_SPLIT_WIDTH) return computeSplitGeometry(area);
  return area.height >= MIN_STACKED_HEIGHT
    ? computeStackedGeometry(area, hasBanner)
    : computeCompactGeometry(area);
}

function computeStackedGeometry(area: Size, hasBanner: boolean): CalculatorGeometry {
  const paneWidth = area.width - 2 * (area.width < NARROW_WIDTH ? NARROW_MARGIN : SCREEN_MARGIN);
  const sharedHeight = area.height - HEADER_HEIGHT - getStripHeight('regular') - BOTTOM_PADDING;
  const keypad = fitKeypad(TALL_GRID, paneWidth, sharedHeight - PREFERRED_DISPLAY_HEIGHT.regular);
  const freeHeight = sharedHeight - getKeypadHeight(keypad);
  const canFitBanner = freeHeight - BANNER_HEIGHT >= MIN_DISPLAY_HEIGHT_WITH_BANNER;
  const bannerHeight = hasBanner && canFitBanner ? BANNER_HEIGHT : 0;
  const display = { width: paneWidth, height: freeHeight - bannerHeight };
  return { layout: 'stacked', paneWidth, display, keypad, canFitBanner };
}

function computeCompactGeometry(area: Size): CalculatorGeometry {
  const paneWidth = area.width - 2 * NARROW_MARGIN;
  const sharedHeight = area.height - getStripHeight('compact') - 2 * COMPACT_GAP;
  const keypad = fitKeypad(SHORT_GRID, paneWidth, sharedHeight - PREFERRED_DISPLAY_HEIGHT.compact);
  const display = {
    // The History and Settings buttons sit beside it.
    width: paneWidth - 2 * (MIN_TOUCH_SIZE + COMPACT_GAP),
    height: sharedHeight - getKeypadHeight(keypad),
  };
  return { layout: 'compact', paneWidth, display, keypad, canFitBanner: false };
}

function computeSplitGeometry(area: Size): CalculatorGeometry {
  const isUnfolded = area.height >= MIN_UNFOLDED_HEIGHT;
  const width = Math.min(area.width, MAX_SPLIT_WIDTH) - 3 * SCREEN_MARGIN;
  const paneWidth = Math.round(width * PANE_WIDTH_RATIO);
  const stripHeight = getStripHeight('regular');

  if (!isUnfolded) {
    const keypad = fitKeypad(SHORT_GRID, width - paneWidth, area.height - 2 * BOTTOM_PADDING);
    const display = { width: paneWidth, height: area.height - HEADER_HEIGHT - stripHeight };
    return { layout: 'landscape', paneWidth, display, keypad, canFitBanner: false };
  }

  // The panes are centred, so they leave a banner's height free both above and below.
  const maxHeight = area.height - HEADER_HEIGHT - 2 * BANNER_HEIGHT;
  const keypad = fitKeypad(TALL_GRID, width - paneWidth, maxHeight, UNFOLDED_KEY_HEIGHT_RATIO);
  const display = { width: paneWidth, height: getKeypadHeight(keypad) - stripHeight };
  return { layout: 'unfolded', paneWidth, display, keypad, canFitBanner: true };
}

function fitKeypad(
  grid: KeyGrid,
  width: number,
  maxHeight: number,
  minHeightRatio = KEY_HEIGHT_RATIO,
): KeypadGeometry {
  const cellWidth = width / grid.columnCount;
  const maxCellHeight = Math.max(MIN_CELL_SIZE, Math.floor(maxHeight / grid.rows.length));
  const fittingDiameter = Math.min(cellWidth * KEY_WIDTH_RATIO, maxCellHeight * KEY_HEIGHT_RATIO);
  const keyDiameter = Math.max(
    MIN_TOUCH_SIZE,
    Math.min(MAX_KEY_DIAMETER, Math.floor(fittingDiameter)),
  );
  const cellHeight = Math.min(maxCellHeight, Math.round(keyDiameter / minHeightRatio));
  return { grid, cellWidth, cellHeight, keyDiameter };
}

function getKeypadHeight({ grid, cellHeight }: KeypadGeometry): number {
  return grid.rows.length * cellHeight;
}

function getStripHeight(density: keyof typeof STRIP_METRICS): number {
  const { gap, chipHeight, hintHeight } = STRIP_METRICS[density];
  return gap + chipHeight + hintHeight;
}
