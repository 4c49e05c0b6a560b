import type { Page } from '@playwright/test';

import { openTab, pressButton, pressRow } from './controls';

export async function openFamilyRow(page: Page, title: string) {
  await openTab(page, 'Family');
  await pressRow(page, title);
}

export async function openSettings(page: Page) {
  await openTab(page, 'Family');
  await pressButton(page, 'Settings');
}

/** Selects a profile photo in Settings. */
export async function selectPhoto(page: Page, filePath: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await (await fileChooser).setFiles(filePath);
}
