import type { ReactNode } from 'react';

import { AvatarStack } from '../../../components/AvatarStack';
import { Checkbox } from '../../../components/Checkbox';
import { useMember } from '../../../hooks/useFamily';
import { useFormats } from '../../../hooks/useFormats';
import { useNow } from '../../../hooks/useNow';
import { useTaskActions } from '../../../hooks/useTaskActions';
import type { Task } from '../../../api/types';
import { describeTaskStatus } from '../../../lib/calendar/describeItems';
import { isTaskOverdue } from '../../../lib/tasks/taskStatus';
import { AgendaRowLayout } from './AgendaRowLayout';
import { AgendaSubtitle } from './AgendaSubtitle';

export function AgendaTaskRow({ task, onPress }: { task: Task; onPress: () => void }): ReactNode {
  const now = useNow();
  const formats = useFormats();
  const assignee = useMember(task.assigneeId);
  const { toggleTask } = useTaskActions();
  const isDone = task.status === 'done';

  return (
    <AgendaRowLayout
      onPress={onPress}
      control={
        <Checkbox
          label={task.title}
          tone="tasks"
          isChecked={isDone}
          onToggle={() => toggleTask(task)}
        />
      }
      title={task.title}
      tone={isDone ? 'secondary' : 'text'}
      isStruck={isDone}
      subtitle={
        <AgendaSubtitle
          text={`Task · ${describeTaskStatus(task, now, formats)}`}
          tone={isTaskOverdue(task, now) ? 'error' : 'secondary'}
          recordType="tasks"
          id={task.id}
        />
      }
      trailing={assignee && <AvatarStack members={[assignee]} />}
      accessibilityHint={assignee && `Assigned to ${assignee.displayName}`}
    />
  );
}
