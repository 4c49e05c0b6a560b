import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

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
