import type { Page } from '@playwright/test';

import { createFamily, joinFamily, updateRecord, type Account } from './support/accounts';
import { API_URL } from './support/addresses';
import { createTimedEvent, LAUNCH_TIME, showView } from './support/calendar';
import { getVisibleText, pressButton } from './support/controls';
import { openSettings } from './support/familyPages';
import { expect, readDeviceStorage, test, type OpenApp } from './support/fixtures';
import { submitMailedCode } from './support/signIn';

async function openAgenda(openApp: OpenApp, account: Account) {
  const page = await openApp(account, { now: LAUNCH_TIME });
  await showView(page, 'Agenda');
  await getEventRow(page, 'Dentist').waitFor();
  return page;
}

/** Creates Maya, Tom and the event "Dentist", and opens Maya's agenda. */
async function setUpFamily(openApp: OpenApp) {
  const { family, owner: maya } = await createFamily();
  const tom = await joinFamily(family);
  const event = await createTimedEvent(maya, 'Dentist', '2027-01-13T15:00');
  const updateEventAsTom = (fields: object) => updateRecord(tom, 'events', event.id, fields);
  return { page: await openAgenda(openApp, maya), maya, tom, updateEventAsTom };
}

function getEventRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title},`) });
}

async function typeTitle(page: Page, title: string) {
  await getEventRow(page, 'Dentist').click();
  await page.getByLabel('Title').fill(title);
}

async function renameEvent(page: Page, title: string) {
  await typeTitle(page, title);
  await pressButton(page, 'Save');
  await getEventRow(page, title).waitFor();
}

test('an offline edit shows "pending" and is counted in the banner', async ({ openApp }) => {
  const { page } = await setUpFamily(openApp);
  await page.context().setOffline(true);

  await renameEvent(page, 'Orthodontist');

  await expect(getEventRow(page, 'Orthodontist')).toContainText('pending');
  await expect(getVisibleText(page, /^Offline · 1 change /)).toBeVisible();
});

test('a relaunch with the API unreachable shows the cache and the unsent edit', async ({
  openApp,
}) => {
  const { page } = await setUpFamily(openApp);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await renameEvent(page, 'Orthodontist');

  await page.reload();

  await expect(getEventRow(page, 'Orthodontist')).toContainText('pending');
});

test('an edit whose request hangs reaches the other member after a relaunch', async ({
  openApp,
}) => {
  const { page, tom } = await setUpFamily(openApp);
  const tomPage = await openAgenda(openApp, tom);
  await page.route(`${API_URL}/events/*`, () => {}, { times: 1 });
  await renameEvent(page, 'Orthodontist');

  await page.reload();

  await expect(getEventRow(tomPage, 'Orthodontist')).toBeVisible();
  await expect(getEventRow(page, 'Orthodontist')).not.toContainText('pending');
});

test('an offline edit that loses to a later one shows "Changed by Tom"', async ({ openApp }) => {
  const { page, updateEventAsTom } = await setUpFamily(openApp);
  await page.context().setOffline(true);
  await renameEvent(page, 'Orthodontist');
  await updateEventAsTom({ title: 'Hygienist' });

  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Changed by Tom: Orthodontist')).toBeVisible();
  await expect(getEventRow(page, 'Hygienist')).toBeVisible();
});

test('a sent edit that is overwritten within a minute shows "Changed by Tom"', async ({
  openApp,
}) => {
  const { page, updateEventAsTom } = await setUpFamily(openApp);
  await Promise.all([
    page.waitForResponse(`${API_URL}/events/*`),
    renameEvent(page, 'Orthodontist'),
  ]);

  await updateEventAsTom({ title: 'Hygienist' });

  await expect(getVisibleText(page, 'Changed by Tom: Hygienist')).toBeVisible();
});

test('a sync that completes while the user types leaves the draft unchanged', async ({
  openApp,
}) => {
  const { page, updateEventAsTom } = await setUpFamily(openApp);
  await typeTitle(page, 'Ortho');

  await updateEventAsTom({ title: 'Hygienist' });

  await expect.poll(() => readDeviceStorage(page)).toContain('Hygienist');
  await expect(page.getByLabel('Title')).toHaveValue('Ortho');
});

test('after a sign-out, the next user has none of the first user’s records or edits', async ({
  openApp,
}) => {
  const { page, maya, tom } = await setUpFamily(openApp);
  await createTimedEvent(maya, 'Therapy', '2027-01-13T17:00', { visibility: 'personal' });
  await getEventRow(page, 'Therapy').waitFor();
  await page.context().setOffline(true);
  await renameEvent(page, 'Orthodontist');
  await openSettings(page);
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out anyway');
  await page.getByLabel('E-mail').fill(tom.email);
  await page.context().setOffline(false);
  await submitMailedCode(page, tom.email);

  await showView(page, 'Agenda');
  await expect(getEventRow(page, 'Dentist')).toBeVisible();
  await expect(page.getByText(/Therapy|Orthodontist/)).toHaveCount(0);
  expect(await readDeviceStorage(page)).not.toMatch(/Therapy|Orthodontist/);
});
