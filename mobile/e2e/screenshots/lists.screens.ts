import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { createFamily, createRecord } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { getVisibleText, openTab, pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import { createCrowdedFamily, signInDemoOwner } from '../support/sampleFamilies';

const LONGEST_LIST_NAME = 'Camping weekend with all of the cousins!';
const CROWDED_ITEMS = [
  {
    name: 'Extra-large organic free-range eggs from the farmers’ market',
    quantity: 9999,
    unit: 'family-size cartons',
  },
  { name: 'Гречневая крупа', quantity: 0.75, unit: 'kg' },
  { name: '絹ごし豆腐', quantity: 2, unit: 'packs' },
  { name: 'خبز عربي' },
  {
    name: 'Unsmoked back bacon, thick cut, no added water',
    quantity: 400,
    unit: 'g',
    bought: true,
  },
];

function typeItem(page: Page, text: string) {
  return page.getByRole('textbox', { name: 'New item' }).fill(text);
}

test('lists of the demo family', async ({ openApp }) => {
  const page = await openApp(await signInDemoOwner());
  await openTab(page, 'Lists');
  await getVisibleText(page, 'Weekly shop').waitFor();
  await captureScreen(page, 'lists-filled');

  await pressButton(page, /^Weekly shop/);
  await typeItem(page, 'Tomato 500g');
  await captureScreen(page, 'lists-detail');
  await typeItem(page, '');

  await pressButton(page, /reminder/i);
  await captureScreen(page, 'lists-reminder-sheet');
  await pressButton(page, /^Choose a date and time/);
  await captureScreen(page, 'lists-editor');
  await pressButton(page, 'Close');

  await pressButton(page, 'List options');
  await captureScreen(page, 'lists-options-sheet');
  await pressButton(page, 'Delete list');
  await captureScreen(page, 'lists-delete-dialog');
});

test('item editor', async ({ openApp }) => {
  const page = await openApp(await signInDemoOwner());
  await openTab(page, 'Lists');
  await pressButton(page, /^Weekly shop/);
  await pressButton(page, /^Edit Potatoes/);
  await captureScreen(page, 'lists-item-editor');

  await pressButton(page, /^Aisle,/);
  await captureScreen(page, 'lists-aisle-sheet');
  await pressButton(page, 'Done');
  await pressButton(page, /^List,/);
  await captureScreen(page, 'lists-move-sheet');
  await pressButton(page, 'Done');

  await page.getByRole('textbox', { name: 'Quantity' }).fill('0');
  await captureScreen(page, 'lists-item-editor-invalid');
});

test('shopping mode', async ({ openApp }) => {
  const page = await openApp(await signInDemoOwner());
  await openTab(page, 'Lists');
  await pressButton(page, /^Weekly shop/);
  await pressButton(page, 'Start shopping');
  await captureScreen(page, 'lists-shopping');

  // The device stays offline, so the shared demo family does not change.
  await page.context().setOffline(true);
  await pressButton(page, 'Add a forgotten item');
  await typeItem(page, 'Lemons 3');
  await pressButton(page, 'Add item');
  await captureScreen(page, 'lists-shopping-offline');

  await pressButton(page, 'Done adding');
  await pressButton(page, 'Finish');
  await captureScreen(page, 'lists-finish-sheet');
  await pressButton(page, 'Clear bought items');
  await captureScreen(page, 'lists-detail-offline');
});

test('a first list', async ({ openApp }) => {
  const page = await openApp((await createFamily()).owner);
  await openTab(page, 'Lists');
  await getVisibleText(page, 'No lists yet').waitFor();
  await captureScreen(page, 'lists-empty');

  await pressButton(page, 'New list');
  await captureScreen(page, 'lists-editor-new');
  await page.getByRole('textbox', { name: 'List name' }).fill('Hardware');
  await pressButton(page, 'Save');
  await captureScreen(page, 'lists-detail-empty');

  await typeItem(page, '- Wall plugs 20000\n- Sandpaper');
  await pressButton(page, 'Add item');
  await captureScreen(page, 'lists-detail-invalid');
  await typeItem(page, '- Wall plugs 20\n- Sandpaper');
  await pressButton(page, 'Add item');
  await captureScreen(page, 'lists-detail-pasted');

  await pressButton(page, 'Start shopping');
  await page.getByRole('checkbox', { name: 'Wall plugs' }).click();
  await page.getByRole('checkbox', { name: 'Sandpaper' }).click();
  await getVisibleText(page, 'That’s everything').waitFor();
  await captureScreen(page, 'lists-shopping-complete');
});

test('crowded lists', async ({ openApp }) => {
  const { owner, member } = await createCrowdedFamily();
  const reminderAt = addDays(new Date(), 3).toISOString();
  const list = await createRecord(owner, 'lists', {
    name: LONGEST_LIST_NAME,
    icon: 'leaf',
    reminderAt,
  });
  await createRecord(owner, 'lists', { name: 'Аптека', icon: 'medkit' });
  await createRecord(owner, 'lists', { name: '週末の買い物', icon: 'basket', reminderAt });
  for (const [position, item] of CROWDED_ITEMS.entries()) {
    await createRecord(member, 'listItems', { ...item, listId: list.id, position });
  }

  const page = await openApp(owner);
  await openTab(page, 'Lists');
  await getVisibleText(page, LONGEST_LIST_NAME).waitFor();
  await captureScreen(page, 'lists-crowded');
  await pressButton(page, /^Camping/);
  await captureScreen(page, 'lists-detail-crowded');
  await pressButton(page, 'Start shopping');
  await captureScreen(page, 'lists-shopping-crowded');
});
