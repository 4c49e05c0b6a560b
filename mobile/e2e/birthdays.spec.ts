import type { Page } from '@playwright/test';

import { callApi, createFamily, createRecord, joinFamily } from './support/accounts';
import { getVisibleText, openTab, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

const now = '2027-01-01T10:00:00+01:00';

async function chooseAddAction(page: Page, action: string) {
  await openTab(page, 'Birthdays');
  await pressButton(page, 'New birthday');
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}

function getBirthdayButtons(page: Page) {
  return page.getByRole('button', { name: /, in \d+ (days|months)/ });
}

test('acceptance check 8: imported contacts are sorted by next occurrence', async ({ openApp }) => {
  const { owner } = await createFamily();
  const page = await openApp(owner, { now, standIns: { contactsSample: 'two' } });
  await chooseAddAction(page, 'Import from Contacts');

  await pressButton(page, 'Continue');
  await expect(page.getByRole('checkbox', { checked: true })).toContainText([
    'Amara Okafor',
    'Zoë Lindqvist',
  ]);
  await pressButton(page, 'Import 2 birthdays');

  await expect(getBirthdayButtons(page)).toContainText(['Zoë Lindqvist', 'Amara Okafor']);
});

test('acceptance check 9: 29 February 2012 shows as 28 Feb, turning 15', async ({ openApp }) => {
  const { owner } = await createFamily();
  await createRecord(owner, 'birthdays', { name: 'Leo', month: 2, day: 29, year: 2012 });
  const page = await openApp(owner, { now });

  await openTab(page, 'Birthdays');

  await expect(getBirthdayButtons(page)).toContainText(/28 Feb.*Leo.*turning 15/);
});

test('a calendar import stores each person once, with no birth year', async ({ openApp }) => {
  const { owner } = await createFamily();
  const page = await openApp(owner, { now, standIns: { calendarPermission: 'granted' } });
  await chooseAddAction(page, 'Import from Calendar');

  await pressButton(page, 'Import 5 birthdays');

  await expect
    .poll(async () => (await callApi(owner, 'GET', '/sync')).birthdays)
    .toEqual(
      expect.arrayContaining(
        [
          { name: 'Callum Reid', month: 2, day: 29 },
          { name: 'Grandpa Joe', month: 10, day: 3 },
          { name: 'Marcus', month: 8, day: 27 },
          { name: 'Nadia Petrova', month: 7, day: 14 },
          { name: 'Sofia', month: 4, day: 19 },
        ].map((fields) => expect.objectContaining({ ...fields, year: null, source: 'calendar' })),
      ),
    );
});

test('an import past the free limit continues after a purchase', async ({ openApp }) => {
  const { owner } = await createFamily();
  for (let day = 1; day <= 29; day++) {
    await createRecord(owner, 'birthdays', { name: `Cousin ${day}`, month: 12, day });
  }
  const page = await openApp(owner, {
    now,
    standIns: { contactsPermission: 'granted', contactsSample: 'two' },
  });
  await chooseAddAction(page, 'Import from Contacts');
  await pressButton(page, 'Import 2 birthdays');

  await pressButton(page, /^Get Plus/);

  await expect.poll(async () => (await callApi(owner, 'GET', '/sync')).birthdays).toHaveLength(31);
});

test('unsharing a birthday removes it from the other member’s device', async ({ openApp }) => {
  const { family, owner } = await createFamily();
  const member = await joinFamily(family);
  await createRecord(owner, 'birthdays', { name: 'Hannah', month: 3, day: 30 });
  const memberPage = await openApp(member, { now });
  await openTab(memberPage, 'Birthdays');
  await getBirthdayButtons(memberPage).waitFor();
  const ownerPage = await openApp(owner, { now });
  await openTab(ownerPage, 'Birthdays');
  await getBirthdayButtons(ownerPage).click();

  await ownerPage.getByRole('switch', { name: 'Shared with family' }).click();

  await expect(getVisibleText(memberPage, 'No birthdays yet')).toBeVisible();
});

test('linking a birthday hides its gift ideas from the linked member', async ({ openApp }) => {
  const { family, owner } = await createFamily();
  const member = await joinFamily(family, 'Tom');
  const birthday = await createRecord(owner, 'birthdays', { name: 'Tom', month: 3, day: 12 });
  await createRecord(owner, 'giftIdeas', { birthdayId: birthday.id, text: 'Coffee grinder' });
  const ownerPage = await openApp(owner, { now });
  const memberPage = await openApp(member, { now });
  for (const page of [ownerPage, memberPage]) {
    await openTab(page, 'Birthdays');
    await getBirthdayButtons(page).click();
    await getVisibleText(page, 'Coffee grinder').waitFor();
  }

  await pressButton(ownerPage, 'Link');

  await expect(memberPage.getByText('Coffee grinder')).toHaveCount(0);
  expect((await callApi(member, 'GET', '/sync')).giftIdeas).toEqual([]);
  await expect(getVisibleText(ownerPage, 'Coffee grinder')).toBeVisible();
});
