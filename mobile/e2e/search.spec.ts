import { createFamily, createRecord, joinFamily, type Account } from './support/accounts';
import { pressButton } from './support/controls';
import { expect, test, type OpenApp } from './support/fixtures';

const LESSON = {
  start: '2027-01-04T15:00:00Z',
  end: '2027-01-04T16:00:00Z',
  timeZone: 'Europe/Berlin',
  visibility: 'shared',
} as const;

async function openSearch(openApp: OpenApp, account: Account, query: string) {
  const page = await openApp(account, { now: '2027-01-13T11:00:00Z', timezoneId: 'Europe/Berlin' });
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill(query);
  return page;
}

test('search finds every kind of record, ignoring case and accents', async ({ openApp }) => {
  const { owner } = await createFamily();
  await createRecord(owner, 'events', { ...LESSON, title: 'Zoë swims', repeat: 'weekly' });
  await createRecord(owner, 'tasks', { title: 'Call Zoé' });
  const list = await createRecord(owner, 'lists', { name: 'Zoë’s party' });
  await createRecord(owner, 'listItems', { listId: list.id, name: 'Card for zoe' });
  await createRecord(owner, 'birthdays', { name: 'Aunt Zoë', month: 3, day: 14, year: 1980 });

  const page = await openSearch(openApp, owner, 'ZOE');

  for (const name of [
    'Zoë swims, Mon 18 Jan, 16:00',
    'Call Zoé, No due date',
    'Zoë’s party, Shopping list',
    'Card for zoe, Zoë’s party · To buy',
    'Aunt Zoë, Sun 14 Mar · turning 47',
  ]) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
});

test('search does not find the personal event of another member', async ({ openApp }) => {
  const { family, owner } = await createFamily();
  await createRecord(owner, 'events', { ...LESSON, title: 'Piano lesson' });
  await createRecord(owner, 'events', { ...LESSON, title: 'Buy a piano', visibility: 'personal' });

  const page = await openSearch(openApp, await joinFamily(family), 'piano');

  await expect(page.getByRole('button', { name: /piano/i })).toHaveText([/Piano lesson/]);
});

test('an item result scrolls its list to the item', async ({ openApp }) => {
  const { owner } = await createFamily();
  const list = await createRecord(owner, 'lists', { name: 'Hardware' });
  for (let position = 0; position < 40; position++) {
    await createRecord(owner, 'listItems', { listId: list.id, name: `Part ${position}`, position });
  }
  const page = await openSearch(openApp, owner, 'part 35');

  await pressButton(page, /^Part 35/);

  await expect(page.getByRole('checkbox', { name: 'Part 35' })).toBeInViewport();
});
