import { createFamily, createRecord, joinFamily } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { answerDialog, openTab, pressButton, pressRow, scrollToRow } from '../support/controls';
import { openSettings, selectPhoto } from '../support/familyPages';
import { test } from '../support/fixtures';

test('the owner’s settings', async ({ openApp }) => {
  const { family, owner } = await createFamily();
  await joinFamily(family);
  const page = await openApp(owner);
  await openSettings(page);
  await captureScreen(page, 'settings-top');

  await pressRow(page, 'Name and colour');
  await captureScreen(page, 'settings-profile');
  await pressButton(page, 'Close');
  await pressRow(page, 'Start as');
  await captureScreen(page, 'settings-sheet-visibility');
  await page.getByRole('radio', { name: 'Personal' }).click();
  await pressRow(page, 'Reminder');
  await captureScreen(page, 'settings-sheet-reminder');
  await page.getByRole('radio', { name: '30 min before' }).click();

  await scrollToRow(page, 'Delete my account');
  await captureScreen(page, 'settings-bottom');
  await pressRow(page, 'Delete my account');
  await captureScreen(page, 'settings-dialog-owner');
  await answerDialog(page, 'Cancel');
  await pressRow(page, 'Sign out');
  await captureScreen(page, 'settings-dialog-sign-out');
  await answerDialog(page, 'Cancel');

  await selectPhoto(page, 'assets/icon.png');
  await pressButton(page, 'Change photo');
  await captureScreen(page, 'settings-sheet-photo');
});

test('a member’s settings, offline with a pending edit', async ({ openApp }) => {
  const member = await joinFamily((await createFamily()).family);
  await createRecord(member, 'tasks', { title: 'Water the plants', assigneeId: member.id });
  const page = await openApp(member);
  await openTab(page, 'Tasks');
  const taskCheckbox = page.getByRole('checkbox', { name: 'Water the plants' });
  await taskCheckbox.waitFor();
  await page.context().setOffline(true);
  await taskCheckbox.click();

  await openSettings(page);
  await pressRow(page, 'Sign out');
  await captureScreen(page, 'settings-dialog-pending');
  await answerDialog(page, 'Stay signed in');
  await pressRow(page, 'Delete my account');
  await captureScreen(page, 'settings-dialog-delete');
  await answerDialog(page, 'Cancel');
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await captureScreen(page, 'settings-offline');
});

test('notifications denied', async ({ openApp }) => {
  const { owner } = await createFamily();
  const page = await openApp(owner, { standIns: { notificationPermission: 'denied' } });
  await openSettings(page);
  await page.getByText('Allow notifications').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-notifications-denied');
});
