import { countBarRows, layOutBars } from './barLayout';
import type { Bar } from './barLayout';
import {
  groupItemsByDay,
  isCompletedTask,
  isMultiDayEvent,
  listCalendarItems,
} from './calendarItems';
import type { CalendarContent, CalendarItem, EventItem } from './calendarItems';
import { getWeekRange, isDayInRange } from './epochDays';
import type { EpochDay } from './epochDays';
import { layOutTimeGrid } from './timeGridLayout';
import type { TimeGridLayout } from './timeGridLayout';

export interface WeekColumn extends TimeGridLayout {
  day: EpochDay;
  /** The items of the day that do not fit in the all-day row. */
  hiddenAllDayCount: number;
}

export interface WeekLayout {
  /** All-day and multi-day events, birthdays and open tasks. */
  allDayBars: Bar[];
  /** Includes the row of "+N" labels, if a day needs one. */
  allDayRowCount: number;
  columns: WeekColumn[];
}

export const MAX_ALL_DAY_BAR_ROWS = 3;

function isTimeGridItem(item: CalendarItem): boolean {
  return item.recordType === 'events' && !item.record.allDay && !isMultiDayEvent(item);
}

/** Lays out one page of the week view. */
export function layOutWeek(content: CalendarContent, weekStart: EpochDay): WeekLayout {
  const week = getWeekRange(weekStart);
  const weekItems = listCalendarItems(content, week).filter((item) => !isCompletedTask(item));
  const allDayItems = weekItems.filter((item) => !isTimeGridItem(item));
  const allDayBars = layOutBars(allDayItems, week, MAX_ALL_DAY_BAR_ROWS);

  const columns = groupItemsByDay(weekItems, week).map(({ day, items }): WeekColumn => {
    const timedItems = items.filter((item): item is EventItem => isTimeGridItem(item));
    const barCount = allDayBars.filter((bar) => isDayInRange(day, bar)).length;
    const hiddenAllDayCount = items.length - timedItems.length - barCount;
    return { day, hiddenAllDayCount, ...layOutTimeGrid(timedItems, day) };
  });
  const hasHiddenItems = columns.some((column) => column.hiddenAllDayCount > 0);
  const allDayRowCount = hasHiddenItems ? MAX_ALL_DAY_BAR_ROWS + 1 : countBarRows(allDayBars);
  return { allDayBars, allDayRowCount, columns };
}
