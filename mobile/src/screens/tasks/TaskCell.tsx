import type { ReactNode } from 'react';

import { CardSegment } from '../../components/CardSegment';
import { useCurrentUser, useFamily } from '../../hooks/useFamily';
import { useNow } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { canDeleteTask } from '../../lib/tasks/planTaskActions';
import { isTaskOverdue } from '../../lib/tasks/taskStatus';
import { TaskRow, type TaskRowActions } from './TaskRow';

interface Props extends TaskRowActions {
  taskId: string;
  isFirst: boolean;
  isLast: boolean;
}

/** A cell of the task list, which shows the current version of its task. */
export function TaskCell({ taskId, isFirst, isLast, ...actions }: Props): ReactNode {
  const task = useRecord('tasks', taskId);
  const userId = useCurrentUser().id;
  const family = useFamily();
  const now = useNow();

  return (
    task && (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <TaskRow
          {...actions}
          task={task}
          isOverdue={isTaskOverdue(task, now)}
          canDelete={canDeleteTask(task, userId, family)}
        />
      </CardSegment>
    )
  );
}
