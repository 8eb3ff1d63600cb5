/** Advance widths of Onest Medium, in em, for every character that a formatted number can hold. */
const GLYPH_WIDTHS: Record<string, number> = {
  '0': 0.663,
  '1': 0.372,
  '2': 0.564,
  '3': 0.604,
  '4': 0.634,
  '5': 0.616,
  '6': 0.623,
  '7': 0.507,
  '8': 0.623,
  '9': 0.62,
  '+': 0.564,
  '−': 0.564,
  '×': 0.564,
  '÷': 0.564,
  '%': 0.831,
  '(': 0.323,
  ')': 0.323,
  e: 0.574,
  '…': 0.718,
};

/** Every decimal mark and group separator is about this wide. */
const SEPARATOR_WIDTH = 0.274;

/** Covers kerning and the slightly wider semibold weight. */
const FIT_TOLERANCE = 1.06;

/** Estimates the width of formatted numeric text in em, before any layout has happened. */
export function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text) width += GLYPH_WIDTHS[character] ?? SEPARATOR_WIDTH;
  return width;
}

/** Returns the largest whole font size up to `maxFontSize` at which `widthInEm` fits `availableWidth`. */
export function fitFontSize(
  widthInEm: number,
  availableWidth: number,
  maxFontSize: number,
): number {
  return Math.floor(Math.min(maxFontSize, availableWidth / (widthInEm * FIT_TOLERANCE)));
}
