import type { ListItem } from '../../api/types';
import type { RecordEdit } from '../records/recordEdit';
import { getNameKey } from './getNameKey';
import { findItemByName, getNextPosition, planItemDeletion, planItemUpdate } from './itemEdits';
import type { ListContext } from './itemHistory';
import type { ParsedItem } from './parseItemText';

export interface ItemAddition {
  outcome: 'created' | 'updated' | 'reopened' | 'unchanged';
  itemId: string;
  name: string;
  edits: RecordEdit[];
  undoEdits: RecordEdit[];
}

interface AdditionContext extends ListContext {
  createId: () => string;
}

function planMerge(item: ListItem, { quantity, unit }: ParsedItem): ItemAddition {
  const target = { itemId: item.id, name: item.name };
  const hasNewAmount = quantity !== null && (quantity !== item.quantity || unit !== item.unit);
  if (!item.bought && !hasNewAmount) {
    return { ...target, outcome: 'unchanged', edits: [], undoEdits: [] };
  }
  const fields = { ...(item.bought && { bought: false }), ...(hasNewAmount && { quantity, unit }) };
  const undoFields = {
    ...(item.bought && { bought: true }),
    ...(hasNewAmount && { quantity: item.quantity, unit: item.unit }),
  };
  return {
    ...target,
    outcome: item.bought ? 'reopened' : 'updated',
    edits: [planItemUpdate(item.id, fields)],
    undoEdits: [planItemUpdate(item.id, undoFields)],
  };
}

/** Keeps the first spelling and the last amount of each name, as adding line by line would. */
function mergeRepeatedNames(parsedItems: readonly ParsedItem[]): Map<string, ParsedItem> {
  const itemsByNameKey = new Map<string, ParsedItem>();
  for (const item of parsedItems) {
    const earlierItem = itemsByNameKey.get(getNameKey(item));
    if (!earlierItem || item.quantity !== null) {
      itemsByNameKey.set(getNameKey(item), { ...item, name: earlierItem?.name ?? item.name });
    }
  }
  return itemsByNameKey;
}

/** Plans one addition per name. A name that is already in `listItems` updates or reopens its item. */
export function planItemAdditions(
  parsedItems: readonly ParsedItem[],
  { listId, listItems, history, createId }: AdditionContext,
): ItemAddition[] {
  const firstPosition = getNextPosition(listItems);

  return [...mergeRepeatedNames(parsedItems)].map(([nameKey, parsedItem], index) => {
    const existingItem = findItemByName(listItems, nameKey);
    if (existingItem) return planMerge(existingItem, parsedItem);

    const id = createId();
    const category = history.get(nameKey)?.category ?? null;
    const fields = {
      ...parsedItem,
      listId,
      category,
      bought: false,
      position: firstPosition + index,
    };
    return {
      outcome: 'created',
      itemId: id,
      name: parsedItem.name,
      edits: [{ action: 'create', recordType: 'listItems', id, fields }],
      undoEdits: [planItemDeletion(id)],
    };
  });
}

/** Returns the notice for `additions`, or undefined for one new item, which its row announces. */
export function describeAdditions(additions: readonly ItemAddition[]): string | undefined {
  if (additions.length > 1) {
    const addedCount = additions.filter(
      ({ outcome }) => outcome === 'created' || outcome === 'reopened',
    ).length;
    const listedCount = additions.length - addedCount;
    return listedCount === 0
      ? `Added ${addedCount} items`
      : `Added ${addedCount} · ${listedCount} already on the list`;
  }
  const [addition] = additions;
  switch (addition?.outcome) {
    case 'updated':
      return `Changed the quantity of ${addition.name}`;
    case 'reopened':
      return `${addition.name}: back on the list`;
    case 'unchanged':
      return `${addition.name}: already on the list`;
    default:
      return undefined;
  }
}
