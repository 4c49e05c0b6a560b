import { buildEvent } from '../../../../test/records';
import type { CalendarEvent } from '../../../api/types';
import { findClashes } from '../findClashes';

const draft = {
  ownerId: 'maya',
  visibility: 'shared' as const,
  participantIds: ['maya', 'tom'],
  times: {
    allDay: false,
    start: new Date('2027-01-14T16:30Z'),
    end: new Date('2027-01-14T17:30Z'),
  },
};
const piano = buildEvent({
  id: 'piano',
  ownerId: 'maya',
  visibility: 'shared',
  participantIds: ['tom', 'ivy'],
  start: '2027-01-07T16:00:00.000Z',
  end: '2027-01-07T17:00:00.000Z',
  timeZone: 'UTC',
  repeat: 'weekly',
});
const threeDays = {
  allDay: true,
  start: '2027-01-13T00:00:00.000Z',
  end: '2027-01-15T00:00:00.000Z',
};

test.each<[string, Partial<CalendarEvent>, string[]]>([
  ['a participant of an overlapping occurrence', {}, ['tom']],
  ['the owner of an event without participants', { participantIds: [] }, ['maya']],
  ['a participant of an all-day event', threeDays, ['tom']],
  ['nobody for an all-day event without participants', { ...threeDays, participantIds: [] }, []],
  ['nobody for other participants', { participantIds: ['ivy'] }, []],
  ['nobody for an event that ends at the start', { end: '2027-01-07T16:30:00.000Z' }, []],
  ['nobody for a cancelled occurrence', { excludedDates: ['2027-01-14'] }, []],
])('reports %s', (_name, overrides, expected) => {
  const clashes = findClashes(draft, [{ ...piano, ...overrides }]);

  expect(clashes.flatMap(({ memberIds }) => memberIds)).toEqual(expected);
});

test('ignores the edited event', () => {
  expect(findClashes(draft, [piano], ['piano'])).toEqual([]);
});
