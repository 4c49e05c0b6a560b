import { millisecondsInDay, minutesInHour } from 'date-fns/constants';

/** A calendar date with no time zone, as the count of days since 1970-01-01. */
export type EpochDay = number;

/** Both days are inclusive. */
export interface DayRange {
  firstDay: EpochDay;
  lastDay: EpochDay;
}

export const DAYS_PER_WEEK = 7;

// The server accepts dates in these years.
export const MIN_YEAR = 1900;
export const MAX_YEAR = 2200;

// Two zones show dates at most this many days apart.
export const MAX_ZONE_DAY_DIFFERENCE = 2;

/** Converts a `YYYY-MM-DD` string. */
export function parseIsoDate(isoDate: string): EpochDay {
  return Date.parse(isoDate) / millisecondsInDay;
}

/** Returns `day` as `YYYY-MM-DD`. */
export function formatIsoDate(day: EpochDay): string {
  return new Date(day * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns the day that contains `date` in the device's time zone. */
export function getLocalDay(date: Date): EpochDay {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / millisecondsInDay;
}

/** Returns the wall-clock time `minuteOfDay` (default midnight) on `day` in the device's time zone. */
export function getLocalDate(day: EpochDay, minuteOfDay = 0): Date {
  return new Date(1970, 0, 1 + day, 0, minuteOfDay);
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(day: EpochDay): number {
  return new Date(day * millisecondsInDay).getUTCDay() || DAYS_PER_WEEK;
}

/** Returns the first day of the week of `day`. `firstWeekday` is 1 for Monday, 0 or 7 for Sunday. */
export function getWeekStart(day: EpochDay, firstWeekday: number): EpochDay {
  return day - ((getIsoWeekday(day) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

export function isDayInRange(day: EpochDay, range: DayRange): boolean {
  return day >= range.firstDay && day <= range.lastDay;
}

export function getWeekRange(weekStart: EpochDay): DayRange {
  return { firstDay: weekStart, lastDay: weekStart + DAYS_PER_WEEK - 1 };
}

export function listDays({ firstDay, lastDay }: DayRange): EpochDay[] {
  return Array.from({ length: lastDay - firstDay + 1 }, (_, index) => firstDay + index);
}

/**
 * Returns two strings between which every ISO 8601 instant sorts that falls within `range` in some
 * zone. Comparing with them rules out distant records without parsing their instants.
 */
export function getIsoBounds(range: DayRange): { lowerBound: string; upperBound: string } {
  return {
    lowerBound: formatIsoDate(range.firstDay - MAX_ZONE_DAY_DIFFERENCE),
    upperBound: formatIsoDate(range.lastDay + 1 + MAX_ZONE_DAY_DIFFERENCE),
  };
}

export function getMinuteOfDay(date: Date): number {
  return date.getHours() * minutesInHour + date.getMinutes();
}
