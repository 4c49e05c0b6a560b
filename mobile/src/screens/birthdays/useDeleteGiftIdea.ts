import type { GiftIdea } from '../../api/types';
import { useSaveEdits } from '../../hooks/useSaveEdits';
import { useToast } from '../../hooks/useToast';

/** Returns a function that deletes a gift idea and offers Undo. */
export function useDeleteGiftIdea(): (giftIdea: GiftIdea) => Promise<void> {
  const saveEdits = useSaveEdits();
  const showToast = useToast();

  return async (giftIdea) => {
    const target = { recordType: 'giftIdeas', id: giftIdea.id } as const;
    const isDeleted = await saveEdits([{ action: 'delete', ...target }]);
    if (isDeleted) {
      showToast({
        message: 'Gift idea deleted',
        action: {
          label: 'Undo',
          onPress: () => saveEdits([{ action: 'restore', ...target, record: giftIdea }]),
        },
      });
    }
  };
}
