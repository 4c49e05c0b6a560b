import fc from 'fast-check';
import ICAL from 'ical.js';

import { buildSeries, listStarts, parseEvents } from './parseEvents';

const listDates = (calendar) => listStarts(calendar).map((start) => start.slice(0, 10));

describe('a rule that the model can express', () => {
  test.each([
    ['FREQ=DAILY;INTERVAL=3', { repeat: 'daily', repeatInterval: 3, repeatUntil: null }],
    ['FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR', { repeat: 'weekly', repeatWeekdays: [1, 2, 3, 4, 5] }],
    [
      'FREQ=WEEKLY;INTERVAL=2;WKST=SU;BYDAY=TH,TU',
      { repeat: 'weekly', repeatInterval: 2, repeatWeekdays: [2, 4] },
    ],
    ['freq=weekly;byday=tu, th', { repeat: 'weekly', repeatWeekdays: [2, 4] }],
    ['FREQ=WEEKLY;BYHOUR=17;BYMINUTE=0;BYSECOND=0', { repeat: 'weekly' }],
    ['FREQ=WEEKLY;COUNT=2;UNTIL=20270601', { repeatUntil: '2027-01-19' }],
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

  test.each(['PT3H', '20270116T120000Z'])('ends an RDATE with a PERIOD at its own %s', (end) => {
    const { events } = parseEvents([
      ...buildSeries('FREQ=WEEKLY'),
      `RDATE;VALUE=PERIOD:20270116T090000Z/${end}`,
    ]);

    expect(events).toMatchObject([
      { end: '2027-01-12T17:00:00.000Z' },
      { end: '2027-01-16T12:00:00.000Z' },
    ]);
  });

  test('keeps the occurrence on the day of an excluded RDATE', () => {
    const calendar = parseEvents([
      ...buildSeries('FREQ=WEEKLY;COUNT=2'),
      'RDATE:20270119T090000Z',
      'EXDATE:20270119T090000Z',
    ]);

    expect(listStarts(calendar)).toEqual(['2027-01-12T16:00', '2027-01-19T16:00']);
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

  test('has the title of its series if it states none', () => {
    const { events } = parseEvents(buildSeries(rule), [...override, 'DTSTART:20270210T090000Z']);

    expect(events.at(-1)).toMatchObject({ title: 'Club', start: '2027-02-10T09:00:00.000Z' });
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

  test('excludes the occurrence on the day of an EXDATE at midnight', () => {
    const calendar = parseEvents([...buildSeries(rule), 'EXDATE:20270209T000000']);

    expect(listDates(calendar)).toEqual(['2027-01-12', '2027-03-09']);
  });

  test('moves the occurrence on the day of a RECURRENCE-ID at midnight', () => {
    const lines = ['UID:1', 'RECURRENCE-ID:20270209T000000', 'DTSTART:20270210T090000Z'];

    const calendar = parseEvents(buildSeries(rule), lines);

    expect(listDates(calendar)).toEqual(['2027-01-12', '2027-02-10', '2027-03-09']);
  });

  test('excludes the first occurrence', () => {
    const calendar = parseEvents([...buildSeries(rule), 'EXDATE:20270112T160000Z']);

    expect(listStarts(calendar)).toEqual(['2027-02-09T16:00', '2027-03-09T16:00']);
  });
});

describe('any other rule', () => {
  const buildManySeries = (count, rule) =>
    Array.from({ length: count }, (_, index) => [
      `UID:series-${index}`,
      ...buildSeries(rule).slice(1),
    ]);

  test('becomes single events for two years, and is listed as expanded', () => {
    const { events, expandedTitles } = parseEvents(buildSeries('FREQ=MONTHLY;BYDAY=2TU'));

    expect(events.map(({ repeat }) => repeat)).toEqual(Array(24).fill('none'));
    expect(expandedTitles).toEqual(['Club']);
  });

  test.each([
    ['FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO', ['2027-05-17', '2028-05-15']],
    ['FREQ=YEARLY;BYWEEKNO=20', ['2027-05-18', '2028-05-16']],
    ['FREQ=YEARLY;BYWEEKNO=-1;BYDAY=SA', ['2028-01-01', '2028-12-30']],
    ['FREQ=YEARLY;BYWEEKNO=1;BYDAY=SU', ['2028-01-09']],
    ['FREQ=YEARLY;BYWEEKNO=1;BYDAY=SU;WKST=SU', ['2028-01-02', '2028-12-31']],
    ['FREQ=YEARLY;BYYEARDAY=60', ['2027-03-01', '2028-02-29']],
    ['FREQ=YEARLY;BYDAY=20MO', ['2027-05-17', '2028-05-15']],
    ['FREQ=YEARLY;BYMONTHDAY=12;COUNT=3', ['2027-02-12', '2027-03-12']],
    ['FREQ=MONTHLY;BYMONTHDAY=-2;COUNT=3', ['2027-01-30', '2027-02-27']],
    ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1;COUNT=3', ['2027-01-29', '2027-02-26']],
    ['FREQ=WEEKLY;BYDAY=MO,WE,FR;BYSETPOS=2;COUNT=3', ['2027-01-13', '2027-01-20']],
    ['FREQ=HOURLY;BYMONTH=12;BYMONTHDAY=6;BYHOUR=9', ['2027-12-06', '2028-12-06']],
  ])('gives the start of %s, and then %j', (rule, expectedDates) => {
    expect(listDates(parseEvents(buildSeries(rule)))).toEqual(['2027-01-12', ...expectedDates]);
  });

  test('omits the years that have no 29 February', () => {
    const calendar = parseEvents(buildSeries('FREQ=YEARLY;INTERVAL=2', '20240229'));

    expect(listDates(calendar)).toEqual(['2028-02-29']);
  });

  test.each(['FREQ=DAILY;BYHOUR=17,19;COUNT=2', 'FREQ=HOURLY;INTERVAL=2;COUNT=2'])(
    'ignores an EXDATE at another time for %s, which gives several starts a day',
    (rule) => {
      const calendar = parseEvents([...buildSeries(rule), 'EXDATE:20270112T000000']);

      expect(listStarts(calendar)).toEqual(['2027-01-12T16:00', '2027-01-12T18:00']);
    },
  );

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
    'FREQ=DAILY;INTERVAL=999999999',
    'FREQ=YEARLY;BYMONTH=6;BYWEEKNO=1',
    'FREQ=MONTHLY;INTERVAL=48;BYDAY=5MO',
  ])('gives only the start for %s, which never matches', (rule) => {
    expect(listStarts(parseEvents(buildSeries(rule, '20270202')))).toEqual(['2027-02-02T16:00']);
  });

  test.each([
    ['FREQ=SECONDLY', 'unboundedRule'],
    ['FREQ=HOURLY', 'unboundedRule'],
    ['FREQ=MINUTELY;COUNT=999999999', 'unboundedRule'],
    ['FREQ=SECONDLY;BYMONTH=12', 'unboundedRule'],
    ['FREQ=SECONDLY;INTERVAL=2;BYSECOND=1;COUNT=5', 'unboundedRule'],
    ['BYDAY=MO', 'unsupportedRule'],
    ['RSCALE=CHINESE;FREQ=YEARLY', 'unsupportedRule'],
  ])('skips %s as %s', (rule, reason) => {
    expect(parseEvents(buildSeries(rule))).toMatchObject({
      events: [],
      skipped: [{ title: 'Club', reason }],
    });
  });

  test('is expanded after many unbounded rules', () => {
    const unboundedEvents = buildManySeries(100, 'FREQ=HOURLY');

    const calendar = parseEvents(...unboundedEvents, buildSeries('FREQ=MONTHLY;BYDAY=2TU'));

    expect(calendar.expandedTitles).toEqual(['Club']);
  });

  test('is skipped once the file has given 30,000 occurrences', () => {
    const { skipped } = parseEvents(...buildManySeries(7, 'FREQ=HOURLY;COUNT=5000'));

    expect(skipped).toEqual([{ title: 'Club', reason: 'unboundedRule' }]);
  });
});

describe('an old expanded series', () => {
  const SCHOOL_MONTHS = 'FREQ=DAILY;BYMONTH=1,2,3,4,5,6,9,10,11,12';

  test('keeps all its occurrences if they are within the limit', () => {
    const { events } = parseEvents(buildSeries('FREQ=MONTHLY;BYDAY=1MO', '20100104'));

    expect(events[0].start).toBe('2010-01-04T16:00:00.000Z');
  });

  test.each([
    ['BYMONTH', buildSeries(SCHOOL_MONTHS, '20100104')],
    ['EXRULE', [...buildSeries('FREQ=DAILY', '20140106'), 'EXRULE:FREQ=WEEKLY;BYDAY=SA,SU']],
  ])('starts a year ago if its rule with %s exceeds the limit', (_, lines) => {
    const { events } = parseEvents(lines);

    expect([events[0].start, events.at(-1).start]).toEqual([
      '2026-01-09T16:00:00.000Z',
      '2029-01-08T16:00:00.000Z',
    ]);
  });

  test('counts its omitted occurrences towards COUNT', () => {
    const { events } = parseEvents(buildSeries('FREQ=HOURLY;INTERVAL=24;COUNT=6210', '20100101'));

    expect(events.at(-1).start).toBe('2027-01-01T16:00:00.000Z');
  });

  test('is skipped as unbounded if it exceeds the limit and ended over a year ago', () => {
    const { skipped } = parseEvents(buildSeries(`${SCHOOL_MONTHS};UNTIL=20200101`, '20000104'));

    expect(skipped).toEqual([{ title: 'Club', reason: 'unboundedRule' }]);
  });
});

describe('several rules', () => {
  test('two RRULEs give each of their dates once', () => {
    const lines = [...buildSeries('FREQ=WEEKLY;COUNT=2'), 'RRULE:FREQ=MONTHLY;COUNT=2'];

    expect(listDates(parseEvents(lines))).toEqual(['2027-01-12', '2027-01-19', '2027-02-12']);
  });

  test.each([
    ['FREQ=MONTHLY;BYDAY=-1TU', ['2027-01-12', '2027-01-19', '2027-02-02']],
    ['FREQ=MONTHLY;BYDAY=3TU,4TU;COUNT=1', ['2027-01-12', '2027-01-26', '2027-02-02']],
    ['FREQ=WEEKLY;INTERVAL=2', ['2027-01-19', '2027-02-02']],
    ['FREQ=DAILY;UNTIL=20270126T160000Z', ['2027-02-02']],
  ])('EXRULE:%s leaves %j', (exclusionRule, expectedDates) => {
    const lines = [...buildSeries('FREQ=WEEKLY;COUNT=4'), `EXRULE:${exclusionRule}`];

    expect(listDates(parseEvents(lines))).toEqual(expectedDates);
  });

  test('an EXRULE excludes an RDATE', () => {
    const calendar = parseEvents([
      ...buildSeries('FREQ=WEEKLY;COUNT=1'),
      'RDATE:20270115T160000Z,20270116T160000Z',
      'EXRULE:FREQ=WEEKLY;BYDAY=SA,SU',
    ]);

    expect(listDates(calendar)).toEqual(['2027-01-12', '2027-01-15']);
  });

  test('a series whose EXRULE excludes every date is listed as skipped', () => {
    const { skipped } = parseEvents([...buildSeries('FREQ=WEEKLY'), 'EXRULE:FREQ=DAILY']);

    expect(skipped).toEqual([{ title: 'Club', reason: 'noOccurrences' }]);
  });
});

describe('a time that DST skips', () => {
  test('moves only the first occurrence of a series that starts at it', () => {
    const calendar = parseEvents(['DTSTART:20270328T023000', 'RRULE:FREQ=DAILY;COUNT=2']);

    expect(listStarts(calendar)).toEqual(['2027-03-28T01:30', '2027-03-29T00:30']);
  });

  test.each(['EXDATE;TZID=Europe/Berlin:20270328T023000', 'EXDATE:20270328T013000Z'])(
    'is excluded by %s',
    (line) => {
      const lines = ['DTSTART:20270228T023000', 'RRULE:FREQ=MONTHLY;BYDAY=-1SU;COUNT=2', line];

      expect(listDates(parseEvents(lines))).toEqual(['2027-02-28']);
    },
  );
});

test('a weekly rule has the occurrences that ical.js gives it', () => {
  const weekdays = fc.subarray(['MO', 'WE', 'TH', 'FR', 'SA', 'SU']);
  const weekStart = fc.constantFrom('MO', 'SU', 'SA');

  fc.assert(
    fc.property(weekdays, fc.integer({ min: 1, max: 4 }), weekStart, (days, interval, wkst) => {
      const rule = `FREQ=WEEKLY;COUNT=9;INTERVAL=${interval};WKST=${wkst};BYDAY=${['TU', ...days]}`;
      const iterator = ICAL.Recur.fromString(rule).iterator(ICAL.Time.fromDateString('2027-01-12'));
      const expectedDates = Array.from({ length: 9 }, () => iterator.next().toString());

      const dates = listDates(parseEvents(buildSeries(rule)));

      expect(dates).toEqual(expectedDates);
    }),
    { seed: 1, numRuns: 100 },
  );
});
