import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import { describeRepeat } from '../../lib/calendar/describeRepeat';
import { getIsoWeekday, getLocalDate } from '../../lib/calendar/epochDays';
import type { EpochDay } from '../../lib/calendar/epochDays';
import type { RepeatRule } from '../../lib/calendar/recurrence';
import {
  getRepeatWeekdays,
  listFirstRepeatDays,
  MAX_REPEAT_INTERVAL,
  toggleRepeatWeekday,
} from '../../lib/events/repeatRule';
import { spacing } from '../../theme';
import { RoundButton } from '../RoundButton';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';
import { WeekdayPicker } from './WeekdayPicker';

const PREVIEW_DAY_COUNT = 3;
const FREQUENCY_OPTIONS = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'yearly', label: 'Yearly' },
] as const;

export interface RepeatFieldProps {
  rule: RepeatRule;
  startDay: EpochDay;
  onChange: (rule: RepeatRule) => void;
}

export function CustomRepeatFields({ rule, startDay, onChange }: RepeatFieldProps): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const { repeatInterval } = rule;
  const startWeekday = getIsoWeekday(startDay);
  const previewDates = listFirstRepeatDays(rule, startDay, PREVIEW_DAY_COUNT).map((day) =>
    formats.formatShortDate(getLocalDate(day), today),
  );

  return (
    <View style={styles.container}>
      <SegmentedControl
        label="Frequency"
        options={FREQUENCY_OPTIONS}
        value={rule.repeat}
        onChange={(repeat) => onChange({ ...rule, repeat, repeatWeekdays: [] })}
      />
      <RowGroup>
        <Row
          aria-live="polite"
          title={describeRepeat({ ...rule, repeatWeekdays: [] })}
          trailing={
            <View style={styles.stepper}>
              <RoundButton
                icon="remove"
                label="More often"
                isDisabled={repeatInterval === 1}
                onPress={() => onChange({ ...rule, repeatInterval: repeatInterval - 1 })}
              />
              <RoundButton
                icon="add"
                label="Less often"
                isDisabled={repeatInterval === MAX_REPEAT_INTERVAL}
                onPress={() => onChange({ ...rule, repeatInterval: repeatInterval + 1 })}
              />
            </View>
          }
        />
      </RowGroup>
      {rule.repeat === 'weekly' && (
        <WeekdayPicker
          selectedWeekdays={getRepeatWeekdays(rule, startWeekday)}
          onToggle={(weekday) => onChange(toggleRepeatWeekday(rule, weekday, startWeekday))}
        />
      )}
      <Text variant="secondary" isCentred>{`${previewDates.join(' · ')} …`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  stepper: { flexDirection: 'row', gap: spacing.xs },
});
