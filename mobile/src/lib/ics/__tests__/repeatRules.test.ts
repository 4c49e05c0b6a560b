import fc from 'fast-check';
import ICAL from 'ical.js';

import { expandOccurrences } from '../../calendar/expandOccurrences';
import { parseEvents } from './parseEvents';

/** Returns the lines of a series that starts at 17:00 in Berlin, by default on Tuesday 12 January. */
function buildSeries(rule, startDate = '20270112') {
  return [
    'UID:1',
    'SUMMARY:Club',
    `DTSTART;TZID=Europe/Berlin:${startDate}T170000`,
    'DURATION:PT1H',
    `RRULE:${rule}`,
  ];
}

function listStarts({ events }) {
  return expandOccurrences(events, { start: new Date('2026-01-01'), end: new Date('2029-01-01') })
    .map(({ start }) => start.toISOString().slice(0, 16))
    .sort();
}

describe('a rule that the model can express', () => {
  test.each([
    ['FREQ=DAILY;INTERVAL=3', { repeat: 'daily', repeatInterval: 3, repeatUntil: null }],
    ['FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR', { repeat: 'weekly', repeatWeekdays: [1, 2, 3, 4, 5] }],
    [
      'FREQ=WEEKLY;INTERVAL=2;WKST=SU;BYDAY=TH,TU',
      { repeat: 'weekly', repeatInterval: 2, repeatWeekdays: [2, 4] },
    ],
    ['FREQ=MONTHLY;BYMONTHDAY=12', { repeat: 'monthly' }],
    ['FREQ=YEARLY;BYMONTH=1;BYMONTHDAY=12', { repeat: 'yearly' }],
    ['FREQ=WEEKLY;BYDAY=TU,TH;COUNT=4', { repeatUntil: '2027-01-21' }],
    ['FREQ=DAILY;COUNT=999999999', { repeatUntil: null }],
    ['FREQ=WEEKLY;UNTIL=20270126', { repeatUntil: '2027-01-26' }],
    ['FREQ=WEEKLY;UNTIL=20270126T160000Z', { repeatUntil: '2027-01-26' }],
    ['FREQ=WEEKLY;UNTIL=20270126T155959Z', { repeatUntil: '2027-01-25' }],
    ['FREQ=WEEKLY;UNTIL=45001231T000000Z', { repeatUntil: null }],
  ])('stays one event for %s', (rule, expectedFields) => {
    expect(parseEvents(buildSeries(rule))).toMatchObject({
      events: [expectedFields],
      expandedTitles: [],
    });
  });

  test.each([
    ['a date', '20270126', '2027-01-26'],
    ['the local midnight in UTC', '20270125T230000Z', '2027-01-26'],
    ['the end of the local day in UTC', '20270126T225959Z', '2027-01-26'],
    ['the last minute of the UTC day', '20270126T235900Z', '2027-01-26'],
  ])('ends an all-day series at an UNTIL that is %s', (_, until, expectedDate) => {
    const { events } = parseEvents([
      'DTSTART;VALUE=DATE:20270112',
      `RRULE:FREQ=DAILY;UNTIL=${until}`,
    ]);

    expect(events[0].repeatUntil).toBe(expectedDate);
  });

  test.each([
    [['EXDATE;TZID=Europe/Berlin:20270119T170000,20270126T170000']],
    [['EXDATE:20270119T160000Z', 'EXDATE:20270126T160000Z']],
    [['EXDATE;VALUE=DATE:20270119,20270126']],
    [['EXDATE;TZID=Pacific/Auckland:20270120T050000,20270127T050000']],
  ])('excludes the dates of %j', (lines) => {
    const { events } = parseEvents([...buildSeries('FREQ=WEEKLY'), ...lines]);

    expect(events[0].excludedDates).toEqual(['2027-01-19', '2027-01-26']);
  });

  test('keeps a start that is not on one of the rule’s weekdays', () => {
    const calendar = parseEvents(buildSeries('FREQ=WEEKLY;BYDAY=FR;COUNT=3'));

    expect(listStarts(calendar)).toEqual([
      '2027-01-12T16:00',
      '2027-01-15T16:00',
      '2027-01-22T16:00',
    ]);
  });

  test('adds an RDATE as a single event', () => {
    const calendar = parseEvents([...buildSeries('FREQ=WEEKLY;COUNT=1'), 'RDATE:20270116T090000Z']);

    expect(listStarts(calendar)).toEqual(['2027-01-12T16:00', '2027-01-16T09:00']);
  });
});

