import { isSameDay } from 'date-fns/isSameDay';

import type { CreateFields, Task } from '../../api/types';
import { getLocalDay } from '../calendar/epochDays';
import type { RepeatRule } from '../calendar/recurrence';
import { NO_REPEAT, pickRepeatRule } from '../events/repeatRule';
import { hasChangedFields, pickChangedFields } from '../records/pickChangedFields';
import type { RecordEdit } from '../records/recordEdit';
import { moveDueToDay, toDueAt } from './taskDue';
import type { TaskDue } from './taskDue';
import { getTaskDueDate } from './taskStatus';

/** The Task Editor's form values. */
export interface TaskDraft extends Pick<Task, 'title' | 'note' | 'assigneeId' | 'rotationIds'> {
  due: TaskDue | null;
  rule: RepeatRule;
  reminderAt: Date | null;
}

interface DraftPair {
  initialDraft: TaskDraft;
  draft: TaskDraft;
}

type ScheduleFields = Partial<CreateFields<'tasks'>>;

export function createNewTaskDraft(assigneeId: string): TaskDraft {
  return {
    title: '',
    note: '',
    assigneeId,
    rotationIds: [],
    due: null,
    rule: NO_REPEAT,
    reminderAt: null,
  };
}

export function createTaskDraft(task: Task): TaskDraft {
  const dueDate = getTaskDueDate(task);
  return {
    title: task.title,
    note: task.note,
    assigneeId: task.assigneeId,
    rotationIds: task.rotationIds,
    due: dueDate && { date: dueDate, hasTime: task.hasDueTime },
    rule: pickRepeatRule(task),
    reminderAt: task.reminderAt === null ? null : new Date(task.reminderAt),
  };
}

function toScheduleFields(draft: TaskDraft, timeZone: string): ScheduleFields {
  const dueAt = draft.due && toDueAt(draft.due, timeZone);
  const rule = dueAt === null ? NO_REPEAT : draft.rule;
  return {
    dueAt,
    hasDueTime: draft.due?.hasTime ?? false,
    timeZone,
    ...rule,
    repeatAnchorAt: rule.repeat === 'none' ? null : dueAt,
  };
}

function toDetailFields(
  draft: TaskDraft,
): Pick<Task, 'title' | 'note' | 'assigneeId' | 'rotationIds' | 'reminderAt'> {
  const rotates = draft.due && draft.rule.repeat !== 'none' && draft.rotationIds.length > 1;
  return {
    title: draft.title.trim(),
    note: draft.note.trim(),
    assigneeId: draft.assigneeId,
    rotationIds: rotates ? draft.rotationIds : [],
    reminderAt: draft.reminderAt?.toISOString() ?? null,
  };
}

export function planTaskCreation(id: string, draft: TaskDraft, timeZone: string): RecordEdit[] {
  const fields = { ...toScheduleFields(draft, timeZone), ...toDetailFields(draft) };
  return [{ action: 'create', recordType: 'tasks', id, fields }];
}

/** Keeps the anchor's date if only the time changes, so that a series on the 31st stays there. */
function getEditedSchedule(
  task: Task,
  { initialDraft, draft }: DraftPair,
  timeZone: string,
): ScheduleFields {
  const schedule = toScheduleFields(draft, timeZone);
  const anchorDate = getTaskDueDate({ ...task, dueAt: task.repeatAnchorAt });
  const { due } = draft;
  const keepsDueDay = due && initialDraft.due && isSameDay(due.date, initialDraft.due.date);
  if (!anchorDate || !keepsDueDay || hasChangedFields(initialDraft.rule, draft.rule))
    return schedule;
  return {
    ...schedule,
    repeatAnchorAt: toDueAt(moveDueToDay(due, getLocalDay(anchorDate)), timeZone),
  };
}

/** Plans an update of what differs between the drafts. Due date, zone and rule change together. */
export function planTaskUpdate(task: Task, drafts: DraftPair, timeZone: string): RecordEdit[] {
  const { initialDraft, draft } = drafts;
  const changesSchedule = hasChangedFields(
    toScheduleFields(initialDraft, timeZone),
    toScheduleFields(draft, timeZone),
  );
  const fields = {
    ...(changesSchedule && getEditedSchedule(task, drafts, timeZone)),
    ...pickChangedFields(toDetailFields(initialDraft), toDetailFields(draft)),
  };
  return [{ action: 'update', recordType: 'tasks', id: task.id, fields }];
}
