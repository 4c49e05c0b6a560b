import { startOfDay } from 'date-fns/startOfDay';

import type { Task } from '../../api/types';
import { compareStrings } from '../text/compareStrings';
import { isTaskOverdue } from './taskStatus';

export type TaskFilter = 'all' | 'open' | 'overdue' | 'done';

const GROUP_TITLES = ['Unassigned', 'Mine', 'Assigned by me', 'All family'] as const;
type TaskGroupTitle = (typeof GROUP_TITLES)[number];

export interface TaskGroup {
  title: TaskGroupTitle;
  tasks: Task[];
}

export interface TaskGroupOptions {
  filter: TaskFilter;
  userId: string;
  isFamilyOwner: boolean;
  now: Date;
  /**
   * By id, the versions of tasks before the user toggled them. The status filters select and order
   * by these, so that a toggled row keeps its position.
   */
  tasksBeforeToggle?: ReadonlyMap<string, Task>;
}

function getGroupTitle(task: Task, { userId, isFamilyOwner }: TaskGroupOptions): TaskGroupTitle {
  if (task.assigneeId === null) return isFamilyOwner ? 'Unassigned' : 'All family';
  if (task.assigneeId === userId) return 'Mine';
  return task.creatorId === userId ? 'Assigned by me' : 'All family';
}

function createFilterPredicate(filter: TaskFilter, now: Date): (task: Task) => boolean {
  switch (filter) {
    case 'all': {
      const todayStart = startOfDay(now).toISOString();
      return (task) => task.status === 'open' || (task.completedAt ?? '') >= todayStart;
    }
    case 'overdue':
      return (task) => isTaskOverdue(task, now);
    default:
      return (task) => task.status === filter;
  }
}

// The order ignores the status, so checking a task does not move it.
function compareByDueDate(first: Task, second: Task): number {
  return (
    compareStrings(first.dueAt, second.dueAt) ||
    compareStrings(first.title.toLowerCase(), second.title.toLowerCase()) ||
    compareStrings(first.id, second.id)
  );
}

function compareByLatestCompletion(first: Task, second: Task): number {
  return compareStrings(second.completedAt, first.completedAt) || compareByDueDate(first, second);
}

/** Returns the non-empty groups in display order. Each matching task is in exactly one group. */
export function groupTasks(tasks: readonly Task[], options: TaskGroupOptions): TaskGroup[] {
  const { filter, now, tasksBeforeToggle } = options;
  const matchesFilter = createFilterPredicate(filter, now);
  const compareTasks = filter === 'done' ? compareByLatestCompletion : compareByDueDate;
  const getListedVersion = (task: Task): Task =>
    filter === 'all' ? task : (tasksBeforeToggle?.get(task.id) ?? task);
  const listedTasks = tasks
    .filter((task) => matchesFilter(getListedVersion(task)))
    .sort((first, second) => compareTasks(getListedVersion(first), getListedVersion(second)));

  return GROUP_TITLES.map((title) => ({
    title,
    tasks: listedTasks.filter((task) => getGroupTitle(task, options) === title),
  })).filter((group) => group.tasks.length > 0);
}
