import type { ShoppingList } from '../api/types';
import { buildDeleteDialog, useConfirm } from './useConfirm';
import { useSaveEdits } from './useSaveEdits';

/** The returned function asks for confirmation, calls `onConfirm` and then deletes the list. */
export function useDeleteList(): (list: ShoppingList, onConfirm?: () => void) => Promise<void> {
  const requestConfirmation = useConfirm();
  const saveEdits = useSaveEdits();

  return async (list, onConfirm) => {
    const message = `“${list.name}” and its items will be deleted for everyone.`;
    const isConfirmed = await requestConfirmation(buildDeleteDialog('list', message));
    if (!isConfirmed) return;
    onConfirm?.();
    await saveEdits([{ action: 'delete', recordType: 'lists', id: list.id }]);
  };
}
