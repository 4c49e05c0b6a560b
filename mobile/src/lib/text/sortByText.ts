import { compareStrings } from './compareStrings';
import { normalizeText } from './normalizeText';

/** Returns a sorted copy, ignoring case and accents. */
export function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: normalizeText(getText(item)) }))
    .sort((first, second) => compareStrings(first.key, second.key))
    .map(({ item }) => item);
}
