import { useState } from 'react';
import type { ReactNode } from 'react';

import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { useCurrentUser } from '../../hooks/useFamily';
import { useRecord } from '../../hooks/useRecords';
import { createNewTaskDraft, createTaskDraft } from '../../lib/tasks/taskDraft';
import type { ScreenProps } from '../../navigation/types';
import { TaskForm } from './TaskForm';

export function TaskEditorScreen({ route }: ScreenProps<'TaskEditor'>): ReactNode {
  const taskId = route.params?.taskId;
  const user = useCurrentUser();
  const task = useRecord('tasks', taskId);
  // The draft is read once, so a sync never changes the form.
  const [initialDraft] = useState(() =>
    taskId === undefined ? createNewTaskDraft(user.id) : task && createTaskDraft(task),
  );
  return initialDraft ? (
    <TaskForm taskId={taskId} initialDraft={initialDraft} />
  ) : (
    <MissingRecordScreen noun="task" />
  );
}
