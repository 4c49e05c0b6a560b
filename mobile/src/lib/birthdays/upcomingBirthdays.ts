import { daysInYear, monthsInYear } from 'date-fns/constants';

import type { Birthday } from '../../api/types';
import { getLocalDay } from '../calendar/epochDays';
import type { Formats } from '../format/createFormats';
import { formatCount } from '../text/formatCount';
import { sortByText } from '../text/sortByText';
import { formatBirthDate, type BirthDate } from './birthDate';
import { getNextBirthday } from './getNextBirthday';
import type { BirthdayOccurrence } from './getNextBirthday';

export interface UpcomingBirthday extends BirthdayOccurrence {
  birthday: Birthday;
  daysUntil: number;
}

export interface Countdown {
  count: number;
  unit: 'day' | 'month';
}

const MAX_COUNTDOWN_DAYS = 56;

export function getUpcomingBirthday(birthday: Birthday, now: Date): UpcomingBirthday {
  const { date, age } = getNextBirthday(birthday, now);
  return { birthday, date, age, daysUntil: getLocalDay(date) - getLocalDay(now) };
}

/** Sorts by next occurrence, then by name. */
export function listUpcomingBirthdays(
  birthdays: readonly Birthday[],
  now: Date,
): UpcomingBirthday[] {
  return sortByText(birthdays, (birthday) => birthday.name)
    .map((birthday) => getUpcomingBirthday(birthday, now))
    .sort((first, second) => first.daysUntil - second.daysUntil);
}

export function getCountdown(daysUntil: number): Countdown {
  return daysUntil <= MAX_COUNTDOWN_DAYS
    ? { count: daysUntil, unit: 'day' }
    : { count: Math.round((daysUntil * monthsInYear) / daysInYear), unit: 'month' };
}

export function describeCountdown(daysUntil: number): string {
  if (daysUntil <= 1) {
    return daysUntil === 0 ? 'Today' : 'Tomorrow';
  }
  const { count, unit } = getCountdown(daysUntil);
  return `in ${formatCount(count, unit)}`;
}

export function describeAge(age: number | null): string | undefined {
  return age !== null && age > 0 ? `turning ${age}` : undefined;
}

/** Returns "16 January 1957 · turning 70 in 3 days". */
export function describeBirthDate(birthDate: BirthDate, now: Date, formats: Formats): string {
  const { date, age } = getNextBirthday(birthDate, now);
  const countdown = describeCountdown(getLocalDay(date) - getLocalDay(now)).toLowerCase();
  const occurrence = [describeAge(age), countdown].filter(Boolean).join(' ');
  return `${formatBirthDate(birthDate, formats)} · ${occurrence}`;
}
