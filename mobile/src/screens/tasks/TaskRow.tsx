import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Task } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Checkbox } from '../../components/Checkbox';
import { Chip } from '../../components/Chip';
import { PendingBadge } from '../../components/PendingBadge';
import { getDeleteActionProps, SwipeToDelete } from '../../components/SwipeToDelete';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useMembers } from '../../hooks/useFamily';
import { useFormats } from '../../hooks/useFormats';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useIsPending } from '../../hooks/useRecords';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useToday } from '../../hooks/useToday';
import { describeTask } from '../../lib/tasks/describeTask';
import { spacing } from '../../theme';
import { TaskDetails } from './TaskDetails';

export interface TaskRowActions {
  onToggle: (task: Task) => void;
  onAssign: (task: Task) => void;
}

interface Props extends TaskRowActions {
  task: Task;
  isOverdue: boolean;
  canDelete: boolean;
}

export const TaskRow = memo(function TaskRow({
  task,
  isOverdue,
  canDelete,
  onToggle,
  onAssign,
}: Props): ReactNode {
  const members = useMembers();
  const today = useToday();
  const formats = useFormats();
  const isPending = useIsPending('tasks', task.id);
  const openRecord = useOpenRecord();
  const { skipTask, deleteTask } = useTaskActions();
  const description = describeTask(task, { isOverdue, members, today, formats });
  const { assignee, accessibilityLabel } = description;
  const isDone = task.status === 'done';
  const offersAssign = !assignee && !isDone;
  const offersSkip = !offersAssign && isOverdue && task.repeat !== 'none';
  const hasShortcut = offersAssign || offersSkip;
  const pendingBadge = <PendingBadge recordType="tasks" id={task.id} />;
  const openTask = (): void => openRecord('tasks', task.id);
  const handleDelete = (): void => void deleteTask(task);

  const row = (
    <View style={styles.row}>
      <Checkbox label={task.title} isChecked={isDone} onToggle={() => onToggle(task)} />
      <Touchable
        {...(canDelete && getDeleteActionProps(handleDelete))}
        aria-label={isPending ? `${accessibilityLabel}, pending` : accessibilityLabel}
        onPress={openTask}
        style={styles.labels}
      >
        <Text
          variant="row"
          tone={isDone ? 'secondary' : 'text'}
          isStruck={isDone}
          numberOfLines={2}
        >
          {task.title}
        </Text>
        <TaskDetails task={task} description={description}>
          {hasShortcut && pendingBadge}
        </TaskDetails>
      </Touchable>
      {!hasShortcut && pendingBadge}
      {offersAssign && (
        <Chip
          label="Assign"
          aria-label={`Assign ${task.title}`}
          isHighlighted
          onPress={() => onAssign(task)}
        />
      )}
      {offersSkip && (
        <Chip label="Skip" aria-label={`Skip ${task.title}`} onPress={() => skipTask(task)} />
      )}
      {assignee && (
        <Touchable
          aria-hidden
          tabIndex={-1}
          hitSlop={spacing.sm}
          onPress={openTask}
          style={styles.avatar}
        >
          <Avatar member={assignee} />
        </Touchable>
      )}
    </View>
  );

  return canDelete ? (
    <SwipeToDelete recordId={task.id} onDelete={handleDelete}>
      {row}
    </SwipeToDelete>
  ) : (
    row
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.row },
  labels: {
    flex: 1,
    minHeight: 56,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingRight: spacing.xs,
  },
  avatar: { alignSelf: 'stretch', justifyContent: 'center', marginLeft: spacing.sm },
});
