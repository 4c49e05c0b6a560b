import type { Page } from '@playwright/test';

import { PAGE_LATENCY_STORAGE_KEY } from '../../dev/standIns/contacts';
import { createFamily, createRecord, joinFamily } from '../support/accounts';
import { LAUNCH_TIME } from '../support/calendar';
import { captureScreen } from '../support/captureScreen';
import { getVisibleText, openTab, pressButton } from '../support/controls';
import { test, updateStandIns } from '../support/fixtures';
import { createCrowdedFamily } from '../support/sampleFamilies';

const LONGEST_NAME =
  'Great-aunt Wilhelmina Konstantinopoulou-Featherstonehaugh from Newcastle-on-Tyne';

async function createBirthdayFamily() {
  const { family, owner } = await createFamily();
  const member = await joinFamily(family);
  const rosa = await createRecord(owner, 'birthdays', {
    name: 'Grandma Rosa',
    month: 1,
    day: 16,
    year: 1957,
  });
  for (const fields of [
    { name: 'Priya', month: 1, day: 27 },
    { name: 'Uncle Ben', month: 2, day: 9, year: 1983 },
    { name: 'Callum Reid', month: 2, day: 29, year: 2016 },
    { name: 'Tom', month: 3, day: 12, year: 1984 },
    { name: 'Hannah', month: 3, day: 30, shared: false },
  ]) {
    await createRecord(owner, 'birthdays', fields);
  }
  await createRecord(member, 'birthdays', {
    name: 'Maya',
    month: 2,
    day: 2,
    year: 1986,
    linkedUserId: owner.id,
  });
  for (const [text, priceEstimate, status] of [
    ['Photo book', 35, 'bought'],
    ['Theatre tickets', 60, 'idea'],
    ['Rose for the garden', 20, 'idea'],
    ['Silk scarf', 40, 'given'],
  ] as const) {
    await createRecord(owner, 'giftIdeas', { birthdayId: rosa.id, text, priceEstimate, status });
  }
  return owner;
}

async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await getVisibleText(page, text).first().waitFor();
  await captureScreen(page, `birthdays-${name}`);
}

test('list and editor', async ({ openApp }) => {
  const page = await openApp(await createBirthdayFamily(), { now: LAUNCH_TIME });
  await openTab(page, 'Birthdays');
  await captureWithText(page, 'turning 70', 'list');
  await pressButton(page, 'New birthday');
  await captureWithText(page, 'Add manually', 'add-sheet');
  await pressButton(page, 'Add manually');
  await captureWithText(page, 'New birthday', 'editor-new');
  await page.getByRole('radio', { name: 'February' }).click();
  await page.getByRole('textbox', { name: 'Day' }).fill('29');
  await page.getByRole('textbox', { name: 'Year of birth' }).fill('2015');
  await pressButton(page, 'Save');
  await captureWithText(page, 'Enter a name.', 'editor-errors');
  await page.getByRole('textbox', { name: 'Name' }).fill('Ivy');
  await page.getByRole('radio', { name: 'January' }).click();
  await page.getByRole('textbox', { name: 'Day' }).fill('13');
  await captureWithText(page, /turning 12 today/, 'editor-filled');
  await page.context().setOffline(true);
  await pressButton(page, 'Save');
  await captureWithText(page, 'pending', 'list-today-offline');
});

test('detail and gift ideas', async ({ openApp }) => {
  const page = await openApp(await createBirthdayFamily(), { now: LAUNCH_TIME });
  await openTab(page, 'Birthdays');
  await pressButton(page, /^Grandma Rosa, 16 Jan/);
  await captureWithText(page, 'Photo book', 'detail');
  await pressButton(page, /^Remind/);
  await captureWithText(page, 'On the day', 'reminder-sheet');
  await page.getByRole('radio', { name: '3 days before' }).click();
  await pressButton(page, /^Status of Theatre tickets/);
  await captureWithText(page, 'Mark as bought', 'gift-status-sheet');
  await pressButton(page, 'Mark as bought');
  await pressButton(page, /^Theatre tickets/);
  await captureWithText(page, 'Edit gift idea', 'gift-editor');
  await pressButton(page, 'Delete gift idea');
  await captureWithText(page, 'Undo', 'gift-undo');
});

test('delete dialog', async ({ openApp }) => {
  const page = await openApp(await createBirthdayFamily(), { now: LAUNCH_TIME });
  await openTab(page, 'Birthdays');
  await pressButton(page, /^Grandma Rosa, 16 Jan/);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Delete birthday');
  await captureWithText(page, 'Delete this birthday?', 'delete-dialog');
});

