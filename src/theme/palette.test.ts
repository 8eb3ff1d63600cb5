import { DARK_PALETTE, LIGHT_PALETTE } from './palette';

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/[0-9A-F]{2}/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(colors) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(textColors, backgrounds) {
  return textColors.flatMap((color) => backgrounds.map((background) => [color, background]));
}

describe.each([
  ['light', LIGHT_PALETTE, DARK_PALETTE],
  ['dark', DARK_PALETTE, LIGHT_PALETTE],
])('the %s palette', (_, palette, oppositePalette) => {
  const { text, secondaryText, onStrong, surface, background, accent, neutral, warning, danger } =
    palette;
  const { Fill, Range, Cost } = palette.modes;
  const tones = [accent, neutral, warning, danger, Fill, Range, Cost];
  const strongColors = tones.map(({ strong }) => strong);
  const displayTints = [neutral, Fill, Range, Cost].map(({ tint }) => tint);

  it.each([
    [
      'text on screens, cards and panels',
      combineColors(
        [text, secondaryText],
        [...background, surface, accent.tint, danger.tint, ...displayTints],
      ),
    ],
    ['each tone on its tint', tones.map(({ strong, tint }) => [strong, tint])],
    ['each tone on a card', combineColors(strongColors, [surface])],
    ['links on a screen', combineColors([accent.strong], background)],
    ['errors on the display', combineColors([danger.strong], displayTints)],
    ['labels on filled controls', combineColors([onStrong], strongColors)],
    ['the Undo bar', combineColors([onStrong, oppositePalette.accent.strong], [text])],
  ])('has a contrast of at least 4.5 for %s', (_, pairs) => {
    expect(pairs.filter((pair) => computeContrast(pair) < 4.5)).toEqual([]);
  });
});
