import { BANNER_HEIGHT, computeGeometry, HEADER_HEIGHT, STRIP_METRICS } from './geometry';
import { SCREEN_SIZES } from '../../../scripts/screenSizes';

const AREAS = Object.entries(SCREEN_SIZES).flatMap(([name, { width, height, insets }]) => [
  [name, { width, height }],
  [
    `${name} with insets`,
    { width: width - insets.left - insets.right, height: height - insets.top - insets.bottom },
  ],
]);

function measureContent({ layout, paneWidth, display, keypad, canFitBanner }) {
  const { gap, chipHeight, hintHeight } =
    STRIP_METRICS[layout === 'compact' ? 'compact' : 'regular'];
  const paneHeight =
    (layout === 'compact' ? 0 : HEADER_HEIGHT) + display.height + gap + chipHeight + hintHeight;
  const keypadWidth = keypad.cellWidth * keypad.grid.columnCount;
  const keypadHeight = keypad.cellHeight * keypad.grid.rows.length;
  const bannerHeight = canFitBanner ? BANNER_HEIGHT : 0;
  return layout === 'landscape' || layout === 'unfolded'
    ? { width: paneWidth + keypadWidth, height: Math.max(paneHeight, keypadHeight) + bannerHeight }
    : { width: Math.max(paneWidth, keypadWidth), height: paneHeight + keypadHeight + bannerHeight };
}

describe.each(AREAS)('at %s', (_, area) => {
  const geometry = computeGeometry(area, true);
  const { keyDiameter, cellWidth, cellHeight } = geometry.keypad;

  it('gives the keys a diameter from 44 to 88', () => {
    expect(keyDiameter).toBeGreaterThanOrEqual(44);
    expect(keyDiameter).toBeLessThanOrEqual(88);
  });

  it('keeps a gap between the keys', () => {
    expect(keyDiameter).toBeLessThan(Math.min(cellWidth, cellHeight));
  });

  it('fits everything without scrolling', () => {
    expect(measureContent(geometry).width).toBeLessThanOrEqual(area.width);
    expect(measureContent(geometry).height).toBeLessThanOrEqual(area.height);
  });

  it('leaves the display room for two lines', () => {
    expect(geometry.display.height).toBeGreaterThanOrEqual(60);
  });

  it('sizes the keys alike with and without a banner', () => {
    expect(computeGeometry(area, false).keypad).toEqual(geometry.keypad);
  });
});

it.each([
  ['390x844', 'stacked', 4],
  ['280x653', 'stacked', 4],
  ['352x339', 'compact', 5],
  ['424x360', 'compact', 5],
  ['844x390', 'landscape', 5],
  ['673x841', 'unfolded', 4],
])('lays %s out as %s with %i columns', (name, layout, columnCount) => {
  expect(computeGeometry(SCREEN_SIZES[name], false)).toMatchObject({
    layout,
    keypad: { grid: { columnCount } },
  });
});

it('makes the keys 74 wide on a 390×844 phone', () => {
  expect(computeGeometry(SCREEN_SIZES['390x844'], false).keypad.keyDiameter).toBe(74);
});
