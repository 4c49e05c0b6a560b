import type { ShoppingList } from '../api/types';
import { useConfirm } from './useConfirm';
import { useSaveEdits } from './useSaveEdits';

/** The returned function asks for confirmation, calls `onConfirm` and then deletes the list. */
export function useDeleteList(): (list: ShoppingList, onConfirm?: () => void) => Promise<void> {
  const requestConfirmation = useConfirm();
  const saveEdits = useSaveEdits();

  return async (list, onConfirm) => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this list?',
      message: `“${list.name}” and its items will be removed for everyone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onConfirm?.();
    await saveEdits([{ action: 'delete', recordType: 'lists', id: list.id }]);
  };
}
