import { createAccount, createEmail, createFamily } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { getVisibleText, pressButton } from '../support/controls';
import { test } from '../support/fixtures';

test('sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByLabel('E-mail').fill('maya@example.com');
  await captureScreen(page, 'entry-sign-in');

  await page.route('**/auth/code', (route) => route.abort(), { times: 1 });
  await pressButton(page, 'Send code');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'entry-sign-in-failed');

  await page.getByLabel('E-mail').fill(createEmail());
  await pressButton(page, 'Send code');
  await page.getByLabel('6-digit code').fill('004');
  await captureScreen(page, 'entry-code');

  await page.getByLabel('6-digit code').fill('004217');
  await getVisibleText(page, 'Code invalid or expired').waitFor();
  await captureScreen(page, 'entry-code-invalid');
});

test('family setup', async ({ openApp }) => {
  const page = await openApp(await createAccount());
  await pressButton(page, 'Create family');
  await getVisibleText(page, 'Enter your name.').waitFor();
  await captureScreen(page, 'entry-setup-errors');

  await page.getByLabel('Family name').fill('Home');
  await page.getByLabel('Your name').fill('Maya');
  await captureScreen(page, 'entry-setup-create');

  await page.getByRole('radio', { name: 'Join with code' }).click();
  await page.getByLabel('Invite code').fill('k7m-4qx');
  await pressButton(page, 'Join family');
  await getVisibleText(page, 'Code invalid or expired').waitFor();
  await captureScreen(page, 'entry-setup-join');

  await pressButton(page, 'Account');
  await captureScreen(page, 'entry-account-sheet');

  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'entry-delete-account-dialog');
});

test('first load', async ({ openApp }) => {
  const { owner } = await createFamily();
  const page = await openApp(owner, {
    preparePage: (newPage) => newPage.route('**/sync*', () => {}),
  });
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'entry-first-load');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'entry-first-load-failed');
});
