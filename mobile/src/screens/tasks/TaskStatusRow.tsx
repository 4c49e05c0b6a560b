import type { ReactNode } from 'react';

import type { Task } from '../../api/types';
import { CheckCircle } from '../../components/CheckCircle';
import { Row } from '../../components/Row';
import { useMembers } from '../../hooks/useFamily';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import { describeCompletion } from '../../lib/tasks/describeTask';

interface Props {
  task: Task;
  onToggle: () => void;
}

export function TaskStatusRow({ task, onToggle }: Props): ReactNode {
  const members = useMembers();
  const today = useToday();
  const formats = useFormats();
  const isDone = task.status === 'done';
  return (
    <Row
      title={isDone ? 'Mark as not done' : 'Mark as done'}
      subtitle={isDone && describeCompletion(task, { members, today, formats })}
      leading={<CheckCircle isChecked={isDone} />}
      onPress={() => onToggle()}
    />
  );
}
