import { getDefaultEventStart } from '../../events/eventDraft';
import { getSelectedDay } from '../calendarPosition';
import { formatIsoDate, parseIsoDate } from '../epochDays';

describe('getSelectedDay', () => {
  test.each([
    ['month', '2027-01-04', '2027-02-07', '2027-01-13', '2027-01-13'],
    ['month', '2027-03-29', '2027-05-02', '2027-03-30', '2027-03-30'],
    ['month', '2027-03-29', '2027-05-02', '2027-01-13', '2027-04-01'],
    ['month', '2026-12-14', '2027-01-17', '2027-01-13', '2026-12-14'],
    ['week', '2027-01-11', '2027-01-17', '2027-01-13', '2027-01-13'],
    ['week', '2027-01-18', '2027-01-24', '2027-01-13', '2027-01-18'],
    ['agenda', '2027-01-11', '2027-01-17', '2027-01-13', '2027-01-11'],
  ])(
    'in the %s view of %s to %s, preferring %s, is %s',
    (view, first, last, preferred, expected) => {
      const visibleDays = { firstDay: parseIsoDate(first), lastDay: parseIsoDate(last) };

      const day = getSelectedDay(view, visibleDays, [parseIsoDate(preferred)]);

      expect(formatIsoDate(day)).toBe(expected);
    },
  );
});

describe('getDefaultEventStart', () => {
  test.each([
    ['2027-01-13', '2027-01-13T09:41', '2027-01-13T10:00'],
    ['2027-01-13', '2027-01-13T23:20', '2027-01-13T23:00'],
    ['2027-01-20', '2027-01-13T15:41', '2027-01-20T09:00'],
  ])('for %s at %s is %s', (date, now, expected) => {
    expect(getDefaultEventStart(parseIsoDate(date), new Date(now))).toEqual(new Date(expected));
  });
});
