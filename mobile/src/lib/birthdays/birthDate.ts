import { isExists } from 'date-fns/isExists';

import type { Formats } from '../format/createFormats';

/** `month` is 1 to 12, and `year` is null if it is unknown. */
export interface BirthDate {
  month: number;
  day: number;
  year: number | null;
}

export const MIN_BIRTH_YEAR = 1900;

// Replaces an unknown year, so that 29 February exists.
const LEAP_YEAR = 2000;

export function isValidBirthDate({ month, day, year }: BirthDate): boolean {
  return isExists(year ?? LEAP_YEAR, month - 1, day);
}

/** Returns "16 January 1957", or "16 January" if the year is unknown. */
export function formatBirthDate({ month, day, year }: BirthDate, formats: Formats): string {
  const date = new Date(year ?? LEAP_YEAR, month - 1, day);
  return year === null ? formats.formatLongDayMonth(date) : formats.formatFullDate(date);
}
