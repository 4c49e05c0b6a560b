import { v5 as createNameBasedUuid } from 'uuid';

import type { CalendarEvent, CreateFields, UpdateFields } from '../../api/types';
import { formatIsoDate, getIsoWeekday } from '../calendar/epochDays';
import type { EventSchedule } from '../calendar/expandOccurrences';
import { pickChangedFields } from '../records/pickChangedFields';
import type { RecordEdit } from '../records/recordEdit';
import {
  coversWholeEvent,
  followsOccurrence,
  haveSameRepeatDays,
  listLinkedTargets,
} from './editScopes';
import type { EditTarget } from './editScopes';
import {
  createOccurrenceDraft,
  getStartDay,
  getTimesOnDay,
  toStoredDetails,
  toStoredTimes,
} from './eventDraft';
import type { EventDetails, EventDraft } from './eventDraft';
import { NO_REPEAT, pickRepeatRule } from './repeatRule';
import { movesToSkippedWeek } from './seriesMove';
import { getDraftSchedule, getSeriesSchedule } from './seriesSchedule';

export interface EventUpdateRequest extends EditTarget {
  /** The form values that the user changed. The others are read from the current `event`. */
  changes: Partial<EventDraft>;
  deviceTimeZone: string;
  /** The id for a new part of the series, or for a personal occurrence. */
  newEventId: string;
}

/** Returns the same UUID for the same arguments on every device. */
function deriveId(baseId: string, key: string): string {
  return createNameBasedUuid(`${baseId}/${key}`, createNameBasedUuid.URL);
}

function planUpdate(event: CalendarEvent, fields: UpdateFields<'events'>): RecordEdit[] {
  const { visibility, ...otherFields } = fields;
  // A conflict on one field refuses the whole write, which must not leave the event shared.
  const writes = visibility === 'personal' ? [{ visibility }, otherFields] : [fields];
  return writes
    .filter((write) => Object.keys(write).length > 0)
    .map((write) => ({ action: 'update', recordType: 'events', id: event.id, fields: write }));
}

