import type { ReactNode } from 'react';

import { DateTimeField } from '../../components/DateTimeField';
import { ValidatedFieldRow } from './ValidatedFieldRow';

interface Props {
  title: string;
  /** The first word of both pickers' labels. */
  label: string;
  value: Date;
  allDay: boolean;
  error?: string;
  onChange: (value: Date) => void;
}

export function EventTimeRow({ title, label, value, allDay, error, onChange }: Props): ReactNode {
  const fieldProps = { value, onChange, hasError: error !== undefined };
  return (
    <ValidatedFieldRow title={title} error={error}>
      <DateTimeField {...fieldProps} mode="date" label={`${label} date`} />
      {!allDay && <DateTimeField {...fieldProps} mode="time" label={`${label} time`} />}
    </ValidatedFieldRow>
  );
}
