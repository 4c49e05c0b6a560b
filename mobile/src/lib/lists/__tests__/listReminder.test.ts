import { formats } from '../../../../test/formats';
import { formatReminderBadge, getReminderPresets, getUpcomingReminder } from '../listReminder';

const WEDNESDAY_NOON = new Date(2027, 0, 13, 12);

describe('getReminderPresets', () => {
  test.each([
    [
      'Wednesday noon',
      WEDNESDAY_NOON,
      [new Date(2027, 0, 13, 17), new Date(2027, 0, 14, 9), new Date(2027, 0, 16, 9)],
    ],
    [
      'Friday night',
      new Date(2027, 0, 15, 22),
      [new Date(2027, 0, 16, 9), new Date(2027, 0, 23, 9)],
    ],
  ])('offers distinct future times on %s', (_description, now, expected) => {
    expect(getReminderPresets(now).map((preset) => preset.date)).toEqual(expected);
  });
});

describe('getUpcomingReminder', () => {
  test('ignores a time that has passed', () => {
    expect(
      getUpcomingReminder({ reminderAt: '2027-01-01T09:00:00.000Z' }, WEDNESDAY_NOON),
    ).toBeNull();
  });
});

describe('formatReminderBadge', () => {
  test.each([
    [new Date(2027, 0, 13, 17), '17:00'],
    [new Date(2027, 0, 16, 9), 'Sat 9:00'],
    [new Date(2027, 0, 20, 9), '20 Jan'],
  ])('formats %s', (date, expected) => {
    expect(formatReminderBadge(date, WEDNESDAY_NOON, formats)).toBe(expected);
  });
});
