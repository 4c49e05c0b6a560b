import type { CalendarEvent, UpdateFields } from '../../api/types';
import { formatIsoDate } from '../calendar/epochDays';
import type { EventSchedule } from '../calendar/expandOccurrences';
import { pickChangedFields } from '../records/pickChangedFields';
import type { RecordEdit } from '../records/recordEdit';
import { coversWholeEvent, listLinkedEvents } from './editScopes';
import type { EditTarget } from './editScopes';
import { createOccurrenceDraft, toStoredDetails } from './eventDraft';
import type { EventDetails, EventDraft } from './eventDraft';
import { NO_REPEAT } from './repeatRule';
import { getDraftSchedule, getSeriesSchedule } from './seriesSchedule';

export interface EventUpdateRequest extends EditTarget {
  /** The form values that the user changed. The others are read from the current `event`. */
  changes: Partial<EventDraft>;
  deviceTimeZone: string;
  /** The id for the record that the scopes "single" and "following" create. */
  newEventId: string;
}

function planUpdate(event: CalendarEvent, fields: UpdateFields<'events'>): RecordEdit[] {
  const isEmpty = Object.keys(fields).length === 0;
  return isEmpty ? [] : [{ action: 'update', recordType: 'events', id: event.id, fields }];
}

function planDelete({ id }: CalendarEvent): RecordEdit {
  return { action: 'delete', recordType: 'events', id };
}

/** Excludes the occurrence from its series, or ends the series on the day before it. */
function planOccurrenceRemoval({ event, occurrenceDay, scope }: EditTarget): RecordEdit {
  const fields =
    scope === 'single'
      ? { excludedDates: [...event.excludedDates, formatIsoDate(occurrenceDay)] }
      : { repeatUntil: formatIsoDate(occurrenceDay - 1) };
  return { action: 'update', recordType: 'events', id: event.id, fields };
}

function getDetailChanges(
  event: CalendarEvent,
  changes: Partial<EventDetails>,
): Partial<EventDetails> {
  return pickChangedFields(toStoredDetails(event), toStoredDetails({ ...event, ...changes }));
}

function planLinkedUpdate(linked: CalendarEvent, request: EventUpdateRequest): RecordEdit[] {
  const { event, changes } = request;
  const { ownerId, visibility } = linked;
  // An occurrence that was given its own owner or visibility keeps them.
  const isInherited = ownerId === event.ownerId && visibility === event.visibility;
  return planUpdate(
    linked,
    getDetailChanges(linked, isInherited ? changes : { ...changes, ownerId, visibility }),
  );
}

function getEditedSchedule(request: EventUpdateRequest): EventSchedule {
  const { event, occurrenceDay, scope, changes, deviceTimeZone } = request;
  const draft = { ...createOccurrenceDraft(event, occurrenceDay), ...changes };
  if (event.repeat === 'none') return getDraftSchedule(draft, deviceTimeZone);
  if (scope === 'single') return getDraftSchedule({ ...draft, rule: NO_REPEAT }, deviceTimeZone);
  return getSeriesSchedule({ ...request, draft, isSplit: !coversWholeEvent(request) });
}

function planWholeUpdate(request: EventUpdateRequest): RecordEdit[] {
  const { event, changes } = request;
  const { times, rule, repeatUntil = event.repeatUntil } = changes;
  const schedule = times || rule ? getEditedSchedule(request) : { repeatUntil };
  return planUpdate(event, {
    ...getDetailChanges(event, changes),
    ...pickChangedFields(event, schedule),
  });
}

function planSplit(request: EventUpdateRequest): RecordEdit[] {
  const { event, changes, newEventId } = request;
  const fields = {
    ...toStoredDetails({ ...event, ...changes }),
    ...getEditedSchedule(request),
    seriesId: event.id,
    // Without `ownerId`, the new record inherits the owner of `seriesId`.
    ownerId: changes.ownerId,
  };
  // The create is first, so that a refused or interrupted edit never loses an occurrence.
  return [
    { action: 'create', recordType: 'events', id: newEventId, fields },
    { ...planOccurrenceRemoval(request), dependsOnId: newEventId },
  ];
}

export function planEventCreation(id: string, draft: EventDraft, timeZone: string): RecordEdit[] {
  const fields = { ...toStoredDetails(draft), ...getDraftSchedule(draft, timeZone) };
  return [{ action: 'create', recordType: 'events', id, fields }];
}

export function planEventUpdate(request: EventUpdateRequest): RecordEdit[] {
  return [
    ...(coversWholeEvent(request) ? planWholeUpdate(request) : planSplit(request)),
    ...listLinkedEvents(request).flatMap((linked) => planLinkedUpdate(linked, request)),
  ];
}

export function planEventDeletion(target: EditTarget): RecordEdit[] {
  return [
    coversWholeEvent(target) ? planDelete(target.event) : planOccurrenceRemoval(target),
    ...listLinkedEvents(target).map(planDelete),
  ];
}
