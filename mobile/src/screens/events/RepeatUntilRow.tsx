import { addMonths } from 'date-fns/addMonths';
import type { ReactNode } from 'react';

import { Chip } from '../../components/Chip';
import { ClearButton } from '../../components/ClearButton';
import { DateTimeField } from '../../components/DateTimeField';
import {
  formatIsoDate,
  getLocalDate,
  getLocalDay,
  parseIsoDate,
} from '../../lib/calendar/epochDays';
import type { RepeatRule } from '../../lib/calendar/recurrence';
import { ValidatedFieldRow } from './ValidatedFieldRow';

const DEFAULT_MONTH_COUNTS = { none: 0, daily: 1, weekly: 3, monthly: 12, yearly: 60 };

interface Props {
  /** `YYYY-MM-DD`, or null for a series with no end. */
  value: string | null;
  start: Date;
  rule: RepeatRule;
  error: string | undefined;
  onChange: (value: string | null) => void;
}

export function RepeatUntilRow({ value, start, rule, error, onChange }: Props): ReactNode {
  function changeDate(date: Date): void {
    onChange(formatIsoDate(getLocalDay(date)));
  }

  return (
    <ValidatedFieldRow title="Until" error={error}>
      {value === null ? (
        <Chip
          icon="add"
          label="Add last date"
          onPress={() => changeDate(addMonths(start, DEFAULT_MONTH_COUNTS[rule.repeat]))}
        />
      ) : (
        <>
          <DateTimeField
            mode="date"
            label="Repeat until"
            value={getLocalDate(parseIsoDate(value))}
            hasError={error !== undefined}
            onChange={changeDate}
          />
          <ClearButton label="Remove last date" onPress={() => onChange(null)} />
        </>
      )}
    </ValidatedFieldRow>
  );
}
