import type { Route } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import { MEMBER_COLOURS } from '../../src/theme/palettes';
import {
  addChild,
  createFamily,
  createRecord,
  grantPremium,
  joinFamily,
} from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { openTab, pressButton } from '../support/controls';
import { openFamilyRow } from '../support/familyPages';
import { test, updateStandIns } from '../support/fixtures';

const BUY_LABEL = /^Get Plus/;

test('at the list cap', async ({ openApp }) => {
  const { owner } = await createFamily();
  await createRecord(owner, 'lists', { name: 'Groceries' });
  await createRecord(owner, 'lists', { name: 'DIY' });
  const page = await openApp(owner);
  await openTab(page, 'Lists');
  await pressButton(page, 'New list');
  await captureScreen(page, 'subscription-cap');
  await pressButton(page, 'Restore purchase');
  await captureScreen(page, 'subscription-nothing-to-restore');
  for (const purchaseOutcome of ['cancelled', 'failure'] as const) {
    await updateStandIns(page, { purchaseOutcome });
    await pressButton(page, BUY_LABEL);
    await captureScreen(page, `subscription-${purchaseOutcome}`);
  }
  await page.context().setOffline(true);
  await captureScreen(page, 'subscription-offline');
});

test('at the member cap', async ({ openApp }) => {
  const { family, owner } = await createFamily();
  await joinFamily(family);
  await addChild(owner, 'Leo', MEMBER_COLOURS[2].value);
  const page = await openApp(owner);
  await openTab(page, 'Family');
  await pressButton(page, 'Invite');
  await captureScreen(page, 'subscription-member-cap');
});

test('at the birthday cap', async ({ openApp }) => {
  const { owner } = await createFamily();
  for (let day = 1; day <= 30; day++) {
    await createRecord(owner, 'birthdays', { name: `Cousin ${day}`, month: 3, day });
  }
  const page = await openApp(owner);
  await openTab(page, 'Birthdays');
  await pressButton(page, 'New birthday');
  await pressButton(page, 'Add manually');
  await page.getByRole('button', { name: BUY_LABEL }).waitFor();
  await captureScreen(page, 'subscription-birthday-cap');
});

test('an interrupted purchase', async ({ openApp }) => {
  const page = await openApp((await createFamily()).owner);
  await openFamilyRow(page, 'Subscription');
  await page.route('**/billing/purchases', (route) => route.abort());
  const storeRoutes: Route[] = [];
  await page.route('**/dev/store/receipts', (route) => storeRoutes.push(route));
  await pressButton(page, BUY_LABEL);
  await captureScreen(page, 'subscription-purchasing');
  await storeRoutes[0]!.continue();
  await page.getByText('Try again now').waitFor();
  await page.unroute('**/billing/purchases');
  await captureScreen(page, 'subscription-unverified');
  await pressButton(page, 'Try again now');
  await page.getByText('Purchase restored.').waitFor();
  await captureScreen(page, 'subscription-active');
});

for (const [status, elapsedDayCount] of [
  ['grace', 1],
  ['expired', 20],
] as const) {
  test(`status ${status}`, async ({ openApp }) => {
    const { owner } = await createFamily();
    await grantPremium(owner, subDays(new Date(), elapsedDayCount).toISOString());
    const page = await openApp(owner);
    await openFamilyRow(page, 'Subscription');
    await captureScreen(page, `subscription-${status}`);
  });
}

for (const [priceState, expectedText] of [
  ['loading', 'Loading price'],
  ['failed', 'Couldn’t load the price'],
] as const) {
  test(`price ${priceState}`, async ({ openApp }) => {
    const page = await openApp((await createFamily()).owner, { standIns: { priceState } });
    await openFamilyRow(page, 'Subscription');
    await page.getByText(expectedText).waitFor();
    await captureScreen(page, `subscription-price-${priceState}`);
  });
}

test('no store', async ({ openApp }) => {
  const page = await openApp((await createFamily()).owner, {
    standIns: { purchaseOutcome: 'unavailable' },
  });
  await openFamilyRow(page, 'Subscription');
  await captureScreen(page, 'subscription-unavailable');
});

test('a member who is not the owner', async ({ openApp }) => {
  const page = await openApp(await joinFamily((await createFamily()).family));
  await openFamilyRow(page, 'Subscription');
  await captureScreen(page, 'subscription-member');
});
