import type { CalendarEvent, Task } from '../../api/types';
import { isChildMember } from '../family/members';
import type { ReminderContext } from './reminderContext';

/** A child has no phone, so the last editor is reminded, or the owner if that member has left. */
function getRecipientId(memberId: string, editorId: string, context: ReminderContext): string {
  const { members, familyOwnerId } = context;
  if (!isChildMember(memberId, members)) return memberId;
  return members.some(({ id }) => id === editorId) ? editorId : familyOwnerId;
}

export function isEventRecipient(event: CalendarEvent, context: ReminderContext): boolean {
  if (event.visibility === 'shared' && event.participantIds.length === 0) return true;
  return [event.ownerId, ...event.participantIds].some(
    (memberId) => getRecipientId(memberId, event.updatedBy, context) === context.userId,
  );
}

export function isTaskRecipient(task: Task, context: ReminderContext): boolean {
  const memberId = task.assigneeId ?? context.familyOwnerId;
  return getRecipientId(memberId, task.updatedBy, context) === context.userId;
}

/** Returns "For Ivy, Leo" for the children among `memberIds`, or undefined if there are none. */
export function describeChildren(
  memberIds: readonly (string | null)[],
  { members }: ReminderContext,
): string | undefined {
  const names = members
    .filter(({ id, isChild }) => isChild && memberIds.includes(id))
    .map(({ displayName }) => displayName);
  return names.length > 0 ? `For ${names.join(', ')}` : undefined;
}
