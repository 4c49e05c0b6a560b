import fc from 'fast-check';

import { formatIsoDate, getLocalDay, parseIsoDate } from '../epochDays';
import { findSupportedTimeZone, toTimestamp, toWallClockTime } from '../timeZones';

const HOUR = 3_600_000;

afterEach(() => jest.restoreAllMocks());

describe('toTimestamp', () => {
  test.each([
    ['winter time', 'Europe/Berlin', '2027-01-13', 9, '2027-01-13T08:00Z'],
    ['summer time', 'Europe/Berlin', '2027-07-13', 9, '2027-07-13T07:00Z'],
    ['a skipped time', 'Europe/Berlin', '2027-03-28', 2.5, '2027-03-28T01:30Z'],
    ['a repeated time', 'Europe/Berlin', '2027-10-31', 2.5, '2027-10-31T00:30Z'],
    ['a repeated time', 'America/New_York', '2027-11-07', 1.5, '2027-11-07T05:30Z'],
    ['a skipped midnight', 'America/Santiago', '2027-09-05', 0, '2027-09-05T04:00Z'],
    ['a half-hour gap', 'Australia/Lord_Howe', '2027-10-03', 2.25, '2027-10-02T15:45Z'],
  ])('resolves %s in %s', (_description, timeZone, date, hours, expected) => {
    expect(new Date(toTimestamp(parseIsoDate(date), hours * HOUR, timeZone))).toEqual(
      new Date(expected),
    );
  });
});

describe('toWallClockTime', () => {
  test.each(['Europe/Berlin', 'America/St_Johns', 'Africa/Casablanca', 'Pacific/Chatham'])(
    'agrees with Intl in %s',
    (timeZone) => {
      const options = { timeZone, dateStyle: 'short', timeStyle: 'medium' } as const;
      const formatter = new Intl.DateTimeFormat('sv-SE', options);
      const timestamps = fc.integer({ min: Date.UTC(2015, 0), max: Date.UTC(2035, 0) });

      fc.assert(
        fc.property(timestamps, (timestamp) => {
          const { day, timeOfDay } = toWallClockTime(timestamp, timeZone);
          const time = new Date(timeOfDay).toISOString().slice(11, 19);

          expect(`${formatIsoDate(day)} ${time}`).toBe(formatter.format(timestamp));
        }),
        { seed: 1, numRuns: 200 },
      );
    },
  );

  test("treats an unknown zone as the device's zone", () => {
    const date = new Date(2027, 5, 12, 9);

    expect(toWallClockTime(date.getTime(), 'Unknown/Zone')).toEqual({
      day: getLocalDay(date),
      timeOfDay: 9 * HOUR,
    });
  });
});

describe('findSupportedTimeZone', () => {
  test('returns the equivalent name of a zone that Intl rejects', () => {
    const { DateTimeFormat } = Intl;
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (options?.timeZone === 'Europe/Kyiv') {
        throw new RangeError('Incorrect timeZone information provided');
      }
      return new DateTimeFormat(locale, options);
    });

    expect(findSupportedTimeZone('Europe/Kyiv')).toBe('Europe/Kiev');
  });
});
