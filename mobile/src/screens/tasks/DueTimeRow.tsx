import type { ReactNode } from 'react';

import { Chip } from '../../components/Chip';
import { ClearButton } from '../../components/ClearButton';
import { DateTimeField } from '../../components/DateTimeField';
import { FieldRow } from '../../components/FieldRow';
import { addDefaultDueTime } from '../../lib/tasks/taskDue';
import type { TaskDue } from '../../lib/tasks/taskDue';

interface Props {
  due: TaskDue;
  onChange: (due: TaskDue) => void;
}

export function DueTimeRow({ due, onChange }: Props): ReactNode {
  return (
    <FieldRow title="Time" icon="time-outline">
      {due.hasTime ? (
        <>
          <DateTimeField
            mode="time"
            label="Due time"
            value={due.date}
            onChange={(date) => onChange({ ...due, date })}
          />
          <ClearButton label="Remove time" onPress={() => onChange({ ...due, hasTime: false })} />
        </>
      ) : (
        <Chip
          icon="add"
          label="Add time"
          onPress={() => onChange(addDefaultDueTime(due, new Date()))}
        />
      )}
    </FieldRow>
  );
}
