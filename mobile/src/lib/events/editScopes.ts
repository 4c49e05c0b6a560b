import type { CalendarEvent } from '../../api/types';
import { formatIsoDate, parseIsoDate } from '../calendar/epochDays';
import type { EpochDay } from '../calendar/epochDays';
import { findNextRepeatDay } from '../calendar/recurrence';
import { hasChangedFields } from '../records/pickChangedFields';
import { getStartDay } from './eventDraft';
import type { EventDraft } from './eventDraft';
import { getFirstRepeatDay, pickRepeatRule } from './repeatRule';

export type EditScope = 'single' | 'following' | 'all';

/** An occurrence, and the part of its series that an edit applies to. */
export interface EditTarget {
  event: CalendarEvent;
  /** The date of the occurrence in the event's zone. */
  occurrenceDay: EpochDay;
  scope: EditScope;
  /** Every event that the user can see. */
  events: readonly CalendarEvent[];
}

/** Returns the scopes to which `changes` can apply. Pass no `changes` for a deletion. */
export function listEditScopes(event: CalendarEvent, changes?: Partial<EventDraft>): EditScope[] {
  if (event.repeat === 'none') return ['single'];
  if (changes && Object.keys(changes).every((name) => name === 'repeatUntil')) return ['all'];
  if (changes && ('rule' in changes || 'repeatUntil' in changes)) return ['following', 'all'];
  return ['single', 'following', 'all'];
}

/** Returns whether the edit covers every occurrence of the record `event`. */
export function coversWholeEvent({ event, occurrenceDay, scope }: EditTarget): boolean {
  if (event.repeat === 'none' || scope === 'all') return true;
  return scope === 'following' && occurrenceDay <= getFirstRepeatDay(event, getStartDay(event));
}

export function followsOccurrence(linked: CalendarEvent, target: EditTarget): boolean {
  return linked.id !== target.event.seriesId && getStartDay(linked) >= target.occurrenceDay;
}

function findOccurrenceDayFrom(series: CalendarEvent, firstDay: EpochDay): EpochDay | undefined {
  const startDay = getStartDay(series);
  const lastDay = series.repeatUntil === null ? Infinity : parseIsoDate(series.repeatUntil);
  let day = findNextRepeatDay(series, startDay, firstDay - 1);
  while (day !== undefined && series.excludedDates.includes(formatIsoDate(day))) {
    day = findNextRepeatDay(series, startDay, day);
  }
  return day !== undefined && day <= lastDay ? day : undefined;
}

/** Returns the occurrences of `linked` that are within the scope of `target`, if there are any. */
function findLinkedTarget(linked: CalendarEvent, target: EditTarget): EditTarget | undefined {
  const { occurrenceDay, scope, events } = target;
  if (scope === 'all' || followsOccurrence(linked, target)) {
    return { event: linked, occurrenceDay, scope: 'all', events };
  }
  if (linked.repeat === 'none' || getStartDay(linked) >= occurrenceDay) return undefined;
  const firstDay = findOccurrenceDayFrom(linked, occurrenceDay);
  return firstDay === undefined
    ? undefined
    : { event: linked, occurrenceDay: firstDay, scope, events };
}

/**
 * Returns a target for each other record within the scope: occurrences that were edited alone and
 * parts that were split off.
 */
export function listLinkedTargets(target: EditTarget): EditTarget[] {
  const { event, scope, events } = target;
  if (event.repeat === 'none' || scope === 'single') return [];

  function findRoot(child: CalendarEvent): CalendarEvent {
    const parent = events.find(({ id }) => id === child.seriesId);
    return parent ? findRoot(parent) : child;
  }
  const splitEvents = events.filter(({ seriesId }) => seriesId !== null);
  function listWithDescendants(parent: CalendarEvent): CalendarEvent[] {
    const children = splitEvents.filter(({ seriesId }) => seriesId === parent.id);
    return [parent, ...children.flatMap(listWithDescendants)];
  }

  return listWithDescendants(findRoot(event))
    .filter((linked) => linked.id !== event.id)
    .flatMap((linked) => findLinkedTarget(linked, target) ?? []);
}

/** Returns whether two parts of a series have one rule, and the later continues the earlier's days. */
export function haveSameRepeatDays(first: CalendarEvent, second: CalendarEvent): boolean {
  if (hasChangedFields(pickRepeatRule(first), pickRepeatRule(second))) return false;
  const firstDays = [first, second].map((part) => getFirstRepeatDay(part, getStartDay(part)));
  const laterDay = Math.max(...firstDays);
  return findNextRepeatDay(first, Math.min(...firstDays), laterDay - 1) === laterDay;
}
