import { normalizeText } from './normalizeText';

/** Returns a sorted copy, ignoring case and accents. `localeCompare` is too slow on Hermes. */
export function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: normalizeText(getText(item)) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}
