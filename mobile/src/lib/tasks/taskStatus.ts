import { startOfDay } from 'date-fns/startOfDay';

import type { Task } from '../../api/types';
import { getLocalDate } from '../calendar/epochDays';
import { toWallClockTime } from '../calendar/timeZones';

type DueFields = Pick<Task, 'dueAt' | 'hasDueTime' | 'timeZone'>;

export function isTaskOverdue(task: Pick<Task, 'status' | 'dueAt'>, now: Date): boolean {
  return task.status === 'open' && task.dueAt !== null && Date.parse(task.dueAt) < now.getTime();
}

/**
 * Returns when `task` is due, or null without a due date. For a task with no time, this is the
 * device's midnight of a date that is the same for a viewer in any zone.
 */
export function getTaskDueDate({ dueAt, hasDueTime, timeZone }: DueFields): Date | null {
  if (dueAt === null) return null;
  return hasDueTime
    ? new Date(dueAt)
    : getLocalDate(toWallClockTime(Date.parse(dueAt), timeZone).day);
}

/** Returns the device's midnight of the day on which `task` is due, or null without a due date. */
export function getTaskDueDay(task: DueFields): Date | null {
  const dueDate = getTaskDueDate(task);
  return dueDate && startOfDay(dueDate);
}

/** Returns a sort key that puts a task with no due date last. */
export function getDueSortKey({ dueAt }: Pick<Task, 'dueAt'>): number {
  return dueAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(dueAt);
}
