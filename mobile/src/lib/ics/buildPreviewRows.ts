import { addDays } from 'date-fns/addDays';

import { describeRepeat } from '../calendar/describeRepeat';
import { compareByStart, expandOccurrences } from '../calendar/expandOccurrences';
import type { Occurrence } from '../calendar/expandOccurrences';
import type { Formats } from '../format/createFormats';
import { groupByKey } from '../records/groupByKey';
import { joinDetails } from '../text/joinDetails';
import { SKIP_REASON_LABELS } from './describeProblems';
import type { ImportedEvent, ParsedCalendar } from './importedEvent';

export type PreviewSection = 'private' | 'upcoming' | 'skipped' | 'expanded' | 'shortened';

interface PreviewEntry {
  title: string;
  detail: string;
}

export type PreviewRow = { key: string; section: PreviewSection } & (
  | { type: 'heading'; count: number }
  | ({ type: 'entry'; isFirst: boolean; isLast: boolean } & PreviewEntry)
);

const UPCOMING_EVENT_COUNT = 3;
const UPCOMING_WINDOW_DAY_COUNTS = [14, 366];

/** Returns the next occurrence of each of the soonest few events. */
function listUpcoming(events: readonly ImportedEvent[], today: Date): Occurrence<ImportedEvent>[] {
  let upcoming: Occurrence<ImportedEvent>[] = [];
  for (const dayCount of UPCOMING_WINDOW_DAY_COUNTS) {
    const occurrences = expandOccurrences(events, { start: today, end: addDays(today, dayCount) });
    upcoming = [...groupByKey(occurrences, ({ event }) => event).values()].map(([first]) => first);
    if (upcoming.length >= UPCOMING_EVENT_COUNT) break;
  }
  return upcoming.sort(compareByStart).slice(0, UPCOMING_EVENT_COUNT);
}

function buildSectionRows(section: PreviewSection, entries: PreviewEntry[]): PreviewRow[] {
  if (entries.length === 0) return [];
  return [
    { type: 'heading', key: section, section, count: entries.length },
    ...entries.map((entry, index) => ({
      ...entry,
      type: 'entry' as const,
      key: `${section}/${index}`,
      section,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ];
}

/** Lists a sample of `newEvents`, and everything in `calendar` that the import omits or changes. */
export function buildPreviewRows(
  calendar: ParsedCalendar,
  newEvents: readonly ImportedEvent[],
  today: Date,
  formats: Formats,
): PreviewRow[] {
  const upcoming = listUpcoming(newEvents, today).map(({ event, start }) => ({
    title: event.title,
    detail: joinDetails([
      formats.formatRelativeDate(start, today),
      event.allDay ? 'All day' : formats.formatTime(start),
      event.repeat === 'none' ? undefined : describeRepeat(event),
    ]),
  }));
  const skipped = calendar.skipped.map(({ title, reason }) => ({
    title,
    detail: SKIP_REASON_LABELS[reason],
  }));
  const newTitles = new Set(newEvents.map(({ title }) => title));
  const privateTitles = new Set(
    newEvents.filter(({ isPrivate }) => isPrivate).map(({ title }) => title),
  );
  const listEntries = (titles: string[], detail: string): PreviewEntry[] =>
    titles.filter((title) => newTitles.has(title)).map((title) => ({ title, detail }));

  return [
    ...buildSectionRows('upcoming', upcoming),
    ...buildSectionRows(
      'private',
      listEntries([...privateTitles], 'Stays personal: only you will see it'),
    ),
    ...buildSectionRows('skipped', skipped),
    ...buildSectionRows('expanded', [
      ...listEntries(calendar.expandedTitles, 'Each date is added for the next two years'),
      ...listEntries(calendar.recentOnlyTitles, 'Only the past year and the next two are added'),
    ]),
    ...buildSectionRows(
      'shortened',
      listEntries(calendar.shortenedTitles, 'Long text is cut short and ends with “…”'),
    ),
  ];
}
