import { useMemo } from 'react';

import type { CalendarContent } from '../../lib/calendar/calendarItems';
import type { EpochDay } from '../../lib/calendar/epochDays';
import { memoizeByDay } from '../../lib/calendar/memoizeByDay';
import { memoizeWeekLayout, type LayOutWeek } from '../../lib/calendar/memoizeWeekLayout';

/** Returns a getter of week layouts. A layout keeps its identity through edits to other weeks. */
export function useWeekLayouts<Layout>(
  content: CalendarContent,
  layOutWeek: LayOutWeek<Layout>,
): (weekStart: EpochDay) => Layout {
  const getLayout = useMemo(() => memoizeWeekLayout(layOutWeek), [layOutWeek]);
  return useMemo(
    () => memoizeByDay((weekStart) => getLayout(content, weekStart)),
    [content, getLayout],
  );
}
