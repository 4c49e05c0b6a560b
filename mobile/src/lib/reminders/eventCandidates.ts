import { millisecondsInMinute } from 'date-fns/constants';

import type { CalendarEvent } from '../../api/types';
import { formatIsoDate, getLocalDate, getLocalDay } from '../calendar/epochDays';
import { expandOccurrences } from '../calendar/expandOccurrences';
import type { Occurrence, TimeRange } from '../calendar/expandOccurrences';
import { joinDetails } from '../text/joinDetails';
import { describeChildren, isEventRecipient } from './recipients';
import { DEFAULT_REMINDER_MINUTE, flatMapUsable } from './reminderContext';
import type { ReminderCandidate, ReminderContext } from './reminderContext';

type EventsByOffset = ReadonlyMap<number, readonly CalendarEvent[]>;

// The UTC date of an all-day event's start can be this many days before the viewer's date.
const PAST_MARGIN_DAYS = 2;

/** Returns the events that can still remind the user, under each of their reminder offsets. */
export function groupEventsByOffset(
  events: readonly CalendarEvent[],
  context: ReminderContext,
): EventsByOffset {
  const earliestStart = formatIsoDate(getLocalDay(context.now) - PAST_MARGIN_DAYS);
  const eventsByOffset = new Map<number, CalendarEvent[]>();
  for (const event of events) {
    const isUpcoming = event.repeat !== 'none' || event.start > earliestStart;
    if (isUpcoming && event.reminderOffsets.length > 0 && isEventRecipient(event, context)) {
      for (const offset of event.reminderOffsets) {
        if (!eventsByOffset.has(offset)) eventsByOffset.set(offset, []);
        eventsByOffset.get(offset)?.push(event);
      }
    }
  }
  return eventsByOffset;
}

function expandUsableEvents(events: readonly CalendarEvent[], range: TimeRange): Occurrence[] {
  try {
    return expandOccurrences(events, range);
  } catch {
    return flatMapUsable(events, (event) => expandOccurrences([event], range));
  }
}

function createCandidate(
  { event, start }: Occurrence,
  offset: number,
  context: ReminderContext,
): ReminderCandidate {
  const fireAt = event.allDay
    ? getLocalDate(getLocalDay(start), DEFAULT_REMINDER_MINUTE - offset).getTime()
    : start.getTime() - offset * millisecondsInMinute;
  return {
    fireAt,
    describe() {
      const { formats } = context;
      const date = formats.formatRelativeDate(start, new Date(fireAt));
      return {
        kind: 'event',
        title: event.title,
        body: joinDetails([
          event.allDay ? date : `${date} at ${formats.formatTime(start)}`,
          event.location,
          describeChildren([event.ownerId, ...event.participantIds], context),
        ]),
        link: { recordType: 'events', id: event.id, occurrenceStart: start.toISOString() },
      };
    },
  };
}

/** Returns at least the candidates that fire from `context.now` to the timestamp `windowEnd`. */
export function listEventCandidates(
  eventsByOffset: EventsByOffset,
  windowEnd: number,
  context: ReminderContext,
): ReminderCandidate[] {
  return flatMapUsable([...eventsByOffset], ([offset, events]) => {
    const range = {
      start: new Date(context.now.getTime() + offset * millisecondsInMinute),
      end: new Date(windowEnd + offset * millisecondsInMinute),
    };
    return expandUsableEvents(events, range).map((occurrence) =>
      createCandidate(occurrence, offset, context),
    );
  });
}
