import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import type { TaskFilter } from '../../lib/tasks/groupTasks';

interface Props {
  filter: TaskFilter;
  hasTasks: boolean;
  onAddTask: () => void;
  onShowAll: () => void;
}

export function TasksEmptyState({ filter, hasTasks, onAddTask, onShowAll }: Props): ReactNode {
  const showAllAction = { label: 'Show all tasks', onPress: onShowAll };
  if (hasTasks && filter === 'overdue') {
    return (
      <EmptyState
        icon="sunny"
        title="Nothing overdue"
        message="Everyone is on top of things."
        secondaryAction={showAllAction}
      />
    );
  }
  if (hasTasks && filter === 'done') {
    return (
      <EmptyState
        icon="checkmark-circle"
        title="Nothing done yet"
        message="Tasks that you tick off are kept here."
        secondaryAction={showAllAction}
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-done"
      title={hasTasks ? 'All done' : 'Nothing to do'}
      message="Add a task and choose who it’s for."
      action={{ label: 'Add task', icon: 'add', onPress: onAddTask }}
    />
  );
}
