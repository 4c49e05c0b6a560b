import { buildSeries, listStarts, parseEvents } from './parseEvents';

const FOUR_TUESDAYS = buildSeries('FREQ=WEEKLY;COUNT=4');

/** Returns an override that moves the occurrence at 17:00 on `originalDate`, and all later ones. */
function buildRange(originalDate, newStart, ...lines) {
  return [
    'UID:1',
    `RECURRENCE-ID;RANGE=THISANDFUTURE;TZID=Europe/Berlin:${originalDate}T170000`,
    `DTSTART:${newStart}`,
    ...lines,
  ];
}

test('splits a repeating event in two', () => {
  const range = buildRange('20270126', '20270127T180000', 'SUMMARY:Late club', 'DURATION:PT2H');

  expect(parseEvents(range, FOUR_TUESDAYS)).toMatchObject({
    events: [
      { title: 'Club', repeat: 'weekly', repeatUntil: '2027-01-25' },
      {
        title: 'Late club',
        start: '2027-01-27T17:00:00.000Z',
        end: '2027-01-27T19:00:00.000Z',
        repeat: 'weekly',
        repeatUntil: '2027-02-03',
      },
    ],
    skipped: [],
    expandedTitles: [],
  });
});

test('ends a range where the next one begins', () => {
  const calendar = parseEvents(
    FOUR_TUESDAYS,
    buildRange('20270202', '20270202T090000'),
    buildRange('20270119', '20270119T180000'),
  );

  expect(listStarts(calendar)).toEqual([
    '2027-01-12T16:00',
    '2027-01-19T17:00',
    '2027-01-26T17:00',
    '2027-02-02T08:00',
  ]);
});

test('replaces the whole series if the range begins at its start', () => {
  expect(parseEvents(FOUR_TUESDAYS, buildRange('20270112', '20270112T180000'))).toMatchObject({
    events: [{ start: '2027-01-12T17:00:00.000Z', repeat: 'weekly' }],
    skipped: [],
  });
});

test('ends the series at a cancelled range', () => {
  const range = buildRange('20270126', '20270126T170000', 'STATUS:CANCELLED');

  expect(listStarts(parseEvents(FOUR_TUESDAYS, range))).toEqual([
    '2027-01-12T16:00',
    '2027-01-19T16:00',
  ]);
});

test('moves every weekday of the rule', () => {
  const series = buildSeries('FREQ=WEEKLY;BYDAY=TU,SU');

  const { events } = parseEvents(series, buildRange('20270119', '20270120T170000'));

  expect(events.map(({ repeatWeekdays }) => repeatWeekdays)).toEqual([
    [2, 7],
    [1, 3],
  ]);
});

test('moves an excluded date with its range', () => {
  const series = [...FOUR_TUESDAYS, 'EXDATE:20270126T160000Z'];

  const { events } = parseEvents(series, buildRange('20270119', '20270120T170000'));

  expect(events.map(({ excludedDates }) => excludedDates)).toEqual([[], ['2027-01-27']]);
});

test('does not move an occurrence that has its own override', () => {
  const override = ['UID:1', 'RECURRENCE-ID:20270202T160000Z', 'DTSTART:20270205T090000Z'];

  const calendar = parseEvents(FOUR_TUESDAYS, buildRange('20270126', '20270127T170000'), override);

  expect(listStarts(calendar).slice(2)).toEqual(['2027-01-27T16:00', '2027-02-05T09:00']);
});

test('keeps the zone of the series if the override is in UTC', () => {
  const series = buildSeries('FREQ=MONTHLY;COUNT=4');

  const calendar = parseEvents(series, buildRange('20270312', '20270312T170000Z'));

  expect(listStarts(calendar).slice(2)).toEqual(['2027-03-12T17:00', '2027-04-12T16:00']);
});

test('makes the range all-day if its override is', () => {
  const { events } = parseEvents(FOUR_TUESDAYS, buildRange('20270126', '20270126'));

  expect(events[1]).toMatchObject({
    allDay: true,
    start: '2027-01-25T23:00:00.000Z',
    repeatUntil: '2027-02-02',
  });
});

test('uses a new RRULE of the override', () => {
  const range = buildRange('20270126', '20270126T170000', 'RRULE:FREQ=DAILY;COUNT=3');

  expect(parseEvents(FOUR_TUESDAYS, range).events).toMatchObject([
    { repeat: 'weekly', repeatUntil: '2027-01-25' },
    { repeat: 'daily', repeatUntil: '2027-01-28' },
  ]);
});

