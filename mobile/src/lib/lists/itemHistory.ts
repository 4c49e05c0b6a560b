import type { ListItem } from '../../api/types';
import { getNameKey } from './getNameKey';

export interface ItemHistoryEntry {
  name: string;
  /** The aisle that a member chose for this name. */
  category: string | null;
  /** The latest item that counted towards `useCount`. */
  itemId: string;
  /** The list of that item. */
  listId: string;
  useCount: number;
}

/** Names that are on a list, followed by removed names, the most recently removed first. */
export type ItemHistory = readonly ItemHistoryEntry[];

/** History entries by name key. */
export type ItemHistoryIndex = ReadonlyMap<string, ItemHistoryEntry>;

/** The list that receives new items. */
export interface ListContext {
  listId: string;
  listItems: readonly ListItem[];
  history: ItemHistoryIndex;
}

// Applies to listed and removed names separately, and keeps the history within one storage key.
export const MAX_HISTORY_ENTRY_COUNT = 1000;

export function indexItemHistory(history: ItemHistory): ItemHistoryIndex {
  return new Map(history.map((entry) => [getNameKey(entry), entry]));
}

function updateEntry(
  entry: ItemHistoryEntry | undefined,
  item: ListItem,
  itemsById: ReadonlyMap<string, ListItem>,
): ItemHistoryEntry {
  const category = item.category ?? entry?.category ?? null;
  if (entry && itemsById.has(entry.itemId)) {
    return category === entry.category ? entry : { ...entry, category };
  }
  const useCount = (entry?.useCount ?? 0) + 1;
  return { name: item.name, category, itemId: item.id, listId: item.listId, useCount };
}

/** A name whose only item was renamed is treated as a typing error. */
function isRenamed(entry: ItemHistoryEntry, itemsById: ReadonlyMap<string, ListItem>): boolean {
  const item = itemsById.get(entry.itemId);
  return entry.useCount === 1 && item !== undefined && item.name !== entry.name;
}

/** Adds the family's current `items` to `history`. Returns `history` itself if nothing is new. */
export function mergeItemHistory(history: ItemHistory, items: readonly ListItem[]): ItemHistory {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const keptEntries = history.filter((entry) => !isRenamed(entry, itemsById));
  const keptIndex = indexItemHistory(keptEntries);

  const listedEntries = new Map<string, ItemHistoryEntry>();
  for (const item of items) {
    if (listedEntries.size === MAX_HISTORY_ENTRY_COUNT) break;
    const nameKey = getNameKey(item);
    const entry = listedEntries.get(nameKey) ?? keptIndex.get(nameKey);
    listedEntries.set(nameKey, updateEntry(entry, item, itemsById));
  }
  const removedEntries = keptEntries
    .filter((entry) => !listedEntries.has(getNameKey(entry)))
    .slice(0, MAX_HISTORY_ENTRY_COUNT);

  const mergedHistory = [...listedEntries.values(), ...removedEntries];
  return JSON.stringify(mergedHistory) === JSON.stringify(history) ? history : mergedHistory;
}