describe.each([
  ['a repeating event', 'FREQ=WEEKLY;INTERVAL=4;COUNT=3'],
  ['an expanded rule', 'FREQ=MONTHLY;BYDAY=2TU;COUNT=3'],
])('an exception to %s', (_, rule) => {
  const override = ['UID:1', 'RECURRENCE-ID:20270209T160000Z'];

  test('moves one occurrence', () => {
    const calendar = parseEvents(buildSeries(rule), [...override, 'DTSTART:20270210T090000Z']);

    expect(listStarts(calendar)).toEqual([
      '2027-01-12T16:00',
      '2027-02-10T09:00',
      '2027-03-09T16:00',
    ]);
  });

  test('cancels one occurrence', () => {
    const calendar = parseEvents(buildSeries(rule), [...override, 'STATUS:CANCELLED']);

    expect(listStarts(calendar)).toEqual(['2027-01-12T16:00', '2027-03-09T16:00']);
  });

  test('is omitted if the whole series is cancelled', () => {
    const series = [...buildSeries(rule), 'STATUS:CANCELLED'];

    const { events } = parseEvents(series, [...override, 'DTSTART:20270210T090000Z']);

    expect(events).toEqual([]);
  });

  test('excludes the first occurrence', () => {
    const calendar = parseEvents([...buildSeries(rule), 'EXDATE:20270112T160000Z']);

    expect(listStarts(calendar)).toEqual(['2027-02-09T16:00', '2027-03-09T16:00']);
  });
});

describe('any other rule', () => {
  test('becomes single events for two years, and is listed as expanded', () => {
    const { events, expandedTitles } = parseEvents(buildSeries('FREQ=MONTHLY;BYDAY=2TU'));

    expect(events.map(({ repeat }) => repeat)).toEqual(Array(24).fill('none'));
    expect(expandedTitles).toEqual(['Club']);
  });

  test('gives each occurrence its own sourceRef', () => {
    const { events } = parseEvents(buildSeries('FREQ=HOURLY;INTERVAL=2;COUNT=3'));

    expect(new Set(events.map(({ sourceRef }) => sourceRef)).size).toBe(3);
  });

  test('omits the months that have no 31st, and keeps the wall-clock time', () => {
    const calendar = parseEvents(buildSeries('FREQ=MONTHLY;COUNT=3', '20270131'));

    expect(listStarts(calendar)).toEqual([
      '2027-01-31T16:00',
      '2027-03-31T15:00',
      '2027-05-31T15:00',
    ]);
  });

  test.each([
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=DAILY;INTERVAL=7;BYDAY=FR',
    'FREQ=MONTHLY;INTERVAL=48;BYDAY=5MO',
  ])('gives only the start for %s, which never matches', (rule) => {
    expect(listStarts(parseEvents(buildSeries(rule, '20270202')))).toEqual(['2027-02-02T16:00']);
  });

  test.each([
    ['FREQ=SECONDLY', 'unboundedRule'],
    ['FREQ=HOURLY', 'unboundedRule'],
    ['FREQ=MINUTELY;COUNT=999999999', 'unboundedRule'],
    ['FREQ=SECONDLY;BYMONTH=12;COUNT=5', 'unboundedRule'],
    ['FREQ=DAILY;INTERVAL=999999999', 'unsupportedRule'],
    ['FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO', 'unsupportedRule'],
  ])('skips %s as %s', (rule, reason) => {
    expect(parseEvents(buildSeries(rule))).toMatchObject({
      events: [],
      skipped: [{ title: 'Club', reason }],
    });
  });
});

test('a weekly rule has the occurrences that ical.js gives it', () => {
  const weekdays = fc.subarray(['MO', 'WE', 'TH', 'FR', 'SA', 'SU']);
  const weekStart = fc.constantFrom('MO', 'SU', 'SA');

  fc.assert(
    fc.property(weekdays, fc.integer({ min: 1, max: 4 }), weekStart, (days, interval, wkst) => {
      const rule = `FREQ=WEEKLY;COUNT=9;INTERVAL=${interval};WKST=${wkst};BYDAY=${['TU', ...days]}`;
      const iterator = ICAL.Recur.fromString(rule).iterator(ICAL.Time.fromDateString('2027-01-12'));
      const expectedDates = Array.from({ length: 9 }, () => iterator.next().toString());

      const dates = listStarts(parseEvents(buildSeries(rule))).map((start) => start.slice(0, 10));

      expect(dates).toEqual(expectedDates);
    }),
    { seed: 1, numRuns: 100 },
  );
});
