import type { Page } from '@playwright/test';
import { addMinutes } from 'date-fns/addMinutes';

import type { CreateFields } from '../../src/api/types';
import { createRecord, type Account } from './accounts';

/** Wednesday 13 January, in Berlin. */
export const LAUNCH_TIME = '2027-01-13T09:41+01:00';

/** Creates a shared event. `localStart` is `YYYY-MM-DDTHH:mm` in Berlin's winter time. */
export function createTimedEvent(
  account: Account,
  title: string,
  localStart: string,
  { minutes = 60, ...fields }: Partial<CreateFields<'events'>> & { minutes?: number } = {},
) {
  const start = new Date(`${localStart}+01:00`);
  return createRecord(account, 'events', {
    title,
    start: start.toISOString(),
    end: addMinutes(start, minutes).toISOString(),
    timeZone: 'Europe/Berlin',
    visibility: 'shared',
    ...fields,
  });
}

export async function showView(page: Page, name: 'Month' | 'Week' | 'Agenda') {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Finds a day of the month or week view by "Today" or a date such as "Thursday 14 January". */
export function getDayButton(page: Page, day: string) {
  return page.getByRole('button', { name: new RegExp(`^${day}`) });
}

export async function scrollList(page: Page, testId: string, distance: ScrollToOptions) {
  await page.getByTestId(testId).evaluate((list, options) => list.scrollBy(options), distance);
}
