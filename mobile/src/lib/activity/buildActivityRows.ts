import type { Activity } from '../../api/types';
import { getLocalDay } from '../calendar/epochDays';
import type { EpochDay } from '../calendar/epochDays';
import { isWithinBurstGap, sortNewestFirst } from './bursts';
import type { ActivityBurst } from './describeActivity';

export type ActivityListRow =
  | { type: 'day'; key: string; day: EpochDay }
  | { type: 'burst'; key: string; burst: ActivityBurst; isFirst: boolean; isLast: boolean };

/** Only the items of one list share a row, so that every row has one record to open. */
function canShareRow(newerEntry: Activity, olderEntry: Activity): boolean {
  return (
    newerEntry.recordType === 'listItems' &&
    newerEntry.parentId === olderEntry.parentId &&
    newerEntry.actorId === olderEntry.actorId &&
    newerEntry.action === olderEntry.action &&
    isWithinBurstGap(newerEntry, olderEntry)
  );
}

/** Returns a header for each of the device's days, newest first, followed by that day's rows. */
export function buildActivityRows(entries: readonly Activity[]): ActivityListRow[] {
  const burstsByDay = new Map<EpochDay, ActivityBurst[]>();
  for (const entry of sortNewestFirst(entries)) {
    const day = getLocalDay(new Date(entry.createdAt));
    const bursts = burstsByDay.get(day) ?? [];
    burstsByDay.set(day, bursts);
    const openBurst = bursts.find((burst) => canShareRow(burst.at(-1) ?? burst[0], entry));
    if (openBurst) {
      openBurst.push(entry);
    } else {
      bursts.push([entry]);
    }
  }

  return [...burstsByDay].flatMap(([day, bursts]): ActivityListRow[] => [
    { type: 'day', key: String(day), day },
    ...bursts.map((burst, index) => ({
      type: 'burst' as const,
      key: burst[0].id,
      burst,
      isFirst: index === 0,
      isLast: index === bursts.length - 1,
    })),
  ]);
}
