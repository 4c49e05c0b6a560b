import { layOutBars } from './barLayout';
import type { Bar } from './barLayout';
import {
  groupItemsByDay,
  isCompletedTask,
  isMultiDayEvent,
  listCalendarItems,
} from './calendarItems';
import type { BirthdayItem, CalendarContent, EventItem, TaskItem } from './calendarItems';
import { getWeekRange, isDayInRange } from './epochDays';
import type { EpochDay } from './epochDays';

export interface MonthCell {
  day: EpochDay;
  /** The bars that cross the cell, above its chips. */
  bars: Bar<EventItem>[];
  chips: EventItem[];
  /** The day's first birthday and first open task. */
  markers: (BirthdayItem | TaskItem)[];
  /** The items of the day that are not drawn, multi-day events included. */
  hiddenCount: number;
}

export interface MonthWeekLayout {
  bars: Bar<EventItem>[];
  cells: MonthCell[];
}

const MAX_EVENTS_PER_CELL = 3;

/** Lays out one row of the month view. */
export function layOutMonthWeek(content: CalendarContent, weekStart: EpochDay): MonthWeekLayout {
  const week = getWeekRange(weekStart);
  const weekItems = listCalendarItems(content, week).filter((item) => !isCompletedTask(item));
  const multiDayEvents = weekItems
    .filter((item) => item.recordType === 'events')
    .filter(isMultiDayEvent);
  const bars = layOutBars(multiDayEvents, week, MAX_EVENTS_PER_CELL);

  const cells = groupItemsByDay(weekItems, week).map(({ day, items }): MonthCell => {
    const dayBars = bars.filter((bar) => isDayInRange(day, bar));
    const chips = items
      .filter((item): item is EventItem => item.recordType === 'events' && !isMultiDayEvent(item))
      .slice(0, MAX_EVENTS_PER_CELL - dayBars.length);
    const markers = [
      items.find((item) => item.recordType === 'birthdays'),
      items.find((item) => item.recordType === 'tasks'),
    ].filter((item) => item !== undefined);
    const hiddenCount = items.length - dayBars.length - chips.length - markers.length;
    return { day, bars: dayBars, chips, markers, hiddenCount };
  });
  return { bars, cells };
}
