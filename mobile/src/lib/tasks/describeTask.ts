import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';

import type { Member, Task } from '../../api/types';
import { describeRepeat } from '../calendar/describeRepeat';
import { getMemberName } from '../family/members';
import type { Formats } from '../format/createFormats';
import { joinLabelParts } from '../text/joinLabelParts';
import { getNextAssigneeId } from './planTaskActions';
import { getTaskDueDate } from './taskStatus';

interface TaskContext {
  members: readonly Member[];
  today: Date;
  formats: Formats;
  isOverdue?: boolean;
}

interface TaskStatusDescription {
  /** "Today, 18:00", "Overdue · yesterday" or "Done by Tom · 8:12" */
  statusText: string;
  urgency: 'overdue' | 'today' | 'none';
}

export interface TaskDescription extends TaskStatusDescription {
  assignee: Member | undefined;
  /** "Ivy is next", for an open task that rotates. */
  nextTurnText: string | undefined;
  accessibilityLabel: string;
}

function findMember({ members }: TaskContext, memberId: string | null): Member | undefined {
  return members.find(({ id }) => id === memberId);
}

/** Returns the time for today, "yesterday", or the short date. */
function formatPastDate(date: Date, { today, formats }: TaskContext): string {
  const elapsedDayCount = differenceInCalendarDays(today, date);
  if (elapsedDayCount === 0) return formats.formatTime(date);
  return elapsedDayCount === 1 ? 'yesterday' : formats.formatShortDate(date, today);
}

export function describeCompletion(
  { completedBy, completedAt }: Task,
  context: TaskContext,
): string {
  const text = `Done by ${getMemberName(findMember(context, completedBy))}`;
  return completedAt ? `${text} · ${formatPastDate(new Date(completedAt), context)}` : text;
}

/** Returns "Today, 18:00", "Fri 15 Jan" or "No due date". */
export function describeDueDate(task: Task, today: Date, formats: Formats): string {
  const dueDate = getTaskDueDate(task);
  if (dueDate === null) return 'No due date';
  return task.hasDueTime
    ? formats.formatRelativeDateTime(dueDate, today)
    : formats.formatRelativeDate(dueDate, today);
}

function describeOverdueDuration(task: Task, dueDate: Date, context: TaskContext): string {
  const elapsedDayCount = differenceInCalendarDays(context.today, dueDate);
  if (elapsedDayCount > 1) return `${elapsedDayCount} days`;
  // In a zone behind the task's own, a task with no time is overdue before its day ends.
  return elapsedDayCount < 1 && !task.hasDueTime ? 'today' : formatPastDate(dueDate, context);
}

function describeStatus(task: Task, context: TaskContext): TaskStatusDescription {
  const { isOverdue, today, formats } = context;
  if (task.status === 'done') {
    return { statusText: describeCompletion(task, context), urgency: 'none' };
  }
  const dueDate = getTaskDueDate(task);
  const isDueToday = dueDate !== null && isSameDay(dueDate, today);
  if (isOverdue && dueDate !== null) {
    return {
      statusText: `Overdue · ${describeOverdueDuration(task, dueDate, context)}`,
      urgency: 'overdue',
    };
  }
  return {
    statusText: describeDueDate(task, today, formats),
    urgency: isDueToday ? 'today' : 'none',
  };
}

export function describeTask(task: Task, context: TaskContext): TaskDescription {
  const status = describeStatus(task, context);
  const assignee = findMember(context, task.assigneeId);
  const repeats = task.status === 'open' && task.repeat !== 'none';
  const nextAssignee = repeats ? findMember(context, getNextAssigneeId(task)) : undefined;
  const nextTurnText =
    nextAssignee && nextAssignee !== assignee ? `${nextAssignee.displayName} is next` : undefined;
  const labelParts = [
    task.title,
    status.statusText,
    assignee ? `for ${assignee.displayName}` : 'unassigned',
    repeats && describeRepeat(task),
    nextTurnText,
  ];
  return {
    ...status,
    assignee,
    nextTurnText,
    accessibilityLabel: joinLabelParts(labelParts),
  };
}
