import { selectionAsync } from 'expo-haptics';
import { useMemo } from 'react';

import type { Task } from '../api/types';
import { planTaskSkip, planTaskToggle } from '../lib/tasks/planTaskActions';
import { buildDeleteDialog, useConfirm } from './useConfirm';
import { useSaveEdits } from './useSaveEdits';
import { useToast } from './useToast';

/** Each action resolves to whether its edit was stored. */
export interface TaskActions {
  toggleTask: (task: Task) => Promise<boolean>;
  skipTask: (task: Task) => Promise<boolean>;
  assignTask: (task: Task, assigneeId: string) => Promise<boolean>;
  /** Asks for confirmation first. */
  deleteTask: (task: Task) => Promise<boolean>;
}

/** The result is stable, so memoised rows can use it. */
export function useTaskActions(): TaskActions {
  const saveEdits = useSaveEdits();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  return useMemo(
    () => ({
      toggleTask: (task) => {
        void selectionAsync();
        return saveEdits(planTaskToggle(task, new Date()));
      },
      skipTask: async (task) => {
        const { id, title, dueAt, reminderAt } = task;
        const undoSkip = (): Promise<boolean> =>
          saveEdits([{ action: 'update', recordType: 'tasks', id, fields: { dueAt, reminderAt } }]);
        const isStored = await saveEdits(planTaskSkip(task, new Date()));
        if (isStored) {
          showToast({
            message: `Skipped “${title}”`,
            action: { label: 'Undo', onPress: undoSkip },
            area: 'tasks',
          });
        }
        return isStored;
      },
      assignTask: ({ id }, assigneeId) =>
        saveEdits([{ action: 'update', recordType: 'tasks', id, fields: { assigneeId } }]),
      deleteTask: async ({ id, title, status, repeat }) => {
        const stopsRepeat = status === 'open' && repeat !== 'none';
        const message = `“${title}” will be deleted for everyone${stopsRepeat ? ' and stop repeating' : ''}.`;
        const isConfirmed = await requestConfirmation(buildDeleteDialog('task', message));
        return isConfirmed && saveEdits([{ action: 'delete', recordType: 'tasks', id }]);
      },
    }),
    [saveEdits, requestConfirmation, showToast],
  );
}
