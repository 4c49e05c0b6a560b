import type { Task } from '../../api/types';
import { compareByStart, type Occurrence } from '../calendar/expandOccurrences';
import { getAttendeeIds } from '../events/findClashes';
import { getDueSortKey } from '../tasks/taskStatus';
import { formatCount } from '../text/formatCount';

export interface MemberAgenda {
  /** The occurrences that the member attends, by start. */
  occurrences: Occurrence[];
  /** By due time, with the undated tasks last. */
  openTasks: Task[];
}

export function listOpenTasks(tasks: readonly Task[], assigneeId: string): Task[] {
  return tasks
    .filter((task) => task.status === 'open' && task.assigneeId === assigneeId)
    .sort((first, second) => getDueSortKey(first) - getDueSortKey(second));
}

export function buildMemberAgenda(
  memberId: string,
  occurrences: readonly Occurrence[],
  tasks: readonly Task[],
): MemberAgenda {
  return {
    occurrences: occurrences
      .filter(({ event }) => getAttendeeIds(event).includes(memberId))
      .sort(compareByStart),
    openTasks: listOpenTasks(tasks, memberId),
  };
}

/** Returns "2 plans today · 1 open task". Other members may have personal plans too. */
export function describeMemberDay(
  { occurrences, openTasks }: MemberAgenda,
  isCurrentUser: boolean,
): string {
  const noPlansText = isCurrentUser ? 'No plans today' : 'No shared plans';
  const plansText =
    occurrences.length > 0 ? `${formatCount(occurrences.length, 'plan')} today` : noPlansText;
  return openTasks.length > 0
    ? `${plansText} · ${formatCount(openTasks.length, 'open task')}`
    : plansText;
}
