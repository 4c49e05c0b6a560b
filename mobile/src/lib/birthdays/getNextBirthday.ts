import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfDay } from 'date-fns/startOfDay';

import type { BirthDate } from './birthDate';

export interface BirthdayOccurrence {
  /** Midnight in the device's time zone. */
  date: Date;
  /** Null if the birth year is unknown, 0 in the birth year, and negative before it. */
  age: number | null;
}

/** A birthday on 29 February falls on 28 February in a common year. */
export function getBirthdayInYear(birthDate: BirthDate, year: number): BirthdayOccurrence {
  const monthIndex = birthDate.month - 1;
  const day = Math.min(birthDate.day, getDaysInMonth(new Date(year, monthIndex)));
  return {
    date: new Date(year, monthIndex, day),
    age: birthDate.year === null ? null : year - birthDate.year,
  };
}

/** Returns the first occurrence on or after the device's local day of `now`. */
export function getNextBirthday(birthDate: BirthDate, now: Date): BirthdayOccurrence {
  const occurrence = getBirthdayInYear(birthDate, now.getFullYear());
  return occurrence.date >= startOfDay(now)
    ? occurrence
    : getBirthdayInYear(birthDate, now.getFullYear() + 1);
}