test('member link', async ({ openApp }) => {
  const page = await openApp(await createBirthdayFamily(), { now: LAUNCH_TIME });
  await openTab(page, 'Birthdays');
  await pressButton(page, /^Maya, 2 Feb/);
  await captureWithText(page, 'No peeking', 'detail-own');
  await pressButton(page, 'Back');
  await pressButton(page, /^Tom, 12 Mar/);
  await captureWithText(page, 'Link', 'detail-link-suggestion');
  await pressButton(page, 'Link');
  await pressButton(page, 'Add gift idea');
  await captureWithText(page, 'New gift idea', 'gift-editor-new');
  await pressButton(page, 'Close');
  await pressButton(page, /^Family member/);
  await captureWithText(page, 'Not linked', 'link-sheet');
  await page.getByRole('radio', { name: /^You/ }).click();
  await captureWithText(page, 'Link to me', 'link-dialog');
});

test('crowded', async ({ openApp }) => {
  const { owner, member } = await createCrowdedFamily();
  const fields = { name: LONGEST_NAME, month: 1, year: 1924, linkedUserId: member.id };
  const { id } = await createRecord(owner, 'birthdays', { ...fields, day: 14 });
  const text =
    'A weekend for two at the lighthouse hotel, with dinner and a boat trip to see the seals';
  await createRecord(owner, 'giftIdeas', { birthdayId: id, text, priceEstimate: 1299.95 });
  for (const [index, name] of [
    LONGEST_NAME,
    'Александра Соколова',
    '佐藤 美咲',
    'محمد منصور',
    'अनन्या',
  ].entries()) {
    const birthday = await createRecord(owner, 'birthdays', {
      name,
      month: 1,
      day: 17 + index,
      year: 1990,
      shared: index % 2 === 1,
    });
    await createRecord(owner, 'giftIdeas', { birthdayId: birthday.id, text });
  }
  const page = await openApp(owner, { now: LAUNCH_TIME });
  await openTab(page, 'Birthdays');
  await captureWithText(page, 'turning 103', 'list-crowded');
  await pressButton(page, /14 Jan, turning 103/);
  await captureWithText(page, text, 'detail-crowded');
});

test('import states', async ({ openApp }) => {
  const { owner } = await createFamily();
  const page = await openApp(owner, {
    now: LAUNCH_TIME,
    standIns: { permissionPromptAnswer: 'denied' },
  });
  await openTab(page, 'Birthdays');
  await captureWithText(page, 'No birthdays yet', 'empty');
  await pressButton(page, 'Import from Contacts');
  await captureWithText(page, 'Continue', 'import-explanation');
  await pressButton(page, 'Continue');
  await captureWithText(page, 'Contacts access is off', 'import-denied');
  await updateStandIns(page, { contactsPermission: 'granted', contactsSample: 'failure' });
  await captureWithText(page, 'Retry', 'import-failed');
  await updateStandIns(page, { contactsSample: 'empty' });
  await captureWithText(page, 'No birthdays found', 'import-empty');
  await updateStandIns(page, { contactsPermission: 'limited', contactsSample: 'two' });
  await captureWithText(page, 'Amara Okafor', 'import-limited');
});

test('import picker', async ({ openApp }) => {
  const page = await openApp(await createBirthdayFamily(), {
    now: LAUNCH_TIME,
    standIns: { contactsPermission: 'granted' },
  });
  await openTab(page, 'Birthdays');
  await pressButton(page, 'New birthday');
  await pressButton(page, 'Import from Contacts');
  await captureWithText(page, 'Already added', 'import-picker');
  await page.getByLabel('Search by name').fill('Quentin');
  await captureWithText(page, 'Clear search', 'import-no-match');
  await pressButton(page, 'Back');
  await pressButton(page, 'New birthday');
  await pressButton(page, 'Import from Calendar');
  await pressButton(page, 'Continue');
  await captureWithText(page, 'Grandpa Joe', 'import-calendar');
  await pressButton(page, 'Import 4 birthdays');
  await captureWithText(page, 'Imported 4 birthdays', 'import-done');
});

const LARGE_ADDRESS_BOOK = { contactsPermission: 'granted', contactsSample: 'large' } as const;

test('import progress', async ({ openApp }) => {
  const { owner } = await createFamily();
  const page = await openApp(owner, { now: LAUNCH_TIME, standIns: LARGE_ADDRESS_BOOK });
  await page.evaluate((key) => localStorage.setItem(key, '600000'), PAGE_LATENCY_STORAGE_KEY);
  await openTab(page, 'Birthdays');
  await pressButton(page, 'Import from Contacts');
  await captureWithText(page, /birthdays in .* contacts$/, 'import-progress');
});

test('import over the cap', async ({ openApp }) => {
  const { owner } = await createFamily();
  const page = await openApp(owner, { now: LAUNCH_TIME, standIns: LARGE_ADDRESS_BOOK });
  await openTab(page, 'Birthdays');
  await pressButton(page, 'Import from Contacts');
  await captureWithText(page, /^Import 1,?000 birthdays/, 'import-over-cap');
});

test('calendar access denied', async ({ openApp }) => {
  const { owner } = await createFamily();
  const page = await openApp(owner, { standIns: { calendarPermission: 'denied' } });
  await openTab(page, 'Birthdays');
  await pressButton(page, 'New birthday');
  await pressButton(page, 'Import from Calendar');
  await captureWithText(page, 'Calendar access is off', 'import-calendar-denied');
});
