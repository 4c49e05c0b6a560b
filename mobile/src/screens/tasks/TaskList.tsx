import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactNode } from 'react';

import type { Task } from '../../api/types';
import { LoadGate } from '../../components/LoadGate';
import { useCurrentUser, useFamily } from '../../hooks/useFamily';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { useStableValue } from '../../hooks/useStableValue';
import { useTaskActions } from '../../hooks/useTaskActions';
import { buildTaskRows } from '../../lib/tasks/buildTaskRows';
import { groupTasks, type TaskFilter } from '../../lib/tasks/groupTasks';
import { AssignTaskSheet } from './AssignTaskSheet';
import { TaskRowList } from './TaskRowList';

interface Props {
  filter: TaskFilter;
  emptyState: ReactNode;
}

export function TaskList({ filter, emptyState }: Props): ReactNode {
  const tasks = useRecords('tasks');
  const userId = useCurrentUser().id;
  const isFamilyOwner = useFamily().ownerId === userId;
  const now = useNow();
  const { toggleTask } = useTaskActions();
  const [tasksBeforeToggle, setTasksBeforeToggle] = useState<ReadonlyMap<string, Task>>();
  const [taskToAssign, setTaskToAssign] = useState<Task>();

  useFocusEffect(useCallback(() => () => setTasksBeforeToggle(undefined), []));

  const rows = useStableValue(
    useMemo(
      () =>
        buildTaskRows(groupTasks(tasks, { filter, userId, isFamilyOwner, now, tasksBeforeToggle })),
      [tasks, filter, userId, isFamilyOwner, now, tasksBeforeToggle],
    ),
  );

  const handleToggle = useCallback(
    (task: Task) => {
      if (filter !== 'all') {
        setTasksBeforeToggle((previous) =>
          previous?.has(task.id) ? previous : new Map(previous).set(task.id, task),
        );
      }
      void toggleTask(task);
    },
    [filter, toggleTask],
  );

  return (
    <>
      <TaskRowList
        rows={rows}
        emptyState={rows.length === 0 ? <LoadGate>{emptyState}</LoadGate> : undefined}
        onToggle={handleToggle}
        onAssign={setTaskToAssign}
      />
      <AssignTaskSheet task={taskToAssign} onClose={() => setTaskToAssign(undefined)} />
    </>
  );
}
