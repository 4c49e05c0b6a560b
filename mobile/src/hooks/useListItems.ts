import type { ListItem } from '../api/types';
import { groupItemsByList } from '../lib/lists/groupItemsByList';
import { useRecords } from './useRecords';

const NO_ITEMS: readonly ListItem[] = [];

/** Returns the items of one list, in no particular order. */
export function useListItems(listId: string): readonly ListItem[] {
  return groupItemsByList(useRecords('listItems')).get(listId) ?? NO_ITEMS;
}
