import { addMilliseconds } from 'date-fns/addMilliseconds';

import type { CalendarEvent } from '../../api/types';
import { memoizeByIdentity } from '../records/memoizeByIdentity';
import { normalizeText } from '../text/normalizeText';
import type { EventDraft } from './eventDraft';

const MIN_TYPED_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;

/** Returns the latest event of each title, with the title's comparison key. */
const indexTitles = memoizeByIdentity((events: readonly CalendarEvent[]) => {
  const latestByTitle = new Map<string, CalendarEvent>();
  for (const event of events) {
    const latest = latestByTitle.get(event.title);
    if (!latest || event.start > latest.start) latestByTitle.set(event.title, event);
  }
  return Array.from(latestByTitle, ([title, event]) => ({ titleKey: normalizeText(title), event }));
});

/** Returns the latest events whose title starts with `typedTitle`, ignoring case and accents. */
export function suggestEvents(
  events: readonly CalendarEvent[],
  typedTitle: string,
): CalendarEvent[] {
  const prefix = normalizeText(typedTitle);
  if (prefix.length < MIN_TYPED_LENGTH) return [];
  return indexTitles(events)
    .filter(({ titleKey }) => titleKey.startsWith(prefix))
    .map(({ event }) => event)
    .sort((first, second) => (first.start < second.start ? 1 : -1))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/**
 * Copies the title, location, reminders, people and duration of `event` into `draft`.
 * The result is shared only if both are.
 */
export function applySuggestion(draft: EventDraft, event: CalendarEvent): EventDraft {
  const { title, location, reminderOffsets, visibility, ownerId, participantIds } = event;
  const { times } = draft;
  const end = addMilliseconds(times.start, Date.parse(event.end) - Date.parse(event.start));
  return {
    ...draft,
    ...(draft.visibility === 'shared' && { visibility, ownerId, participantIds }),
    title,
    location,
    reminderOffsets,
    times: event.allDay || times.allDay ? { ...times, allDay: true } : { ...times, end },
  };
}
