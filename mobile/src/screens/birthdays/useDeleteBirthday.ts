import type { Birthday } from '../../api/types';
import { buildDeleteDialog, useConfirm } from '../../hooks/useConfirm';
import { useSaveEdits } from '../../hooks/useSaveEdits';

/** Returns a function that asks for confirmation, calls `onConfirm` and deletes the birthday. */
export function useDeleteBirthday(): (birthday: Birthday, onConfirm?: () => void) => Promise<void> {
  const requestConfirmation = useConfirm();
  const saveEdits = useSaveEdits();

  return async ({ id, name, shared }, onConfirm) => {
    const message = `${name}’s birthday and any gift ideas will be deleted${shared ? ' for everyone' : ''}.`;
    const isConfirmed = await requestConfirmation(buildDeleteDialog('birthday', message));
    if (!isConfirmed) return;
    onConfirm?.();
    await saveEdits([{ action: 'delete', recordType: 'birthdays', id }]);
  };
}
