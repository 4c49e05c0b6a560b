import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ClearButton } from '../../components/ClearButton';
import { DateTimeField } from '../../components/DateTimeField';
import { FieldRow } from '../../components/FieldRow';
import { Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { useNow } from '../../hooks/useNow';
import type { TaskDraft } from '../../lib/tasks/taskDraft';
import { getDefaultTaskReminder, getMorningReminder } from '../../lib/tasks/taskDue';
import { spacing } from '../../theme';

export function TaskReminderField(): ReactNode {
  const formats = useFormats();
  const now = useNow();
  const { control } = useFormContext<TaskDraft>();
  const { field, fieldState } = useController({ control, name: 'reminderAt' });
  const { value: reminderAt, onChange: setReminderAt } = field;
  const due = useWatch({ control, name: 'due' });
  // Without `reminderAt`, a task alerts on the morning of its due day.
  const morningReminder = due && getMorningReminder(due.date);
  const hasMorningReminder = morningReminder !== null && morningReminder > now;
  const chipLabel = hasMorningReminder
    ? `${formats.formatTime(morningReminder)} on the day`
    : 'Add reminder';

  return (
    <Card>
      <FieldRow title="Remind" icon="notifications-outline">
        {reminderAt ? (
          <>
            <DateTimeField
              mode="date"
              label="Reminder date"
              value={reminderAt}
              onChange={setReminderAt}
            />
            <DateTimeField
              mode="time"
              label="Reminder time"
              value={reminderAt}
              onChange={setReminderAt}
            />
            <ClearButton label="Remove reminder" onPress={() => setReminderAt(null)} />
          </>
        ) : (
          <Chip
            icon={hasMorningReminder ? undefined : 'add'}
            label={chipLabel}
            aria-label={hasMorningReminder ? `Change reminder, ${chipLabel}` : chipLabel}
            onPress={() => setReminderAt(getDefaultTaskReminder(due, now))}
          />
        )}
      </FieldRow>
      {fieldState.isDirty && reminderAt && reminderAt <= now && (
        <Text variant="secondary" tone="warning" style={styles.warning}>
          This time has passed, so it won’t alert.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  warning: { paddingHorizontal: spacing.row, paddingBottom: spacing.md },
});
