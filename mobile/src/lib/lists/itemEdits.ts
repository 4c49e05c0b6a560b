import type { ListItem, UpdateFields } from '../../api/types';
import type { RecordEdit } from '../records/recordEdit';
import { getNameKey } from './getNameKey';

export function planItemUpdate(itemId: string, fields: UpdateFields<'listItems'>): RecordEdit {
  return { action: 'update', recordType: 'listItems', id: itemId, fields };
}

export function planItemDeletion(itemId: string): RecordEdit {
  return { action: 'delete', recordType: 'listItems', id: itemId };
}

export function planItemRestore(item: ListItem): RecordEdit {
  return { action: 'restore', recordType: 'listItems', id: item.id, record: item };
}

/** Returns the `position` that puts a new item after all of `listItems`. */
export function getNextPosition(listItems: readonly ListItem[]): number {
  return listItems.reduce((position, item) => Math.max(position, item.position + 1), 0);
}

/** Returns the item of `listItems` with `nameKey`, preferring one that is still to buy. */
export function findItemByName(
  listItems: readonly ListItem[],
  nameKey: string,
): ListItem | undefined {
  const matches = listItems.filter((item) => getNameKey(item) === nameKey);
  return matches.find((item) => !item.bought) ?? matches[0];
}
