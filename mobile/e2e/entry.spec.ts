import { createAccount, createEmail, createFamily, joinFamily } from './support/accounts';
import { getVisibleText, openTab, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { submitMailedCode } from './support/signIn';

test('a new user signs in with the mailed code and reaches Family Setup', async ({ openApp }) => {
  const email = createEmail();
  const page = await openApp(null);
  await page.getByLabel('E-mail').fill(` ${email.toUpperCase()} `);
  await submitMailedCode(page, email);

  await expect(getVisibleText(page, 'Set up your family')).toBeVisible();
});

test('acceptance check 1: a new family has an empty calendar and one member', async ({
  openApp,
}) => {
  const page = await openApp(await createAccount());
  await page.getByLabel('Family name').fill('Home');
  await page.getByLabel('Your name').fill('Maya');

  await pressButton(page, 'Create family');

  await expect(getVisibleText(page, 'No plans yet – add the first event.')).toBeVisible();
  await openTab(page, 'Family');
  await expect(getVisibleText(page, 'Maya (you)')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Members' }).locator('..')).toHaveText(
    /^Members1\b/,
  );
});

test('a code typed in lower case with a hyphen joins the family', async ({ openApp }) => {
  const { family } = await createFamily();
  const page = await openApp(await createAccount());
  await page.getByRole('radio', { name: 'Join with code' }).click();
  await page.getByLabel('Invite code').fill(family.inviteCode.toLowerCase().replace(/^.../, '$&-'));
  await page.getByLabel('Your name').fill('Tom');

  await pressButton(page, 'Join family');

  await openTab(page, 'Family');
  await expect(getVisibleText(page, 'Tom (you)')).toBeVisible();
  await expect(getVisibleText(page, 'Maya')).toBeVisible();
});

test('someone who joins a full family is told to ask its owner', async ({ openApp }) => {
  const { family } = await createFamily();
  await joinFamily(family, 'Tom');
  await joinFamily(family, 'Noor');
  const page = await openApp(await createAccount(), { path: `/join/${family.inviteCode}` });
  await page.getByLabel('Your name').fill('Ben');

  await pressButton(page, 'Join family');

  await expect(page.getByRole('alert')).toContainText('This family is full. Ask its owner');
});

test('a refused invite code can be corrected in its field', async ({ openApp }) => {
  const { family } = await createFamily();
  const page = await openApp(await createAccount(), { path: '/join/K7M4QX' });
  await page.getByLabel('Your name').fill('Tom');
  await pressButton(page, 'Join family');
  await expect(page.getByRole('alert')).toContainText('Code invalid or expired');
  await expect(page.getByLabel('Invite code')).toBeFocused();

  await page.getByLabel('Invite code').fill(family.inviteCode);
  await pressButton(page, 'Join family');

  await openTab(page, 'Family');
  await expect(getVisibleText(page, 'Tom (you)')).toBeVisible();
});
