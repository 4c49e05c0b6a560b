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
import type { BlockGroup } from './timeGridLayout';

export interface WeekColumn {
  day: EpochDay;
  groups: BlockGroup[];
  allDayItems: CalendarItem[];
  /** The number of `allDayItems` that have no bar. */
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

function isAllDayItem(item: CalendarItem): boolean {
  return item.recordType !== 'events' || item.record.allDay || isMultiDayEvent(item);
}

/** Lays out one page of the week view. */
export function layOutWeek(content: CalendarContent, weekStart: EpochDay): WeekLayout {
  const week = getWeekRange(weekStart);
  const weekItems = listCalendarItems(content, week).filter((item) => !isCompletedTask(item));
  const allDayBars = layOutBars(weekItems.filter(isAllDayItem), week, MAX_ALL_DAY_BAR_ROWS);

  const columns = groupItemsByDay(weekItems, week).map(({ day, items }): WeekColumn => {
    const allDayItems = items.filter(isAllDayItem);
    const timedItems = items.filter((item): item is EventItem => !isAllDayItem(item));
    const barCount = allDayBars.filter((bar) => isDayInRange(day, bar)).length;
    const hiddenAllDayCount = allDayItems.length - barCount;
    return { day, groups: layOutTimeGrid(timedItems, day), allDayItems, hiddenAllDayCount };
  });
  const hasHiddenItems = columns.some((column) => column.hiddenAllDayCount > 0);
  const allDayRowCount = hasHiddenItems ? MAX_ALL_DAY_BAR_ROWS + 1 : countBarRows(allDayBars);
  return { allDayBars, allDayRowCount, columns };
}
