import type { Page } from '@playwright/test';

import { callApi, createFamily, createRecord, type Account } from '../support/accounts';
import { LAUNCH_TIME } from '../support/calendar';
import { createFeed, mockFeed, openSource } from '../support/calendarSources';
import { captureScreen } from '../support/captureScreen';
import { getVisibleText, openTab, pressButton } from '../support/controls';
import { test } from '../support/fixtures';

async function captureAfterDelete(page: Page, account: Account, path: string, name: string) {
  await callApi(account, 'DELETE', `${path}?updatedAt=${new Date().toISOString()}`);
  await getVisibleText(page, /was just deleted|Copy anything/).waitFor();
  await captureScreen(page, `deleted-${name}`);
}

test('item and list editors', async ({ openApp }) => {
  const { owner } = await createFamily();
  const list = await createRecord(owner, 'lists', { name: 'Weekly shop' });
  const item = await createRecord(owner, 'listItems', { listId: list.id, name: 'Milk' });
  const page = await openApp(owner);
  await openTab(page, 'Lists');
  await pressButton(page, /^Weekly shop/);
  await pressButton(page, /^Edit Milk/);
  await captureAfterDelete(page, owner, `/list-items/${item.id}`, 'item');
  await pressButton(page, 'Save');

  await pressButton(page, /reminder/i);
  await pressButton(page, /^Choose a date and time/);
  await getVisibleText(page, 'Edit list').waitFor();
  await captureAfterDelete(page, owner, `/lists/${list.id}`, 'list');
  await pressButton(page, 'Save');
  await page.getByRole('textbox', { name: 'New item' }).waitFor();
});

test('birthday and gift idea editors', async ({ openApp }) => {
  const { owner } = await createFamily();
  const rosa = await createRecord(owner, 'birthdays', { name: 'Rosa', month: 1, day: 16 });
  const priya = await createRecord(owner, 'birthdays', { name: 'Priya', month: 1, day: 27 });
  const page = await openApp(owner, { now: LAUNCH_TIME });
  await openTab(page, 'Birthdays');
  await pressButton(page, /^Rosa, 16 Jan/);
  await pressButton(page, 'Edit');
  await captureAfterDelete(page, owner, `/birthdays/${rosa.id}`, 'birthday');
  await pressButton(page, 'Save');

  await pressButton(page, /^Priya, 27 Jan/);
  await pressButton(page, 'Add gift idea');
  await page.getByRole('textbox', { name: 'Gift idea' }).fill('Photo book');
  await captureAfterDelete(page, owner, `/birthdays/${priya.id}`, 'gift-idea-parent');
});

test('feed editor', async ({ openApp }) => {
  const { owner } = await createFamily();
  const feed = await createFeed(owner);
  const page = await openApp(owner, { preparePage: mockFeed });
  await openSource(page, feed.name);
  await captureAfterDelete(page, owner, `/calendar-feeds/${feed.id}`, 'feed');
});
