import type { ListItem, UpdateFields } from '../../api/types';
import type { RecordEdit } from '../records/recordEdit';
import { normalizeText } from '../text/normalizeText';
import { getItemAisle } from './aisles';
import type { AisleId } from './aisles';
import { getNameKey } from './getNameKey';
import { getNextPosition, planItemUpdate } from './itemEdits';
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

/**
 * Plans the edits for the fields in which `values` differs from `initialValues`. A moved item goes
 * to the end of its new list. A changed aisle applies to each of `familyItems` with that name.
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
  if (hasChanged('listId')) {
    fields.listId = values.listId;
    fields.position = getNextPosition(familyItems.filter((item) => item.listId === values.listId));
  }
  if (!hasChanged('aisleId')) {
    return [planItemUpdate(itemId, fields)];
  }

  const category = values.aisleId;
  const nameKey = normalizeText(values.name);
  const sameNameEdits = familyItems
    .filter((item) => item.id !== itemId && getNameKey(item) === nameKey)
    .map((item) => planItemUpdate(item.id, { category }));
  return [planItemUpdate(itemId, { ...fields, category }), ...sameNameEdits];
}
