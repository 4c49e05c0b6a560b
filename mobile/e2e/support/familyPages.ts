import type { Page } from '@playwright/test';

import { openTab, pressButton } from './fixtures';

/** Finds the row whose title is `title`, whatever its subtitle and value are. */
export function getRow(page: Page, title: string) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

export async function pressRow(page: Page, title: string) {
  await getRow(page, title).click();
}

export async function openFamilyRow(page: Page, title: string) {
  await openTab(page, 'Family');
  await pressRow(page, title);
}

export async function openSettings(page: Page) {
  await openTab(page, 'Family');
  await pressButton(page, 'Settings');
}

export async function answerDialog(page: Page, name: string) {
  await page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}

/** Selects a profile photo in Settings. */
export async function selectPhoto(page: Page, filePath: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await (await fileChooser).setFiles(filePath);
}
