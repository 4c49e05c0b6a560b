import type { ListItem } from '../../api/types';
import { memoizeByIdentity } from '../records/memoizeByIdentity';

/** Returns `items` by list id. Screens that pass the same array share one pass over it. */
export const groupItemsByList = memoizeByIdentity(
  (items: readonly ListItem[]): ReadonlyMap<string, readonly ListItem[]> => {
    const itemsByListId = new Map<string, ListItem[]>();
    for (const item of items) {
      const listItems = itemsByListId.get(item.listId);
      if (listItems) {
        listItems.push(item);
      } else {
        itemsByListId.set(item.listId, [item]);
      }
    }
    return itemsByListId;
  },
);
