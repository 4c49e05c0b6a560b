import type { LocaleSettings } from '../../src/lib/format/createFormats';

/** A browser reports no currency or week start, so the preview is either American or British. */
export function getBrowserLocaleSettings(): LocaleSettings {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return navigator.language === 'en-US'
    ? {
        languageTag: 'en-US',
        timeZone,
        uses24HourClock: false,
        weekStartsOn: 0,
        currencyCode: 'USD',
      }
    : {
        languageTag: 'en-GB',
        timeZone,
        uses24HourClock: true,
        weekStartsOn: 1,
        currencyCode: 'GBP',
      };
}
