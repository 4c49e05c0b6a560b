import { setMinutes } from 'date-fns/setMinutes';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { OptionRow } from '../../components/OptionRow';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import type { EventDraft } from '../../lib/events/eventDraft';
import {
  describeReminderOffsets,
  getReminderOffsetOptions,
  MAX_REMINDER_OFFSET_COUNT,
} from '../../lib/events/reminderOffsets';
import { toggleValue } from '../../lib/records/toggleValue';
import { DEFAULT_REMINDER_MINUTE } from '../../lib/reminders/reminderContext';
import { spacing } from '../../theme';

export function ReminderOffsetsField({ allDay }: { allDay: boolean }): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const { control } = useFormContext<EventDraft>();
  const { value: offsets, onChange: setOffsets } = useController({
    control,
    name: 'reminderOffsets',
  }).field;
  const [isOpen, setIsOpen] = useState(false);
  const summary = describeReminderOffsets(offsets, allDay);
  const morningTime = formats.formatTime(setMinutes(today, DEFAULT_REMINDER_MINUTE));

  return (
    <Card>
      <Row
        title="Remind"
        icon="notifications-outline"
        aria-label={`Remind, ${summary}`}
        value={summary}
        accessory="selector"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Remind" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text variant="secondary" style={styles.hint}>
          {`Choose up to ${MAX_REMINDER_OFFSET_COUNT}.`}
          {allDay && ` All-day reminders count back from ${morningTime}.`}
        </Text>
        <RowGroup>
          {getReminderOffsetOptions(offsets, allDay).map((offset) => {
            const isSelected = offsets.includes(offset);
            const isDisabled = !isSelected && offsets.length >= MAX_REMINDER_OFFSET_COUNT;
            return (
              <OptionRow
                key={offset}
                title={describeReminderOffsets([offset], allDay)}
                tone={isDisabled ? 'secondary' : 'text'}
                isMultiple
                isSelected={isSelected}
                disabled={isDisabled}
                onPress={() => setOffsets(toggleValue(offsets, offset))}
              />
            );
          })}
        </RowGroup>
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
});
