import { useMemo } from 'react';

import type { CalendarContent } from '../lib/calendar/calendarItems';
import { useMembers } from './useFamily';
import { useFeedEvents } from './useFeedEvents';
import { useRecords } from './useRecords';

/** Returns everything that belongs on the calendar, before the filter. */
export function useCalendarContent(): CalendarContent {
  const familyEvents = useRecords('events');
  const feedEvents = useFeedEvents();
  const tasks = useRecords('tasks');
  const birthdays = useRecords('birthdays');
  const feeds = useRecords('calendarFeeds');
  const members = useMembers();

  return useMemo(
    () => ({
      events: familyEvents.concat(feedEvents),
      tasks,
      birthdays,
      coloursById: new Map([...members, ...feeds].map(({ id, colour }) => [id, colour])),
    }),
    [familyEvents, feedEvents, tasks, birthdays, members, feeds],
  );
}
