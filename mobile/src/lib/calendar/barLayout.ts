import type { CalendarItem } from './calendarItems';
import type { DayRange } from './epochDays';

/** The part of an item that lies within one week. */
export interface Bar<Item extends CalendarItem = CalendarItem> extends DayRange {
  item: Item;
  rowIndex: number;
}

function countDays({ firstDay, lastDay }: DayRange): number {
  return lastDay - firstDay + 1;
}

/**
 * Puts each item in the first row that is free on its days within `week`, longer items first.
 * An item that fits in none of the `maxRowCount` rows is omitted.
 */
export function layOutBars<Item extends CalendarItem>(
  items: readonly Item[],
  week: DayRange,
  maxRowCount: number,
): Bar<Item>[] {
  const rows = Array.from({ length: maxRowCount }, (): Bar<Item>[] => []);
  const segments = items
    .map((item) => ({
      item,
      firstDay: Math.max(item.firstDay, week.firstDay),
      lastDay: Math.min(item.lastDay, week.lastDay),
    }))
    .sort((first, second) => countDays(second) - countDays(first));

  for (const segment of segments) {
    const rowIndex = rows.findIndex((row) =>
      row.every((bar) => bar.lastDay < segment.firstDay || bar.firstDay > segment.lastDay),
    );
    rows[rowIndex]?.push({ ...segment, rowIndex });
  }
  return rows.flat();
}

/** Returns the number of rows down to the lowest of `bars`. */
export function countBarRows(bars: readonly Bar[]): number {
  return Math.max(0, ...bars.map((bar) => bar.rowIndex + 1));
}
