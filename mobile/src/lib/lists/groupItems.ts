import type { ListItem } from '../../api/types';
import { groupByKey } from '../records/groupByKey';
import { compareStrings } from '../text/compareStrings';
import { AISLES, getItemAisle, OTHER_AISLE } from './aisles';
import type { Aisle } from './aisles';

interface AisleGroup {
  /** Undefined in a list that has no aisle headings. */
  aisle: Aisle | undefined;
  items: ListItem[];
}

export interface ItemGroups {
  toBuy: AisleGroup[];
  /** The most recently changed first, so that a wrong tick is at the top. */
  bought: ListItem[];
}

// Members who add items offline can assign the same position; the id gives them one order.
function compareByPosition(first: ListItem, second: ListItem): number {
  return first.position - second.position || compareStrings(first.id, second.id);
}

function compareByLatestChange(first: ListItem, second: ListItem): number {
  return compareStrings(second.updatedAt, first.updatedAt) || compareByPosition(first, second);
}

/** Splits a list's `items` into aisles to buy and bought items. Empty aisles are omitted. */
export function groupItems(items: readonly ListItem[]): ItemGroups {
  const openItems = items.filter((item) => !item.bought).sort(compareByPosition);
  const itemsByAisle = groupByKey(openItems, getItemAisle);
  const hasAisles = items.some((item) => getItemAisle(item) !== OTHER_AISLE);
  return {
    toBuy: AISLES.map((aisle) => ({
      aisle: hasAisles ? aisle : undefined,
      items: itemsByAisle.get(aisle) ?? [],
    })).filter((group) => group.items.length > 0),
    bought: items.filter((item) => item.bought).sort(compareByLatestChange),
  };
}
