import type { Page } from '@playwright/test';

import { createFamily, createRecord, joinFamily, type Account } from './support/accounts';
import { getCheckbox, getVisibleText, openTab, pressButton, swipeRow } from './support/controls';
import { expect, test, type OpenApp } from './support/fixtures';
import { stallSecondSyncPage } from './support/stallSecondSyncPage';

/** Creates Maya, Tom and the list "Weekly shop" with Eggs, Jam and Bread. */
async function createFamilyWithList() {
  const { family, owner } = await createFamily();
  const list = await createRecord(owner, 'lists', { name: 'Weekly shop' });
  for (const [position, name] of ['Eggs', 'Jam', 'Bread'].entries()) {
    await createRecord(owner, 'listItems', { listId: list.id, name, position });
  }
  return { maya: owner, tom: await joinFamily(family) };
}

async function openList(openApp: OpenApp, account: Account) {
  const page = await openApp(account);
  await openTab(page, 'Lists');
  await pressButton(page, /^Weekly shop/);
  await getCheckbox(page, 'Eggs').waitFor();
  return page;
}

async function openListOnBothDevices(openApp: OpenApp) {
  const { maya, tom } = await createFamilyWithList();
  return Promise.all([openList(openApp, maya), openList(openApp, tom)]);
}

async function addItem(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'New item' }).fill(text);
  await pressButton(page, 'Add item');
}

async function buyItems(page: Page, names: string[]) {
  await pressButton(page, 'Start shopping');
  for (const name of names) await getCheckbox(page, name).click();
}

async function finishAndClear(page: Page) {
  await pressButton(page, 'Finish');
  await pressButton(page, 'Clear bought items');
}

test('acceptance check 6: two tapped items move to Bought and the count reads "2 of 3"', async ({
  openApp,
}) => {
  const [mayaPage, tomPage] = await openListOnBothDevices(openApp);

  await buyItems(mayaPage, ['Bread', 'Eggs']);

  await expect(getVisibleText(mayaPage, '2 of 3')).toBeVisible();
  const boughtRows = mayaPage.locator('[role=checkbox]:visible:below(:text-is("Bought"):visible)');
  await expect(boughtRows).toHaveText([/Bought by Maya/, /Bought by Maya/]);
  await expect(getVisibleText(tomPage, '2 of 3 bought')).toBeVisible();
});

test('acceptance check 7: an item added offline is pending, then reaches the other member', async ({
  openApp,
}) => {
  const [mayaPage, tomPage] = await openListOnBothDevices(openApp);
  await mayaPage.context().setOffline(true);
  await addItem(mayaPage, 'Rice 2 kg');
  await expect(getVisibleText(mayaPage, 'pending')).toBeVisible();

  await mayaPage.context().setOffline(false);

  await expect(tomPage.getByRole('button', { name: 'Edit Rice, 2 kg' })).toBeVisible();
  await expect(getVisibleText(mayaPage, 'pending')).toBeHidden();
});

test('two shoppers at once both see "2 of 3" and each buyer, with no conflict', async ({
  openApp,
}) => {
  const pages = await openListOnBothDevices(openApp);

  await Promise.all([buyItems(pages[0], ['Eggs']), buyItems(pages[1], ['Jam'])]);

  for (const page of pages) {
    await expect(getCheckbox(page, 'Eggs')).toContainText('Bought by Maya');
    await expect(getCheckbox(page, 'Jam')).toContainText('Bought by Tom');
    await expect(getVisibleText(page, '2 of 3')).toBeVisible();
    expect(await page.getByText('Changed by').count()).toBe(0);
  }
});

test('buying 2 of 3 and clearing them offline leaves 1 item on both devices', async ({
  openApp,
}) => {
  const [mayaPage, tomPage] = await openListOnBothDevices(openApp);
  await mayaPage.context().setOffline(true);
  await buyItems(mayaPage, ['Eggs', 'Jam']);
  await finishAndClear(mayaPage);

  await mayaPage.context().setOffline(false);

  await expect(getVisibleText(tomPage, '0 of 1 bought')).toBeVisible();
  await expect(getVisibleText(mayaPage, '0 of 1 bought')).toBeVisible();
});

test('Undo restores cleared items, with their buyer, for the other member too', async ({
  openApp,
}) => {
  const [mayaPage, tomPage] = await openListOnBothDevices(openApp);
  await buyItems(mayaPage, ['Eggs']);
  await finishAndClear(mayaPage);
  await getVisibleText(tomPage, '0 of 2 bought').waitFor();

  await pressButton(mayaPage, 'Undo');

  await expect(getVisibleText(mayaPage, '1 of 3 bought')).toBeVisible();
  await expect(tomPage.getByRole('button', { name: 'Edit Eggs, Bought by Maya' })).toBeVisible();
});

test('the add bar keeps focus for the next item', async ({ openApp }) => {
  const page = await openList(openApp, (await createFamilyWithList()).maya);
  await addItem(page, 'Rice');

  await page.keyboard.type('Milk 2 l\n');

  await expect(page.getByRole('button', { name: 'Edit Milk, 2 L' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'New item' })).toBeFocused();
});

test('an item that another member cleared is suggested', async ({ openApp }) => {
  const [mayaPage, tomPage] = await openListOnBothDevices(openApp);
  await buyItems(tomPage, ['Eggs']);
  await finishAndClear(tomPage);
  await getVisibleText(mayaPage, '0 of 2 bought').waitFor();

  await mayaPage.getByRole('textbox', { name: 'New item' }).fill('eg');

  await expect(mayaPage.getByRole('button', { name: 'Add Eggs' })).toBeVisible();
});

test('a corrected aisle is remembered after the item is deleted', async ({ openApp }) => {
  const page = await openList(openApp, (await createFamilyWithList()).maya);
  await pressButton(page, /^Edit Jam/);
  await pressButton(page, 'Aisle, Food cupboard');
  await page.getByRole('radio', { name: 'Deli & chilled' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, /^Edit Jam/);
  await pressButton(page, 'Delete item');
  await getVisibleText(page, '0 of 2 bought').waitFor();

  await addItem(page, 'jam');

  await expect(page.getByRole('heading', { name: 'Deli & chilled' })).toBeVisible();
});

test('a swipe reveals the button that deletes an item', async ({ openApp }) => {
  const page = await openList(openApp, (await createFamilyWithList()).maya);
  await swipeRow(page, 'Jam');

  await getVisibleText(page, 'Delete').click();

  await expect(getCheckbox(page, 'Jam')).toBeHidden();
  await expect(getVisibleText(page, 'Deleted Jam')).toBeVisible();
});

test('a list is not called empty before the first sync completes', async ({ openApp }) => {
  const { owner } = await createFamily();
  await createRecord(owner, 'lists', { name: 'Weekly shop' });
  const page = await openApp(owner, { preparePage: stallSecondSyncPage });
  await openTab(page, 'Lists');

  await pressButton(page, /^Weekly shop/);

  await expect(getVisibleText(page, 'Not loaded yet')).toBeVisible();
});
