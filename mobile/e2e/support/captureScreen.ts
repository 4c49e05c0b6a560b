import { expect, test, type Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { findAccessibilityViolations, findSmallTargets } from './accessibility';

const MAX_ATTEMPT_COUNT = 6;
const COLOR_SCHEMES = ['dark', 'light'] as const;

/** Repeats a screenshot until two in a row are equal, which waits out script-driven animations. */
async function takeStableScreenshot(page: Page) {
  let previousImage = await page.screenshot({ animations: 'disabled' });
  for (let attempt = 1; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const image = await page.screenshot({ animations: 'disabled' });
    if (image.equals(previousImage)) break;
    previousImage = image;
  }
  return previousImage;
}

/** A click during a sheet's opening animation makes Playwright scroll the sheet's clipping container. */
async function resetSheetOffset(page: Page) {
  await page.locator('[role="dialog"] > div').evaluateAll((containers) => {
    for (const container of containers) container.scrollTop = 0;
  });
}

/** Saves `screenshots/<width>/<name>-<theme>.png` in both themes and checks target sizes and axe. */
export async function captureScreen(page: Page, name: string) {
  const { width } = page.viewportSize()!;
  const outputDirectory = path.join('screenshots', String(width));
  await mkdir(outputDirectory, { recursive: true });

  // A phone has no hover state, so the pointer must not rest on a control.
  await page.mouse.move(0, 0);
  await resetSheetOffset(page);
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await writeFile(
      path.join(outputDirectory, `${name}-${colorScheme}.png`),
      await takeStableScreenshot(page),
    );
  }

  expect.soft(await findSmallTargets(page), name).toEqual([]);
  if (test.info().project.name !== 'screens-390' || process.env.SCREENSHOT_DRAFT) return;
  // axe runs last, because a toast or a request can time out during it.
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    expect.soft(await findAccessibilityViolations(page), `${name}-${colorScheme}`).toEqual([]);
  }
}
