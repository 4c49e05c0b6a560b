import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useMemo } from 'react';

import type { ListItem } from '../api/types';
import { planItemDeletion, planItemRestore, planItemUpdate } from '../lib/lists/itemEdits';
import type { ItemHistoryIndex } from '../lib/lists/itemHistory';
import type { ParsedItem } from '../lib/lists/parseItemText';
import { planItemAdditions } from '../lib/lists/planItemAdditions';
import type { ItemAddition } from '../lib/lists/planItemAdditions';
import { formatCount } from '../lib/text/formatCount';
import { useEngine } from '../store/EngineProvider';
import { useSaveEdits } from './useSaveEdits';
import { useToast } from './useToast';

interface ItemActions {
  /** Resolves to undefined if the edits were not stored. */
  addItems: (
    listId: string,
    parsedItems: readonly ParsedItem[],
    history: ItemHistoryIndex,
  ) => Promise<ItemAddition[] | undefined>;
  toggleItem: (itemId: string) => void;
  /** Offers Undo in a toast. */
  deleteItem: (item: ListItem) => Promise<void>;
  /** Offers Undo in a toast. */
  clearBoughtItems: (listId: string) => Promise<void>;
  reopenBoughtItems: (listId: string) => Promise<boolean>;
}

/** The result is stable, so memoised rows can use it. */
export function useItemActions(): ItemActions {
  const engine = useEngine();
  const saveEdits = useSaveEdits();
  const showToast = useToast();

  return useMemo(() => {
    function getListItems(listId: string): ListItem[] {
      return engine.getRecords('listItems').filter((item) => item.listId === listId);
    }

    function getBoughtItems(listId: string): ListItem[] {
      return getListItems(listId).filter((item) => item.bought);
    }

    async function deleteWithUndo(items: readonly ListItem[], message: string): Promise<void> {
      if (!(await saveEdits(items.map((item) => planItemDeletion(item.id))))) return;
      const restoreItems = (): void => void saveEdits(items.map(planItemRestore));
      showToast({ message, action: { label: 'Undo', onPress: restoreItems } });
    }

    return {
      addItems: async (listId, parsedItems, history) => {
        const context = { listId, listItems: getListItems(listId), history, createId: randomUUID };
        const additions = planItemAdditions(parsedItems, context);
        const isStored = await saveEdits(additions.flatMap((addition) => addition.edits));
        return isStored ? additions : undefined;
      },
      toggleItem: (itemId) => {
        // The row of an item that another member deleted stays on screen until the next reorder.
        const item = engine.getRecord('listItems', itemId);
        if (!item) return;
        void impactAsync(item.bought ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Medium);
        void saveEdits([planItemUpdate(itemId, { bought: !item.bought })]);
      },
      deleteItem: (item) => deleteWithUndo([item], `Deleted ${item.name}`),
      clearBoughtItems: (listId) => {
        const items = getBoughtItems(listId);
        return deleteWithUndo(items, `Cleared ${formatCount(items.length, 'bought item')}`);
      },
      reopenBoughtItems: (listId) =>
        saveEdits(getBoughtItems(listId).map((item) => planItemUpdate(item.id, { bought: false }))),
    };
  }, [engine, saveEdits, showToast]);
}
