import type { Day } from 'date-fns';
import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleSettings } from '../lib/format/createFormats';

// expo-localization numbers weekdays from 1 (Sunday) to 7.
const MONDAY = 2;

/** A phone with a fixed offset reports "GMT+01:00" or "GMT+0100", which the server refuses. */
function toIanaName(timeZone: string): string {
  const [, sign, hours, minutes] = /^GMT([+-])(\d\d):?(\d\d)$/.exec(timeZone) ?? [];
  if (!sign) return timeZone;
  // IANA names only whole hours, with the opposite sign.
  return minutes === '00' ? `Etc/GMT${sign === '+' ? '-' : '+'}${Number(hours)}` : 'UTC';
}

export function getDeviceLocaleSettings(): LocaleSettings {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    timeZone: toIanaName(calendar.timeZone ?? 'UTC'),
    uses24HourClock: calendar.uses24hourClock ?? true,
    weekStartsOn: ((calendar.firstWeekday ?? MONDAY) - 1) as Day,
    currencyCode: locale.currencyCode ?? 'USD',
  };
}
