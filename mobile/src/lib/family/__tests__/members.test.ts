import { buildEvent, buildMember, buildTask } from '../../../../test/records';
import { describeRemovalEffects } from '../describeRemovalEffects';
import { buildMemberAgenda, describeMemberDay, listOpenTasks } from '../memberAgenda';
import { canBecomeOwner, findUnusedColour, sortMembers } from '../members';

function buildOccurrence(overrides = {}) {
  const event = buildEvent(overrides);
  return { event, start: new Date(event.start), end: new Date(event.end) };
}

test('members are ordered as the user, other adults, children', () => {
  const [child, adult, user] = [buildMember({ isChild: true }), buildMember(), buildMember()];

  expect(sortMembers([child, adult, user], user.id)).toEqual([user, adult, child]);
});

test.each([
  ['another adult', { id: 'adult' }, true],
  ['the owner', { id: 'owner' }, false],
  ['a child', { id: 'child', isChild: true }, false],
])('canBecomeOwner for %s', (_, overrides, expected) => {
  expect(canBecomeOwner(buildMember(overrides), 'owner')).toBe(expected);
});

test.each([
  [['#4f9df5'], '#F5A13D'],
  [['#4F9DF5', '#F5A13D'], undefined],
])('with %j in use, the first unused colour is %s', (usedColours, expected) => {
  const members = usedColours.map((colour) => buildMember({ colour }));

  expect(findUnusedColour(['#4F9DF5', '#F5A13D'], members)).toBe(expected);
});

test.each([
  ['their own event', { ownerId: 'tom' }, 1],
  ['an event that they take part in', { ownerId: 'maya', participantIds: ['tom'] }, 1],
  ['an event that they added for someone else', { ownerId: 'tom', participantIds: ['leo'] }, 0],
  ['another member’s event', { ownerId: 'maya' }, 0],
])('a member’s plan count for %s', (_, overrides, expectedCount) => {
  const occurrences = [buildOccurrence({ visibility: 'shared', ...overrides })];

  expect(buildMemberAgenda('tom', occurrences, []).occurrences).toHaveLength(expectedCount);
});

test('open tasks exclude done tasks and those of other members', () => {
  const tasks = [
    buildTask({ assigneeId: 'tom', status: 'done' }),
    buildTask({ assigneeId: 'maya' }),
  ];

  expect(listOpenTasks(tasks, 'tom')).toEqual([]);
});

test('open tasks are ordered by due time, with undated ones last', () => {
  const dueTimes = [null, '2027-01-15T10:00:00.000Z', '2027-01-14T10:00:00.000Z'];
  const tasks = dueTimes.map((dueAt) => buildTask({ assigneeId: 'tom', dueAt }));

  expect(listOpenTasks(tasks, 'tom')).toEqual([...tasks].reverse());
});

test.each([
  [2, 1, false, '2 plans today · 1 open task'],
  [1, 0, false, '1 plan today'],
  [0, 2, false, 'No shared plans · 2 open tasks'],
  [0, 0, true, 'No plans today'],
])(
  '%i plans and %i tasks, isCurrentUser %s: %s',
  (planCount, taskCount, isCurrentUser, expected) => {
    const agenda = {
      occurrences: Array(planCount).fill(buildOccurrence()),
      openTasks: Array(taskCount).fill(buildTask()),
    };

    expect(describeMemberDay(agenda, isCurrentUser)).toBe(expected);
  },
);

test.each([
  [false, 0, /^They lose access.* stays\.$/],
  [true, 2, /^Their events stay.* 2 open tasks will become unassigned\.$/],
])('removal effects with isChild %s and %i open tasks', (isChild, openTaskCount, expected) => {
  expect(describeRemovalEffects({ isChild }, openTaskCount)).toMatch(expected);
});
