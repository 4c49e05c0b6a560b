import type { ListItem } from '../../api/types';
import { groupItems } from './groupItems';
import type { ItemGroups } from './groupItems';

export interface ItemRowLayout {
  /** The version of the item that decides the row's section. It can lag behind the record. */
  layoutItem: ListItem;
  /** The heading inside the card, on the first row of an aisle. */
  aisleLabel?: string;
  isFirst: boolean;
  isLast: boolean;
}

export type ItemListRow = { key: string } & (
  | { type: 'heading'; title: string; itemCount?: number }
  | { type: 'item'; layout: ItemRowLayout }
  | { type: 'complete' }
);

function buildSection(
  title: string,
  layouts: Pick<ItemRowLayout, 'layoutItem' | 'aisleLabel'>[],
  { hasCount }: { hasCount: boolean },
): ItemListRow[] {
  if (layouts.length === 0) return [];
  return [
    { type: 'heading', key: title, title, itemCount: hasCount ? layouts.length : undefined },
    ...layouts.map((layout, index) => ({
      type: 'item' as const,
      key: layout.layoutItem.id,
      layout: { ...layout, isFirst: index === 0, isLast: index === layouts.length - 1 },
    })),
  ];
}

function buildBoughtRows({ toBuy, bought }: ItemGroups): ItemListRow[] {
  const layouts = bought.map((layoutItem) => ({ layoutItem }));
  const rows = buildSection('Bought', layouts, { hasCount: true });
  const isComplete = toBuy.length === 0 && bought.length > 0;
  return isComplete ? [{ type: 'complete', key: 'complete' }, ...rows] : rows;
}

/** Returns one "To buy" section that contains the aisles, and then the bought items. */
export function buildDetailRows(items: readonly ListItem[]): ItemListRow[] {
  const groups = groupItems(items);
  const layouts = groups.toBuy.flatMap((group) =>
    group.items.map((layoutItem, index) => ({
      layoutItem,
      aisleLabel: index === 0 ? group.aisle?.label : undefined,
    })),
  );
  return [...buildSection('To buy', layouts, { hasCount: true }), ...buildBoughtRows(groups)];
}

/** Returns one section per aisle, and then the bought items. */
export function buildShoppingRows(items: readonly ListItem[]): ItemListRow[] {
  const groups = groupItems(items);
  const aisleRows = groups.toBuy.flatMap((group) => {
    const layouts = group.items.map((layoutItem) => ({ layoutItem }));
    return buildSection(group.aisle?.label ?? 'To buy', layouts, { hasCount: !group.aisle });
  });
  return [...aisleRows, ...buildBoughtRows(groups)];
}

/** Replaces each of `items` with its version in `settledItems`, if it has one. */
export function applySettledVersions(
  items: readonly ListItem[],
  settledItems: readonly ListItem[],
): ListItem[] {
  const settledItemsById = new Map(settledItems.map((item) => [item.id, item]));
  return items.map((item) => settledItemsById.get(item.id) ?? item);
}
