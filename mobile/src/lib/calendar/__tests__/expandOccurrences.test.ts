import fc from 'fast-check';

import { buildEvent } from '../../../../test/records';
import { formatIsoDate } from '../epochDays';
import { expandOccurrences, getOccurrenceDays, getSeriesDay } from '../expandOccurrences';

const HOUR = 3_600_000;

function buildSeries(start, overrides) {
  return buildEvent({
    start: new Date(start).toISOString(),
    end: new Date(Date.parse(start) + HOUR).toISOString(),
    timeZone: 'Europe/Berlin',
    ...overrides,
  });
}

function listStarts(event, rangeStart, rangeEnd) {
  const range = { start: new Date(rangeStart), end: new Date(rangeEnd) };
  return expandOccurrences([event], range).map(({ start }) => start);
}

function parseInstants(...instants) {
  return instants.map((instant) => new Date(instant));
}

describe('a timed series', () => {
  test('keeps its wall-clock time when summer time starts', () => {
    const event = buildSeries('2027-03-23T16:00Z', { repeat: 'weekly' });

    expect(listStarts(event, '2027-03-24', '2027-04-01')).toEqual(
      parseInstants('2027-03-30T15:00Z'),
    );
  });

  test("follows its own zone's transitions, not the viewer's", () => {
    const event = buildSeries('2027-03-01T09:00-05:00', {
      repeat: 'weekly',
      timeZone: 'America/New_York',
    });

    expect(listStarts(event, '2027-03-08', '2027-03-30')).toEqual(
      parseInstants(
        '2027-03-08T15:00+01:00',
        '2027-03-15T14:00+01:00',
        '2027-03-22T14:00+01:00',
        '2027-03-29T15:00+02:00',
      ),
    );
  });

  test('moves a skipped 02:30 to 03:30 for that day only', () => {
    const event = buildSeries('2027-03-01T02:30+01:00', { repeat: 'daily' });

    expect(listStarts(event, '2027-03-28', '2027-03-30')).toEqual(
      parseInstants('2027-03-28T03:30+02:00', '2027-03-29T02:30+02:00'),
    );
  });

  test('occurs once, at the earlier instant, when 02:30 is repeated', () => {
    const event = buildSeries('2027-03-01T02:30+01:00', { repeat: 'daily' });

    expect(listStarts(event, '2027-10-31', '2027-11-01')).toEqual(
      parseInstants('2027-10-31T02:30+02:00'),
    );
  });

  test('finds month ends in its own zone', () => {
    const event = buildSeries('2027-01-31T00:30+01:00', { repeat: 'monthly' });

    expect(listStarts(event, '2027-02-01', '2027-05-01')).toEqual(
      parseInstants('2027-02-28T00:30+01:00', '2027-03-31T00:30+02:00', '2027-04-30T00:30+02:00'),
    );
  });

  test('includes its repeatUntil date', () => {
    const event = buildSeries('2027-01-04T23:30+01:00', {
      repeat: 'weekly',
      repeatUntil: '2027-01-11',
    });

    expect(listStarts(event, '2027-01-01', '2027-02-01')).toEqual(
      parseInstants('2027-01-04T23:30+01:00', '2027-01-11T23:30+01:00'),
    );
  });

  test('omits an excluded date, read in its own zone', () => {
    const event = buildSeries('2027-01-11T00:30+01:00', {
      repeat: 'weekly',
      excludedDates: ['2027-01-18'],
    });

    expect(listStarts(event, '2027-01-01', '2027-01-27')).toEqual(
      parseInstants('2027-01-11T00:30+01:00', '2027-01-25T00:30+01:00'),
    );
  });

  test('includes an occurrence that started days before the range', () => {
    const event = buildSeries('2027-01-01T17:00Z', {
      end: '2027-01-05T17:00:00.000Z',
      repeat: 'weekly',
    });

    expect(listStarts(event, '2027-01-12', '2027-01-13')).toEqual(
      parseInstants('2027-01-08T17:00Z'),
    );
  });

  test("names an occurrence by the date in the series' zone", () => {
    const event = buildSeries('2027-01-11T00:30+01:00', { repeat: 'weekly' });

    expect(formatIsoDate(getSeriesDay(event, new Date('2027-01-17T23:30Z')))).toBe('2027-01-18');
  });
});

