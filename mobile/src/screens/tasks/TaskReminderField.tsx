import { setMinutes } from 'date-fns/setMinutes';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ClearButton } from '../../components/ClearButton';
import { DateTimeField } from '../../components/DateTimeField';
import { FieldRow } from '../../components/FieldRow';
import { Row } from '../../components/Row';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import { DEFAULT_REMINDER_MINUTE } from '../../lib/reminders/reminderContext';
import type { TaskDraft } from '../../lib/tasks/taskDraft';
import { getDefaultReminder } from '../../lib/tasks/taskDue';

export function TaskReminderField(): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const { control } = useFormContext<TaskDraft>();
  const { value: reminderAt, onChange: setReminderAt } = useController({
    control,
    name: 'reminderAt',
  }).field;
  const due = useWatch({ control, name: 'due' });
  const morningTime = formats.formatTime(setMinutes(today, DEFAULT_REMINDER_MINUTE));

  return (
    <Card>
      {reminderAt ? (
        <FieldRow title="Remind" icon="notifications-outline">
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
        </FieldRow>
      ) : (
        <Row
          title="Remind"
          subtitle={due && `${morningTime} on the day`}
          icon="notifications-outline"
          trailing={
            <Chip
              icon={due ? undefined : 'add'}
              label={due ? 'Change' : 'Add'}
              aria-label={due ? 'Change reminder' : 'Add reminder'}
              onPress={() => setReminderAt(getDefaultReminder(due, new Date()))}
            />
          }
        />
      )}
    </Card>
  );
}
