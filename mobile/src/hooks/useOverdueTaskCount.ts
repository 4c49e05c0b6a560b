import { useMemo } from 'react';

import type { Task } from '../api/types';
import { memoizeByIdentity } from '../lib/records/memoizeByIdentity';
import { isTaskOverdue } from '../lib/tasks/taskStatus';
import { useEngineValue } from './useEngineValue';
import { useCurrentUser } from './useFamily';
import { useNow } from './useNow';

/** Counts the current user's overdue tasks. An edit that keeps the count causes no render. */
export function useOverdueTaskCount(): number {
  const userId = useCurrentUser().id;
  const now = useNow();
  const countTasks = useMemo(
    () =>
      memoizeByIdentity(
        (tasks: readonly Task[]) =>
          tasks.filter((task) => task.assigneeId === userId && isTaskOverdue(task, now)).length,
      ),
    [userId, now],
  );
  return useEngineValue((engine) => countTasks(engine.getRecords('tasks')));
}
