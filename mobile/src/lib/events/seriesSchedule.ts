import type { CalendarEvent } from '../../api/types';
import { formatIsoDate, parseIsoDate } from '../calendar/epochDays';
import type { EpochDay } from '../calendar/epochDays';
import { getSeriesDay } from '../calendar/expandOccurrences';
import type { EventSchedule } from '../calendar/expandOccurrences';
import { findNextRepeatDay, listRepeatDays } from '../calendar/recurrence';
import { hasChangedFields } from '../records/pickChangedFields';
import { getStartDay, getTimesOnDay, toStoredTimes } from './eventDraft';
import type { EventDraft } from './eventDraft';
import { alignStartDay, getFirstRepeatDay, pickRepeatRule } from './repeatRule';
import { computeSeriesMove } from './seriesMove';
import type { SeriesMove } from './seriesMove';

interface SeriesScheduleRequest {
  event: CalendarEvent;
  occurrenceDay: EpochDay;
  draft: EventDraft;
  deviceTimeZone: string;
  /** True for a new record that starts at the occurrence; false to update `event` itself. */
  isSplit: boolean;
}

/** Returns the schedule of an event that starts at the draft's own times. */
export function getDraftSchedule(draft: EventDraft, timeZone: string): EventSchedule {
  return {
    ...toStoredTimes(draft.times, timeZone),
    ...draft.rule,
    repeatUntil: draft.rule.repeat === 'none' ? null : draft.repeatUntil,
    excludedDates: [],
  };
}

function changesRule({ event, draft }: SeriesScheduleRequest): boolean {
  return hasChangedFields(pickRepeatRule(event), draft.rule);
}

function getSeriesMove(request: SeriesScheduleRequest, targetDay: EpochDay): SeriesMove {
  const { event, occurrenceDay: sourceDay, draft, isSplit } = request;
  const { rule } = draft;
  const seriesStartDay = getStartDay(event);
  const firstDay = isSplit ? sourceDay : getFirstRepeatDay(event, seriesStartDay);
  if (!changesRule(request)) {
    return computeSeriesMove({ rule, seriesStartDay, firstDay, sourceDay, targetDay });
  }
  const startDay = alignStartDay(rule, firstDay + targetDay - sourceDay, targetDay);
  // The occurrences of a different rule have no counterparts, so excluded dates stay as they are.
  return { rule, startDay, leadingDays: [], moveDay: (day) => day };
}

function getExcludedDays(request: SeriesScheduleRequest, move: SeriesMove): EpochDay[] {
  const excludedDays = request.event.excludedDates.map(parseIsoDate);
  if (request.isSplit) {
    return excludedDays.filter((day) => day > request.occurrenceDay).map(move.moveDay);
  }
  // The server never removes an excluded date. One that still cancels an occurrence is not moved,
  // because it would then cancel two.
  const ineffectiveDays = excludedDays.filter(
    (day) => listRepeatDays(move.rule, move.startDay, { firstDay: day, lastDay: day }).length === 0,
  );
  return [...excludedDays, ...ineffectiveDays.map(move.moveDay)];
}

/** Adjusts `untilDay` as little as possible, so that a move neither adds nor drops an occurrence. */
function moveUntilDay(event: CalendarEvent, untilDay: EpochDay, move: SeriesMove): EpochDay {
  const firstDay = getStartDay(event);
  const lastDay = listRepeatDays(event, firstDay, { firstDay, lastDay: untilDay }).reduce(
    (latestDay, day) => Math.max(latestDay, move.moveDay(day)),
    move.startDay,
  );
  const nextDay = findNextRepeatDay(move.rule, move.startDay, lastDay) ?? Infinity;
  return Math.min(Math.max(untilDay, lastDay), nextDay - 1);
}

function getRepeatUntil(
  request: SeriesScheduleRequest,
  move: SeriesMove,
  targetDay: EpochDay,
): string | null {
  const { event, occurrenceDay, draft } = request;
  if (draft.repeatUntil === null) return null;
  const untilDay = parseIsoDate(draft.repeatUntil);
  const isOnlyMoved = draft.repeatUntil === event.repeatUntil && !changesRule(request);
  if (isOnlyMoved) return formatIsoDate(moveUntilDay(event, untilDay, move));
  // An earlier part of a split series ends before the opened occurrence.
  return formatIsoDate(untilDay < occurrenceDay ? untilDay : Math.max(untilDay, targetDay));
}

/** Returns the schedule of a series whose occurrences take the times and rule of `draft`. */
export function getSeriesSchedule(request: SeriesScheduleRequest): EventSchedule {
  const { event, draft, deviceTimeZone } = request;
  const timeZone = draft.times.allDay === event.allDay ? event.timeZone : deviceTimeZone;
  const schedule = getDraftSchedule(draft, timeZone);
  if (schedule.repeat === 'none') return schedule;

  const targetDay = getSeriesDay(schedule, draft.times.start);
  const move = getSeriesMove(request, targetDay);
  const excludedDays = new Set([...getExcludedDays(request, move), ...move.leadingDays]);
  return {
    ...toStoredTimes(getTimesOnDay(schedule, move.startDay), timeZone),
    ...move.rule,
    repeatUntil: getRepeatUntil(request, move, targetDay),
    excludedDates: [...excludedDays].map(formatIsoDate),
  };
}
