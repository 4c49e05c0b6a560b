import { addDays } from 'date-fns/addDays';
import type { ReactNode } from 'react';

import { Chip } from '../../components/Chip';
import { ClearButton } from '../../components/ClearButton';
import { DateTimeField } from '../../components/DateTimeField';
import { FieldRow } from '../../components/FieldRow';
import { useToday } from '../../hooks/useToday';
import type { TaskDue } from '../../lib/tasks/taskDue';

const SHORTCUTS = [
  { label: 'Today', dayCount: 0 },
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'Later', dayCount: 7 },
];

interface Props {
  due: TaskDue | null;
  onChange: (due: TaskDue | null) => void;
}

export function DueDateRow({ due, onChange }: Props): ReactNode {
  const today = useToday();
  return (
    <FieldRow title="Due" icon="calendar-outline">
      {due ? (
        <>
          <DateTimeField
            mode="date"
            label="Due date"
            value={due.date}
            onChange={(date) => onChange({ ...due, date })}
          />
          <ClearButton label="Remove date" onPress={() => onChange(null)} />
        </>
      ) : (
        SHORTCUTS.map(({ label, dayCount }) => (
          <Chip
            key={label}
            label={label}
            aria-label={`Due ${label.toLowerCase()}`}
            onPress={() => onChange({ date: addDays(today, dayCount), hasTime: false })}
          />
        ))
      )}
    </FieldRow>
  );
}
