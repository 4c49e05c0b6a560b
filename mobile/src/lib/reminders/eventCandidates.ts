import { millisecondsInMinute } from 'date-fns/constants';

import type { CalendarEvent } from '../../api/types';
import { getLocalDate, getLocalDay } from '../calendar/epochDays';
import { expandOccurrences } from '../calendar/expandOccurrences';
import type { Occurrence, TimeRange } from '../calendar/expandOccurrences';
import { groupByKey } from '../records/groupByKey';
import { joinDetails } from '../text/joinDetails';
import { describeChildren, isEventRecipient } from './recipients';
import { DEFAULT_REMINDER_MINUTE, flatMapSkippingErrors } from './reminderContext';
import type { ReminderCandidate, ReminderContext } from './reminderContext';

function expandValidEvents(events: readonly CalendarEvent[], range: TimeRange): Occurrence[] {
  try {
    return expandOccurrences(events, range);
  } catch {
    return flatMapSkippingErrors(events, (event) => expandOccurrences([event], range));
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
  events: readonly CalendarEvent[],
  windowEnd: number,
  context: ReminderContext,
): ReminderCandidate[] {
  const reminders = flatMapSkippingErrors(events, (event) =>
    isEventRecipient(event, context)
      ? event.reminderOffsets.map((offset) => ({ event, offset }))
      : [],
  );
  // Each offset shifts the window, so the events that share one are expanded together.
  return flatMapSkippingErrors(
    [...groupByKey(reminders, ({ offset }) => offset)],
    ([offset, group]) => {
      const groupEvents = group.map(({ event }) => event);
      const range = {
        start: new Date(context.now.getTime() + offset * millisecondsInMinute),
        end: new Date(windowEnd + offset * millisecondsInMinute),
      };
      return expandValidEvents(groupEvents, range).map((occurrence) =>
        createCandidate(occurrence, offset, context),
      );
    },
  );
}
