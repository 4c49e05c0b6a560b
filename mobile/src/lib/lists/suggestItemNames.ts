import { normalizeText } from '../text/normalizeText';
import { getNameKey } from './getNameKey';
import type { ItemHistoryEntry, ListContext } from './itemHistory';

const MAX_SUGGESTION_COUNT = 8;

/**
 * Returns the earlier names with a word that starts with `typedName`, or the list's own earlier
 * names if `typedName` is empty. Names that are still to buy are omitted. A match at the start
 * ranks first, and then the most used name.
 */
export function suggestItemNames(
  typedName: string,
  { listId, listItems, history }: ListContext,
): string[] {
  const typedKey = normalizeText(typedName);
  const excludedKeys = new Set(listItems.filter((item) => !item.bought).map(getNameKey));
  excludedKeys.add(typedKey);

  const isMatch = (entry: ItemHistoryEntry): boolean =>
    typedKey === '' ? entry.listId === listId : ` ${getNameKey(entry)}`.includes(` ${typedKey}`);
  const getRank = (entry: ItemHistoryEntry): number =>
    getNameKey(entry).startsWith(typedKey) ? 0 : 1;

  return [...history.values()]
    .filter((entry) => isMatch(entry) && !excludedKeys.has(getNameKey(entry)))
    .sort((first, second) => getRank(first) - getRank(second) || second.useCount - first.useCount)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((entry) => entry.name);
}
