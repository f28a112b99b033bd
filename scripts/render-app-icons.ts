/** Renders the PNG icons in src/assets/app-icon/ from their SVG sources. */
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findChromium } from '../e2e/support/chromium';
import { THEME_COLORS } from '../src/config/tokens';

const ICON_DIRECTORY = path.join(__dirname, '../src/assets/app-icon');
const ICON_SIZE = 1024;

/** Fits the mark in the adaptive icon's safe zone: a circle of 66 dp in 108 dp. */
const ADAPTIVE_SCALE = 0.68;

const ICONS = [
  { output: 'icon.png', source: 'mark.svg', scale: 1.06, isOpaque: true },
  { output: 'splash.png', source: 'mark.svg', scale: 1 },
  { output: 'adaptive.png', source: 'mark.svg', scale: ADAPTIVE_SCALE },
  {
    output: 'monochrome.png',
    source: 'mark-monochrome.svg',
    scale: ADAPTIVE_SCALE,
  },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    viewport: { width: ICON_SIZE, height: ICON_SIZE },
  });
  for (const { output, source, scale, isOpaque } of ICONS) {
    const background = isOpaque ? THEME_COLORS.dark.background : 'none';
    await page.setContent(`
      <style>
        body { margin: 0; overflow: hidden; background: ${background} }
        svg { display: block; scale: ${scale} }
      </style>
      ${readFileSync(path.join(ICON_DIRECTORY, source), 'utf8')}`);
    await page.screenshot({
      path: path.join(ICON_DIRECTORY, output),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
