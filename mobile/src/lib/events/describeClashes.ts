import { isSameDay } from 'date-fns/isSameDay';

import type { Member } from '../../api/types';
import type { Occurrence } from '../calendar/expandOccurrences';
import type { Formats } from '../format/createFormats';
import { formatCount } from '../text/formatCount';
import { joinNames } from '../text/joinNames';
import type { Clash } from './findClashes';

const MAX_LISTED_CLASH_COUNT = 3;

interface ClashContext {
  /** The start of the draft. */
  start: Date;
  userId: string;
  members: readonly Member[];
  formats: Formats;
}

/** Returns "Tom is", "You are" or "You, Tom and Ivy are". */
function describeSubject(memberIds: readonly string[], { userId, members }: ClashContext): string {
  const otherNames = members
    .filter(({ id }) => id !== userId && memberIds.includes(id))
    .map(({ displayName }) => displayName);
  const includesUser = memberIds.includes(userId);
  const names = includesUser ? ['You', ...otherNames] : otherNames;
  if (names.length > 1 || includesUser) return `${joinNames(names)} are`;
  return `${names[0] ?? 'Someone'} is`;
}

function describeEnd({ event, end }: Occurrence, { start, formats }: ClashContext): string {
  if (event.allDay) return 'all day';
  return `until ${isSameDay(end, start) ? formats.formatTime(end) : formats.formatShortDate(end, start)}`;
}

/** Returns one line for each clash, such as "Tom is at Piano until 17:00". */
export function describeClashes(clashes: readonly Clash[], context: ClashContext): string {
  const lines = clashes
    .slice(0, MAX_LISTED_CLASH_COUNT)
    .map(
      ({ occurrence, memberIds }) =>
        `${describeSubject(memberIds, context)} at ${occurrence.event.title} ${describeEnd(occurrence, context)}`,
    );
  const hiddenCount = clashes.length - lines.length;
  if (hiddenCount > 0) lines.push(`and ${formatCount(hiddenCount, 'more clash', 'more clashes')}`);
  return lines.join('\n');
}
