import type { Task } from '../../api/types';
import type { Occurrence } from '../calendar/expandOccurrences';
import { getAttendeeIds } from '../events/findClashes';
import { formatCount } from '../text/formatCount';

export interface MemberAgenda {
  /** The occurrences that the member attends, by start. */
  plans: Occurrence[];
  /** By due time, with the undated tasks last. */
  openTasks: Task[];
}

function getDueTime({ dueAt }: Task): number {
  return dueAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(dueAt);
}

export function listOpenTasks(tasks: readonly Task[], assigneeId: string): Task[] {
  return tasks
    .filter((task) => task.status === 'open' && task.assigneeId === assigneeId)
    .sort((first, second) => getDueTime(first) - getDueTime(second));
}

export function buildMemberAgenda(
  memberId: string,
  occurrences: readonly Occurrence[],
  tasks: readonly Task[],
): MemberAgenda {
  return {
    plans: occurrences
      .filter(({ event }) => getAttendeeIds(event).includes(memberId))
      .sort((first, second) => first.start.getTime() - second.start.getTime()),
    openTasks: listOpenTasks(tasks, memberId),
  };
}

/** Returns "2 plans today · 1 open task". Other members may have personal plans too. */
export function describeMemberDay(
  { plans, openTasks }: MemberAgenda,
  isCurrentUser: boolean,
): string {
  const noPlansText = isCurrentUser ? 'No plans today' : 'No shared plans';
  const plansText = plans.length > 0 ? `${formatCount(plans.length, 'plan')} today` : noPlansText;
  return openTasks.length > 0
    ? `${plansText} · ${formatCount(openTasks.length, 'open task')}`
    : plansText;
}
