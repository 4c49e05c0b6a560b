import type { Page } from '@playwright/test';

import { callApi, createFamily, createRecord, joinFamily, updateRecord } from '../support/accounts';
import { createTimedEvent, getDayButton, LAUNCH_TIME, showView } from '../support/calendar';
import { captureScreen } from '../support/captureScreen';
import { getVisibleText, openTab, pressButton, pressRow } from '../support/controls';
import { openFamilyRow } from '../support/familyPages';
import { test, type OpenApp } from '../support/fixtures';
import { stallSecondSyncPage } from '../support/stallSecondSyncPage';

const SCREEN_OPENERS = {
  tasks: (page: Page) => openTab(page, 'Tasks'),
  lists: (page: Page) => openTab(page, 'Lists'),
  birthdays: (page: Page) => openTab(page, 'Birthdays'),
  family: (page: Page) => openTab(page, 'Family'),
  search: (page: Page) => pressButton(page, 'Search'),
  sources: (page: Page) => openFamilyRow(page, 'Import and subscribe'),
};

for (const [name, openScreen] of Object.entries(SCREEN_OPENERS)) {
  test(`first load of ${name}`, async ({ openApp }) => {
    const { owner } = await createFamily();
    const page = await openApp(owner, { preparePage: stallSecondSyncPage });
    await getDayButton(page, 'Today').waitFor();
    await openScreen(page);
    await captureScreen(page, `sync-first-load-${name}`);

    await page.context().setOffline(true);
    await captureScreen(page, `sync-failed-load-${name}`);
  });
}

test('first load of a list’s items', async ({ openApp }) => {
  const { owner } = await createFamily();
  await createRecord(owner, 'lists', { name: 'Weekly shop' });
  const page = await openApp(owner, { preparePage: stallSecondSyncPage });
  await openTab(page, 'Lists');
  await pressButton(page, /^Weekly shop/);
  await captureScreen(page, 'sync-first-load-items');

  await page.context().setOffline(true);
  await captureScreen(page, 'sync-failed-load-items');
});

/** Maya renames the event "Dentist" while she is offline. */
async function queueRename(openApp: OpenApp) {
  const { family, owner } = await createFamily();
  const tom = await joinFamily(family);
  const event = await createTimedEvent(owner, 'Dentist', '2027-01-13T15:00');
  const page = await openApp(owner, { now: LAUNCH_TIME });
  await showView(page, 'Agenda');
  await pressRow(page, 'Dentist');
  await page.context().setOffline(true);
  await page.getByLabel('Title').fill('Orthodontist');
  await pressButton(page, 'Save');
  await getVisibleText(page, 'pending').waitFor();
  return { page, tom, event };
}

test('an edit that loses a conflict', async ({ openApp }) => {
  const { page, tom, event } = await queueRename(openApp);
  await updateRecord(tom, 'events', event.id, { title: 'Hygienist' });
  await page.context().setOffline(false);
  await getVisibleText(page, /^Changed by Tom/).waitFor();
  await captureScreen(page, 'sync-conflict');
});

test('an edit that the server refuses', async ({ openApp }) => {
  const { page, tom, event } = await queueRename(openApp);
  await callApi(tom, 'DELETE', `/events/${event.id}?updatedAt=${new Date().toISOString()}`);
  await page.context().setOffline(false);
  await getVisibleText(page, 'Nothing planned').waitFor();
  await captureScreen(page, 'sync-refused');
});

test('a list that is deleted while it is open', async ({ openApp }) => {
  const { owner } = await createFamily();
  const list = await createRecord(owner, 'lists', { name: 'Weekly shop' });
  const page = await openApp(owner);
  await openTab(page, 'Lists');
  await pressButton(page, /^Weekly shop/);
  await callApi(owner, 'DELETE', `/lists/${list.id}?updatedAt=${new Date().toISOString()}`);
  await page.getByRole('textbox', { name: 'New item' }).waitFor({ state: 'detached' });
  await captureScreen(page, 'sync-missing-list');
});

test('a removed member', async ({ openApp }) => {
  const { family, owner } = await createFamily();
  const tom = await joinFamily(family);
  const page = await openApp(tom);
  await getDayButton(page, 'Today').waitFor();
  await callApi(owner, 'DELETE', `/family/members/${tom.id}`);
  await page.getByText('You’re no longer a member of Home').waitFor();
  await captureScreen(page, 'sync-removed');
});

test('a pending list', async ({ openApp }) => {
  const page = await openApp((await createFamily()).owner);
  await openTab(page, 'Lists');
  await page.context().setOffline(true);
  await pressButton(page, 'New list');
  await page.getByRole('textbox', { name: 'List name' }).fill('Camping');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await captureScreen(page, 'sync-pending-list');
});

test('a pending gift idea', async ({ openApp }) => {
  const { owner } = await createFamily();
  await createRecord(owner, 'birthdays', { name: 'Rosa', month: 1, day: 16 });
  const page = await openApp(owner, { now: LAUNCH_TIME });
  await openTab(page, 'Birthdays');
  await pressRow(page, 'Rosa');
  await page.context().setOffline(true);
  await pressRow(page, 'Add gift idea');
  await page.getByRole('textbox', { name: 'Gift idea' }).fill('Photo book');
  await pressButton(page, 'Save');
  await getVisibleText(page, 'pending').waitFor();
  await captureScreen(page, 'sync-pending-gift-idea');
});

test('a screen that cannot render its data', async ({ openApp }) => {
  const { owner } = await createFamily();
  const task = await createRecord(owner, 'tasks', { title: 'Bins' });
  const corruptTask = (page: Page) =>
    page.route('**/sync*', async (route) => {
      const response = await route.fetch();
      const tasks = [{ ...task, title: {} }];
      await route.fulfill({ response, json: { ...(await response.json()), tasks } });
    });
  const page = await openApp(owner, { preparePage: corruptTask });
  await openTab(page, 'Tasks');
  await captureScreen(page, 'sync-render-error');
  await page.unrouteAll({ behavior: 'wait' });
});
