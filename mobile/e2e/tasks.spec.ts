import { toTimestamp, toWallClockTime } from '../src/lib/calendar/timeZones';
import { callApi, createFamily, createRecord, joinFamily, type Account } from './support/accounts';
import { getCheckbox, getVisibleText, openTab, pressButton } from './support/controls';
import { expect, test, type OpenApp } from './support/fixtures';

function buildDueYesterday() {
  const timeZone = 'Europe/Berlin';
  const midnight = toTimestamp(toWallClockTime(Date.now(), timeZone).day, 0, timeZone);
  return { dueAt: new Date(midnight - 1).toISOString(), hasDueTime: false, timeZone };
}

async function createTwoMembers() {
  const { family, owner } = await createFamily();
  return { maya: owner, tom: await joinFamily(family) };
}

async function openTasks(openApp: OpenApp, account: Account) {
  const page = await openApp(account);
  await openTab(page, 'Tasks');
  return page;
}

test('acceptance check 5: an overdue task that its assignee checks is done by that member', async ({
  openApp,
}) => {
  const { maya, tom } = await createTwoMembers();
  await createRecord(maya, 'tasks', { title: 'Bins', assigneeId: tom.id, ...buildDueYesterday() });
  const [mayaPage, tomPage] = await Promise.all([
    openTasks(openApp, maya),
    openTasks(openApp, tom),
  ]);
  await expect(getVisibleText(tomPage, 'Overdue · yesterday')).toBeVisible();

  await getCheckbox(tomPage, 'Bins').click();

  await expect(getVisibleText(mayaPage, /^Done by Tom/)).toBeVisible();
  await expect(getCheckbox(mayaPage, 'Bins')).toBeChecked();
});

test('a new task is listed as "Mine" for its assignee', async ({ openApp }) => {
  const { maya, tom } = await createTwoMembers();
  const [mayaPage, tomPage] = await Promise.all([
    openTasks(openApp, maya),
    openTasks(openApp, tom),
  ]);
  await pressButton(mayaPage, 'New task');
  await mayaPage.getByRole('textbox', { name: 'Title' }).fill('Bins');
  await mayaPage.getByRole('radio', { name: 'Tom', exact: true }).click();
  await pressButton(mayaPage, 'Due tomorrow');

  await pressButton(mayaPage, 'Save');

  await expect(tomPage.getByRole('heading', { name: 'Mine' })).toBeVisible();
  await expect(tomPage.getByRole('button', { name: 'Bins, Tomorrow, for Tom' })).toBeVisible();
});

test('two members who complete a repeating task offline create one successor', async ({
  openApp,
}) => {
  const { maya, tom } = await createTwoMembers();
  const rotation = { assigneeId: maya.id, rotationIds: [maya.id, tom.id] };
  await createRecord(maya, 'tasks', {
    title: 'Bins',
    repeat: 'daily',
    ...rotation,
    ...buildDueYesterday(),
  });
  const pages = await Promise.all([openTasks(openApp, maya), openTasks(openApp, tom)]);
  for (const page of pages) {
    await getCheckbox(page, 'Bins').waitFor();
    await page.context().setOffline(true);
    await getCheckbox(page, 'Bins').click();
    await expect(getVisibleText(page, 'pending')).toHaveCount(2);
  }

  for (const page of pages) await page.context().setOffline(false);

  for (const page of pages) {
    await expect(getVisibleText(page, 'pending')).toHaveCount(0);
    await expect(page.getByRole('button', { name: /^Bins, Today, for Tom/ })).toHaveCount(1);
  }
  const { tasks } = await callApi(maya, 'GET', '/sync');
  expect(tasks).toHaveLength(2);
});

test('the tab badge counts only the overdue tasks of the user', async ({ openApp }) => {
  const { maya, tom } = await createTwoMembers();
  for (const assignee of [maya, tom, tom]) {
    await createRecord(maya, 'tasks', {
      title: 'Bins',
      assigneeId: assignee.id,
      ...buildDueYesterday(),
    });
  }

  const page = await openApp(tom);

  await expect(page.getByRole('tab', { name: 'Tasks' })).toContainText('2');
});
