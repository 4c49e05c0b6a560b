import type { ListItem, ShoppingList } from '../../api/types';
import { sortByText } from '../text/sortByText';
import { groupItems } from './groupItems';
import { groupItemsByList } from './groupItemsByList';
import { getListProgress, isListComplete, type ListProgress } from './listProgress';
import { formatItem } from './quantity';

// More names than fit on one line of a card.
const PREVIEW_NAME_COUNT = 12;

export interface ListSummary extends ListProgress {
  list: ShoppingList;
  /** The first names to buy: "Bananas, Potatoes, Milk". */
  preview: string;
}

function listItemsToBuy(items: readonly ListItem[]): ListItem[] {
  return groupItems(items).toBuy.flatMap((group) => group.items);
}

function summarizeList(list: ShoppingList, items: readonly ListItem[]): ListSummary {
  const names = listItemsToBuy(items)
    .slice(0, PREVIEW_NAME_COUNT)
    .map((item) => item.name);
  return { list, preview: names.join(', '), ...getListProgress(items) };
}

/** Returns the summaries by name, with the completed lists last. */
export function summarizeLists(
  lists: readonly ShoppingList[],
  familyItems: readonly ListItem[],
): ListSummary[] {
  const itemsByListId = groupItemsByList(familyItems);
  return sortByText(lists, (list) => list.name)
    .map((list) => summarizeList(list, itemsByListId.get(list.id) ?? []))
    .sort((first, second) => Number(isListComplete(first)) - Number(isListComplete(second)));
}

/** Returns the items to buy as a message, one per line. */
export function formatListMessage(list: ShoppingList, items: readonly ListItem[]): string {
  const lines = listItemsToBuy(items).map((item) => `• ${formatItem(item, ' ')}`);
  return [list.name, ...lines].join('\n');
}
