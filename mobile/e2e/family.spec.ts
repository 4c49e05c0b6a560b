import {
  addChild,
  callApi,
  createEmail,
  createFamily,
  createRecord,
  joinFamily,
} from './support/accounts';
import { answerDialog, getVisibleText, openTab, pressButton, pressRow } from './support/controls';
import { openFamilyRow } from './support/familyPages';
import { expect, readDeviceStorage, test } from './support/fixtures';
import { submitMailedCode } from './support/signIn';

test('an invite link survives sign-in and joins the family', async ({ openApp }) => {
  const { family } = await createFamily();
  const email = createEmail();
  const page = await openApp(null, { path: `/join/${family.inviteCode}` });

  await page.getByLabel('E-mail').fill(email);
  await submitMailedCode(page, email);
  await page.getByLabel('Your name').fill('Tom');
  await pressButton(page, 'Join family');

  await openTab(page, 'Family');
  await expect(page.getByTestId('member-row')).toContainText(['Tom (you)', 'Maya']);
});

test('a removed member’s device clears the family’s data and says why', async ({ openApp }) => {
  const { family, owner } = await createFamily();
  await createRecord(owner, 'lists', { name: 'Camping gear' });
  const memberPage = await openApp(await joinFamily(family));

  await expect.poll(() => readDeviceStorage(memberPage)).toContain('Camping gear');
  const ownerPage = await openApp(owner);

  await openFamilyRow(ownerPage, 'Tom');
  await pressRow(ownerPage, 'Remove from family');
  await answerDialog(ownerPage, 'Remove');

  await expect(ownerPage.getByTestId('member-row')).toHaveCount(1);
  await expect(memberPage.getByText('You’re no longer a member of Home')).toBeVisible();
  expect(await readDeviceStorage(memberPage)).not.toContain('Camping gear');
});

test('a removed member’s open tasks are shown to the owner as unassigned', async ({ openApp }) => {
  const { family, owner } = await createFamily();
  const member = await joinFamily(family);
  await createRecord(member, 'tasks', { title: 'Fix the bike light', assigneeId: member.id });
  const page = await openApp(owner);
  await openFamilyRow(page, 'Tom');

  await pressRow(page, 'Remove from family');
  await answerDialog(page, 'Remove');
  await pressButton(page, 'View tasks');

  await expect(page.getByRole('heading', { name: 'Unassigned' })).toBeVisible();
  await expect(getVisibleText(page, 'Fix the bike light')).toBeVisible();
});

test('the owner transfers ownership', async ({ openApp }) => {
  const { family, owner } = await createFamily();
  await joinFamily(family);
  const page = await openApp(owner);
  await openFamilyRow(page, 'Manage family');

  await pressRow(page, 'Transfer ownership');
  await pressRow(page, 'Tom');
  await answerDialog(page, 'Transfer');

  await expect(getVisibleText(page, '2 members · owned by Tom')).toBeVisible();
  await expect(getVisibleText(page, 'Delete family')).toBeHidden();
});

test('a member leaves the family', async ({ openApp }) => {
  const { family, owner } = await createFamily();
  const page = await openApp(await joinFamily(family));
  await openFamilyRow(page, 'Manage family');

  await pressRow(page, 'Leave family');
  await answerDialog(page, 'Leave');

  await expect(getVisibleText(page, 'Set up your family')).toBeVisible();
  expect((await callApi(owner, 'GET', '/sync')).members).toHaveLength(1);
});

test('typing its name deletes the family for every member', async ({ openApp }) => {
  const { family, owner } = await createFamily('Smith & Söhne');
  const { token } = await joinFamily(family);
  const page = await openApp(owner);
  await openFamilyRow(page, 'Manage family');

  await pressRow(page, 'Delete family');
  await page.getByLabel('to confirm').fill('Smith & Söhne');
  await pressButton(page, 'Delete everything');

  await expect(getVisibleText(page, 'Set up your family')).toBeVisible();
  expect(await callApi({ token }, 'GET', '/me')).toMatchObject({ familyId: null });
});

test('the owner renames the family', async ({ openApp }) => {
  const page = await openApp((await createFamily()).owner);
  await openFamilyRow(page, 'Manage family');

  await pressRow(page, 'Rename family');
  await page.getByLabel('Family name').fill('The Okafors');
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'The Okafors' })).toBeVisible();
});

test('the owner replaces the invite code', async ({ openApp }) => {
  const { family, owner } = await createFamily();
  const page = await openApp(owner);
  await openTab(page, 'Family');

  await pressButton(page, 'Get a new code');
  await answerDialog(page, 'Replace code');

  await expect(page.getByRole('img', { name: 'Invite code' })).not.toHaveText(family.inviteCode);
});

test('a child with no e-mail becomes a member', async ({ openApp }) => {
  const page = await openApp((await createFamily()).owner);

  await openFamilyRow(page, 'Add a child');
  await page.getByLabel('Child’s name').fill('Ivy');
  await pressButton(page, 'Save');

  await expect(page.getByTestId('member-row').filter({ hasText: 'Ivy' })).toBeVisible();
});

test('a member renames a child', async ({ openApp }) => {
  const { family, owner } = await createFamily();
  await addChild(owner, 'Leo', '#4CBF73');
  const page = await openApp(await joinFamily(family));
  await openFamilyRow(page, 'Leo');

  await pressButton(page, 'Edit');
  await page.getByLabel('Child’s name').fill('Leonard');
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Leonard' })).toBeVisible();
});
