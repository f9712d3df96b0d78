/** Renders the app icons and splash images into assets/images. Run it with `npm run generate-icons`. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import {
  CANVAS_SIZE,
  COLOR_MARK,
  createBackground,
  createSvg,
  MONOCHROME_MARK,
} from '../../src/components/brand/markArtwork';
import { getChromiumLaunchOptions } from './chromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/images');
const CENTER = CANVAS_SIZE / 2;
/** An Android launcher shows only the central two thirds of an adaptive icon. */
const ADAPTIVE_SCALE = 0.64;

function scaleArtwork(artwork: string, scale: number): string {
  return `<g transform="translate(${CENTER} ${CENTER}) scale(${scale}) translate(-${CENTER} -${CENTER})">${artwork}</g>`;
}

const IMAGES = [
  { name: 'icon', size: 1024, artwork: createBackground(0) + COLOR_MARK },
  { name: 'adaptive-background', size: 432, artwork: createBackground(0) },
  { name: 'adaptive-foreground', size: 432, artwork: scaleArtwork(COLOR_MARK, ADAPTIVE_SCALE) },
  { name: 'adaptive-monochrome', size: 432, artwork: scaleArtwork(MONOCHROME_MARK, ADAPTIVE_SCALE) },
  { name: 'notification-icon', size: 96, artwork: scaleArtwork(MONOCHROME_MARK, 1.25) },
  { name: 'splash-light', size: 720, artwork: createBackground(CENTER) + scaleArtwork(COLOR_MARK, 0.9) },
  { name: 'splash-dark', size: 720, artwork: scaleArtwork(COLOR_MARK, 0.9) },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const { name, size, artwork } of IMAGES) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${createSvg(artwork)}`);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
