import type { TaskGroup } from './groupTasks';

/** `key` is the title of a heading, or the id of a task. */
export type TaskListRow =
  | { type: 'heading'; key: string; taskCount: number }
  | { type: 'task'; key: string; isFirst: boolean; isLast: boolean };

/** Returns the order of the list, which stays equal through an edit that moves no task. */
export function buildTaskRows(groups: readonly TaskGroup[]): TaskListRow[] {
  return groups.flatMap(({ title, tasks }): TaskListRow[] => [
    { type: 'heading', key: title, taskCount: tasks.length },
    ...tasks.map(({ id }, index): TaskListRow => ({
      type: 'task',
      key: id,
      isFirst: index === 0,
      isLast: index === tasks.length - 1,
    })),
  ]);
}
