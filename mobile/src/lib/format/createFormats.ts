import type { Day } from 'date-fns';
import { format } from 'date-fns/format';

import { getLocalDay, getMinuteOfDay } from '../calendar/epochDays';

export interface LocaleSettings {
  languageTag: string;
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 is Sunday, as in date-fns. */
  weekStartsOn: Day;
  currencyCode: string;
}

/** English text in the device's date order, clock and currency. Dates are in the device's zone. */
export interface Formats {
  weekStartsOn: Day;
  currencyCode: string;
  isMonthFirst: boolean;
  /** "16:30" or "4:30 pm" */
  formatTime(date: Date): string;
  /** "16:00" or "4pm", for grid cells */
  formatCompactTime(date: Date): string;
  /** "14 Jan" */
  formatDayMonth(date: Date): string;
  /** "14 January" */
  formatLongDayMonth(date: Date): string;
  /** "14 January 2027" */
  formatFullDate(date: Date): string;
  /** "Thursday 14 January" */
  formatLongDate(date: Date): string;
  /** "Thu 14 Jan", with the year if it is not the year of `today` */
  formatShortDate(date: Date, today: Date): string;
  /** "Yesterday", "Today", "Tomorrow" or the short date */
  formatRelativeDate(date: Date, today: Date): string;
  /** "Tomorrow, 9:00" */
  formatRelativeDateTime(date: Date, today: Date): string;
  /** "£35" or "£12.50" */
  formatMoney(amount: number): string;
}

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

function isMonthBeforeDay(languageTag: string): boolean {
  const text = new Date(2000, 10, 25).toLocaleDateString(languageTag);
  return text.indexOf('11') < text.indexOf('25');
}

function memoizeByTimeOfDay(formatTime: (date: Date) => string): (date: Date) => string {
  const textsByMinute: string[] = [];
  return (date) => (textsByMinute[getMinuteOfDay(date)] ??= formatTime(date));
}

export function createFormats(settings: LocaleSettings): Formats {
  const isMonthFirst = isMonthBeforeDay(settings.languageTag);
  const dayMonthPattern = isMonthFirst ? 'MMM d' : 'd MMM';
  const longDayMonthPattern = isMonthFirst ? 'MMMM d' : 'd MMMM';
  const yearPattern = isMonthFirst ? ', y' : ' y';

  // A calendar repeats a few times of day, and `format` parses its pattern on every call.
  const formatTime = memoizeByTimeOfDay((date) =>
    format(date, settings.uses24HourClock ? 'H:mm' : 'h:mm aaa'),
  );
  const formatCompactTime = settings.uses24HourClock
    ? formatTime
    : memoizeByTimeOfDay((date) => format(date, date.getMinutes() === 0 ? 'haaa' : 'h:mmaaaaa'));

  function formatShortDate(date: Date, today: Date): string {
    const isCurrentYear = date.getFullYear() === today.getFullYear();
    return format(date, `EEE ${dayMonthPattern}${isCurrentYear ? '' : yearPattern}`);
  }

  function formatRelativeDate(date: Date, today: Date): string {
    return (
      RELATIVE_DAY_NAMES[getLocalDay(date) - getLocalDay(today)] ?? formatShortDate(date, today)
    );
  }

  return {
    weekStartsOn: settings.weekStartsOn,
    currencyCode: settings.currencyCode,
    isMonthFirst,
    formatTime,
    formatCompactTime,
    formatShortDate,
    formatDayMonth: (date) => format(date, dayMonthPattern),
    formatLongDayMonth: (date) => format(date, longDayMonthPattern),
    formatFullDate: (date) => format(date, `${longDayMonthPattern}${yearPattern}`),
    formatLongDate: (date) => format(date, isMonthFirst ? 'EEEE, MMMM d' : 'EEEE d MMMM'),
    formatRelativeDate,
    formatRelativeDateTime: (date, today) =>
      `${formatRelativeDate(date, today)}, ${formatTime(date)}`,
    formatMoney: (amount) =>
      amount.toLocaleString(settings.languageTag, {
        style: 'currency',
        currency: settings.currencyCode,
        minimumFractionDigits: Number.isInteger(amount) ? 0 : 2,
        maximumFractionDigits: 2,
      }),
  };
}
