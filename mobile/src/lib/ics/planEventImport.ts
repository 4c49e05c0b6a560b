import type { CalendarEvent, CreateFields } from '../../api/types';
import type { RecordEdit } from '../records/recordEdit';
import { findSeriesRef } from './importedEvent';
import type { ImportedEvent } from './importedEvent';

interface ImportPlan {
  /** Each series precedes its edited occurrences. */
  creates: (CreateFields<'events'> & { id: string })[];
  /** The dates that were cancelled or moved in a series since its earlier import. */
  seriesEdits: RecordEdit[];
}

interface ImportOptions {
  visibility: CalendarEvent['visibility'];
  createId(): string;
}

function getContentKey({ title, start, end, repeat }: ImportedEvent | CalendarEvent): string {
  return [start, end, repeat, title].join('|');
}

/** Omits events that were imported before, or that are in the calendar with the same title and times. */
export function selectNewEvents(
  events: readonly ImportedEvent[],
  existingEvents: readonly CalendarEvent[],
): ImportedEvent[] {
  const sourceRefs = new Set(existingEvents.map(({ sourceRef }) => sourceRef));
  const contentKeys = new Set(existingEvents.map(getContentKey));
  return events.filter(
    (event) => !sourceRefs.has(event.sourceRef) && !contentKeys.has(getContentKey(event)),
  );
}

function planSeriesEdit(event: ImportedEvent, series: CalendarEvent | undefined): RecordEdit[] {
  if (!series || event.excludedDates.every((date) => series.excludedDates.includes(date)))
    return [];
  const excludedDates = [...new Set([...series.excludedDates, ...event.excludedDates])];
  return [{ action: 'update', recordType: 'events', id: series.id, fields: { excludedDates } }];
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

  const creates = selectNewEvents(events, existingEvents).map(({ isPrivate, ...event }) => {
    const id = createId();
    if (event.repeat !== 'none') seriesIdByRef.set(event.sourceRef, id);
    const seriesId = seriesIdByRef.get(findSeriesRef(event.sourceRef)) ?? null;
    return { ...event, id, visibility: isPrivate ? 'personal' : visibility, seriesId };
  });
  const seriesEdits = events.flatMap((event) =>
    planSeriesEdit(event, seriesByRef.get(event.sourceRef)),
  );
  return { creates, seriesEdits };
}
