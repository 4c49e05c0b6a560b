import type { Route } from '@playwright/test';

import { createFamily, createRecord, joinFamily, updateRecord } from '../support/accounts';
import { createTimedEvent } from '../support/calendar';
import { captureScreen } from '../support/captureScreen';
import { getVisibleText, openTab, pressButton } from '../support/controls';
import { openFamilyRow } from '../support/familyPages';
import { test } from '../support/fixtures';
import { createCrowdedFamily, LONGEST_TITLE } from '../support/sampleFamilies';

test('activity', async ({ openApp }) => {
  const { family, owner } = await createFamily();
  const member = await joinFamily(family);

  await createRecord(owner, 'birthdays', { name: 'Grandma Rosa', month: 1, day: 16, shared: true });
  const list = await createRecord(owner, 'lists', { name: 'Groceries' });
  for (const name of ['Milk', 'Eggs', 'Bananas', 'Bread']) {
    const item = await createRecord(owner, 'listItems', { listId: list.id, name });
    await updateRecord(member, 'listItems', item.id, { bought: true });
  }
  const task = await createRecord(owner, 'tasks', { title: 'Sign the trip form' });
  await updateRecord(member, 'tasks', task.id, { status: 'done' });
  await createTimedEvent(member, 'Dentist', '2027-01-18T09:00');

  const page = await openApp(owner, { standIns: { notificationPermission: 'denied' } });
  await openTab(page, 'Birthdays');
  await page.getByRole('button', { name: 'Open settings' }).waitFor();
  await captureScreen(page, 'reminders-permission-denied');

  await openFamilyRow(page, 'Recent activity');
  await getVisibleText(page, /Tom bought 4 items/).waitFor();
  await captureScreen(page, 'activity-filled');

  await page.context().setOffline(true);
  await getVisibleText(page, 'Couldn’t check for newer activity.').waitFor();
  await captureScreen(page, 'activity-offline');
});

test('crowded activity', async ({ openApp }) => {
  const { owner, member } = await createCrowdedFamily();
  await createTimedEvent(member, LONGEST_TITLE, '2027-01-18T09:00');
  await createRecord(member, 'tasks', { title: '美咲のピアノ発表会の申し込み' });
  const page = await openApp(owner);
  await openFamilyRow(page, 'Recent activity');
  await getVisibleText(page, /美咲のピアノ/).waitFor();
  await captureScreen(page, 'activity-crowded');
});

test('activity without entries', async ({ openApp }) => {
  const page = await openApp((await createFamily()).owner);
  const heldRoute = new Promise<Route>((resolve) =>
    page.route('**/activity', resolve, { times: 1 }),
  );
  await openFamilyRow(page, 'Recent activity');
  await captureScreen(page, 'activity-loading');

  await (await heldRoute).abort();
  await getVisibleText(page, 'Couldn’t load activity').waitFor();
  await captureScreen(page, 'activity-failed');

  await page.route('**/activity', (route) => route.fulfill({ json: { entries: [] } }));
  await pressButton(page, 'Retry');
  await getVisibleText(page, 'All quiet').waitFor();
  await captureScreen(page, 'activity-empty');
});
