import type { Birthday } from '../../api/types';
import { useConfirm } from '../../hooks/useConfirm';
import { useSaveEdits } from '../../hooks/useSaveEdits';

/** Returns a function that asks for confirmation, calls `onConfirm` and deletes the birthday. */
export function useDeleteBirthday(): (birthday: Birthday, onConfirm?: () => void) => Promise<void> {
  const requestConfirmation = useConfirm();
  const saveEdits = useSaveEdits();

  return async ({ id, name, shared }, onConfirm) => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this birthday?',
      message: `${name}’s birthday and any gift ideas will be deleted${shared ? ' for the whole family' : ''}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onConfirm?.();
    await saveEdits([{ action: 'delete', recordType: 'birthdays', id }]);
  };
}
