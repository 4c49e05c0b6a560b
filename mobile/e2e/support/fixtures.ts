import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { API_URL_STORAGE_KEY, TOOLBAR_HIDDEN_STORAGE_KEY } from '../../dev/previewControls';
import { STAND_IN_STORAGE_KEY, type StandInState } from '../../dev/standIns/standInState';
import { TOKEN_STORAGE_KEY } from '../../dev/standIns/tokenStorage';
import type { Account } from './accounts';
import { API_URL, PREVIEW_URL } from './addresses';

interface DeviceOptions {
  /** The device's time at launch. The clock then runs, and `page.clock` can move it. */
  now?: string | Date;
  timezoneId?: string;
  locale?: string;
  path?: string;
  standIns?: Partial<StandInState>;
  /** Runs before the app loads, for example to intercept requests. */
  preparePage?: (page: Page) => Promise<unknown>;
}

/** Opens the app on a new device, signed in as `account` unless that is null. */
export type OpenApp = (account: Account | null, options?: DeviceOptions) => Promise<Page>;

async function emulateSafeArea(page: Page) {
  const hasNotch = page.viewportSize()!.height > 700;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20 },
  });
}

export const test = baseTest.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser }, runTest) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await runTest(async (account, options = {}) => {
      const { now, path = '/', standIns = {}, preparePage, ...contextOptions } = options;
      const localStorage = [
        { name: API_URL_STORAGE_KEY, value: API_URL },
        { name: TOOLBAR_HIDDEN_STORAGE_KEY, value: 'true' },
        { name: STAND_IN_STORAGE_KEY, value: JSON.stringify(standIns) },
        ...(account ? [{ name: TOKEN_STORAGE_KEY, value: account.token }] : []),
      ];
      const context = await browser.newContext({
        ...contextOptions,
        storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await emulateSafeArea(page);
      if (now) await page.clock.install({ time: now });
      await preparePage?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

/** Changes stand-ins while the app is in the background, then brings the app to the foreground. */
export async function updateStandIns(page: Page, changes: Partial<StandInState>) {
  await page.evaluate(
    ({ key, changes }) => {
      localStorage.setItem(key, JSON.stringify({ ...JSON.parse(localStorage[key]), ...changes }));
      document.dispatchEvent(new Event('visibilitychange'));
    },
    { key: STAND_IN_STORAGE_KEY, changes },
  );
}

export function readDeviceStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}
