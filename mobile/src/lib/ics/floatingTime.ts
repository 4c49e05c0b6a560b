import { millisecondsInDay } from 'date-fns/constants';

import type { WallClockTime } from '../calendar/timeZones';

/** A wall-clock time as one number: the timestamp at which a clock in UTC shows it. */
export type FloatingTime = number;

export function toFloatingTime({ day, timeOfDay }: WallClockTime): FloatingTime {
  return day * millisecondsInDay + timeOfDay;
}

export function splitFloatingTime(time: FloatingTime): WallClockTime {
  const day = Math.floor(time / millisecondsInDay);
  return { day, timeOfDay: time - day * millisecondsInDay };
}

/** Returns `time` as `YYYY-MM-DDTHH:mm:ss`. */
export function formatFloatingTime(time: FloatingTime): string {
  return new Date(time).toISOString().slice(0, 19);
}
