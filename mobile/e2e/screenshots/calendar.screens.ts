import type { Page } from '@playwright/test';

import { MEMBER_COLOURS } from '../../src/theme/palettes';
import {
  addChild,
  createFamily,
  createRecord,
  grantPremium,
  joinFamily,
  type Account,
} from '../support/accounts';
import {
  createTimedEvent,
  getDayButton,
  LAUNCH_TIME,
  scrollList,
  showView,
} from '../support/calendar';
import { captureScreen } from '../support/captureScreen';
import { getVisibleText, pressButton, scrollToRow } from '../support/controls';
import { test } from '../support/fixtures';
import { createCrowdedFamily, LONGEST_TITLE } from '../support/sampleFamilies';
import { stallSecondSyncPage } from '../support/stallSecondSyncPage';

const CROWDED_TITLES = [
  LONGEST_TITLE,
  'Orthodontist',
  '家长会和学校开放日',
  'Урок музыки',
  'درس السباحة',
];

function createAllDayEvent(account: Account, title: string, date: string, dayCount: number) {
  const minutes = (dayCount - 1) * 24 * 60;
  return createTimedEvent(account, title, `${date}T00:00`, { allDay: true, minutes });
}

async function createTypicalFamily() {
  const { family, owner: maya } = await createFamily();
  await grantPremium(maya);
  const tom = await joinFamily(family);
  const leo = await addChild(maya, 'Leo', MEMBER_COLOURS[2].value);
  const ivy = await addChild(maya, 'Ivy', MEMBER_COLOURS[3].value);
  const repeat = 'weekly';
  await Promise.all([
    createTimedEvent(maya, 'Football', '2027-01-05T17:00', { repeat, ownerId: leo.id }),
    createTimedEvent(maya, 'Yoga', '2027-01-06T07:30', { repeat, visibility: 'personal' }),
    createTimedEvent(maya, 'Piano', '2027-01-07T16:00', { repeat, ownerId: ivy.id }),
    createTimedEvent(maya, 'Swim', '2027-01-09T10:00', { repeat, ownerId: ivy.id }),
    createTimedEvent(tom, 'Dentist', '2027-01-11T09:00'),
    createTimedEvent(tom, 'Vet', '2027-01-13T11:00', { location: 'Mill Road surgery' }),
    createTimedEvent(maya, 'Science fair', '2027-01-13T14:00', {
      minutes: 120,
      location: 'School hall',
      ownerId: leo.id,
      participantIds: [maya.id, tom.id],
    }),
    createTimedEvent(maya, 'Book club', '2027-01-13T19:30', { repeat, repeatInterval: 2 }),
    createTimedEvent(tom, 'Pizza night', '2027-01-15T18:30'),
    createTimedEvent(maya, 'Match', '2027-01-16T13:00', { minutes: 180, ownerId: leo.id }),
    createTimedEvent(maya, 'Brunch', '2027-01-17T11:00', { minutes: 120 }),
    createTimedEvent(tom, 'Run', '2027-01-17T12:00', { minutes: 90 }),
    createAllDayEvent(tom, 'Tom in Leeds', '2027-01-18', 3),
    createAllDayEvent(maya, 'No school', '2027-01-22', 1),
    createAllDayEvent(maya, 'Ski weekend', '2027-01-29', 4),
    createRecord(maya, 'birthdays', { name: 'Rosa', month: 1, day: 16, year: 1957 }),
    createRecord(maya, 'birthdays', { name: 'Priya Shah', month: 1, day: 27 }),
    createRecord(maya, 'tasks', {
      title: 'Sign the trip form',
      assigneeId: maya.id,
      dueAt: '2027-01-13T17:00:00Z',
      hasDueTime: true,
    }),
  ]);
  return maya;
}

