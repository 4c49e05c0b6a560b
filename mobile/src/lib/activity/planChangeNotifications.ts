import type { Activity } from '../../api/types';
import { groupByKey } from '../records/groupByKey';
import type { LocalNotification } from '../reminders/localNotification';
import { isWithinBurstGap, sortNewestFirst } from './bursts';
import { describeChange, getActorName, getBurstLink } from './describeActivity';
import type { ActivityBurst, ActivityContext } from './describeActivity';

/** The entries behind each member's latest notification, by member id. */
export type NotifiedBursts = ReadonlyMap<string, ActivityBurst>;

interface NotificationPlan {
  notifications: LocalNotification[];
  notifiedBursts: NotifiedBursts;
}

function buildTaskReminder(entry: Activity, context: ActivityContext): LocalNotification {
  return {
    id: `reminded:${entry.recordId}`,
    kind: 'task',
    title: entry.title,
    body: `${getActorName(entry, context)} sent you a reminder`,
    link: getBurstLink([entry]),
  };
}

function getOldestEntry(burst: ActivityBurst): Activity {
  return burst.at(-1) ?? burst[0];
}

function mergeBursts(newerBurst: ActivityBurst, olderBurst: ActivityBurst): ActivityBurst {
  const entryById = new Map([...olderBurst, ...newerBurst].map((entry) => [entry.id, entry]));
  const [newestEntry = newerBurst[0], ...olderEntries] = sortNewestFirst([...entryById.values()]);
  return [newestEntry, ...olderEntries];
}

/**
 * Returns one notification per member for `entries`, and one per "Remind" request. If a member
 * continues an earlier burst, the notification silently replaces the earlier one.
 */
export function planChangeNotifications(
  entries: readonly Activity[],
  previousBursts: NotifiedBursts,
  context: ActivityContext & { familyName: string },
): NotificationPlan {
  // The entry of a running import arrives again with a higher count.
  const notifiedIds = new Set([...previousBursts.values()].flat().map(({ id }) => id));
  const newEntries = entries.filter(({ id, shouldNotify }) => shouldNotify || notifiedIds.has(id));
  const changes = newEntries.filter(({ action }) => action !== 'reminded');
  const notifications = newEntries
    .filter(({ action }) => action === 'reminded')
    .map((entry) => buildTaskReminder(entry, context));
  const notifiedBursts = new Map(previousBursts);

  const burstsByActorId = groupByKey(sortNewestFirst(changes), (entry) => entry.actorId);
  for (const [actorId, newBurst] of burstsByActorId) {
    const previousBurst = previousBursts.get(actorId);
    const isContinuation =
      previousBurst !== undefined && isWithinBurstGap(getOldestEntry(newBurst), previousBurst[0]);
    const burst = isContinuation ? mergeBursts(newBurst, previousBurst) : newBurst;
    notifiedBursts.set(actorId, burst);
    notifications.push({
      id: `change:${getOldestEntry(burst).id}`,
      kind: 'change',
      title: context.familyName,
      body: describeChange(burst, context),
      link: getBurstLink(burst),
      isSilent: isContinuation,
    });
  }
  return { notifications, notifiedBursts };
}
