import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { CHROMIUM_LAUNCH_OPTIONS } from '../e2e/support/browser';
import { MARK_BACKGROUND_COLOUR } from '../src/theme/palettes';

const TILE = `svg { background: ${MARK_BACKGROUND_COLOUR} }`;
const ROUNDED = 'svg { border-radius: 23% }';
const WHITE = 'rect { fill: white }';
// Android masks an adaptive icon to the central two thirds of its canvas.
const SAFE_ZONE = 'svg { scale: 0.66 }';

const ICONS = [
  { name: 'icon', size: 1024, css: TILE },
  { name: 'adaptive-icon', size: 1024, css: SAFE_ZONE },
  { name: 'monochrome-icon', size: 1024, css: SAFE_ZONE + WHITE },
  { name: 'notification-icon', size: 96, css: `svg { scale: 1.3 } ${WHITE}` },
  { name: 'splash-icon', size: 512, css: TILE + ROUNDED },
];

async function generateIcons(): Promise<void> {
  const markSvg = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  for (const { name, size, css } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${css}</style>${markSvg}`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
