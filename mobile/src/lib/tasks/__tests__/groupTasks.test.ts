import { buildTask } from '../../../../test/records';
import type { Task } from '../../../api/types';
import { groupTasks } from '../groupTasks';
import type { TaskFilter, TaskGroupOptions } from '../groupTasks';
import { getJanuaryInstant } from './getJanuaryInstant';

const options: TaskGroupOptions = {
  filter: 'all',
  userId: 'maya',
  isFamilyOwner: true,
  now: new Date(2027, 0, 13, 9, 41),
};

function listTaskIds(tasks: Task[], overrides: Partial<TaskGroupOptions>) {
  return groupTasks(tasks, { ...options, ...overrides }).flatMap((group) =>
    group.tasks.map(({ id }) => id),
  );
}

test.each([
  ['maya', 'maya', true, 'Mine'],
  ['tom', 'maya', true, 'Mine'],
  ['maya', 'tom', true, 'Assigned by me'],
  ['tom', 'leo', true, 'All family'],
  ['tom', null, true, 'Unassigned'],
  ['maya', null, false, 'All family'],
])(
  'puts a task from %s to %s (isFamilyOwner %s) only in "%s"',
  (creatorId, assigneeId, isFamilyOwner, expected) => {
    const groups = groupTasks([buildTask({ creatorId, assigneeId })], {
      ...options,
      isFamilyOwner,
    });

    expect(groups.map(({ title }) => title)).toEqual([expected]);
  },
);

test('lists unassigned tasks first for the family owner', () => {
  const tasks = [buildTask({ assigneeId: 'maya' }), buildTask({ assigneeId: null })];

  expect(groupTasks(tasks, options).map(({ title }) => title)).toEqual(['Unassigned', 'Mine']);
});

describe('filters', () => {
  const tasks = [
    buildTask({ id: 'undated', dueAt: null }),
    buildTask({ id: 'tomorrow', dueAt: getJanuaryInstant(14, 9) }),
    buildTask({ id: 'overdue', dueAt: getJanuaryInstant(12, 9) }),
    buildTask({ id: 'doneYesterday', status: 'done', completedAt: getJanuaryInstant(12, 23) }),
    buildTask({
      id: 'doneToday',
      status: 'done',
      dueAt: getJanuaryInstant(13, 18),
      completedAt: getJanuaryInstant(13, 0),
    }),
  ];

  test.each<[TaskFilter, string[]]>([
    ['all', ['overdue', 'doneToday', 'tomorrow', 'undated']],
    ['open', ['overdue', 'tomorrow', 'undated']],
    ['overdue', ['overdue']],
    ['done', ['doneToday', 'doneYesterday']],
  ])('%s lists %j', (filter, expected) => {
    expect(listTaskIds(tasks, { filter })).toEqual(expected);
  });

  test('keeps a task that was just checked in its position', () => {
    const openVersion = buildTask({ id: 'doneToday', dueAt: getJanuaryInstant(13, 18) });

    const taskIds = listTaskIds(tasks, {
      filter: 'open',
      tasksBeforeToggle: new Map([['doneToday', openVersion]]),
    });

    expect(taskIds).toEqual(['overdue', 'doneToday', 'tomorrow', 'undated']);
  });
});
