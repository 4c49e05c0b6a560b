import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ShoppingList } from '../../api/types';
import { OptionRow } from '../../components/OptionRow';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { useNow } from '../../hooks/useNow';
import { useSaveEdits } from '../../hooks/useSaveEdits';
import { useToast } from '../../hooks/useToast';
import { getReminderPresets, getUpcomingReminder } from '../../lib/lists/listReminder';
import { spacing } from '../../theme';

interface Props {
  list: ShoppingList;
  isOpen: boolean;
  onClose: () => void;
}

export function ReminderSheet({ list, isOpen, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const formats = useFormats();
  const now = useNow();
  const saveEdits = useSaveEdits();
  const showToast = useToast();

  const reminder = getUpcomingReminder(list, now);
  const presets = getReminderPresets(now);
  const selectedPreset = presets.find(({ date }) => date.getTime() === reminder?.getTime());

  async function saveReminder(date: Date | null): Promise<void> {
    onClose();
    const fields = { reminderAt: date?.toISOString() ?? null };
    if (await saveEdits([{ action: 'update', recordType: 'lists', id: list.id, fields }])) {
      showToast({
        message: date
          ? `Reminder set · ${formats.formatRelativeDateTime(date, now)}`
          : 'Reminder removed',
      });
    }
  }

  function openEditor(): void {
    onClose();
    navigation.navigate('ListEditor', { listId: list.id, isSettingReminder: true });
  }

  return (
    <Sheet title="Reminder" closeLabel="Cancel" isOpen={isOpen} onClose={onClose}>
      <Text variant="secondary" style={styles.explanation}>
        Alerts the family if anything is left to buy.
      </Text>
      <RowGroup role="radiogroup">
        {presets.map((preset) => (
          <OptionRow
            key={preset.label}
            title={preset.label}
            subtitle={`${formats.formatShortDate(preset.date, now)}, ${formats.formatTime(preset.date)}`}
            isSelected={preset === selectedPreset}
            onPress={() => saveReminder(preset.date)}
          />
        ))}
      </RowGroup>
      <RowGroup style={styles.actions}>
        <Row
          icon="calendar-outline"
          title="Choose a date and time"
          subtitle={
            reminder && !selectedPreset ? formats.formatRelativeDateTime(reminder, now) : undefined
          }
          accessory="chevron"
          onPress={openEditor}
        />
        {reminder && (
          <Row
            icon="notifications-off-outline"
            title="Remove reminder"
            tone="error"
            onPress={() => saveReminder(null)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.xs, marginBottom: spacing.md },
  actions: { marginTop: spacing.md },
});