async function createCrowdedCalendar() {
  const { owner, member, memberIds } = await createCrowdedFamily();
  for (let index = 0; index < 12; index++) {
    const title = CROWDED_TITLES[index % CROWDED_TITLES.length]!;
    await createTimedEvent(owner, title, `2027-01-13T${10 + Math.floor(index ** 2 / 12)}:00`, {
      minutes: 15 + 30 * (index % 4),
      ownerId: memberIds[2 + (index % 6)],
      participantIds: memberIds.slice(index),
      location: 'The Community Centre behind the old railway station',
    });
  }
  for (const [index, title] of CROWDED_TITLES.entries()) {
    await createAllDayEvent(index % 2 ? owner : member, title, `2027-01-${13 + index}`, 6);
  }
  await createTimedEvent(member, 'Night train', '2027-01-11T22:00', { minutes: 660 });
  await createRecord(owner, 'birthdays', { name: 'Nguyễn Thị Hương', month: 1, day: 13 });
  await createRecord(owner, 'tasks', { title: LONGEST_TITLE, dueAt: '2027-01-13T07:00:00Z' });
  return owner;
}

async function captureViews(page: Page, state: string) {
  for (const view of ['Month', 'Week', 'Agenda'] as const) {
    await showView(page, view);
    await captureScreen(page, `calendar-${state}-${view.toLowerCase()}`);
  }
}

test('filled calendar', async ({ openApp }) => {
  const page = await openApp(await createTypicalFamily(), { now: LAUNCH_TIME });
  await captureViews(page, 'filled');

  await scrollList(page, 'agenda-rows', { top: 560 });
  await captureScreen(page, 'calendar-agenda-scrolled');

  await pressButton(page, /choose month$/);
  await captureScreen(page, 'calendar-month-picker');
  await page.getByRole('radio', { name: 'January 2027' }).click();

  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: 'Sign the trip form' }).click();
  await getVisibleText(page, 'pending').waitFor();
  await captureScreen(page, 'calendar-offline-pending');

  await pressButton(page, 'New event');
  await page.getByLabel('Title').fill('Haircut');
  await pressButton(page, 'Save');
  await captureViews(page, 'offline');
});

test('crowded calendar', async ({ openApp }) => {
  const page = await openApp(await createCrowdedCalendar(), { now: LAUNCH_TIME, locale: 'en-US' });
  await captureViews(page, 'crowded');

  await pressButton(page, 'Filter');
  await captureScreen(page, 'calendar-crowded-filter');

  await scrollToRow(page, 'Import and subscribe');
  await captureScreen(page, 'calendar-crowded-filter-scrolled');
});

test('overlapping events', async ({ openApp }) => {
  const page = await openApp(await createCrowdedCalendar(), { now: LAUNCH_TIME });
  await showView(page, 'Week');
  await page.getByRole('button', { name: /13 January, from 10:00$/ }).press('Enter');
  await captureScreen(page, 'calendar-overlapping-events');
});

test('empty calendar', async ({ openApp }) => {
  const { owner } = await createFamily();
  await captureViews(await openApp(owner, { now: LAUNCH_TIME }), 'empty');
});

test('filter', async ({ openApp }) => {
  const { family, owner } = await createFamily();
  await createTimedEvent(await joinFamily(family), 'Squash', '2027-01-15T18:00');
  const page = await openApp(owner, { now: LAUNCH_TIME });
  await pressButton(page, 'Filter');
  await page.getByRole('switch', { name: 'Tom' }).click();
  await captureScreen(page, 'calendar-filter');

  await pressButton(page, 'Done');
  await page.getByRole('dialog', { includeHidden: true }).waitFor({ state: 'detached' });
  await captureScreen(page, 'calendar-all-hidden');
});

// Each view has its own launch, so that it is captured before the sync request times out.
for (const view of ['Month', 'Week', 'Agenda'] as const) {
  test(`first load in ${view}`, async ({ openApp }) => {
    const { owner } = await createFamily();
    const page = await openApp(owner, { now: LAUNCH_TIME, preparePage: stallSecondSyncPage });
    await showView(page, view);
    await getVisibleText(page, 'Loading your plans…').waitFor();
    await captureScreen(page, `calendar-first-load-${view.toLowerCase()}`);
  });
}

test('failed first load', async ({ openApp }) => {
  const { owner } = await createFamily();
  const page = await openApp(owner, { now: LAUNCH_TIME, preparePage: stallSecondSyncPage });
  await getDayButton(page, 'Today').waitFor();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'calendar-first-load-failed');
});
