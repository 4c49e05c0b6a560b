import type { Page } from '@playwright/test';

import type { TabParamList } from '../../src/navigation/types';

/** Finds text on the screen in front. Screens behind it stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getCheckbox(page: Page, name: string) {
  return page.getByRole('checkbox', { name });
}

export async function openTab(page: Page, name: keyof TabParamList) {
  await page.getByRole('tab', { name }).click();
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Finds the row whose title is `title`, whatever its subtitle and value are. */
export function getRow(page: Page, title: string) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

export async function pressRow(page: Page, title: string) {
  await getRow(page, title).click();
}

export async function scrollToRow(page: Page, title: string) {
  await getRow(page, title).evaluate((row) => row.scrollIntoView({ block: 'center' }));
}

export async function answerDialog(page: Page, name: string) {
  await page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}

/** Drags the row of the checkbox `name` to the left, which reveals its Delete button. */
export async function swipeRow(page: Page, name: string) {
  await getCheckbox(page, name).hover();
  const { y, height } = (await getCheckbox(page, name).boundingBox())!;
  // Playwright's touchscreen can only tap, and a drag with the mouse ends in a click.
  const session = await page.context().newCDPSession(page);
  for (const [index, x] of [220, 200, 170, 140, 110, 80].entries()) {
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x, y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
