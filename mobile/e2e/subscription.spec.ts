import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { addChild, callApi, createFamily, createRecord } from './support/accounts';
import { getVisibleText, openTab, pressButton } from './support/controls';
import { openFamilyRow } from './support/familyPages';
import { expect, test } from './support/fixtures';

async function createFullFamily() {
  const { family, owner } = await createFamily();
  await addChild(owner, 'Leo', '#4CBF73');
  await addChild(owner, 'Ivy', '#F0719B');
  return { family, owner };
}

/** Presses Invite in a full family, buys Plus and returns the share sheet's message. */
async function purchaseAndInvite(page: Page) {
  await openTab(page, 'Family');
  await pressButton(page, 'Invite');
  const message = page.waitForEvent('dialog').then(async (shareSheet) => {
    await shareSheet.dismiss();
    return shareSheet.defaultValue();
  });
  await pressButton(page, /^Get Plus/);
  return message;
}

test('acceptance check 10: a third list opens Subscription and is created after a purchase', async ({
  openApp,
}) => {
  const { owner } = await createFamily();
  await createRecord(owner, 'lists', { name: 'Groceries' });
  await createRecord(owner, 'lists', { name: 'DIY' });
  const page = await openApp(owner);
  await openTab(page, 'Lists');

  await pressButton(page, 'New list');
  await expect(page.getByText('You’ve used your 2 free lists.')).toBeVisible();
  await pressButton(page, /^Get Plus/);
  await page.getByLabel('List name').fill('Party');
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Party' })).toBeVisible();
  await expect
    .poll(async () => (await callApi(owner, 'GET', '/sync')).lists)
    .toContainEqual(expect.objectContaining({ name: 'Party' }));
});

test('Invite in a full family opens the share sheet after a purchase', async ({ openApp }) => {
  const { family, owner } = await createFullFamily();
  const page = await openApp(owner);

  const message = await purchaseAndInvite(page);

  expect(message).toContain(family.inviteUrl);
});

test('Invite replaces a code that expired while the family was full', async ({ openApp }) => {
  const { family, owner } = await createFullFamily();
  const page = await openApp(owner, { now: addDays(new Date(), 8) });

  const message = await purchaseAndInvite(page);

  expect(message).not.toContain(family.inviteCode);
});

test('a purchase whose verification is interrupted is verified at the next launch', async ({
  openApp,
}) => {
  const page = await openApp((await createFamily()).owner);
  await openFamilyRow(page, 'Subscription');
  await page.route('**/billing/purchases', (route) => route.abort());
  await pressButton(page, /^Get Plus/);
  await page.getByText('we couldn’t confirm it yet').waitFor();
  await page.unroute('**/billing/purchases');

  await page.reload();

  await openFamilyRow(page, 'Subscription');
  await expect(getVisibleText(page, 'Plus is active')).toBeVisible();
});
