import { createFormats, type LocaleSettings } from '../src/lib/format/createFormats';

/** British formats with a 24-hour clock. */
export const LOCALE_SETTINGS: LocaleSettings = {
  languageTag: 'en-GB',
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  uses24HourClock: true,
  weekStartsOn: 1,
  currencyCode: 'GBP',
};

export const formats = createFormats(LOCALE_SETTINGS);
