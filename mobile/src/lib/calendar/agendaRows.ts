import { getItemKey, groupItemsByDay, listCalendarItems } from './calendarItems';
import type { CalendarContent, CalendarItem } from './calendarItems';
import type { DayRange, EpochDay } from './epochDays';

export type AgendaRow = { key: string; day: EpochDay } & (
  | { type: 'header' }
  | { type: 'emptyDay' }
  | { type: 'item'; item: CalendarItem; isFirst: boolean; isLast: boolean }
);

export interface Agenda {
  rows: AgendaRow[];
  /** False if the rows stop before the end of the range. */
  isComplete: boolean;
}

const INITIAL_DAY_COUNT = 2;
const DAY_COUNT_GROWTH_FACTOR = 4;

function buildDayRows(day: EpochDay, items: CalendarItem[]): AgendaRow[] {
  const header: AgendaRow = { type: 'header', key: `${day}`, day };
  if (items.length === 0) {
    return [header, { type: 'emptyDay', key: `${day}/empty`, day }];
  }
  const itemRows = items.map((item, index): AgendaRow => ({
    type: 'item',
    key: `${day}/${getItemKey(item)}`,
    day,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return [header, ...itemRows];
}

/**
 * Returns the rows of the first day of `range` and of its later days that are not empty.
 * It expands only as many days as it takes to reach `minRowCount` rows.
 */
export function buildAgenda(
  content: CalendarContent,
  range: DayRange,
  minRowCount: number,
): Agenda {
  for (let dayCount = INITIAL_DAY_COUNT; ; dayCount *= DAY_COUNT_GROWTH_FACTOR) {
    const days = { ...range, lastDay: Math.min(range.firstDay + dayCount - 1, range.lastDay) };
    const rows = groupItemsByDay(listCalendarItems(content, days), days)
      .filter(({ day, items }) => items.length > 0 || day === range.firstDay)
      .flatMap(({ day, items }) => buildDayRows(day, items));
    const isComplete = days.lastDay === range.lastDay;
    if (isComplete || rows.length >= minRowCount) {
      return { rows, isComplete };
    }
  }
}
