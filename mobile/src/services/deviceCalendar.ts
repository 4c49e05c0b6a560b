import { addDays } from 'date-fns/addDays';
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { getLocalDate } from '../lib/calendar/epochDays';
import type { TimeRange } from '../lib/calendar/expandOccurrences';
import { toWallClockTime } from '../lib/calendar/timeZones';
import { getDeviceLocaleSettings } from './locale';
import type { PermissionService } from './permission';

export interface DeviceCalendar {
  id: string;
  title: string;
  accountName: string;
  colour: string | null;
  /** True for the calendar that iOS derives from the contacts' birthdays. */
  isBirthdayCalendar: boolean;
}

/** Android omits the rule's weekdays and positions, so only the occurrences reveal them. */
export interface DeviceEventRule {
  frequency: 'daily' | 'weekly' | 'monthly' | 'yearly';
  interval: number;
  until: Date | null;
  occurrenceCount: number | null;
}

/** One occurrence. The device has already applied the exceptions of its series. */
export interface DeviceEvent {
  /** The same for all occurrences of a series, and unique on this device only. */
  id: string;
  calendarId: string;
  title: string;
  location: string;
  notes: string;
  allDay: boolean;
  /** For an all-day event, midnight of the first day in the device's time zone. */
  start: Date;
  /** For an all-day event, midnight of the last day (inclusive) in the device's time zone. */
  end: Date;
  /** An IANA name. Null for all-day events, and on iOS, which reports a localised abbreviation. */
  timeZone: string | null;
  rule: DeviceEventRule | null;
  /** Always false on iOS, which does not report the mark. */
  isPrivate: boolean;
  /** Always false on Android, for which the library reports no status. */
  isCancelled: boolean;
}

export interface DeviceCalendarService extends PermissionService {
  listCalendars(): Promise<DeviceCalendar[]>;
  /**
   * Returns the occurrences that overlap `range`, whose end is exclusive.
   * The range must not exceed 3.5 years, because iOS truncates a query at 4 years.
   */
  readEvents(calendarIds: string[], range: TimeRange): Promise<DeviceEvent[]>;
}

// Android returns only the events that lie wholly inside the queried range.
const QUERY_MARGIN_DAYS = 60;

function convertTimes(
  event: Calendar.Event,
  allDayTimeZone: string,
): Pick<DeviceEvent, 'start' | 'end' | 'timeZone'> {
  const start = new Date(event.startDate);
  const end = new Date(event.endDate);
  if (!event.allDay) {
    return { start, end, timeZone: Platform.OS === 'android' ? event.timeZone : null };
  }
  const firstDay = toWallClockTime(start.getTime(), allDayTimeZone).day;
  const lastDay = Math.max(firstDay, toWallClockTime(end.getTime() - 1, allDayTimeZone).day);
  return { start: getLocalDate(firstDay), end: getLocalDate(lastDay), timeZone: null };
}

function convertRule(rule: Calendar.RecurrenceRule): DeviceEventRule {
  return {
    frequency: rule.frequency,
    interval: rule.interval ?? 1,
    until: rule.endDate ? new Date(rule.endDate) : null,
    // iOS reports 0 for a rule that ends on a date.
    occurrenceCount: rule.occurrence || null,
  };
}

function isMarkedPrivate({ accessLevel }: Calendar.Event): boolean {
  return accessLevel === 'private' || accessLevel === 'confidential';
}

// The native modules return null for text that the library's types declare as a string.
function convertEvent(
  event: Calendar.Event,
  allDayTimeZone: string,
  privateIds: ReadonlySet<string | undefined>,
): DeviceEvent {
  return {
    id: event.id,
    calendarId: event.calendarId,
    title: event.title ?? '',
    location: event.location ?? '',
    notes: event.notes ?? '',
    allDay: event.allDay,
    rule: event.recurrenceRule ? convertRule(event.recurrenceRule) : null,
    // An edited occurrence has its own id on Android, and `originalId` names its series.
    isPrivate: privateIds.has(event.id) || privateIds.has(event.originalId),
    isCancelled: event.status === 'canceled',
    ...convertTimes(event, allDayTimeZone),
  };
}

// Uses the legacy API, because the root API throws in Expo Go.
export const deviceCalendar: DeviceCalendarService = {
  getPermission: async () => (await Calendar.getCalendarPermissionsAsync()).status,
  requestPermission: async () => (await Calendar.requestCalendarPermissionsAsync()).status,

  async listCalendars() {
    // Without an entity type, iOS also requires the reminders permission.
    const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
    return calendars
      .filter((calendar) => calendar.isVisible !== false) // Android returns no events for these.
      .map((calendar) => ({
        id: calendar.id,
        title: calendar.title ?? '',
        accountName: calendar.source.name ?? '',
        colour: calendar.color,
        isBirthdayCalendar: calendar.type === Calendar.CalendarType.BIRTHDAYS,
      }));
  },

  async readEvents(calendarIds, range) {
    if (calendarIds.length === 0) {
      return [];
    }
    const events = await Calendar.getEventsAsync(
      calendarIds,
      addDays(range.start, -QUERY_MARGIN_DAYS),
      addDays(range.end, QUERY_MARGIN_DAYS),
    );
    // An all-day event starts at midnight UTC on Android, and at local midnight on iOS.
    const allDayTimeZone = Platform.OS === 'android' ? 'UTC' : getDeviceLocaleSettings().timeZone;
    const privateIds = new Set(events.filter(isMarkedPrivate).map(({ id }) => id));
    return events
      .map((event) => convertEvent(event, allDayTimeZone, privateIds))
      .filter(({ start, end }) => start < range.end && end >= range.start);
  },
};
