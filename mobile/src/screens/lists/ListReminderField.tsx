import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DateTimeField } from '../../components/DateTimeField';
import { FieldError } from '../../components/FieldError';
import { FieldRow } from '../../components/FieldRow';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { getDefaultListReminder } from '../../lib/lists/listReminder';
import { spacing } from '../../theme';

interface Props {
  /** An ISO 8601 instant. */
  value: string | null;
  error: string | undefined;
  onChange: (value: string | null) => void;
}

export function ListReminderField({ value, error, onChange }: Props): ReactNode {
  const changeDate = (date: Date): void => onChange(date.toISOString());
  const hasError = error !== undefined;

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="notifications-outline"
          title="Reminder"
          subtitle="If anything is left to buy"
          value={value !== null}
          onChange={(isOn) =>
            isOn ? changeDate(getDefaultListReminder(new Date())) : onChange(null)
          }
        />
        {value !== null && (
          <FieldRow title="When">
            <DateTimeField
              label="Reminder date"
              mode="date"
              value={new Date(value)}
              hasError={hasError}
              onChange={changeDate}
            />
            <DateTimeField
              label="Reminder time"
              mode="time"
              value={new Date(value)}
              hasError={hasError}
              onChange={changeDate}
            />
          </FieldRow>
        )}
      </RowGroup>
      <FieldError message={error} style={styles.error} />
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: -spacing.xs, paddingHorizontal: spacing.xs },
});
