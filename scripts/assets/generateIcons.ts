// Renders the PNGs in assets/ from logo.svg. Run with `npx tsx scripts/assets/generateIcons.ts`.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { launchChromium } from '../launchChromium';

const ASSETS_DIRECTORY = path.join(__dirname, '../../assets');
const LOGO_SVG = readFileSync(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
const LOGO_SIZE = 48;

interface Icon {
  fileName: string;
  pixelSize: number;
  /** The side of the rendered square in logo units. A value above LOGO_SIZE adds a margin. */
  viewBoxSize: number;
  /** SVG markup that refers to the elements of logo.svg by id. */
  content: string;
}

const TILE = '<use href="#tile"/>';
/** The tile, enlarged until its rounded corners are outside the image. */
const FULL_BLEED_TILE = '<use href="#tile" transform="translate(-24 -24) scale(2)"/>';
const GLYPH = '<use href="#drop"/><use href="#equals"/>';
/** Android tints these icons and reads only their alpha, so the equals sign is cut out. */
const GLYPH_SILHOUETTE = `
  <mask id="cutout"><use href="#drop"/><use href="#equals" filter="brightness(0)"/></mask>
  <use href="#drop" mask="url(#cutout)"/>`;

/** A launcher shows the central 72 dp of a 108 dp layer. */
const ADAPTIVE_VIEW_BOX_SIZE = LOGO_SIZE * (108 / 72);

const ICONS: Icon[] = [
  {
    fileName: 'icon.png',
    pixelSize: 1024,
    viewBoxSize: LOGO_SIZE,
    content: FULL_BLEED_TILE + GLYPH,
  },
  {
    fileName: 'adaptive-icon.png',
    pixelSize: 1024,
    viewBoxSize: ADAPTIVE_VIEW_BOX_SIZE,
    content: GLYPH,
  },
  {
    fileName: 'monochrome-icon.png',
    pixelSize: 1024,
    viewBoxSize: ADAPTIVE_VIEW_BOX_SIZE,
    content: GLYPH_SILHOUETTE,
  },
  { fileName: 'notification-icon.png', pixelSize: 96, viewBoxSize: 36, content: GLYPH_SILHOUETTE },
  { fileName: 'splash-icon.png', pixelSize: 1024, viewBoxSize: LOGO_SIZE, content: TILE + GLYPH },
];

function createIconHtml({ viewBoxSize, content }: Icon): string {
  const origin = (LOGO_SIZE - viewBoxSize) / 2;
  return `
    <body style="margin: 0">
      <svg viewBox="${origin} ${origin} ${viewBoxSize} ${viewBoxSize}" style="display: block">
        <defs>${LOGO_SVG}</defs>
        ${content}
      </svg>
    </body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.pixelSize, height: icon.pixelSize });
      await page.setContent(createIconHtml(icon));
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, icon.fileName),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
