import fc from 'fast-check';

import { formatIsoDate, getIsoWeekday, parseIsoDate } from '../../calendar/epochDays';
import { NO_REPEAT } from '../repeatRule';
import { buildSeries, buildTimes, listDates, listOccurrences, planUpdate } from './seriesEdits';

describe('moving a weekday of a fortnightly series', () => {
  const series = buildSeries('2027-01-05', { repeatInterval: 2, repeatWeekdays: [2, 7] });

  test.each([
    ['following', ['01-05', '01-10', '01-19', '01-25', '02-02', '02-08']],
    ['all', ['01-05', '01-11', '01-19', '01-25', '02-02', '02-08']],
  ])('into the next week with scope %s gives %j', (scope, expected) => {
    const edits = planUpdate(series, '2027-01-24', scope, { times: buildTimes('2027-01-25', 16) });

    expect(listDates([series], edits, '2027-02-14')).toEqual(expected);
  });

  test('creates the moved weekday before it removes that weekday from the series', () => {
    const edits = planUpdate(series, '2027-01-24', 'all', { times: buildTimes('2027-01-25', 16) });

    expect(edits).toMatchObject([
      { action: 'create', fields: { seriesId: 'series' } },
      { action: 'update', id: 'series', dependsOnId: edits[0].id },
    ]);
  });
});

test('moves exactly the occurrences on the opened weekday, for any weekly rule and scope', () => {
  const listDays = (series, edits) =>
    listDates([series], edits, '2027-12-31').map((date) => parseIsoDate(`2027-${date}`));
  const moveArbitrary = fc.record({
    dayOfMonth: fc.integer({ min: 15, max: 21 }),
    repeatInterval: fc.integer({ min: 1, max: 3 }),
    repeatWeekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { maxLength: 3 }),
    scope: fc.constantFrom('following', 'all'),
    occurrenceIndex: fc.nat(4),
    dayShift: fc.integer({ min: -6, max: 6 }),
  });

  fc.assert(
    fc.property(moveArbitrary, ({ dayOfMonth, scope, occurrenceIndex, dayShift, ...rule }) => {
      const series = buildSeries(`2027-02-${dayOfMonth}`, rule);
      const days = listDays(series, []);
      const sourceDay = days[occurrenceIndex];
      fc.pre(!rule.repeatWeekdays.includes(getIsoWeekday(sourceDay + dayShift)));
      const isMoved = (day) => (day - sourceDay) % 7 === 0 && (scope === 'all' || day >= sourceDay);
      const expected = days.map((day) => (isMoved(day) ? day + dayShift : day)).sort();

      const edits = planUpdate(series, formatIsoDate(sourceDay), scope, {
        times: buildTimes(formatIsoDate(sourceDay + dayShift), 16),
      });

      expect(listDays(series, edits).slice(0, 10)).toEqual(expected.slice(0, 10));
    }),
    { seed: 20270124, numRuns: 300 },
  );
});

test.each([
  ['2027-01-18', '2027-01-12', ['01-05', '01-12', '01-19']],
  ['2027-01-24', '2027-01-10', ['01-03', '01-10', '01-17']],
])(
  'keeps the 3 Mondays of a series until %s when it moves to %s',
  (repeatUntil, date, expected) => {
    const series = buildSeries('2027-01-04', { repeatUntil });

    const edits = planUpdate(series, '2027-01-11', 'all', { times: buildTimes(date, 16) });

    expect(listDates([series], edits)).toEqual(expected);
  },
);

test.each([
  [{ repeat: 'weekly', repeatInterval: 2 }, ['01-11', '01-25', '02-08', '02-22']],
  [{ repeat: 'monthly' }, ['01-08', '02-08']],
])('keeps the opened occurrence when all events take the rule %j', (rule, expected) => {
  const series = buildSeries('2027-01-04');

  const edits = planUpdate(series, '2027-02-08', 'all', { rule: { ...NO_REPEAT, ...rule } });

  expect(listDates([series], edits, '2027-02-28')).toEqual(expected);
});

describe('a series that was split on 18 January', () => {
  const firstPart = buildSeries('2027-01-04', { repeatUntil: '2027-01-17' });
  const link = { id: 'secondPart', seriesId: 'series', title: 'Violin' };
  const secondPart = buildSeries('2027-01-18', link);
  const parts = [firstPart, secondPart];

  test('moves the earlier part too with scope all', () => {
    const times = buildTimes('2027-01-26', 17);

    const edits = planUpdate(secondPart, '2027-01-25', 'all', { times }, parts);

    expect(listOccurrences(parts, edits)).toEqual([
      '01-05 17h Piano',
      '01-12 17h Piano',
      '01-19 17h Violin',
      '01-26 17h Violin',
    ]);
  });

  test('moves the later part too with scope following', () => {
    const times = buildTimes('2027-01-10', 17);

    const edits = planUpdate(firstPart, '2027-01-11', 'following', { times }, parts);

    expect(listOccurrences(parts, edits)).toEqual([
      '01-04 16h Piano',
      '01-10 17h Piano',
      '01-17 17h Violin',
      '01-24 17h Violin',
      '01-31 17h Violin',
    ]);
  });

  test.each([
    [{ repeat: 'weekly', repeatInterval: 2 }, ['01-04', '01-11', '01-25', '02-08']],
    [{ repeat: 'none' }, ['01-04', '01-11']],
  ])('applies the rule %j to the later part too', (rule, expected) => {
    const changes = { rule: { ...NO_REPEAT, ...rule } };

    const edits = planUpdate(firstPart, '2027-01-11', 'following', changes, parts);

    expect(listDates(parts, edits, '2027-02-14')).toEqual(expected);
  });

  test('leaves the schedule of a part that is on other days', () => {
    const events = [firstPart, buildSeries('2027-01-20', link)];
    const times = buildTimes('2027-01-12', 17);

    const edits = planUpdate(firstPart, '2027-01-11', 'all', { times }, events);

    expect(edits.map(({ id }) => id)).toEqual(['series']);
  });
});
