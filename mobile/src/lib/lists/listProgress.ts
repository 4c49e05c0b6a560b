import type { ListItem } from '../../api/types';

export interface ListProgress {
  boughtCount: number;
  itemCount: number;
}

export function getListProgress(items: readonly ListItem[]): ListProgress {
  return { boughtCount: items.filter((item) => item.bought).length, itemCount: items.length };
}

/** Returns "3 of 9 bought". */
export function describeProgress({ boughtCount, itemCount }: ListProgress): string {
  return itemCount === 0 ? 'No items yet' : `${boughtCount} of ${itemCount} bought`;
}
