import { buildEvent } from '../../../../test/records';
import { findNearestOccurrence } from '../findNearestOccurrence';

const NOW = new Date('2027-01-13T12:00:00Z');

function buildHourEvent(start, overrides = {}) {
  const end = new Date(Date.parse(start) + 3_600_000).toISOString();
  return buildEvent({ start: new Date(start).toISOString(), end, timeZone: 'UTC', ...overrides });
}

describe('findNearestOccurrence', () => {
  test.each([
    ['a past single event', '2020-05-01T09:00Z', {}, '2020-05-01T09:00Z'],
    ['a weekly series', '2026-01-05T16:00Z', { repeat: 'weekly' }, '2027-01-18T16:00Z'],
    ['an occurrence in progress', '2027-01-01T11:30Z', { repeat: 'daily' }, '2027-01-13T11:30Z'],
    ['a series that starts later', '2040-03-01T09:00Z', { repeat: 'daily' }, '2040-03-01T09:00Z'],
    [
      'a series with a long interval',
      '2026-06-01T09:00Z',
      { repeat: 'yearly', repeatInterval: 10 },
      '2036-06-01T09:00Z',
    ],
    [
      'a series whose next date is excluded',
      '2027-01-04T16:00Z',
      { repeat: 'weekly', excludedDates: ['2027-01-18'] },
      '2027-01-25T16:00Z',
    ],
    [
      'a series that has ended',
      '2021-01-04T16:00Z',
      { repeat: 'weekly', repeatUntil: '2021-03-31' },
      '2021-03-29T16:00Z',
    ],
  ])('finds the occurrence of %s', (_description, start, overrides, expectedStart) => {
    const occurrence = findNearestOccurrence(buildHourEvent(start, overrides), NOW);

    expect(occurrence?.start).toEqual(new Date(expectedStart));
  });

  test('keeps the date of an all-day event from another zone', () => {
    const midnight = '2027-06-11T15:00:00.000Z';
    const event = buildEvent({
      allDay: true,
      start: midnight,
      end: midnight,
      timeZone: 'Asia/Tokyo',
    });

    expect(findNearestOccurrence(event, NOW)?.start).toEqual(new Date(2027, 5, 12));
  });

  test('returns undefined when every date of a series is excluded', () => {
    const event = buildHourEvent('2027-01-04T16:00Z', {
      repeat: 'weekly',
      repeatUntil: '2027-01-11',
      excludedDates: ['2027-01-04', '2027-01-11'],
    });

    expect(findNearestOccurrence(event, NOW)).toBeUndefined();
  });
});
