import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';

import type { Birthday } from '../../api/types';
import { listUpcomingBirthdays } from './upcomingBirthdays';

export type BirthdayListRow = { key: string } & (
  | { type: 'featured'; birthday: Birthday }
  | { type: 'month'; title: string }
  | { type: 'row'; birthday: Birthday; isFirst: boolean; isLast: boolean }
);

/** Features everyone whose birthday is on the nearest day, and groups the others by month. */
export function buildBirthdayRows(birthdays: readonly Birthday[], now: Date): BirthdayListRow[] {
  const upcomingBirthdays = listUpcomingBirthdays(birthdays, now);
  const minDaysUntil = upcomingBirthdays[0]?.daysUntil;
  const rows: BirthdayListRow[] = [];
  let isFirst = true;

  upcomingBirthdays.forEach(({ birthday, date, daysUntil }, index) => {
    if (daysUntil === minDaysUntil) {
      rows.push({ type: 'featured', key: birthday.id, birthday });
      return;
    }
    if (isFirst) {
      const title = format(date, isSameYear(date, now) ? 'MMMM' : 'MMMM y');
      rows.push({ type: 'month', key: title, title });
    }
    const next = upcomingBirthdays[index + 1];
    const isLast = !next || !isSameMonth(next.date, date);
    rows.push({ type: 'row', key: birthday.id, birthday, isFirst, isLast });
    isFirst = isLast;
  });
  return rows;
}
