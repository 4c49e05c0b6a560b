import type { ListItem, UpdateFields } from '../../api/types';
import type { RecordEdit } from '../records/recordEdit';
import { normalizeText } from '../text/normalizeText';
import { getItemAisle } from './aisles';
import type { AisleId } from './aisles';
import { getNameKey } from './getNameKey';
import { findItemByName, getNextPosition, planItemDeletion, planItemUpdate } from './itemEdits';
import { createLiteralItem } from './parseItemText';
import { getQuantityError, parseQuantity } from './quantity';
import { normalizeUnit } from './units';

interface ItemFormValues {
  name: string;
  quantity: string;
  unit: string;
  aisleId: AisleId;
  listId: string;
}

export function getItemFormValues(item: ListItem): ItemFormValues {
  return {
    name: item.name,
    quantity: item.quantity?.toString() ?? '',
    unit: item.unit ?? '',
    aisleId: getItemAisle(item).id,
    listId: item.listId,
  };
}

/** Returns the message for the text of the quantity field, which may be empty, or undefined. */
export function getQuantityTextError(text: string, unitText: string): string | undefined {
  if (text.trim() === '') return undefined;
  const quantity = parseQuantity(text, normalizeUnit(unitText));
  return quantity === null ? 'Enter a number such as 2, 1.5 or 1/2.' : getQuantityError(quantity);
}

function getMergedFields(
  item: ListItem,
  duplicate: ListItem,
): Pick<ListItem, 'quantity' | 'unit' | 'bought'> {
  const { quantity, unit } = item.quantity === null ? duplicate : item;
  return { quantity, unit, bought: item.bought && duplicate.bought };
}

/** Puts `item` after `listItems`, and merges it with the one among them that has its name. */
function planItemMove(
  item: ListItem,
  changes: UpdateFields<'listItems'>,
  listItems: readonly ListItem[],
): RecordEdit[] {
  const fields = { ...changes, position: getNextPosition(listItems) };
  const movedItem = { ...item, ...fields };
  const duplicate = findItemByName(listItems, getNameKey(movedItem));
  if (!duplicate) return [planItemUpdate(item.id, fields)];
  // The moved item is the one kept, because another member may be clearing `duplicate`.
  return [
    planItemUpdate(item.id, { ...fields, ...getMergedFields(movedItem, duplicate) }),
    { ...planItemDeletion(duplicate.id), dependsOnId: item.id },
  ];
}

/** Creates an item from `values`, or updates and reopens the one with that name in its list. */
export function planItemFormCreation(
  id: string,
  values: ItemFormValues,
  familyItems: readonly ListItem[],
): RecordEdit {
  const { listId, aisleId } = values;
  const unit = normalizeUnit(values.unit);
  const { name } = createLiteralItem(values.name);
  const fields = { name, unit, quantity: parseQuantity(values.quantity, unit), category: aisleId };
  const listItems = familyItems.filter((item) => item.listId === listId);
  const duplicate = findItemByName(listItems, normalizeText(name));
  if (duplicate) return planItemUpdate(duplicate.id, { ...fields, bought: false });
  const position = getNextPosition(listItems);
  return { action: 'create', recordType: 'listItems', id, fields: { ...fields, listId, position } };
}

/**
 * Plans the edits for the fields in which `values` differs from `initialValues`. A changed aisle
 * applies to each of `familyItems` with that name.
 */
export function planItemFormEdits(
  itemId: string,
  initialValues: ItemFormValues,
  values: ItemFormValues,
  familyItems: readonly ListItem[],
): RecordEdit[] {
  const hasChanged = (key: keyof ItemFormValues): boolean => values[key] !== initialValues[key];

  const fields: UpdateFields<'listItems'> = {};
  if (hasChanged('name')) {
    fields.name = createLiteralItem(values.name).name;
  }
  if (hasChanged('quantity') || hasChanged('unit')) {
    fields.unit = normalizeUnit(values.unit);
    fields.quantity = parseQuantity(values.quantity, fields.unit);
  }
  if (hasChanged('aisleId')) {
    fields.category = values.aisleId;
  }

  const otherItems = familyItems.filter(({ id }) => id !== itemId);
  const nameKey = normalizeText(values.name);
  const aisleEdits = otherItems
    .filter((other) => hasChanged('aisleId') && getNameKey(other) === nameKey)
    .map((other) => planItemUpdate(other.id, { category: values.aisleId }));
  const item = familyItems.find(({ id }) => id === itemId);
  if (!item || !hasChanged('listId')) return [planItemUpdate(itemId, fields), ...aisleEdits];

  const { listId } = values;
  const listItems = otherItems.filter((other) => other.listId === listId);
  return [...aisleEdits, ...planItemMove(item, { ...fields, listId }, listItems)];
}
