import { startOfDay } from 'date-fns/startOfDay';

import type { Birthday, CalendarEvent, ListItem, ShoppingList, Task } from '../../api/types';
import { getNextBirthday } from '../birthdays/getNextBirthday';
import type { TimeRange } from '../calendar/expandOccurrences';
import type { FeedEvent } from '../ics/feedEvent';
import { getNameKey } from '../lists/getNameKey';
import { getDueSortKey } from '../tasks/taskStatus';
import { normalizeText } from '../text/normalizeText';
import { findNearestOccurrence } from './findNearestOccurrence';

export type SearchResult =
  | { recordType: 'events'; record: CalendarEvent | FeedEvent; occurrence: TimeRange }
  | { recordType: 'tasks'; record: Task }
  | { recordType: 'lists'; record: ShoppingList }
  | { recordType: 'listItems'; record: ListItem }
  | { recordType: 'birthdays'; record: Birthday; date: Date; age: number | null };

interface SearchEntry {
  result: SearchResult;
  /** Normalised title. */
  titleKey: string;
  /** Normalised location and note. */
  detailKey?: string;
  /** True for a past event, a done task and a bought item. */
  isFinished?: boolean;
  sortValue: number;
}

/** Entries in display order. Dates, keys and order are computed once, so a query is one scan. */
export type SearchIndex = readonly SearchEntry[];

function sortEntries(entries: SearchEntry[]): SearchIndex {
  entries.sort((first, second) => first.sortValue - second.sortValue);
  return entries
    .filter((entry) => !entry.isFinished)
    .concat(entries.filter((entry) => entry.isFinished));
}

/** Upcoming events come first, soonest first, and then past events, latest first. */
export function indexEvents(events: readonly CalendarEvent[], now: Date): SearchIndex {
  const today = startOfDay(now);
  const entries: SearchEntry[] = [];
  for (const event of events) {
    const occurrence = findNearestOccurrence(event, now);
    if (!occurrence) continue;
    const isFinished = occurrence.end.getTime() < (event.allDay ? today : now).getTime();
    entries.push({
      result: { recordType: 'events', record: event, occurrence },
      titleKey: normalizeText(event.title),
      detailKey: (event.location || event.note) && normalizeText(`${event.location} ${event.note}`),
      isFinished,
      sortValue: occurrence.start.getTime() * (isFinished ? -1 : 1),
    });
  }
  return sortEntries(entries);
}

/** Open tasks come first, by due date, and then done tasks, latest first. */
export function indexTasks(tasks: readonly Task[]): SearchIndex {
  return sortEntries(
    tasks.map((task) => {
      const isFinished = task.status === 'done';
      const dueTime = getDueSortKey(task);
      return {
        result: { recordType: 'tasks', record: task },
        titleKey: normalizeText(task.title),
        detailKey: task.note && normalizeText(task.note),
        isFinished,
        sortValue: isFinished ? -Date.parse(task.completedAt ?? task.updatedAt) : dueTime,
      };
    }),
  );
}

export function indexLists(lists: readonly ShoppingList[]): SearchIndex {
  return sortEntries(
    lists.map((list) => ({
      result: { recordType: 'lists', record: list },
      titleKey: getNameKey(list),
      sortValue: -Date.parse(list.updatedAt),
    })),
  );
}

export function indexListItems(items: readonly ListItem[]): SearchIndex {
  return sortEntries(
    items.map((item) => ({
      result: { recordType: 'listItems', record: item },
      titleKey: getNameKey(item),
      isFinished: item.bought,
      sortValue: item.position,
    })),
  );
}

export function indexBirthdays(birthdays: readonly Birthday[], now: Date): SearchIndex {
  return sortEntries(
    birthdays.map((birthday) => {
      const { date, age } = getNextBirthday(birthday, now);
      return {
        result: { recordType: 'birthdays', record: birthday, date, age },
        titleKey: getNameKey(birthday),
        sortValue: date.getTime(),
      };
    }),
  );
}