function planDeletion({ id }: CalendarEvent): RecordEdit {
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

function planScopedDeletion(target: EditTarget): RecordEdit {
  return coversWholeEvent(target) ? planDeletion(target.event) : planOccurrenceRemoval(target);
}

function getDetailChanges(
  event: CalendarEvent,
  changes: Partial<EventDetails>,
): Partial<EventDetails> {
  return pickChangedFields(toStoredDetails(event), toStoredDetails({ ...event, ...changes }));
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

function getLinkedFields(request: EventUpdateRequest): CreateFields<'events'> {
  const { event, changes } = request;
  return {
    ...toStoredDetails({ ...event, ...changes }),
    ...getEditedSchedule(request),
    seriesId: event.id,
    // Without `ownerId`, the new record inherits the owner of `seriesId`.
    ownerId: changes.ownerId,
  };
}

function planLinkedCreation(id: string, request: EventUpdateRequest): RecordEdit {
  return { action: 'create', recordType: 'events', id, fields: getLinkedFields(request) };
}

/**
 * Every device creates the same unedited copy of the occurrence and then updates it, so concurrent
 * edits merge or conflict as they do on any other record.
 */
function planSharedOccurrenceUpdate(request: EventUpdateRequest): RecordEdit[] {
  const id = deriveId(request.event.id, formatIsoDate(request.occurrenceDay));
  const uneditedFields = getLinkedFields({ ...request, changes: {} });
  const changedFields = pickChangedFields(uneditedFields, getLinkedFields(request));
  return [
    { action: 'create', recordType: 'events', id, fields: uneditedFields },
    { ...planOccurrenceRemoval(request), dependsOnId: id },
    { action: 'update', recordType: 'events', id, fields: changedFields },
  ];
}

function planScopedUpdate(request: EventUpdateRequest): RecordEdit[] {
  if (coversWholeEvent(request)) return planWholeUpdate(request);
  const { event, scope, changes } = request;
  const staysShared = event.visibility === 'shared' && changes.visibility !== 'personal';
  if (scope === 'single' && staysShared) return planSharedOccurrenceUpdate(request);
  // The create is first, so that a refused or interrupted edit never loses an occurrence.
  return [
    planLinkedCreation(request.newEventId, request),
    { ...planOccurrenceRemoval(request), dependsOnId: request.newEventId },
  ];
}

/** One rule cannot put weekdays in different weeks, so such a weekday gets a series of its own. */
function planRecordUpdate(request: EventUpdateRequest): RecordEdit[] {
  const { event, occurrenceDay, scope, changes, newEventId } = request;
  if (scope === 'single' || !changes.times || changes.rule) return planScopedUpdate(request);
  const movedTimes = toStoredTimes(changes.times, event.timeZone);
  if (!movesToSkippedWeek(event, occurrenceDay, getStartDay(movedTimes))) {
    return planScopedUpdate(request);
  }

  const weekday = getIsoWeekday(occurrenceDay);
  const repeatWeekdays = event.repeatWeekdays.filter((other) => other !== weekday);
  const otherWeekdayChanges = {
    ...changes,
    times: getTimesOnDay(movedTimes, occurrenceDay),
    rule: { ...pickRepeatRule(event), repeatWeekdays },
  };
  const id = deriveId(newEventId, event.id);
  return [
    planLinkedCreation(id, { ...request, event: { ...event, repeatWeekdays: [weekday] } }),
    ...planScopedUpdate({ ...request, changes: otherWeekdayChanges }).map((edit) => ({
      dependsOnId: id,
      ...edit,
    })),
  ];
}

/**
 * `target` takes the changed details, and the times and rule if it repeats on the same days.
 * If it stays shared, it takes nothing from a personal event.
 */
function planLinkedUpdate(target: EditTarget, request: EventUpdateRequest): RecordEdit[] {
  const linked = target.event;
  const { event } = request;
  const { times, rule, repeatUntil, ...detailChanges } = request.changes;
  const { ownerId, visibility } = linked;
  // An occurrence that was given its own owner or visibility keeps them.
  const isInherited = ownerId === event.ownerId && visibility === event.visibility;
  const details = isInherited ? detailChanges : { ...detailChanges, ownerId, visibility };
  const isPersonalEdit = (detailChanges.visibility ?? event.visibility) === 'personal';
  if (isPersonalEdit && !isInherited && visibility === 'shared') return [];

  const linkedRequest = {
    ...request,
    ...target,
    newEventId: deriveId(request.newEventId, linked.id),
  };
  const changesDetails = Object.keys(getDetailChanges(linked, details)).length > 0;
  const detailEdits = changesDetails
    ? planScopedUpdate({ ...linkedRequest, changes: details })
    : [];
  const takesSchedule =
    target.occurrenceDay === request.occurrenceDay && haveSameRepeatDays(event, linked);
  if (!takesSchedule) return detailEdits;
  if (rule?.repeat === 'none') {
    const isLater = target.scope === 'following' || followsOccurrence(linked, request);
    return isLater ? [planScopedDeletion(target)] : detailEdits;
  }
  const changes = { ...details, ...(times && { times }), ...(rule && { rule }) };
  return planRecordUpdate({ ...linkedRequest, changes });
}

export function planEventCreation(id: string, draft: EventDraft, timeZone: string): RecordEdit[] {
  const fields = { ...toStoredDetails(draft), ...getDraftSchedule(draft, timeZone) };
  return [{ action: 'create', recordType: 'events', id, fields }];
}

export function planEventUpdate(request: EventUpdateRequest): RecordEdit[] {
  return [
    ...planRecordUpdate(request),
    ...listLinkedTargets(request).flatMap((target) => planLinkedUpdate(target, request)),
  ];
}

export function planEventDeletion(target: EditTarget): RecordEdit[] {
  return [target, ...listLinkedTargets(target)].map(planScopedDeletion);
}
