import type { Activity, Member, RecordType } from '../../api/types';
import { getLocalDate } from '../calendar/epochDays';
import { toWallClockTime } from '../calendar/timeZones';
import type { Formats } from '../format/createFormats';
import type { RecordLink } from '../reminders/localNotification';
import { formatCount } from '../text/formatCount';

/** Entries of one member that are shown as one, newest first. */
export type ActivityBurst = [Activity, ...Activity[]];

export interface ActivityContext {
  userId: string;
  members: readonly Member[];
  formats: Formats;
  today: Date;
}

const VERBS: Record<Activity['action'], string> = {
  created: 'added',
  updated: 'changed',
  deleted: 'removed',
  completed: 'completed',
  reopened: 'reopened',
  bought: 'bought',
  imported: 'imported',
  reminded: 'sent a reminder about',
  joined: 'joined the family',
  left: 'left the family',
};

const NOUNS: Record<RecordType, string> = {
  events: 'event',
  tasks: 'task',
  lists: 'list',
  listItems: 'item',
  birthdays: 'birthday',
  giftIdeas: 'gift idea',
  calendarFeeds: 'calendar',
};

export function getActorName(entry: Activity, { userId, members }: ActivityContext): string {
  if (entry.actorId === userId) return 'You';
  const member = members.find(({ id }) => id === entry.actorId);
  // The title of a membership entry is the member's name.
  return member?.displayName ?? (entry.recordType ? 'A former member' : entry.title);
}

/** Returns the start of the entry's event, such as "Mon 11 Jan at 9:00", if it has one. */
export function describeEventStart(
  entry: Activity,
  { formats, today }: ActivityContext,
): string | undefined {
  if (entry.recordType !== 'events' || !entry.startsAt) return undefined;
  const start = new Date(entry.startsAt);
  if (entry.allDay) {
    const { day } = toWallClockTime(start.getTime(), entry.timeZone ?? 'UTC');
    return formats.formatShortDate(getLocalDate(day), today);
  }
  return `${formats.formatShortDate(start, today)} at ${formats.formatTime(start)}`;
}

function describeRecord(entry: Activity, recordType: RecordType): string {
  switch (recordType) {
    case 'tasks':
      return `“${entry.title}”`;
    case 'birthdays':
      return `${entry.title}’s birthday`;
    case 'events':
    case 'listItems':
      return entry.title;
    default:
      return `the ${NOUNS[recordType]} ${entry.title}`;
  }
}

/** Keeps one entry per record: the newest, which counts as the creation if it only edits it. */
function collapseByRecord(burst: ActivityBurst): ActivityBurst {
  const entryByRecordId = new Map<string, Activity>();
  for (const entry of burst) {
    const key = entry.recordId ?? entry.id;
    const newerEntry = entryByRecordId.get(key);
    if (!newerEntry) {
      entryByRecordId.set(key, entry);
    } else if (entry.action === 'created' && newerEntry.action === 'updated') {
      entryByRecordId.set(key, { ...newerEntry, action: 'created' });
    }
  }
  const [newestEntry = burst[0], ...olderEntries] = entryByRecordId.values();
  return [newestEntry, ...olderEntries];
}

/** Returns what follows the member's name: "added Dentist", "bought 12 items". */
export function describeBurst(burst: ActivityBurst): string {
  const entries = collapseByRecord(burst);
  const [entry] = entries;
  const { action, recordType } = entry;
  if (entries.some((other) => other.action !== action || other.recordType !== recordType)) {
    const otherChanges = formatCount(entries.length - 1, 'other change');
    return `${describeBurst([entry])} and made ${otherChanges}`;
  }
  if (!recordType) return VERBS[action];
  if (entries.length === 1 && action !== 'imported') {
    return `${VERBS[action]} ${describeRecord(entry, recordType)}`;
  }
  const recordCount = entries.reduce((sum, { count }) => sum + count, 0);
  return `${VERBS[action]} ${formatCount(recordCount, NOUNS[recordType])}`;
}

/** Returns the text of a notification: "Tom added Dentist, Mon 11 Jan at 9:00". */
export function describeChange(burst: ActivityBurst, context: ActivityContext): string {
  const [entry, ...otherEntries] = collapseByRecord(burst);
  const sentence = `${getActorName(entry, context)} ${describeBurst(burst)}`;
  const start = describeEventStart(entry, context);
  return start && otherEntries.length === 0 ? `${sentence}, ${start}` : sentence;
}

function getEntryLink({
  action,
  recordType,
  recordId,
  parentId,
}: Activity): RecordLink | undefined {
  if (parentId && recordType === 'listItems') return { recordType: 'lists', id: parentId };
  if (parentId && recordType === 'giftIdeas') return { recordType: 'birthdays', id: parentId };
  const hasRecord = action !== 'deleted' && action !== 'imported';
  return hasRecord && recordType && recordId ? { recordType, id: recordId } : undefined;
}

/** Returns the record that shows all of `burst`, if there is one. */
export function getBurstLink(burst: ActivityBurst): RecordLink | undefined {
  const [link, ...otherLinks] = burst.map(getEntryLink);
  return otherLinks.every((other) => other?.id === link?.id) ? link : undefined;
}
