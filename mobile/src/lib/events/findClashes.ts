import type { CalendarEvent } from '../../api/types';
import { compareByStart, expandOccurrences } from '../calendar/expandOccurrences';
import type { Occurrence } from '../calendar/expandOccurrences';
import type { EventDraft } from './eventDraft';

export interface Clash {
  occurrence: Occurrence;
  /** The members who attend both the draft and `occurrence`. */
  memberIds: string[];
}

type Audience = Pick<CalendarEvent, 'ownerId' | 'visibility' | 'participantIds'>;

/** Returns the participants, or the owner if there are none. */
export function getAttendeeIds({ ownerId, visibility, participantIds }: Audience): string[] {
  return visibility === 'shared' && participantIds.length > 0 ? participantIds : [ownerId];
}

/**
 * Returns the occurrences of `events` that overlap a timed `draft` and share an attendee with it,
 * by start. An all-day event without participants, such as a bin day, occupies nobody.
 */
export function findClashes(
  draft: Audience & Pick<EventDraft, 'times'>,
  events: readonly CalendarEvent[],
  ignoredEventIds: readonly (string | undefined)[] = [],
): Clash[] {
  if (draft.times.allDay || draft.times.end < draft.times.start) return [];
  const attendeeIds = getAttendeeIds(draft);
  return expandOccurrences(events, draft.times)
    .filter(({ event }) => !ignoredEventIds.includes(event.id))
    .filter(({ event }) => !event.allDay || event.participantIds.length > 0)
    .map((occurrence) => ({
      occurrence,
      memberIds: getAttendeeIds(occurrence.event).filter((id) => attendeeIds.includes(id)),
    }))
    .filter(({ memberIds }) => memberIds.length > 0)
    .sort((first, second) => compareByStart(first.occurrence, second.occurrence));
}
