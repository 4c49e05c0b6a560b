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
import { useStableArray } from '../../hooks/useStableArray';
import { useTaskActions } from '../../hooks/useTaskActions';
import { groupTasks } from '../../lib/tasks/groupTasks';
import type { TaskFilter, TaskGroup } from '../../lib/tasks/groupTasks';
import { canDeleteTask } from '../../lib/tasks/planTaskActions';
import { isTaskOverdue } from '../../lib/tasks/taskStatus';
import { AssignTaskSheet } from './AssignTaskSheet';
import { TaskRow } from './TaskRow';

/** A group's heading, or a task. FlashList skips a row that keeps its identity. */
type ListRow = TaskGroup | Task;

function isHeading(row: ListRow): row is TaskGroup {
  return 'tasks' in row;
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

  const groups = useMemo(
    () => groupTasks(tasks, { filter, userId, isFamilyOwner, now, tasksBeforeToggle }),
    [tasks, filter, userId, isFamilyOwner, now, tasksBeforeToggle],
  );
  const rows = useMemo(() => groups.flatMap((group) => [group, ...group.tasks]), [groups]);
  const firstTaskIds = useStableArray(groups.map((group) => group.tasks[0]?.id));
  const lastTaskIds = useStableArray(groups.map((group) => group.tasks.at(-1)?.id));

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

  const renderRow = useCallback(
    ({ item: row }: { item: ListRow }): ReactElement => {
      if (isHeading(row)) return <SectionLabel title={row.title} detail={row.tasks.length} />;
      return (
        <CardSegment isFirst={firstTaskIds.includes(row.id)} isLast={lastTaskIds.includes(row.id)}>
          <TaskRow
            task={row}
            isOverdue={isTaskOverdue(row, now)}
            canDelete={canDeleteTask(row, userId, family)}
            onToggle={handleToggle}
            onAssign={setTaskToAssign}
          />
        </CardSegment>
      );
    },
    [firstTaskIds, lastTaskIds, now, userId, family, handleToggle],
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => (isHeading(row) ? row.title : row.id)}
        getItemType={(row) => (isHeading(row) ? 'heading' : 'task')}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
        refreshControl={refreshControl}
        ListEmptyComponent={<LoadGate>{emptyState}</LoadGate>}
      />
      <AssignTaskSheet task={taskToAssign} onClose={() => setTaskToAssign(undefined)} />
    </>
  );
}
