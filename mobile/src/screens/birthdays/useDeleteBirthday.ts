import type { Birthday } from '../../api/types';
import { useConfirm } from '../../hooks/useConfirm';
import { useSaveEdits } from '../../hooks/useSaveEdits';

/** Returns a function that asks for confirmation and resolves to whether it deleted the birthday. */
export function useDeleteBirthday(): (birthday: Birthday) => Promise<boolean> {
  const requestConfirmation = useConfirm();
  const saveEdits = useSaveEdits();

  return async ({ id, name, shared }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this birthday?',
      message: `${name}’s birthday and any gift ideas will be deleted${shared ? ' for the whole family' : ''}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    return isConfirmed && saveEdits([{ action: 'delete', recordType: 'birthdays', id }]);
  };
}
