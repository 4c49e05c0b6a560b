import type { Day } from 'date-fns';
import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleSettings } from '../lib/format/createFormats';

// expo-localization numbers weekdays from 1 (Sunday) to 7.
const MONDAY = 2;

export function getDeviceLocaleSettings(): LocaleSettings {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    timeZone: calendar.timeZone ?? 'UTC',
    uses24HourClock: calendar.uses24hourClock ?? true,
    weekStartsOn: ((calendar.firstWeekday ?? MONDAY) - 1) as Day,
    currencyCode: locale.currencyCode ?? 'USD',
  };
}
