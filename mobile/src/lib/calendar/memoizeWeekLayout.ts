import { haveSameElements } from '../records/haveSameElements';
import { selectNearbyContent } from './calendarItems';
import type { CalendarContent } from './calendarItems';
import { getWeekRange } from './epochDays';
import type { EpochDay } from './epochDays';

export type LayOutWeek<Layout> = (content: CalendarContent, weekStart: EpochDay) => Layout;

function isSameContent(first: CalendarContent, second: CalendarContent): boolean {
  return (
    first.coloursById === second.coloursById &&
    haveSameElements(first.events, second.events) &&
    haveSameElements(first.tasks, second.tasks) &&
    haveSameElements(first.birthdays, second.birthdays)
  );
}

/** Returns `layOutWeek` with a cache. A week keeps its layout until a record near it changes. */
export function memoizeWeekLayout<Layout>(layOutWeek: LayOutWeek<Layout>): LayOutWeek<Layout> {
  const entries = new Map<EpochDay, { content: CalendarContent; layout: Layout }>();
  return (allContent, weekStart) => {
    const content = selectNearbyContent(allContent, getWeekRange(weekStart));
    let entry = entries.get(weekStart);
    if (!entry || !isSameContent(entry.content, content)) {
      entry = { content, layout: layOutWeek(content, weekStart) };
      entries.set(weekStart, entry);
    }
    return entry.layout;
  };
}
