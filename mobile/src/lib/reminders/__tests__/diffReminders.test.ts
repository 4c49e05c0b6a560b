import { diffReminders } from '../diffReminders';

const NOW = new Date('2027-01-11T14:00Z');

function buildReminder(fireTime, overrides = {}) {
  return {
    id: 'dentist',
    kind: 'event',
    title: 'Dentist',
    body: 'Today',
    fireAt: Date.parse(fireTime),
    ...overrides,
  };
}

const upcoming = buildReminder('2027-01-11T15:00Z');

test('leaves an unchanged reminder alone', () => {
  expect(diffReminders([upcoming], [{ ...upcoming }], NOW)).toEqual({
    obsoleteIds: [],
    missing: [],
  });
});

test('replaces a reminder whose text changed', () => {
  const renamed = { ...upcoming, title: 'Orthodontist' };

  expect(diffReminders([upcoming], [renamed], NOW)).toEqual({
    obsoleteIds: [],
    missing: [renamed],
  });
});

test.each([
  ['cancels a future reminder', '2027-01-11T15:00Z', ['dentist']],
  ['keeps a reminder that the system is delivering late', '2027-01-11T13:55Z', []],
  ['cancels a reminder that is hours overdue', '2027-01-11T10:00Z', ['dentist']],
])('%s that is no longer expected', (_, fireTime, expectedIds) => {
  expect(diffReminders([buildReminder(fireTime)], [], NOW).obsoleteIds).toEqual(expectedIds);
});
