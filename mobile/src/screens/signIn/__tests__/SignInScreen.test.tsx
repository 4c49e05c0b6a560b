import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeSignInServer } from '../../../../dev/standIns/signInServer';
import { createTestEngine, failRequest } from '../../../../test/createTestEngine';
import { buildUser } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { advanceTime, enableManualTimers } from '../../../../test/timers';
import { SignInScreen } from '../SignInScreen';

beforeEach(() => enableManualTimers());

async function requestCode(fetch = createFakeSignInServer(buildUser({ familyId: null })).fetch) {
  const engine = await createTestEngine({ isSignedIn: false, fetch });
  await renderApp({ screens: { SignIn: SignInScreen }, engine });
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'noor@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await advanceTime(100);
  return engine;
}

function enterCode(text) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);
}

test('a pasted code with spaces signs in', async () => {
  const engine = await requestCode();

  enterCode(' 004 217 ');

  await waitFor(() => expect(engine.getSession().status).toBe('signedIn'));
});

test('a code without its leading zeros cannot be submitted', async () => {
  await requestCode();

  enterCode('4217');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('a wrong code shows "Code invalid or expired"', async () => {
  await requestCode();

  enterCode('999999');

  expect(await screen.findByText('Code invalid or expired')).toBeVisible();
});

test('an unreachable server shows a retry message and keeps the address', async () => {
  await requestCode(failRequest);

  expect(screen.getByText(/Check your connection and try again/)).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('noor@example.com');
});

test('a server that does not answer shows a retry message after the timeout', async () => {
  await requestCode(
    (_request, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );

  await advanceTime(30_000);

  expect(screen.getByText(/Check your connection and try again/)).toBeVisible();
});

test('resending is disabled during the countdown', async () => {
  await requestCode();

  await advanceTime(10_000);

  expect(screen.getByRole('button', { name: 'Resend code in 20 s' })).toBeDisabled();
});

test('resending after the countdown mails a second code', async () => {
  const server = createFakeSignInServer(buildUser());
  await requestCode(server.fetch);
  await advanceTime(30_000);

  fireEvent.press(screen.getByRole('button', { name: 'Resend code' }));

  await screen.findByText('We sent you a new code');
  expect(server.sentMails).toHaveLength(2);
});

test('"Use another e-mail" returns to the address', async () => {
  await requestCode();

  fireEvent.press(screen.getByRole('button', { name: 'Use another e-mail' }));

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('noor@example.com');
});
