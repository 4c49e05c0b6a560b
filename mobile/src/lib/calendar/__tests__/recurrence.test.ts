import { formatIsoDate, parseIsoDate } from '../epochDays';
import { findNextRepeatDay, listRepeatDays } from '../recurrence';

function buildRule(repeat, repeatInterval = 1, repeatWeekdays = []) {
  return { repeat, repeatInterval, repeatWeekdays };
}

describe('listRepeatDays', () => {
  test.each([
    {
      name: 'a monthly series from 31 January uses the last day of shorter months',
      rule: buildRule('monthly'),
      start: '2027-01-31',
      range: ['2027-02-01', '2027-04-30'],
      expected: ['2027-02-28', '2027-03-31', '2027-04-30'],
    },
    {
      name: 'a yearly series from 29 February uses 28 February outside leap years',
      rule: buildRule('yearly'),
      start: '2024-02-29',
      range: ['2027-01-01', '2028-12-31'],
      expected: ['2027-02-28', '2028-02-29'],
    },
    {
      name: 'a daily interval counts from the series start',
      rule: buildRule('daily', 10),
      start: '2026-12-01',
      range: ['2027-01-01', '2027-01-25'],
      expected: ['2027-01-10', '2027-01-20'],
    },
    {
      name: 'a monthly interval counts from the series start',
      rule: buildRule('monthly', 5),
      start: '2026-10-15',
      range: ['2027-01-01', '2027-12-31'],
      expected: ['2027-03-15', '2027-08-15'],
    },
    {
      name: 'weekdays repeat in every second week, and not before the series start',
      rule: buildRule('weekly', 2, [7, 2, 4]),
      start: '2027-01-07',
      range: ['2027-01-01', '2027-01-31'],
      expected: ['2027-01-07', '2027-01-10', '2027-01-19', '2027-01-21', '2027-01-24'],
    },
    {
      name: 'a series from before 1970 keeps its weekday',
      rule: buildRule('weekly', 1, [3]),
      start: '1965-03-03',
      range: ['2027-01-11', '2027-01-17'],
      expected: ['2027-01-13'],
    },
  ])('$name', ({ rule, start, range, expected }) => {
    const [firstDay, lastDay] = range.map(parseIsoDate);

    const days = listRepeatDays(rule, parseIsoDate(start), { firstDay, lastDay });

    expect(days.map(formatIsoDate)).toEqual(expected);
  });

  test('rejects an interval of 0', () => {
    expect(() => listRepeatDays(buildRule('daily', 0), 0, { firstDay: 0, lastDay: 1 })).toThrow(
      'repeatInterval must be at least 1, received 0',
    );
  });
});

describe('findNextRepeatDay', () => {
  test.each([
    [buildRule('daily'), '2027-01-31', '2027-02-01'],
    [buildRule('weekly', 2, [2]), '2027-01-31', '2027-02-09'],
    [buildRule('monthly'), '2027-02-28', '2027-03-31'],
    [buildRule('yearly', 4), '2027-01-31', '2031-01-31'],
    [buildRule('daily'), '2020-01-01', '2027-01-31'],
  ])('for %j from 31 January, follows %s with %s', (rule, after, expected) => {
    const day = findNextRepeatDay(rule, parseIsoDate('2027-01-31'), parseIsoDate(after));

    expect(formatIsoDate(day)).toBe(expected);
  });

  test('returns undefined for a rule that does not repeat', () => {
    expect(findNextRepeatDay(buildRule('none'), 100, 100)).toBeUndefined();
  });
});
