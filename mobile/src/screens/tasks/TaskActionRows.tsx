import type { ReactNode } from 'react';

import type { Task } from '../../api/types';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useCurrentUser, useFamily, useMember } from '../../hooks/useFamily';
import { useRemindAssignee } from '../../hooks/useRemindAssignee';
import { canDeleteTask } from '../../lib/tasks/planTaskActions';

interface Props {
  task: Task;
  onSkip: () => void;
  onDelete: () => void;
}

export function TaskActionRows({ task, onSkip, onDelete }: Props): ReactNode {
  const userId = useCurrentUser().id;
  const family = useFamily();
  const assignee = useMember(task.assigneeId);
  const remindAssignee = useRemindAssignee();
  const isOpen = task.status === 'open';
  const canRemind = isOpen && assignee !== undefined && assignee.id !== userId && !assignee.isChild;
  const canSkip = isOpen && task.repeat !== 'none';
  const canDelete = canDeleteTask(task, userId, family);

  if (!canRemind && !canSkip && !canDelete) return null;
  return (
    <RowGroup>
      {canRemind && (
        <Row
          title={`Remind ${assignee.displayName}`}
          icon="paper-plane-outline"
          tone="accent"
          onPress={() => remindAssignee(task)}
        />
      )}
      {canSkip && (
        <Row
          title="Skip this time"
          icon="play-skip-forward-outline"
          tone="accent"
          onPress={() => onSkip()}
        />
      )}
      {canDelete && (
        <Row title="Delete task" icon="trash-outline" tone="error" onPress={() => onDelete()} />
      )}
    </RowGroup>
  );
}
