import type { Page, Route } from '@playwright/test';

import { buildCalendarFile } from '../../test/calendarFiles';
import { createRecord, type Account } from './accounts';
import { pressButton, pressRow } from './controls';
import { openFamilyRow } from './familyPages';

export const FEED_URL = 'https://school.example/term.ics';

export const SCHOOL_CALENDAR = buildCalendarFile(
  [
    'UID:fair',
    'SUMMARY:Science fair',
    'DTSTART;TZID=Europe/Berlin:20270114T140000',
    'DURATION:PT2H',
    'LOCATION:School hall',
    'DESCRIPTION:Families are welcome from 14:00.\\nPlease use the Mill Road entrance.',
  ],
  ['UID:training', 'SUMMARY:Teacher training', 'DTSTART;VALUE=DATE:20270115'],
);

/** Answers every request to a feed host from the test. A later call replaces an earlier one. */
export function mockFeed(
  page: Page,
  response: Parameters<Route['fulfill']>[0] = { body: SCHOOL_CALENDAR },
) {
  return page.route('https://*.example/**', (route) => route.fulfill(response));
}

export function createFeed(account: Account, overrides = {}) {
  return createRecord(account, 'calendarFeeds', {
    url: FEED_URL,
    name: 'Hillside Primary',
    colour: '#2BBFCB',
    ...overrides,
  });
}

export async function openSource(page: Page, title: string) {
  await openFamilyRow(page, 'Import and subscribe');
  await pressRow(page, title);
}

export async function chooseCalendarFile(page: Page, text: string, name = 'school.ics') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (another )?file/);
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/calendar', buffer: Buffer.from(text) });
}
