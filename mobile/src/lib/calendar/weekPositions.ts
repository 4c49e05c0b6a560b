import { DAYS_PER_WEEK } from './epochDays';
import type { EpochDay } from './epochDays';

/** A week of the month view and its offset in the scrolling content. */
export interface WeekPosition {
  weekStart: EpochDay;
  top: number;
}

type GetWeekHeight = (weekStart: EpochDay) => number;

/** Returns the week that contains `offset`. It reads only the heights between it and `anchor`. */
export function findWeekAtOffset(
  anchor: WeekPosition,
  offset: number,
  getHeight: GetWeekHeight,
): WeekPosition {
  let week = anchor;
  while (offset < week.top) {
    const weekStart = week.weekStart - DAYS_PER_WEEK;
    week = { weekStart, top: week.top - getHeight(weekStart) };
  }
  while (offset >= week.top + getHeight(week.weekStart)) {
    week = getNextWeek(week, getHeight);
  }
  return week;
}

/** Returns the weeks that overlap the offsets from `top` to `bottom`. */
export function listWeeksBetween(
  anchor: WeekPosition,
  { top, bottom }: { top: number; bottom: number },
  getHeight: GetWeekHeight,
): WeekPosition[] {
  const weeks: WeekPosition[] = [];
  let week = findWeekAtOffset(anchor, top, getHeight);
  while (week.top < bottom) {
    weeks.push(week);
    week = getNextWeek(week, getHeight);
  }
  return weeks;
}

function getNextWeek({ weekStart, top }: WeekPosition, getHeight: GetWeekHeight): WeekPosition {
  return { weekStart: weekStart + DAYS_PER_WEEK, top: top + getHeight(weekStart) };
}
