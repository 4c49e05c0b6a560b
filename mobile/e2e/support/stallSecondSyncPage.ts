import type { Page } from '@playwright/test';

/** Delivers the first page of the sync and never answers the request for the second. */
export async function stallSecondSyncPage(page: Page) {
  await page.route('**/sync*', async (route) => {
    if (route.request().url().includes('since=')) return;
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), hasMore: true } });
  });
}
