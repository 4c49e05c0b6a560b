import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from './useConfirm';

/**
 * Asks before close, swipe-back or Android back removes an editor while `isDirty` is true.
 * Returns a function that leaves without asking, by `navigate` or else by going back.
 */
export function useDiscardGuard(isDirty: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isFinishedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isFinishedRef.current ||
      (await requestConfirmation({
        title: 'Discard changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return (navigate = navigation.goBack) => {
    isFinishedRef.current = true;
    // The user can close an editor while its save waits for the server.
    if (navigation.isFocused()) navigate();
  };
}
