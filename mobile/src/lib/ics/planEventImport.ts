import type { CalendarEvent, CreateFields } from '../../api/types';
import type { RecordEdit } from '../records/recordEdit';
import { findSeriesRef } from './importedEvent';
import type { ImportedEvent } from './importedEvent';
import { isContinuation } from './isContinuation';

interface ImportPlan {
  /** Each series precedes its edited occurrences. */
  creates: (CreateFields<'events'> & { id: string })[];
  /** The dates that were cancelled, moved or split off in a series since its earlier import. */
  seriesEdits: RecordEdit[];
}

interface ImportOptions {
  visibility: CalendarEvent['visibility'];
  createId(): string;
}

function getContentKey({ title, start, end, repeat }: ImportedEvent | CalendarEvent): string {
  return [start, end, repeat, title].join('|');
}

/** Returns the `sourceRef` of each stored repeating event that `events` has at most as occurrences. */
function findExpandedSeriesRefs(
  events: readonly ImportedEvent[],
  existingEvents: readonly CalendarEvent[],
): Set<string | null | undefined> {
  const seriesRefs = new Set(
    existingEvents.filter(({ repeat }) => repeat !== 'none').map(({ sourceRef }) => sourceRef),
  );
  for (const { sourceRef } of events) seriesRefs.delete(sourceRef);
  return seriesRefs;
}

/** Omits events that were imported before, or that are in the calendar with the same title and times. */
export function selectNewEvents(
  events: readonly ImportedEvent[],
  existingEvents: readonly CalendarEvent[],
): ImportedEvent[] {
  const sourceRefs = new Set<string | undefined>(
    existingEvents.flatMap(({ sourceRef }) => sourceRef ?? []),
  );
  const contentKeys = new Set(existingEvents.map(getContentKey));
  const expandedSeriesRefs = findExpandedSeriesRefs(events, existingEvents);
  return events.filter(
    (event) =>
      !sourceRefs.has(event.sourceRef) &&
      !sourceRefs.has(event.alternateRef) &&
      !(event.isExpanded && expandedSeriesRefs.has(findSeriesRef(event.sourceRef))) &&
      !contentKeys.has(getContentKey(event)),
  );
}

/** Removes from `series`, an earlier import of `event`, the dates that its source no longer has. */
function planSeriesEdit(
  event: ImportedEvent,
  series: CalendarEvent | undefined,
  newEvents: readonly ImportedEvent[],
): RecordEdit[] {
  if (!series) return [];
  const fields: Partial<Pick<CalendarEvent, 'excludedDates' | 'repeatUntil'>> = {};
  if (event.excludedDates.some((date) => !series.excludedDates.includes(date))) {
    fields.excludedDates = [...new Set([...series.excludedDates, ...event.excludedDates])];
  }
  // Without a continuation, a later end may be the user's own edit.
  const endsEarlier =
    event.repeatUntil && (!series.repeatUntil || event.repeatUntil < series.repeatUntil);
  if (endsEarlier && newEvents.some((newEvent) => isContinuation(newEvent, event))) {
    fields.repeatUntil = event.repeatUntil;
  }
  if (Object.keys(fields).length === 0) return [];
  return [{ action: 'update', recordType: 'events', id: series.id, fields }];
}

export function planEventImport(
  events: readonly ImportedEvent[],
  existingEvents: readonly CalendarEvent[],
  { visibility, createId }: ImportOptions,
): ImportPlan {
  const privateRefs = new Set<string | null>(
    events.filter(({ isPrivate }) => isPrivate).map(({ sourceRef }) => sourceRef),
  );
  // A personal import must not take an occurrence out of a series that the family shares.
  const existingSeries = existingEvents.filter(
    (event) =>
      event.repeat !== 'none' &&
      event.visibility === (privateRefs.has(event.sourceRef) ? 'personal' : visibility),
  );
  const seriesByRef = new Map(existingSeries.map((series) => [series.sourceRef, series]));
  const seriesIdByRef = new Map<string | null | undefined, string>(
    existingSeries.map(({ sourceRef, id }) => [sourceRef, id]),
  );

  const newEvents = selectNewEvents(events, existingEvents);
  const creates = newEvents.map(({ isPrivate, isExpanded, rangeRef, alternateRef, ...event }) => {
    const id = createId();
    if (event.repeat !== 'none') seriesIdByRef.set(event.sourceRef, id);
    const seriesId = seriesIdByRef.get(rangeRef ?? findSeriesRef(event.sourceRef)) ?? null;
    return { ...event, id, visibility: isPrivate ? 'personal' : visibility, seriesId };
  });
  const seriesEdits = events.flatMap((event) =>
    planSeriesEdit(event, seriesByRef.get(event.sourceRef), newEvents),
  );
  return { creates, seriesEdits };
}
