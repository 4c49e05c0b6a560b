import { useMemo } from 'react';

import { isTaskOverdue } from '../lib/tasks/taskStatus';
import { useCurrentUser } from './useFamily';
import { useNow } from './useNow';
import { useRecords } from './useRecords';

/** Returns the number of overdue tasks that are assigned to the current user. */
export function useOverdueTaskCount(): number {
  const tasks = useRecords('tasks');
  const userId = useCurrentUser().id;
  const now = useNow();
  return useMemo(
    () => tasks.filter((task) => task.assigneeId === userId && isTaskOverdue(task, now)).length,
    [tasks, userId, now],
  );
}
