import type { Page } from '@playwright/test';

import { createFamily, createRecord, joinFamily } from './support/accounts';
import {
  createTimedEvent,
  getDayButton,
  LAUNCH_TIME,
  scrollList,
  showView,
} from './support/calendar';
import { getVisibleText, pressButton } from './support/controls';
import { expect, test, type OpenApp } from './support/fixtures';

const LONG_PRESS = { delay: 700 };

async function openCalendarWithDentist(openApp: OpenApp) {
  const { owner } = await createFamily();
  await createTimedEvent(owner, 'Dentist', '2027-01-14T10:00');
  return openApp(owner, { now: LAUNCH_TIME });
}

function getMonthTitle(page: Page) {
  return page.getByRole('button', { name: /choose month$/ });
}

test('tapping a day in the month view opens its agenda', async ({ openApp }) => {
  const page = await openCalendarWithDentist(openApp);

  await pressButton(page, 'Thursday 14 January, Dentist');

  await expect(page.getByRole('heading', { name: 'Tomorrow, Thursday 14 January' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Dentist, 10:00 to 11:00/ })).toBeVisible();
});

test('the Today pill returns from a scrolled month view', async ({ openApp }) => {
  const page = await openCalendarWithDentist(openApp);
  await expect(getDayButton(page, 'Today')).toBeInViewport();
  await scrollList(page, 'month-weeks', { top: 450 });
  await expect(getMonthTitle(page)).toHaveAccessibleName(/^February 2027/);

  await pressButton(page, 'Go to today');

  await expect(getDayButton(page, 'Today')).toBeInViewport();
  await expect(getMonthTitle(page)).toHaveAccessibleName(/^January 2027/);
});

test('the month view keeps its position while an event is added', async ({ openApp }) => {
  const page = await openCalendarWithDentist(openApp);
  await expect(getDayButton(page, 'Today')).toBeInViewport();
  await scrollList(page, 'month-weeks', { top: 1000 });
  await getDayButton(page, 'Friday 2 April').click(LONG_PRESS);
  await page.getByRole('textbox', { name: 'Title' }).fill('Picnic');

  await pressButton(page, 'Save');

  await expect(getDayButton(page, 'Friday 2 April, Picnic')).toBeInViewport();
});

test('a month chosen in the picker survives a switch of view', async ({ openApp }) => {
  const page = await openCalendarWithDentist(openApp);
  await getMonthTitle(page).click();
  await pressButton(page, 'Next year');
  await page.getByRole('radio', { name: 'June 2028' }).click();
  await expect(getDayButton(page, 'Thursday 1 June')).toBeInViewport();

  await showView(page, 'Agenda');

  await expect(page.getByRole('heading', { name: 'Thursday, 1 June 2028' })).toBeVisible();
});

test('the week view pages to the next occurrence of a weekly event', async ({ openApp }) => {
  const { owner } = await createFamily();
  await createTimedEvent(owner, 'Piano', '2027-01-14T10:00', { repeat: 'weekly' });
  const page = await openApp(owner, { now: LAUNCH_TIME });
  await showView(page, 'Week');
  await expect(page.getByRole('button', { name: 'Piano, Thursday 14 January' })).toBeInViewport();

  await scrollList(page, 'week-pages', { left: 300 });

  await expect(page.getByRole('button', { name: 'Piano, Thursday 21 January' })).toBeInViewport();
  await expect(getDayButton(page, 'Thursday 21 January')).toBeInViewport();
});

test('a long press on a time slot starts an event there', async ({ openApp }) => {
  const page = await openCalendarWithDentist(openApp);
  await showView(page, 'Week');
  const dentistBlock = page.getByRole('button', { name: /^Dentist/ });
  await expect(dentistBlock).toBeInViewport();
  const { x, y, height } = (await dentistBlock.boundingBox())!;

  await page.mouse.click(x + 10, y + 2.75 * height, LONG_PRESS);

  await expect(page.getByLabel('Start date')).toHaveValue('2027-01-14');
  await expect(page.getByLabel('Start time')).toHaveValue('12:30');
});

test('a due task is completed from the agenda', async ({ openApp }) => {
  const { owner } = await createFamily();
  await createRecord(owner, 'tasks', { title: 'Sign the form', dueAt: '2027-01-13T17:00:00Z' });
  const page = await openApp(owner, { now: LAUNCH_TIME });
  await showView(page, 'Agenda');

  await page.getByRole('checkbox', { name: 'Sign the form' }).click();

  await expect(getVisibleText(page, 'Task · done')).toBeVisible();
});

test("the filter hides a member's events, also after a restart", async ({ openApp }) => {
  const { family, owner } = await createFamily();
  await createTimedEvent(owner, 'Dentist', '2027-01-14T10:00');
  await createTimedEvent(await joinFamily(family), 'Squash', '2027-01-15T18:00');
  const page = await openApp(owner, { now: LAUNCH_TIME });
  await expect(getVisibleText(page, 'Squash')).toBeVisible();
  await pressButton(page, 'Filter');

  await page.getByRole('switch', { name: 'Tom' }).click();
  await page.reload();

  await expect(getVisibleText(page, 'Dentist')).toBeVisible();
  await expect(getVisibleText(page, 'Squash')).toBeHidden();
});

test('the view survives a restart', async ({ openApp }) => {
  const page = await openCalendarWithDentist(openApp);
  await showView(page, 'Week');

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Week' })).toBeChecked();
  await expect(page.getByTestId('now-line')).toBeInViewport();
});

test('today and overdue move on when midnight passes', async ({ openApp }) => {
  const { owner } = await createFamily();
  await createTimedEvent(owner, 'Dentist', '2027-01-14T10:00');
  await createRecord(owner, 'tasks', {
    title: 'Bins',
    dueAt: '2027-01-13T23:59:59.999+01:00',
    hasDueTime: false,
    timeZone: 'Europe/Berlin',
  });
  const page = await openApp(owner, { now: '2027-01-13T23:55+01:00' });
  await getDayButton(page, 'Tuesday 12 January').click();
  await expect(getVisibleText(page, 'Task · to do')).toBeVisible();

  await page.clock.fastForward('06:00');

  await expect(page.getByRole('heading', { name: 'Today, Thursday 14 January' })).toBeVisible();
  await expect(getVisibleText(page, 'Task · overdue')).toBeVisible();
});

test('times follow a change of the device zone', async ({ openApp }) => {
  const { owner } = await createFamily();
  await createTimedEvent(owner, 'Dentist', '2027-01-14T10:00');
  const page = await openApp(owner, { now: LAUNCH_TIME, timezoneId: '' });
  await showView(page, 'Agenda');
  const session = await page.context().newCDPSession(page);

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Kathmandu' });
  await page.clock.fastForward('01:00');

  await expect(page.getByRole('button', { name: /^Dentist, 14:45 to 15:45/ })).toBeVisible();
});
