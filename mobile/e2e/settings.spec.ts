import { readFile } from 'node:fs/promises';

import { callApi, createFamily, createRecord, joinFamily } from './support/accounts';
import { API_URL } from './support/addresses';
import { answerDialog, openTab, pressButton, pressRow } from './support/controls';
import { openSettings, selectPhoto } from './support/familyPages';
import { expect, readDeviceStorage, test, updateStandIns } from './support/fixtures';

test('an uploaded photo shows in the member list, also after an offline launch', async ({
  openApp,
}) => {
  const page = await openApp((await createFamily()).owner);
  await openSettings(page);

  await selectPhoto(page, 'assets/icon.png');
  await page.getByRole('button', { name: 'Change photo' }).getByTestId('member-photo').waitFor();
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();

  await openTab(page, 'Family');
  await expect(page.getByTestId('member-row').locator('img')).toHaveJSProperty('naturalWidth', 256);
});

test('removing the photo also removes its copy on the device', async ({ openApp }) => {
  const page = await openApp((await createFamily()).owner);
  await openSettings(page);
  await selectPhoto(page, 'assets/icon.png');
  await page.getByRole('button', { name: 'Change photo' }).getByTestId('member-photo').click();

  await pressButton(page, 'Remove photo');

  await expect(page.getByRole('button', { name: 'Add photo' })).toBeVisible();
  expect(await readDeviceStorage(page)).not.toContain('data:image');
});

test('a file that is no image is refused with the cause', async ({ openApp }) => {
  const page = await openApp((await createFamily()).owner);
  await openSettings(page);

  await selectPhoto(page, 'package.json');

  await expect(page.getByText('That photo can’t be read')).toBeVisible();
});

test('a new name and colour are saved', async ({ openApp }) => {
  const { owner } = await createFamily();
  const page = await openApp(owner);
  await openSettings(page);

  await pressRow(page, 'Name and colour');
  await page.getByLabel('Your name').fill('Mum');
  await page.getByRole('radio', { name: 'Teal' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Mum' })).toBeVisible();
  expect(await callApi(owner, 'GET', '/me')).toMatchObject({ colour: '#2BBFCB' });
});

test('each preference reaches the server', async ({ openApp }) => {
  const { owner } = await createFamily();
  const page = await openApp(owner);
  await openSettings(page);

  await page.getByRole('switch', { name: 'Family changes' }).click();
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await pressRow(page, 'Start as');
  await page.getByRole('radio', { name: 'Personal' }).click();
  await pressRow(page, 'Reminder');
  await page.getByRole('radio', { name: '1 hour before' }).click();

  await expect
    .poll(() => callApi(owner, 'GET', '/me'))
    .toMatchObject({
      changeAlertsEnabled: false,
      pushEnabled: false,
      defaultVisibility: 'personal',
      defaultReminderOffset: 60,
    });
});

test('Export my data gives a JSON file with the user’s records', async ({ openApp }) => {
  const { owner } = await createFamily();
  await createRecord(owner, 'lists', { name: 'Bäckerei' });
  const page = await openApp(owner);
  await openSettings(page);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressRow(page, 'Export my data'),
  ]);

  const exportedData = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(exportedData.lists).toMatchObject([{ name: 'Bäckerei' }]);
});

test('a member deletes their account', async ({ openApp }) => {
  const { family, owner } = await createFamily();
  const page = await openApp(await joinFamily(family));
  await openSettings(page);

  await pressRow(page, 'Delete my account');
  await answerDialog(page, 'Delete account');

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect((await callApi(owner, 'GET', '/sync')).members).toHaveLength(1);
});

test('the warning about a denied permission ends when the phone allows notifications', async ({
  openApp,
}) => {
  const { owner } = await createFamily();
  const page = await openApp(owner, { standIns: { notificationPermission: 'denied' } });
  await openSettings(page);
  await page.getByText('Allow notifications').waitFor();

  await updateStandIns(page, { notificationPermission: 'granted' });

  await expect(page.getByText('Allow notifications')).toBeHidden();
});
