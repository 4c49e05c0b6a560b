import type { Family, SubscriptionStatus } from '../../api/types';
import { formatCount } from '../text/formatCount';

export type LimitName = keyof Family['freeLimits'];

export interface Capacity {
  usedCount: number;
  freeLimit: number;
}

const LIMIT_NOUNS: Record<LimitName, string> = {
  members: 'member',
  lists: 'list',
  birthdays: 'birthday',
};

export function isPremiumStatus(status: SubscriptionStatus): boolean {
  return status === 'active' || status === 'grace';
}

export function isWithinFreeLimit({ usedCount, freeLimit }: Capacity, addedCount: number): boolean {
  return addedCount <= Math.max(0, freeLimit - usedCount);
}

/** Returns the reason why the free plan has no room for `addedCount` more records. */
export function describeReachedLimit(
  limitName: LimitName,
  { usedCount, freeLimit }: Capacity,
  addedCount: number,
): string {
  const noun = LIMIT_NOUNS[limitName];
  const remainingCount = freeLimit - usedCount;
  if (remainingCount > 0 && addedCount > remainingCount) {
    return `You’re adding ${formatCount(addedCount, noun)}, and the free plan has room for ${remainingCount} more.`;
  }
  return limitName === 'members'
    ? `The free plan is full at ${formatCount(freeLimit, noun)}.`
    : `You’ve used your ${formatCount(freeLimit, `free ${noun}`)}.`;
}