describe('the range from 10:00 to 11:00', () => {
  test.each([
    ['09:00', '10:00', 0],
    ['09:00', '10:01', 1],
    ['10:00', '10:00', 1],
    ['11:00', '12:00', 0],
  ])('contains an event from %s to %s %i times', (startTime, endTime, expectedCount) => {
    const event = buildSeries(`2027-01-13T${startTime}Z`, { end: `2027-01-13T${endTime}:00.000Z` });

    expect(listStarts(event, '2027-01-13T10:00Z', '2027-01-13T11:00Z')).toHaveLength(expectedCount);
  });
});

describe('an all-day event', () => {
  test.each([
    ['Europe/Berlin', '2027-06-11T22:00:00.000Z'],
    ['Pacific/Kiritimati', '2027-06-11T10:00:00.000Z'],
    ['Pacific/Pago_Pago', '2027-06-12T11:00:00.000Z'],
  ])("created in %s starts at the device's midnight of the same date", (timeZone, midnight) => {
    const event = buildEvent({ allDay: true, start: midnight, end: midnight, timeZone });
    const range = { start: new Date(2027, 5, 12), end: new Date(2027, 5, 13) };

    expect(expandOccurrences([event], range)).toEqual([
      { event, start: new Date(2027, 5, 12), end: new Date(2027, 5, 12) },
    ]);
  });

  test('repeating yearly is found by a range that holds only its last days', () => {
    const event = buildSeries('2026-04-29T00:00+02:00', {
      allDay: true,
      end: '2026-05-02T22:00:00.000Z',
      repeat: 'yearly',
    });
    const range = { start: new Date(2027, 4, 1), end: new Date(2027, 5, 1) };

    expect(expandOccurrences([event], range)).toEqual([
      { event, start: new Date(2027, 3, 29), end: new Date(2027, 4, 3) },
    ]);
  });
});

test('shows an event that ends at midnight on its first day only', () => {
  const { firstDay, lastDay } = getOccurrenceDays({
    event: buildEvent(),
    start: new Date(2027, 1, 5, 21),
    end: new Date(2027, 1, 6),
  });

  expect([firstDay, lastDay].map(formatIsoDate)).toEqual(['2027-02-05', '2027-02-05']);
});

test('gives the same occurrences for two adjacent ranges as for their union', () => {
  const buildHalfHours = (max) => fc.nat({ max }).map((count) => (count * HOUR) / 2);
  const timestamps = buildHalfHours(48 * 400).map((offset) => Date.UTC(2026, 11) + offset);
  const events = fc
    .record({
      start: timestamps,
      duration: buildHalfHours(48 * 4),
      allDay: fc.boolean(),
      timeZone: fc.constantFrom('Europe/Berlin', 'America/Los_Angeles', 'Pacific/Kiritimati'),
      repeat: fc.constantFrom('none', 'daily', 'weekly', 'monthly', 'yearly'),
      repeatInterval: fc.integer({ min: 1, max: 3 }),
      repeatWeekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
    })
    .map(({ start, duration, ...fields }) =>
      buildEvent({
        ...fields,
        start: new Date(start).toISOString(),
        end: new Date(start + duration).toISOString(),
      }),
    );
  const rangeLengths = buildHalfHours(48 * 60).map((length) => length + HOUR);

  fc.assert(
    fc.property(events, timestamps, rangeLengths, rangeLengths, (event, split, before, after) => {
      const adjacentStarts = [
        ...listStarts(event, split - before, split),
        ...listStarts(event, split, split + after),
      ];
      const unionStarts = listStarts(event, split - before, split + after);

      expect([...new Set(adjacentStarts.map(Number))]).toEqual(unionStarts.map(Number));
    }),
    { seed: 1, numRuns: 500 },
  );
});
