import type { ListItem } from '../../api/types';
import { normalizeText } from '../text/normalizeText';
import { getNameKey } from './getNameKey';
import type { ItemHistoryEntry, ItemHistoryIndex } from './itemHistory';

const MAX_SUGGESTION_COUNT = 8;

/**
 * Returns earlier names with a word that starts with `typedName`, except those still to buy in
 * `listItems`. Names that start with it come first, and then the most used.
 */
export function suggestItemNames(
  typedName: string,
  history: ItemHistoryIndex,
  listItems: readonly ListItem[],
): string[] {
  const typedKey = normalizeText(typedName);
  const excludedKeys = new Set(listItems.filter((item) => !item.bought).map(getNameKey));
  excludedKeys.add(typedKey);

  const getRank = (entry: ItemHistoryEntry): number =>
    getNameKey(entry).startsWith(typedKey) ? 0 : 1;

  return [...history]
    .filter(([nameKey]) => ` ${nameKey}`.includes(` ${typedKey}`) && !excludedKeys.has(nameKey))
    .map(([, entry]) => entry)
    .sort((first, second) => getRank(first) - getRank(second) || second.useCount - first.useCount)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((entry) => entry.name);
}
