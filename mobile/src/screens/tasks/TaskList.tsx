import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import type { Task } from '../../api/types';
import { CardSegment } from '../../components/CardSegment';
import { LoadGate } from '../../components/LoadGate';
import { SectionLabel } from '../../components/SectionLabel';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useCurrentUser, useFamily } from '../../hooks/useFamily';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useTaskActions } from '../../hooks/useTaskActions';
import { groupTasks } from '../../lib/tasks/groupTasks';
import type { TaskFilter, TaskGroup } from '../../lib/tasks/groupTasks';
import { canDeleteTask } from '../../lib/tasks/planTaskActions';
import { isTaskOverdue } from '../../lib/tasks/taskStatus';
import { AssignTaskSheet } from './AssignTaskSheet';
import { TaskRow } from './TaskRow';

/** A group's heading, or one of its tasks. */
interface ListRow {
  group: TaskGroup;
  task?: Task;
}

interface Props {
  filter: TaskFilter;
  emptyState: ReactNode;
}

export function TaskList({ filter, emptyState }: Props): ReactNode {
  const tasks = useRecords('tasks');
  const userId = useCurrentUser().id;
  const family = useFamily();
  const now = useNow();
  const { toggleTask } = useTaskActions();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl();
  const listRef = useRef<FlashListRef<ListRow>>(null);
  const [tasksBeforeToggle, setTasksBeforeToggle] = useState<ReadonlyMap<string, Task>>();
  const [taskToAssign, setTaskToAssign] = useState<Task>();
  const isFamilyOwner = family.ownerId === userId;

  useScrollToTop(listRef);
  useFocusEffect(useCallback(() => () => setTasksBeforeToggle(undefined), []));

  const rows = useMemo(
    () =>
      groupTasks(tasks, { filter, userId, isFamilyOwner, now, tasksBeforeToggle }).flatMap(
        (group): ListRow[] => [{ group }, ...group.tasks.map((task) => ({ group, task }))],
      ),
    [tasks, filter, userId, isFamilyOwner, now, tasksBeforeToggle],
  );

  const handleToggle = useCallback(
    (task: Task) => {
      setTasksBeforeToggle((previous) =>
        previous?.has(task.id) ? previous : new Map(previous).set(task.id, task),
      );
      void toggleTask(task);
    },
    [toggleTask],
  );

  function renderRow({ item: { group, task } }: { item: ListRow }): ReactElement {
    if (!task) return <SectionLabel title={group.title} detail={group.tasks.length} />;
    return (
      <CardSegment isFirst={task === group.tasks[0]} isLast={task === group.tasks.at(-1)}>
        <TaskRow
          task={task}
          isOverdue={isTaskOverdue(task, now)}
          canDelete={canDeleteTask(task, userId, family)}
          onToggle={handleToggle}
          onAssign={setTaskToAssign}
        />
      </CardSegment>
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ group, task }) => task?.id ?? group.title}
        getItemType={({ task }) => (task ? 'task' : 'heading')}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
        refreshControl={refreshControl}
        ListEmptyComponent={<LoadGate>{emptyState}</LoadGate>}
      />
      <AssignTaskSheet task={taskToAssign} onClose={() => setTaskToAssign(undefined)} />
    </>
  );
}
