import { addHours } from 'date-fns/addHours';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { minutesInHour } from 'date-fns/constants';

import type { CalendarEvent, Member, User } from '../../api/types';
import { getLocalDate, getLocalDay } from '../calendar/epochDays';
import type { EpochDay } from '../calendar/epochDays';
import { getAllDayRange, getSeriesDay } from '../calendar/expandOccurrences';
import type { RepeatRule } from '../calendar/recurrence';
import { toTimestamp, toWallClockTime } from '../calendar/timeZones';
import { isChildMember } from '../family/members';
import { pickChangedFields } from '../records/pickChangedFields';
import { NO_REPEAT, pickRepeatRule } from './repeatRule';

/** The fields of an event that do not depend on when it happens. */
export type EventDetails = Pick<
  CalendarEvent,
  'title' | 'location' | 'note' | 'visibility' | 'ownerId' | 'participantIds' | 'reminderOffsets'
>;

/** Device-local times. An all-day draft keeps its hours, for when "All day" is switched off. */
export interface EventTimes {
  allDay: boolean;
  start: Date;
  end: Date;
}

/** The Event Editor's form values. `times` are those of the opened occurrence. */
export interface EventDraft extends EventDetails {
  times: EventTimes;
  rule: RepeatRule;
  repeatUntil: string | null;
}

type StoredTimes = Pick<CalendarEvent, 'allDay' | 'start' | 'end' | 'timeZone'>;

const DEFAULT_START_HOUR = 9;
const LAST_START_HOUR = 23;

/** Returns the start that a new event on `day` is offered: the next full hour today, else 09:00. */
export function getDefaultEventStart(day: EpochDay, now: Date): Date {
  const hour =
    day === getLocalDay(now) ? Math.min(now.getHours() + 1, LAST_START_HOUR) : DEFAULT_START_HOUR;
  return getLocalDate(day, hour * minutesInHour);
}

function createAllDayTimes(firstDay: EpochDay, lastDay: EpochDay): EventTimes {
  return {
    allDay: true,
    start: getLocalDate(firstDay, DEFAULT_START_HOUR * minutesInHour),
    end: getLocalDate(lastDay, (DEFAULT_START_HOUR + 1) * minutesInHour),
  };
}

/** Returns the date of `times.start` in the event's own zone. */
export function getStartDay(times: StoredTimes): EpochDay {
  return times.allDay ? getAllDayRange(times).firstDay : getSeriesDay(times, new Date(times.start));
}

/** Returns the times of the occurrence that starts on `day`. */
export function getTimesOnDay(times: StoredTimes, day: EpochDay): EventTimes {
  if (times.allDay) {
    const { firstDay, lastDay } = getAllDayRange(times);
    return createAllDayTimes(day, day + lastDay - firstDay);
  }
  const storedStart = Date.parse(times.start);
  const wallClockTime = toWallClockTime(storedStart, times.timeZone);
  const start = new Date(
    day === wallClockTime.day
      ? storedStart
      : toTimestamp(day, wallClockTime.timeOfDay, times.timeZone),
  );
  return { allDay: false, start, end: addMilliseconds(start, Date.parse(times.end) - storedStart) };
}

/** Converts `times` to API fields. All-day dates become midnights in `timeZone`. */
export function toStoredTimes({ allDay, start, end }: EventTimes, timeZone: string): StoredTimes {
  const toInstant = (date: Date): string =>
    (allDay ? new Date(toTimestamp(getLocalDay(date), 0, timeZone)) : date).toISOString();
  return { allDay, start: toInstant(start), end: toInstant(end), timeZone };
}

/** Returns the details as the API stores them: trimmed, and without participants if personal. */
export function toStoredDetails(details: EventDetails): EventDetails {
  return {
    title: details.title.trim(),
    location: details.location.trim(),
    note: details.note.trim(),
    visibility: details.visibility,
    ownerId: details.ownerId,
    participantIds: details.visibility === 'shared' ? details.participantIds : [],
    reminderOffsets: details.reminderOffsets,
  };
}

export function createNewEventDraft(user: User, start: Date): EventDraft {
  return {
    title: '',
    location: '',
    note: '',
    visibility: user.defaultVisibility,
    ownerId: user.id,
    participantIds: [],
    reminderOffsets: user.defaultReminderOffset === null ? [] : [user.defaultReminderOffset],
    times: { allDay: false, start, end: addHours(start, 1) },
    rule: NO_REPEAT,
    repeatUntil: null,
  };
}

export function createOccurrenceDraft(event: CalendarEvent, occurrenceDay: EpochDay): EventDraft {
  return {
    ...toStoredDetails(event),
    times: getTimesOnDay(event, event.repeat === 'none' ? getStartDay(event) : occurrenceDay),
    rule: pickRepeatRule(event),
    repeatUntil: event.repeatUntil,
  };
}

/** Returns the owner of a copy that `userId` makes: a child keeps the event, an adult does not. */
export function getCopyOwnerId(
  ownerId: string,
  userId: string,
  members: readonly Member[],
): string {
  return isChildMember(ownerId, members) ? ownerId : userId;
}

export function getDraftChanges(initialDraft: EventDraft, draft: EventDraft): Partial<EventDraft> {
  return pickChangedFields(initialDraft, { ...draft, ...toStoredDetails(draft) });
}
