import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Does not await the handler, which stays pending while a dialog or Subscription is open. */
export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export function enterText(label: string, text: string) {
  return fireEventAsync.changeText(screen.getByLabelText(label), text);
}

/** Reports a return to the foreground to every AppState listener. */
export function resumeApp() {
  return act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      listener('active');
    }
  });
}
