import type { ListItem, Member } from '../../api/types';
import { getMemberName } from '../family/members';
import { formatCount } from '../text/formatCount';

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

export function isListComplete({ boughtCount, itemCount }: ListProgress): boolean {
  return itemCount > 0 && boughtCount === itemCount;
}

export function describeBuyer(buyer: Member | undefined): string {
  return `Bought by ${getMemberName(buyer)}`;
}

/** Returns "Removes 4 items and leaves 5 to buy". */
export function describeClearing({ boughtCount, itemCount }: ListProgress): string {
  const removal = `Removes ${formatCount(boughtCount, 'item')}`;
  return boughtCount < itemCount
    ? `${removal} and leaves ${itemCount - boughtCount} to buy`
    : removal;
}
