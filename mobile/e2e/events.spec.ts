import type { Page } from '@playwright/test';
import Color from 'color';

import { LIGHT_PALETTE, MEMBER_COLOURS } from '../src/theme/palettes';
import { getChipTint } from '../src/theme/tint';
import { callApi, createFamily, createRecord, joinFamily } from './support/accounts';
import { createTimedEvent, getDayButton, LAUNCH_TIME, showView } from './support/calendar';
import { getVisibleText, pressButton } from './support/controls';
import { expect, test, type OpenApp } from './support/fixtures';

async function openTwoDevices(openApp: OpenApp) {
  const { family, owner } = await createFamily();
  const member = await joinFamily(family);
  return Promise.all([openApp(owner), openApp(member)]);
}

async function addEvent(page: Page, title: string, visibility: 'Personal' | 'Shared') {
  await pressButton(page, 'New event');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('radio', { name: visibility }).click();
  await pressButton(page, 'Save');
}

/** Opens, as Tom, 25 January of Maya's series of three Mondays from 18 January. */
async function openSecondOccurrence(openApp: OpenApp) {
  const { family, owner } = await createFamily();
  const member = await joinFamily(family);
  await createTimedEvent(owner, 'Piano', '2027-01-18T16:00', {
    repeat: 'weekly',
    repeatUntil: '2027-02-01',
  });
  const page = await openApp(member, { now: LAUNCH_TIME });
  await showView(page, 'Agenda');
  await getPianoRows(page).nth(1).click();
  return { page, owner };
}

function getPianoRows(page: Page) {
  return page.getByRole('button', { name: /^Piano, / });
}

/** Returns the start times of the agenda's rows from top to bottom. */
function readStartTimes(page: Page) {
  return getPianoRows(page).evaluateAll((rows) =>
    rows
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((row) => row.ariaLabel?.match(/\d+:\d+/)?.[0]),
  );
}

test('acceptance check 2: a shared event reaches the other member in its owner’s colour', async ({
  openApp,
}) => {
  const [ownerPage, memberPage] = await openTwoDevices(openApp);

  await addEvent(ownerPage, 'Vet', 'Shared');

  const tint = getChipTint(MEMBER_COLOURS[0].value, LIGHT_PALETTE);
  await expect(memberPage.getByTestId('event-chip').filter({ hasText: 'Vet' })).toHaveCSS(
    'background-color',
    Color(tint.background).string(),
    { timeout: 10_000 },
  );
});

test('acceptance check 3: a personal event does not reach the other member', async ({
  openApp,
}) => {
  const [ownerPage, memberPage] = await openTwoDevices(openApp);

  await addEvent(ownerPage, 'Yoga', 'Personal');
  await addEvent(ownerPage, 'Vet', 'Shared');

  await expect(getVisibleText(ownerPage, 'Yoga')).toBeVisible();
  await expect(getVisibleText(memberPage, 'Vet')).toBeVisible();
  await expect(memberPage.getByText('Yoga')).toHaveCount(0);
});

test('acceptance check 4: an end before the start disables Save', async ({ openApp }) => {
  const { owner } = await createFamily();
  const page = await openApp(owner, { now: LAUNCH_TIME });
  await pressButton(page, 'New event');

  await page.getByLabel('End time').fill('08:00');

  await expect(page.getByText('End must be after start')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
});

for (const { scope, expectedTimes, expectedRecordCount } of [
  { scope: 'This event', expectedTimes: ['16:00', '17:00', '16:00'], expectedRecordCount: 2 },
  {
    scope: 'This and following events',
    expectedTimes: ['16:00', '17:00', '17:00'],
    expectedRecordCount: 2,
  },
  { scope: 'All events', expectedTimes: ['17:00', '17:00', '17:00'], expectedRecordCount: 1 },
]) {
  test(`an offline edit of "${scope}" reaches the owner, who still owns the series`, async ({
    openApp,
  }) => {
    const { page, owner } = await openSecondOccurrence(openApp);
    await page.context().setOffline(true);
    await page.getByLabel('Start time').fill('17:00');
    await pressButton(page, 'Save');
    await pressButton(page, scope);
    await expect.poll(() => readStartTimes(page)).toEqual(expectedTimes);

    await page.context().setOffline(false);

    const ownerPage = await openApp(owner, { now: LAUNCH_TIME });
    await showView(ownerPage, 'Agenda');
    await expect.poll(() => readStartTimes(ownerPage)).toEqual(expectedTimes);
    const { events } = await callApi(owner, 'GET', '/sync');
    expect(events).toMatchObject(Array(expectedRecordCount).fill({ ownerId: owner.id }));
  });
}

test('deleting this and following events leaves the earlier one', async ({ openApp }) => {
  const { page } = await openSecondOccurrence(openApp);
  await pressButton(page, 'Delete event');

  await pressButton(page, 'This and following events');

  await expect(getPianoRows(page)).toHaveCount(1);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`an all-day event keeps its date when opened and saved in ${timezoneId}`, async ({
    openApp,
  }) => {
    const { owner } = await createFamily();
    const midnight = '2027-06-12T00:00:00+02:00';
    await createRecord(owner, 'events', {
      title: 'Fête',
      allDay: true,
      start: midnight,
      end: midnight,
      timeZone: 'Europe/Berlin',
    });
    const page = await openApp(owner, { now: '2027-06-09T12:00Z', timezoneId });
    await showView(page, 'Agenda');
    await pressButton(page, /^Fête, /);
    await pressButton(page, 'Repeat, Never');
    await page.getByRole('radio', { name: 'Every year' }).click();

    await pressButton(page, 'Save');

    await showView(page, 'Month');
    await expect(getDayButton(page, '.*Fête')).toHaveAccessibleName('Saturday 12 June, Fête');
  });
}

for (const [order, pageIndexes] of [
  ['first', [0, 1]],
  ['last', [1, 0]],
] as const) {
  test(`two offline edits of one occurrence leave one event if the earlier arrives ${order}`, async ({
    openApp,
  }) => {
    const { page: memberPage, owner } = await openSecondOccurrence(openApp);
    const ownerPage = await openApp(owner, { now: LAUNCH_TIME });
    await showView(ownerPage, 'Agenda');
    await getPianoRows(ownerPage).nth(1).click();
    const pages = [ownerPage, memberPage];
    for (const [index, page] of pages.entries()) {
      await page.context().setOffline(true);
      await page.getByLabel('Start time').fill(`${17 + index}:00`);
      await pressButton(page, 'Save');
      await pressButton(page, 'This event');
      await getVisibleText(page, 'pending').first().waitFor();
    }

    for (const index of pageIndexes) {
      await pages[index]!.context().setOffline(false);
      await expect(getVisibleText(pages[index]!, 'pending')).toHaveCount(0);
    }

    await expect(getVisibleText(ownerPage, 'Changed by Tom: Piano')).toBeVisible();
    for (const page of pages) {
      await expect.poll(() => readStartTimes(page)).toEqual(['16:00', '18:00', '16:00']);
    }
  });
}
