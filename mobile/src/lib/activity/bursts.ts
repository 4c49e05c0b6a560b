import { millisecondsInMinute } from 'date-fns/constants';

import type { Activity } from '../../api/types';

// Exceeds the usual interval between two purchases of one shopping trip.
const MAX_BURST_GAP_MS = 10 * millisecondsInMinute;

export function isWithinBurstGap(newerEntry: Activity, olderEntry: Activity): boolean {
  return Date.parse(newerEntry.createdAt) - Date.parse(olderEntry.createdAt) <= MAX_BURST_GAP_MS;
}

export function sortNewestFirst(entries: readonly Activity[]): Activity[] {
  return [...entries].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
