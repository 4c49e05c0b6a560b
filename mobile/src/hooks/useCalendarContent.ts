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

  const events = useMemo(() => familyEvents.concat(feedEvents), [familyEvents, feedEvents]);
  const coloursById = useMemo(
    () => new Map([...members, ...feeds].map(({ id, colour }) => [id, colour])),
    [members, feeds],
  );
  return useMemo(
    () => ({ events, tasks, birthdays, coloursById }),
    [events, tasks, birthdays, coloursById],
  );
}
