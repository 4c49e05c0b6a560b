import { createFamily, createRecord, joinFamily, updateRecord } from './support/accounts';
import { createTimedEvent, LAUNCH_TIME } from './support/calendar';
import { getVisibleText, openTab, pressButton } from './support/controls';
import { openFamilyRow } from './support/familyPages';
import { expect, test, updateStandIns, type OpenApp } from './support/fixtures';
import { getNotifications, waitUntilRemindersAreScheduled } from './support/notifications';

const WARNING = 'Notifications are off, so reminders won’t alert you.';
const EMPTY_CALENDAR = 'No plans yet – add the first event.';

/** Opens Tom's device in Maya's family, and waits for its first sync. */
async function openMemberDevice(openApp: OpenApp) {
  const { family, owner } = await createFamily();
  const member = await joinFamily(family);
  const memberPage = await openApp(member, { now: LAUNCH_TIME });
  await getVisibleText(memberPage, EMPTY_CALENDAR).waitFor();
  return { owner, member, memberPage };
}

test('acceptance check 11: a birthday reminder mentions the name and the gift idea', async ({
  openApp,
}) => {
  const { owner } = await createFamily();
  const birthday = await createRecord(owner, 'birthdays', {
    name: 'Rosa',
    month: 1,
    day: 20,
    remindDaysBefore: 3,
  });
  await createRecord(owner, 'giftIdeas', { birthdayId: birthday.id, text: 'Theatre tickets' });
  const page = await openApp(owner, { now: LAUNCH_TIME });
  await waitUntilRemindersAreScheduled(page);

  await page.clock.setSystemTime('2027-01-17T09:00+01:00');

  await expect(getNotifications(page)).toHaveText([/Rosa’s birthday is in 3 days.*1 gift idea/]);
});

test('acceptance check 12: with permission denied, a task reminder is saved and the banner warns', async ({
  openApp,
}) => {
  const { owner } = await createFamily();
  const page = await openApp(owner, {
    now: LAUNCH_TIME,
    standIns: { notificationPermission: 'denied' },
  });
  await openTab(page, 'Tasks');
  await pressButton(page, 'New task');
  await page.getByRole('textbox', { name: 'Title' }).fill('Call the vet');
  await pressButton(page, 'Add reminder');

  await pressButton(page, 'Save');

  await expect(page.getByRole('checkbox', { name: 'Call the vet' })).toBeVisible();
  await expect(getVisibleText(page, WARNING).last()).toBeInViewport();
});

test('the banner disappears once the user has allowed notifications', async ({ openApp }) => {
  const { owner } = await createFamily();
  await createRecord(owner, 'birthdays', { name: 'Rosa', month: 1, day: 20 });
  const page = await openApp(owner, { standIns: { notificationPermission: 'denied' } });
  await getVisibleText(page, WARNING).waitFor();

  await updateStandIns(page, { notificationPermission: 'granted' });

  await expect(page.getByText(WARNING)).toHaveCount(0);
});

test('an event reminder fires offline, and a tap opens the event', async ({ openApp }) => {
  const { owner } = await createFamily();
  await createTimedEvent(owner, 'Dentist', '2027-01-13T14:30', { reminderOffsets: [10] });
  const page = await openApp(owner, { now: LAUNCH_TIME });
  await waitUntilRemindersAreScheduled(page);
  await page.context().setOffline(true);
  await page.clock.setSystemTime('2027-01-13T14:20+01:00');

  await getNotifications(page).getByText('Today at 14:30').click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Dentist');
});

test('"Done" on a reminder from another member completes the task', async ({ openApp }) => {
  const { owner, member, memberPage } = await openMemberDevice(openApp);
  await createRecord(owner, 'tasks', { title: 'Bins', assigneeId: member.id });
  const ownerPage = await openApp(owner, { now: LAUNCH_TIME });
  await openTab(ownerPage, 'Tasks');
  await pressButton(ownerPage, /^Bins/);
  await pressButton(ownerPage, /^Remind Tom/);

  await getNotifications(memberPage)
    .filter({ hasText: 'Maya sent you a reminder' })
    .getByRole('button', { name: 'Done' })
    .click();

  await expect(getNotifications(ownerPage)).toHaveText([/Tom completed “Bins”/]);
});

test('a shared event notifies another member, and a personal one does not', async ({ openApp }) => {
  const { owner, memberPage } = await openMemberDevice(openApp);

  await createTimedEvent(owner, 'Therapy', '2027-01-18T08:00', { visibility: 'personal' });
  await createTimedEvent(owner, 'Dentist', '2027-01-18T09:00');

  await expect(getNotifications(memberPage).getByText(/^Maya/)).toHaveText([
    'Maya added Dentist, Mon 18 Jan at 9:00',
  ]);
});

test('12 purchases become one notification', async ({ openApp }) => {
  const { family, owner } = await createFamily();
  const list = await createRecord(owner, 'lists', { name: 'Groceries' });
  const items = await Promise.all(
    Array.from({ length: 12 }, (_, position) =>
      createRecord(owner, 'listItems', { listId: list.id, name: `Item ${position}`, position }),
    ),
  );
  const memberPage = await openApp(await joinFamily(family));
  await getVisibleText(memberPage, EMPTY_CALENDAR).waitFor();

  for (const { id } of items) {
    await updateRecord(owner, 'listItems', id, { bought: true });
  }

  await expect(getNotifications(memberPage)).toHaveText([/Maya bought 12 items/]);
});

test('a row of Recent activity opens its record', async ({ openApp }) => {
  const { family, owner } = await createFamily();
  await createRecord(await joinFamily(family), 'tasks', { title: 'Bins' });
  const page = await openApp(owner);
  await openFamilyRow(page, 'Recent activity');

  await pressButton(page, /Tom added “Bins”/);

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Bins');
});
