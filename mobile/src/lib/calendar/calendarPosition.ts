import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

import { DAYS_PER_WEEK, getLocalDate, getLocalDay, getWeekRange, isDayInRange } from './epochDays';
import type { DayRange, EpochDay } from './epochDays';

export type CalendarViewName = 'month' | 'week' | 'agenda';

/** The week view pages this many weeks each way from the week that it opens on. */
export const SCROLLABLE_WEEK_COUNT = 260;

/** Returns the first day of each scrollable week. `weekStart` has index SCROLLABLE_WEEK_COUNT. */
export function listScrollableWeeks(weekStart: EpochDay): EpochDay[] {
  return Array.from(
    { length: 2 * SCROLLABLE_WEEK_COUNT + 1 },
    (_, index) => weekStart + (index - SCROLLABLE_WEEK_COUNT) * DAYS_PER_WEEK,
  );
}

/**
 * Returns the day that the title names, that "+" starts on and that a switch of view keeps:
 * the first of `preferredDays` that is at the top of `visibleDays`, or else the top day itself.
 */
export function getSelectedDay(
  view: CalendarViewName,
  visibleDays: DayRange,
  preferredDays: EpochDay[],
): EpochDay {
  const visiblePreferredDays = preferredDays.filter((day) => isDayInRange(day, visibleDays));
  if (view === 'agenda') {
    return visibleDays.firstDay;
  }
  if (view === 'week') {
    return visiblePreferredDays[0] ?? visibleDays.firstDay;
  }
  const topWeek = getWeekRange(visibleDays.firstDay);
  const topMonth = startOfMonth(getLocalDate(topWeek.lastDay));
  return (
    visiblePreferredDays.find(
      (day) => isDayInRange(day, topWeek) || isSameMonth(getLocalDate(day), topMonth),
    ) ?? Math.max(topWeek.firstDay, getLocalDay(topMonth))
  );
}
