import { readFileSync } from 'node:fs';

import { buildCalendarFile, buildLargeCalendar } from '../test/calendarFiles';
import { callApi, createFamily, joinFamily } from './support/accounts';
import { LAUNCH_TIME, showView } from './support/calendar';
import {
  chooseCalendarFile,
  createFeed,
  mockFeed,
  openSource,
  SCHOOL_CALENDAR,
} from './support/calendarSources';
import { answerDialog, getRow, getVisibleText, openTab, pressButton } from './support/controls';
import { openFamilyRow } from './support/familyPages';
import { expect, test, type OpenApp } from './support/fixtures';
import { getNotifications } from './support/notifications';

const GOOGLE_EXPORT = readFileSync('src/lib/ics/__tests__/fixtures/google.ics', 'utf8');
const SPLIT_SERIES = buildCalendarFile(
  ['UID:club', 'SUMMARY:Club', 'DTSTART:20270112T160000Z', 'RRULE:FREQ=WEEKLY'],
  ['UID:club', 'RECURRENCE-ID;RANGE=THISANDFUTURE:20270126T160000Z', 'DTSTART:20270126T170000Z'],
);

async function openSubscribedAgenda(openApp: OpenApp) {
  const { owner } = await createFamily();
  await createFeed(owner);
  const page = await openApp(owner, { now: LAUNCH_TIME, preparePage: mockFeed });
  await showView(page, 'Agenda');
  await getRow(page, 'Science fair').waitFor();
  return page;
}

test('a file imported as shared appears on another member’s calendar', async ({ openApp }) => {
  const { family, owner } = await createFamily();
  const memberPage = await openApp(await joinFamily(family), { now: LAUNCH_TIME });
  await showView(memberPage, 'Agenda');
  const page = await openApp(owner, { now: LAUNCH_TIME });
  await openSource(page, 'From a file');
  await chooseCalendarFile(page, GOOGLE_EXPORT);
  await page.getByRole('radio', { name: /^Shared/ }).click();

  await pressButton(page, 'Import 4 events');

  await expect(getRow(memberPage, 'Swimming (late session)')).toBeVisible();
});

test('a series that changes from one date on is imported as two series', async ({ openApp }) => {
  const { owner } = await createFamily();
  const page = await openApp(owner);
  await openSource(page, 'From a file');
  await chooseCalendarFile(page, SPLIT_SERIES);

  await pressButton(page, 'Import 2 events');

  await getVisibleText(page, 'Imported 2 events').waitFor();
  const { events } = await callApi(owner, 'GET', '/sync');
  expect(events).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ title: 'Club', repeat: 'weekly', repeatUntil: '2027-01-25' }),
      expect.objectContaining({ title: 'Club', repeat: 'weekly', repeatUntil: null }),
    ]),
  );
});

test('importing a file again finds nothing new', async ({ openApp }) => {
  const page = await openApp((await createFamily()).owner);
  await openSource(page, 'From a file');
  await chooseCalendarFile(page, SCHOOL_CALENDAR);
  await pressButton(page, 'Import 2 events');
  await openSource(page, 'From a file');

  await chooseCalendarFile(page, SCHOOL_CALENDAR);

  await expect(getVisibleText(page, 'Nothing new to import')).toBeVisible();
});

test('an import of several batches causes one notification', async ({ openApp }) => {
  const { family, owner } = await createFamily();
  const memberPage = await openApp(await joinFamily(family));
  await getVisibleText(memberPage, /^No plans yet/).waitFor();
  const page = await openApp(owner);
  await openSource(page, 'From a file');
  await chooseCalendarFile(page, buildLargeCalendar(250));
  await page.getByRole('radio', { name: /^Shared/ }).click();

  await pressButton(page, 'Import 250 events');

  await expect(getNotifications(memberPage)).toHaveText([/Maya imported 250 events/]);
});

test('a file that is not a calendar gets a message that says so', async ({ openApp }) => {
  const page = await openApp((await createFamily()).owner);
  await openSource(page, 'From a file');

  await chooseCalendarFile(page, 'Subject,Start date', 'calendar.csv');

  await expect(getVisibleText(page, /isn’t a calendar/)).toBeVisible();
});

test('a weekly event of a phone calendar is imported as one series', async ({ openApp }) => {
  const { owner } = await createFamily();
  const page = await openApp(owner, { now: LAUNCH_TIME });
  await openSource(page, 'From this phone');
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: /^Work/ }).click();
  await pressButton(page, 'Preview events');

  await pressButton(page, 'Import 3 events');

  await getVisibleText(page, 'Imported 3 events').waitFor();
  const { events } = await callApi(owner, 'GET', '/sync');
  expect(events).toContainEqual(
    expect.objectContaining({ title: 'Team planning', repeat: 'weekly', visibility: 'personal' }),
  );
});

test('a subscription by webcal link shows its events to another member', async ({ openApp }) => {
  const { family, owner } = await createFamily();
  const options = { now: LAUNCH_TIME, preparePage: mockFeed };
  const memberPage = await openApp(await joinFamily(family), options);
  await showView(memberPage, 'Agenda');
  const page = await openApp(owner, options);
  await openSource(page, 'Subscribe to a calendar');
  await page.getByLabel('Calendar link').fill('webcal://school.example/term.ics');
  await page.keyboard.press('Enter');
  await getVisibleText(page, 'Found 2 events').waitFor();

  await pressButton(page, 'Save');

  await expect(getRow(memberPage, 'Teacher training')).toContainText('Hillside Primary');
});

test('a subscribed event opens read-only', async ({ openApp }) => {
  const page = await openSubscribedAgenda(openApp);

  await getRow(page, 'Science fair').click();

  await expect(getVisibleText(page, '14:00 – 16:00')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('the filter switches a subscription off', async ({ openApp }) => {
  const page = await openSubscribedAgenda(openApp);
  await pressButton(page, 'Filter');

  await page.getByRole('switch', { name: 'Hillside Primary' }).click();

  await expect(page.getByText('Science fair')).toHaveCount(0);
});

test('after a restart with a failing feed, the last good copy is shown with its date', async ({
  openApp,
}) => {
  const page = await openSubscribedAgenda(openApp);
  await mockFeed(page, { status: 503 });
  await page.clock.setSystemTime('2027-01-14T08:00+01:00');

  await page.reload();

  await expect(getRow(page, 'Science fair')).toBeVisible();
  await openFamilyRow(page, 'Import and subscribe');
  await expect(getVisibleText(page, /Couldn’t update.*yesterday at 9:4\d/)).toBeVisible();
});

test('unsubscribing removes the events', async ({ openApp }) => {
  const page = await openSubscribedAgenda(openApp);
  await openSource(page, 'Hillside Primary');
  await pressButton(page, 'Unsubscribe');

  await answerDialog(page, 'Unsubscribe');

  await pressButton(page, 'Back');
  await openTab(page, 'Calendar');
  await expect(getVisibleText(page, /^No plans yet/)).toBeVisible();
});
