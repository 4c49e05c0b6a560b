import { millisecondsInDay } from 'date-fns/constants';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';

import type { Birthday, CalendarEvent, Task } from '../../api/types';
import { getBirthdayInYear } from '../birthdays/getNextBirthday';
import { isFeedEvent, type FeedEvent } from '../ics/feedEvent';
import { getDueSortKey, getTaskDueDay } from '../tasks/taskStatus';
import { compareStrings } from '../text/compareStrings';
import { getIsoBounds, getLocalDate, getLocalDay, isDayInRange, listDays } from './epochDays';
import type { DayRange, EpochDay } from './epochDays';
import { expandOccurrences, getOccurrenceDays, selectNearbyEvents } from './expandOccurrences';

/** Everything that the calendar views draw. */
export interface CalendarContent {
  events: readonly (CalendarEvent | FeedEvent)[];
  tasks: readonly Task[];
  birthdays: readonly Birthday[];
  /** The colour of each member and feed. */
  coloursById: ReadonlyMap<string, string>;
}

export interface EventItem extends DayRange {
  recordType: 'events';
  record: CalendarEvent | FeedEvent;
  start: number;
  end: number;
  /** Undefined for the event of a former member. */
  colour: string | undefined;
}

export interface TaskItem extends DayRange {
  recordType: 'tasks';
  record: Task;
}

export interface BirthdayItem extends DayRange {
  recordType: 'birthdays';
  record: Birthday;
  age: number | null;
}

/** One appearance of a record on the calendar. */
export type CalendarItem = EventItem | TaskItem | BirthdayItem;

export function getItemKey(item: CalendarItem): string {
  return `${item.record.id}/${item.recordType === 'events' ? item.start : item.firstDay}`;
}

export function getItemTitle(item: CalendarItem): string {
  return item.recordType === 'birthdays' ? item.record.name : item.record.title;
}

/** Tells whether `item` is drawn as one bar across days. An evening that runs past midnight is not. */
export function isMultiDayEvent(item: EventItem): boolean {
  return (
    item.lastDay > item.firstDay &&
    (item.record.allDay || item.end - item.start >= millisecondsInDay)
  );
}

export function isCompletedTask(item: CalendarItem): boolean {
  return item.recordType === 'tasks' && item.record.status === 'done';
}

/** Breaks ties, so that the order is the same on every device. */
function compareRecordIds(first: CalendarItem, second: CalendarItem): number {
  return compareStrings(first.record.id, second.record.id);
}

function listEventItems(content: CalendarContent, range: DayRange): EventItem[] {
  const timeRange = { start: getLocalDate(range.firstDay), end: getLocalDate(range.lastDay + 1) };
  return expandOccurrences(content.events, timeRange)
    .map((occurrence): EventItem => {
      const { event, start, end } = occurrence;
      const { firstDay, lastDay } = getOccurrenceDays(occurrence);
      return {
        recordType: 'events',
        record: event,
        start: start.getTime(),
        end: end.getTime(),
        firstDay,
        lastDay,
        colour: content.coloursById.get(isFeedEvent(event) ? event.feedId : event.ownerId),
      };
    })
    .sort((first, second) => first.start - second.start || compareRecordIds(first, second));
}

function selectNearbyTasks(tasks: readonly Task[], range: DayRange): Task[] {
  const { lowerBound, upperBound } = getIsoBounds(range);
  return tasks.filter(({ dueAt }) => dueAt !== null && dueAt > lowerBound && dueAt < upperBound);
}

/** Returns a small part of `content` that has the same items in `range`. */
export function selectNearbyContent(content: CalendarContent, range: DayRange): CalendarContent {
  return {
    ...content,
    events: selectNearbyEvents(content.events, range),
    tasks: selectNearbyTasks(content.tasks, range),
  };
}

function listTaskItems(tasks: readonly Task[], range: DayRange): TaskItem[] {
  return selectNearbyTasks(tasks, range)
    .flatMap((task): TaskItem[] => {
      const dueDate = getTaskDueDay(task);
      const day = dueDate && getLocalDay(dueDate);
      return day !== null && isDayInRange(day, range)
        ? [{ recordType: 'tasks', record: task, firstDay: day, lastDay: day }]
        : [];
    })
    .sort(
      (first, second) =>
        getDueSortKey(first.record) - getDueSortKey(second.record) ||
        compareRecordIds(first, second),
    );
}

function listBirthdayItems(birthdays: readonly Birthday[], range: DayRange): BirthdayItem[] {
  const interval = { start: getLocalDate(range.firstDay), end: getLocalDate(range.lastDay) };
  return eachMonthOfInterval(interval)
    .flatMap((monthStart) => {
      const year = monthStart.getFullYear();
      const month = monthStart.getMonth() + 1;
      return birthdays
        .filter((birthday) => birthday.month === month && (birthday.year ?? year) <= year)
        .map((birthday): BirthdayItem => {
          const { date, age } = getBirthdayInYear(birthday, year);
          const day = getLocalDay(date);
          return { recordType: 'birthdays', record: birthday, age, firstDay: day, lastDay: day };
        });
    })
    .filter((item) => isDayInRange(item.firstDay, range))
    .sort(compareRecordIds);
}

/** Returns the items that touch `range`: birthdays, then events by start, then tasks by due time. */
export function listCalendarItems(content: CalendarContent, range: DayRange): CalendarItem[] {
  return [
    ...listBirthdayItems(content.birthdays, range),
    ...listEventItems(content, range),
    ...listTaskItems(content.tasks, range),
  ];
}

/** Returns each day of `range` with the `items` that cover it, in their given order. */
export function groupItemsByDay<Item extends CalendarItem>(
  items: readonly Item[],
  range: DayRange,
): { day: EpochDay; items: Item[] }[] {
  const groups = listDays(range).map((day) => ({ day, items: new Array<Item>() }));
  for (const item of items) {
    const lastDay = Math.min(item.lastDay, range.lastDay);
    for (let day = Math.max(item.firstDay, range.firstDay); day <= lastDay; day += 1) {
      groups[day - range.firstDay]?.items.push(item);
    }
  }
  return groups;
}

export function isContentEmpty({ events, tasks, birthdays }: CalendarContent): boolean {
  return events.length === 0 && birthdays.length === 0 && tasks.every(({ dueAt }) => !dueAt);
}
