// Renders every PNG in assets/ with Chromium. Run it with `npx tsx scripts/generateIcons.ts`.
import path from 'node:path';

import iconColors from '../assets/iconColors.json';
import { launchBrowser } from '../e2e/support/browser';
import { ICON_IDS, type IconId } from '../src/domain/settings';

type IconColors = (typeof iconColors)[IconId];

interface Image {
  fileName: string;
  pixelSize: number;
  viewBox: string;
  shapes: string;
}

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const ICON_VIEW_BOX = '0 0 96 96';
/** Android shows only the central two thirds of an adaptive icon layer. */
const ADAPTIVE_VIEW_BOX = '-24 -24 144 144';
/** Android draws a monochrome icon from its alpha channel. */
const MASK_COLORS: IconColors = { background: 'none', symbol: '#FFFFFF', detail: '#FFFFFF' };

function drawMark({ symbol, detail }: IconColors): string {
  return `
    <path d="M21.5 33A30 30 0 1 0 74.5 33 26.6 26.6 0 1 1 21.5 33z" fill="${symbol}"/>
    <circle cx="48" cy="45" r="11.5" fill="${detail}"/>`;
}

function drawConverterArrows({ symbol }: IconColors): string {
  return `
    <path d="M29 37h38M56 26l11 11-11 11M67 59H29M40 48 29 59l11 11" fill="none"
      stroke="${symbol}" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawBackground({ background }: IconColors): string {
  return `<rect width="96" height="96" fill="${background}"/>`;
}

function listIconImages(iconId: IconId): Image[] {
  const colors = iconColors[iconId];
  const drawSymbol = iconId === 'disguise' ? drawConverterArrows : drawMark;
  const adaptiveLayer = { pixelSize: 432, viewBox: ADAPTIVE_VIEW_BOX };
  return [
    {
      fileName: `icons/${iconId}.png`,
      pixelSize: 1024,
      viewBox: ICON_VIEW_BOX,
      shapes: drawBackground(colors) + drawSymbol(colors),
    },
    { ...adaptiveLayer, fileName: `android/${iconId}Foreground.png`, shapes: drawSymbol(colors) },
  ];
}

const IMAGES: Image[] = [
  ...ICON_IDS.flatMap(listIconImages),
  {
    fileName: 'android/markMonochrome.png',
    pixelSize: 432,
    viewBox: ADAPTIVE_VIEW_BOX,
    shapes: drawMark(MASK_COLORS),
  },
  { fileName: 'splash.png', pixelSize: 96, viewBox: ICON_VIEW_BOX, shapes: '' },
];

async function generateIcons(): Promise<void> {
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage();
    for (const { fileName, pixelSize, viewBox, shapes } of IMAGES) {
      await page.setViewportSize({ width: pixelSize, height: pixelSize });
      await page.setContent(
        `<svg viewBox="${viewBox}" style="position: fixed; inset: 0">${shapes}</svg>`,
      );
      await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
