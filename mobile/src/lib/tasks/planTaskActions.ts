import { v5 as createNameBasedUuid } from 'uuid';

import type { Family, Task } from '../../api/types';
import { findNextRepeatDay } from '../calendar/recurrence';
import { toTimestamp, toWallClockTime } from '../calendar/timeZones';
import type { RecordEdit } from '../records/recordEdit';

// Every device must derive the same successor id, so this value never changes.
const SUCCESSOR_NAMESPACE = '6f1d3c52-8b0e-4a47-9c35-2e7a90d4b1f8';

type Repetition = Pick<Task, 'dueAt' | 'reminderAt' | 'repeatAnchorAt'>;

export function getSuccessorId(taskId: string): string {
  return createNameBasedUuid(taskId, SUCCESSOR_NAMESPACE);
}

export function canDeleteTask(task: Task, userId: string, family: Family): boolean {
  return task.creatorId === userId || family.ownerId === userId;
}

/** Returns the member after the assignee in the rotation, or the assignee if there is none. */
export function getNextAssigneeId({
  assigneeId,
  rotationIds,
}: Pick<Task, 'assigneeId' | 'rotationIds'>): string | null {
  const assigneeIndex = rotationIds.findIndex((memberId) => memberId === assigneeId);
  return rotationIds[assigneeIndex + 1] ?? rotationIds[0] ?? assigneeId;
}

/** Returns the first repetition after the due date that is not overdue at `now`, if any. */
function getNextRepetition(task: Task, now: Date): Repetition | undefined {
  if (task.repeat === 'none' || task.dueAt === null) return undefined;
  const { timeZone } = task;
  const repeatAnchorAt = task.repeatAnchorAt ?? task.dueAt;
  const anchor = toWallClockTime(Date.parse(repeatAnchorAt), timeZone);
  const dueDay = toWallClockTime(Date.parse(task.dueAt), timeZone).day;
  const current = toWallClockTime(now.getTime(), timeZone);
  const lastMissedDay = current.timeOfDay > anchor.timeOfDay ? current.day : current.day - 1;

  const nextDay = findNextRepeatDay(task, anchor.day, Math.max(dueDay, lastMissedDay));
  if (nextDay === undefined) return undefined;
  const dueAt = new Date(toTimestamp(nextDay, anchor.timeOfDay, timeZone)).toISOString();
  if (task.reminderAt === null) return { dueAt, repeatAnchorAt, reminderAt: null };

  const reminder = toWallClockTime(Date.parse(task.reminderAt), timeZone);
  const reminderAt = toTimestamp(reminder.day + nextDay - dueDay, reminder.timeOfDay, timeZone);
  return { dueAt, repeatAnchorAt, reminderAt: new Date(reminderAt).toISOString() };
}

function planSuccessor(task: Task, now: Date): RecordEdit[] {
  const repetition = getNextRepetition(task, now);
  if (!repetition) return [];

  const fields = {
    ...repetition,
    predecessorId: task.id,
    title: task.title,
    note: task.note,
    assigneeId: getNextAssigneeId(task),
    hasDueTime: task.hasDueTime,
    timeZone: task.timeZone,
    repeat: task.repeat,
    repeatInterval: task.repeatInterval,
    repeatWeekdays: task.repeatWeekdays,
    rotationIds: task.rotationIds,
  };
  const id = getSuccessorId(task.id);
  return [{ action: 'create', recordType: 'tasks', id, fields, dependsOnId: task.id }];
}

/**
 * Reopens a done task, or completes an open one and creates its successor. A create with an
 * existing id changes nothing, so completing a task again never adds a second successor.
 */
export function planTaskToggle(task: Task, now: Date): RecordEdit[] {
  const update = { action: 'update', recordType: 'tasks', id: task.id } as const;
  if (task.status === 'done') return [{ ...update, fields: { status: 'open' } }];
  return [{ ...update, fields: { status: 'done' } }, ...planSuccessor(task, now)];
}

/** Moves a repeating task to its next date. The assignee keeps the turn. */
export function planTaskSkip(task: Task, now: Date): RecordEdit[] {
  const fields = getNextRepetition(task, now);
  return fields ? [{ action: 'update', recordType: 'tasks', id: task.id, fields }] : [];
}
