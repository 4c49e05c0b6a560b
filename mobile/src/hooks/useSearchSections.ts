import { useMemo, useState } from 'react';

import type { SearchSection } from '../lib/search/buildSearchRows';
import {
  indexBirthdays,
  indexEvents,
  indexListItems,
  indexLists,
  indexTasks,
} from '../lib/search/searchIndex';
import { useFeedEvents } from './useFeedEvents';
import { useRecords } from './useRecords';
import { useToday } from './useToday';

/** Returns one index per record type. A change to a record rebuilds only the index of its type. */
export function useSearchSections(scope: 'birthdays' | undefined): SearchSection[] {
  const events = useRecords('events');
  const feedEvents = useFeedEvents();
  const tasks = useRecords('tasks');
  const lists = useRecords('lists');
  const listItems = useRecords('listItems');
  const birthdays = useRecords('birthdays');

  // The time advances only at midnight, so that the indexes are not rebuilt every minute.
  const [openedAt] = useState(() => new Date());
  const today = useToday();
  const now = today > openedAt ? today : openedAt;

  const eventIndex = useMemo(
    () => (scope ? [] : indexEvents([...events, ...feedEvents], now)),
    [scope, events, feedEvents, now],
  );
  const taskIndex = useMemo(() => (scope ? [] : indexTasks(tasks)), [scope, tasks]);
  const listIndex = useMemo(() => (scope ? [] : indexLists(lists)), [scope, lists]);
  const itemIndex = useMemo(() => (scope ? [] : indexListItems(listItems)), [scope, listItems]);
  const birthdayIndex = useMemo(() => indexBirthdays(birthdays, now), [birthdays, now]);

  return useMemo(
    () => [
      { title: 'Events', index: eventIndex },
      { title: 'Tasks', index: taskIndex },
      { title: 'Lists', index: listIndex },
      { title: 'Shopping items', index: itemIndex },
      { title: 'Birthdays', index: birthdayIndex },
    ],
    [eventIndex, taskIndex, listIndex, itemIndex, birthdayIndex],
  );
}
