import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Task } from '../../api/types';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { TaskDescription } from '../../lib/tasks/describeTask';
import { spacing } from '../../theme';

const URGENCY_TONES = { overdue: 'error', today: 'accent', none: 'secondary' } as const;
const ICON_SIZE = 13;

interface Props extends PropsWithChildren {
  task: Task;
  description: TaskDescription;
}

/** The second line of a TaskRow. */
export function TaskDetails({ task, description, children }: Props): ReactNode {
  const { statusText, urgency, nextTurnText } = description;
  return (
    <View style={styles.line}>
      <View style={styles.group}>
        {urgency === 'overdue' && <Icon name="alert-circle" size={ICON_SIZE} tone="error" />}
        <Text variant="secondary" tone={URGENCY_TONES[urgency]} style={styles.text}>
          {statusText}
        </Text>
      </View>
      {task.status === 'open' && (
        <View style={styles.group}>
          {task.reminderAt !== null && <Icon name="notifications" size={ICON_SIZE} />}
          {task.note !== '' && <Icon name="document-text-outline" size={ICON_SIZE} />}
          {task.repeat !== 'none' && <Icon name="repeat" size={ICON_SIZE + 2} />}
          {nextTurnText && (
            <Text variant="secondary" numberOfLines={1} style={styles.text}>
              {nextTurnText}
            </Text>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  group: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
