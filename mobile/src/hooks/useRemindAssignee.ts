import { useCallback } from 'react';

import type { Task } from '../api/types';
import { useEngine } from '../store/EngineProvider';
import { useServices } from './useServices';
import { buildErrorToast, useToast } from './useToast';

/** Returns a function that notifies a task's assignee and reports the outcome in a toast. */
export function useRemindAssignee(): (task: Task) => Promise<void> {
  const { push } = useServices();
  const engine = useEngine();
  const showToast = useToast();

  return useCallback(
    async (task) => {
      const assignee = engine.getMembers().find(({ id }) => id === task.assigneeId);
      if (!assignee) return;
      try {
        // The server must have the task before it can refer to it.
        if (engine.hasUnsentEdit('tasks', task.id)) await engine.synchronize();
        await push.send([assignee.id], { taskId: task.id });
        showToast({ message: `Reminder sent to ${assignee.displayName}`, member: assignee });
      } catch (error) {
        showToast(buildErrorToast(error));
      }
    },
    [push, engine, showToast],
  );
}
