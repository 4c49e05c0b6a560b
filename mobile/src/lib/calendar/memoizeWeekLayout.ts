import { haveSameElements } from '../records/haveSameElements';
import { memoizeByIdentity } from '../records/memoizeByIdentity';
import { selectNearbyContent } from './calendarItems';
import type { CalendarContent } from './calendarItems';
import { getWeekRange } from './epochDays';
import type { EpochDay } from './epochDays';
import { memoizeByDay } from './memoizeByDay';

const PERIOD_DAY_COUNT = 70;

export type LayOutWeek<Layout> = (content: CalendarContent, weekStart: EpochDay) => Layout;

/** Selects the content of the weeks that start in one period, so that they share one full scan. */
const getPeriodSelector = memoizeByIdentity((content: CalendarContent) =>
  memoizeByDay((firstDay) => {
    const { lastDay } = getWeekRange(firstDay + PERIOD_DAY_COUNT - 1);
    return selectNearbyContent(content, { firstDay, lastDay });
  }),
);

function selectWeekContent(content: CalendarContent, weekStart: EpochDay): CalendarContent {
  const periodStart = Math.floor(weekStart / PERIOD_DAY_COUNT) * PERIOD_DAY_COUNT;
  return selectNearbyContent(getPeriodSelector(content)(periodStart), getWeekRange(weekStart));
}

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
    const content = selectWeekContent(allContent, weekStart);
    let entry = entries.get(weekStart);
    if (!entry || !isSameContent(entry.content, content)) {
      entry = { content, layout: layOutWeek(content, weekStart) };
      entries.set(weekStart, entry);
    }
    return entry.layout;
  };
}
