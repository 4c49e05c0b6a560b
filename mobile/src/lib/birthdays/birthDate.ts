import { isExists } from 'date-fns/isExists';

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

/** Returns local midnight on the birth date, in an arbitrary leap year if `year` is null. */
export function convertBirthDate({ month, day, year }: BirthDate): Date {
  return new Date(year ?? LEAP_YEAR, month - 1, day);
}
