import { buildCalendarFile, buildLargeCalendar } from '../../test/calendarFiles';
import { createFamily } from '../support/accounts';
import { LAUNCH_TIME, showView } from '../support/calendar';
import {
  chooseCalendarFile,
  createFeed,
  FEED_URL,
  mockFeed,
  openSource,
  SCHOOL_CALENDAR,
} from '../support/calendarSources';
import { captureScreen } from '../support/captureScreen';
import { getVisibleText, pressButton, pressRow } from '../support/controls';
import { openFamilyRow } from '../support/familyPages';
import { test, updateStandIns } from '../support/fixtures';
import { LONGEST_TITLE } from '../support/sampleFamilies';

const IRREGULAR_CALENDAR = buildCalendarFile(
  ['SUMMARY:Book club', 'DTSTART:20270114T193000', 'RRULE:FREQ=MONTHLY;BYDAY=2TH'],
  ['SUMMARY:ピアノのレッスン', 'DTSTART:20270113T160000', 'RRULE:FREQ=WEEKLY'],
  [`SUMMARY:${LONGEST_TITLE} and the summer camp`, 'DTSTART:20270118T170000'],
  ['SUMMARY:Job interview', 'DTSTART:20270121T100000', 'CLASS:PRIVATE'],
  ['SUMMARY:Drink water', 'DTSTART:20270113T080000', 'RRULE:FREQ=HOURLY'],
  ['SUMMARY:Museum trip', 'DTSTART:20270120T090000', 'STATUS:CANCELLED'],
);

test('file import', async ({ openApp }) => {
  const page = await openApp((await createFamily()).owner, { now: LAUNCH_TIME });
  await openFamilyRow(page, 'Import and subscribe');
  await captureScreen(page, 'sources-empty');

  await pressRow(page, 'From a file');
  await captureScreen(page, 'import-file');

  await chooseCalendarFile(page, 'PK\u0003\u0004', 'export.zip');
  await getVisibleText(page, /zip archive/).waitFor();
  await captureScreen(page, 'import-file-failed');

  await chooseCalendarFile(page, buildCalendarFile());
  await getVisibleText(page, 'No events to import').waitFor();
  await captureScreen(page, 'import-preview-empty');

  await pressButton(page, 'Choose another file');
  await chooseCalendarFile(page, SCHOOL_CALENDAR);
  await pressButton(page, 'Import 2 events');
  await openSource(page, 'From a file');
  await chooseCalendarFile(page, SCHOOL_CALENDAR);
  await getVisibleText(page, 'Nothing new to import').waitFor();
  await getVisibleText(page, 'Imported 2 events').waitFor({ state: 'hidden' });
  await captureScreen(page, 'import-preview-duplicate');

  await pressButton(page, 'Choose another file');
  await chooseCalendarFile(page, `${IRREGULAR_CALENDAR}\n${buildLargeCalendar(220)}`, 'family.ics');
  await page.getByRole('radio', { name: /^Shared/ }).click();
  await captureScreen(page, 'import-preview');

  await page.mouse.move(160, 200);
  await page.mouse.wheel(0, 2000);
  await getVisibleText(page, 'Shortened').waitFor();
  await captureScreen(page, 'import-preview-problems');

  await page.route('**/events/batch', (route) => route.abort());
  await page.route('**/events/batch', (route) => route.continue(), { times: 1 });
  await pressButton(page, /^Import \d+/);
  await getVisibleText(page, /^100 of/).waitFor();
  await page.context().setOffline(true);
  await page.mouse.move(160, 200);
  await page.mouse.wheel(0, -2000);
  await captureScreen(page, 'import-progress-offline');
});

test('phone import', async ({ openApp }) => {
  const page = await openApp((await createFamily()).owner, {
    now: LAUNCH_TIME,
    standIns: { permissionPromptAnswer: 'denied' },
  });
  await openSource(page, 'From this phone');
  await captureScreen(page, 'import-phone-permission');

  await pressButton(page, 'Continue');
  await captureScreen(page, 'import-phone-denied');

  await updateStandIns(page, { calendarPermission: 'granted', calendarSample: 'failure' });
  await page.getByRole('checkbox', { name: /^Home/ }).click();
  await captureScreen(page, 'import-phone-calendars');

  await pressButton(page, 'Preview events');
  await getVisibleText(page, 'Couldn’t read your calendars').waitFor();
  await captureScreen(page, 'import-phone-failed');
});

test('new subscription', async ({ openApp }) => {
  const page = await openApp((await createFamily()).owner, { now: LAUNCH_TIME });
  await mockFeed(page, { status: 404 });
  await openSource(page, 'Subscribe to a calendar');
  await captureScreen(page, 'feed-new');

  await page.getByLabel('Calendar link').fill('term dates');
  await pressButton(page, 'Save');
  await captureScreen(page, 'feed-new-errors');

  await page.getByLabel('Calendar link').fill(FEED_URL);
  await page.keyboard.press('Enter');
  await getVisibleText(page, 'There’s no calendar at this link.').waitFor();
  await captureScreen(page, 'feed-new-not-found');

  await mockFeed(page);
  await pressButton(page, 'Retry');
  await getVisibleText(page, 'Found 2 events').waitFor();
  await captureScreen(page, 'feed-new-checked');

  await page.context().setOffline(true);
  await pressButton(page, 'Save');
  await getVisibleText(page, 'pending').waitFor();
  await captureScreen(page, 'sources-offline');
});

test('subscription with private events', async ({ openApp }) => {
  const page = await openApp((await createFamily()).owner, { now: LAUNCH_TIME });
  await mockFeed(page, { body: IRREGULAR_CALENDAR });
  await openSource(page, 'Subscribe to a calendar');
  await page.getByLabel('Calendar link').fill(FEED_URL);
  await page.keyboard.press('Enter');
  await getVisibleText(page, /1 private event/).waitFor();
  await captureScreen(page, 'feed-new-private');
});

test('existing subscriptions', async ({ openApp }) => {
  const { owner } = await createFamily();
  await createFeed(owner);
  const page = await openApp(owner, { now: LAUNCH_TIME, preparePage: mockFeed });
  await showView(page, 'Agenda');
  await getVisibleText(page, 'Science fair').waitFor();
  await captureScreen(page, 'feed-agenda');
  await pressButton(page, 'Filter');
  await captureScreen(page, 'feed-filter');
  await pressButton(page, 'Done');
  await pressRow(page, 'Science fair');
  await captureScreen(page, 'feed-event');

  await page.route(FEED_URL, (route) => route.fulfill({ status: 503 }));
  await createFeed(owner, {
    url: 'https://club.example/u9.ics',
    name: 'Mill Road Rovers under 9s match fixtures',
    colour: '#D9C23A',
  });
  await page.clock.setSystemTime('2027-01-14T08:00+01:00');
  await page.reload();
  await openFamilyRow(page, 'Import and subscribe');
  await getVisibleText(page, /Couldn’t update/).waitFor();
  await captureScreen(page, 'sources-filled');

  await pressRow(page, 'Hillside Primary');
  await captureScreen(page, 'feed-edit-failed');

  await pressButton(page, 'Unsubscribe');
  await captureScreen(page, 'feed-unsubscribe-dialog');
});