test.each([
  ['20270119T170000', '2027-01-26'],
  ['20270120T180000', '2027-01-27'],
])('keeps an EXDATE in a range with a new RRULE from %s', (newStart, expectedDate) => {
  const series = [...FOUR_TUESDAYS, 'EXDATE:20270126T160000Z'];
  const range = buildRange('20270119', newStart, 'RRULE:FREQ=WEEKLY;COUNT=3');

  expect(parseEvents(series, range).events[1].excludedDates).toEqual([expectedDate]);
});

test('does not restart the COUNT of an RRULE that the override repeats', () => {
  const range = buildRange('20270126', '20270126T180000', 'RRULE:FREQ=WEEKLY;COUNT=4');

  expect(listStarts(parseEvents(FOUR_TUESDAYS, range))).toHaveLength(4);
});

test('imports a range whose series is not in the file', () => {
  const { events } = parseEvents(buildRange('20270126', '20270126T180000', 'RRULE:FREQ=WEEKLY'));

  expect(events).toMatchObject([{ start: '2027-01-26T17:00:00.000Z', repeat: 'weekly' }]);
});

describe('two ranges whose series is not in the file', () => {
  const WEEKLY = 'RRULE:FREQ=WEEKLY';
  const firstRange = buildRange('20270112', '20270113T170000', 'SEQUENCE:1');
  const secondRange = buildRange('20270126', '20270128T180000', 'SEQUENCE:2');

  test('become consecutive series', () => {
    expect(parseEvents([...secondRange, WEEKLY], [...firstRange, WEEKLY]).events).toMatchObject([
      { start: '2027-01-13T16:00:00.000Z', repeat: 'weekly', repeatUntil: '2027-01-25' },
      { start: '2027-01-28T17:00:00.000Z', repeat: 'weekly', repeatUntil: null },
    ]);
  });

  test('become single events without a rule', () => {
    expect(listStarts(parseEvents(firstRange, secondRange))).toEqual([
      '2027-01-13T16:00',
      '2027-01-28T17:00',
    ]);
  });

  test('give the second if the first is cancelled', () => {
    const calendar = parseEvents([...firstRange, 'STATUS:CANCELLED'], secondRange);

    expect(listStarts(calendar)).toEqual(['2027-01-28T17:00']);
  });
});

test('lists a range that begins after the end of its series', () => {
  const { skipped } = parseEvents(FOUR_TUESDAYS, buildRange('20270302', '20270302T180000'));

  expect(skipped).toEqual([{ title: 'Club', reason: 'noOccurrences' }]);
});

test('moves the later occurrences of an expanded rule', () => {
  const series = buildSeries('FREQ=MONTHLY;BYDAY=2TU;COUNT=3');

  const calendar = parseEvents(series, buildRange('20270209', '20270210T180000'));

  expect(listStarts(calendar)).toEqual([
    '2027-01-12T16:00',
    '2027-02-10T17:00',
    '2027-03-10T17:00',
  ]);
});

test('expands a range whose moved dates the model cannot express', () => {
  const series = buildSeries('FREQ=MONTHLY;COUNT=3', '20270128');

  const calendar = parseEvents(series, buildRange('20270228', '20270301T170000'));

  expect(listStarts(calendar).slice(1)).toEqual(['2027-03-01T16:00', '2027-03-29T15:00']);
});

test('marks everything from a private range on as private', () => {
  const { events } = parseEvents(
    FOUR_TUESDAYS,
    buildRange('20270119', '20270119T170000', 'CLASS:PRIVATE'),
    buildRange('20270126', '20270126T180000'),
    ['UID:1', 'RECURRENCE-ID:20270202T160000Z', 'DTSTART:20270205T090000Z'],
  );

  expect(events.map(({ isPrivate }) => isPrivate)).toEqual([undefined, true, true, true]);
});

test('lists a range with an invalid date, and keeps the occurrences before it', () => {
  expect(parseEvents(FOUR_TUESDAYS, buildRange('20270126', '20270230T170000'))).toMatchObject({
    events: [{ repeatUntil: '2027-01-25' }],
    skipped: [{ title: 'Club', reason: 'invalidDate' }],
  });
});
