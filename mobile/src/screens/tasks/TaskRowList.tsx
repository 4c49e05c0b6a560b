import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useRef, type ReactElement, type ReactNode } from 'react';

import { SectionLabel } from '../../components/SectionLabel';
import { SectionedList } from '../../components/SectionedList';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { TaskListRow } from '../../lib/tasks/buildTaskRows';
import { TaskCell } from './TaskCell';
import type { TaskRowActions } from './TaskRow';

interface Props extends TaskRowActions {
  rows: readonly TaskListRow[];
  emptyState: ReactElement | undefined;
}

/** Each row follows its own task, so a tick does not render this list. */
export const TaskRowList = memo(function TaskRowList({
  rows,
  emptyState,
  onToggle,
  onAssign,
}: Props): ReactNode {
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl();
  const listRef = useRef<FlashListRef<TaskListRow>>(null);
  useScrollToTop(listRef);

  const renderRow = useCallback(
    ({ item: row }: { item: TaskListRow }): ReactElement => {
      if (row.type === 'heading') return <SectionLabel title={row.key} detail={row.taskCount} />;
      return (
        <TaskCell
          taskId={row.key}
          isFirst={row.isFirst}
          isLast={row.isLast}
          onToggle={onToggle}
          onAssign={onAssign}
        />
      );
    },
    [onToggle, onAssign],
  );

  return (
    <SectionedList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      contentContainerStyle={contentPadding}
      refreshControl={refreshControl}
      ListEmptyComponent={emptyState}
    />
  );
});
