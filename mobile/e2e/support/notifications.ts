import type { Page } from '@playwright/test';

import { STAND_IN_STORAGE_KEY } from '../../dev/standIns/standInState';

/** Finds the delivered notifications in the preview's tray. */
export function getNotifications(page: Page) {
  return page.getByRole('list', { name: 'Notifications' }).getByRole('listitem');
}

/** The app asks for permission when it first has a reminder, and schedules it in the same task. */
export async function waitUntilRemindersAreScheduled(page: Page) {
  await page.waitForFunction(
    (key) => JSON.parse(localStorage[key]).notificationPermission === 'granted',
    STAND_IN_STORAGE_KEY,
  );
}
