import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactNode } from 'react';

import type { ListItem, ShoppingList } from '../../api/types';
import { ActionSheet } from '../../components/ActionSheet';
import { RoundButton } from '../../components/RoundButton';
import { useDeleteList } from '../../hooks/useDeleteList';
import { useFormats } from '../../hooks/useFormats';
import { useItemActions } from '../../hooks/useItemActions';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { getUpcomingReminder } from '../../lib/lists/listReminder';
import { formatListMessage } from '../../lib/lists/listSummaries';
import { ReminderSheet } from './ReminderSheet';

type Action = ComponentProps<typeof ActionSheet>['actions'][number];

interface Props {
  list: ShoppingList;
  items: readonly ListItem[];
}

/** The bell and the options button of List Detail, with their sheets. */
export function ListHeaderActions({ list, items }: Props): ReactNode {
  const navigation = useNavigation();
  const formats = useFormats();
  const now = useNow();
  const { sharing } = useServices();
  const { clearBoughtItems, reopenBoughtItems } = useItemActions();
  const deleteList = useDeleteList();
  const [openSheet, setOpenSheet] = useState<'reminder' | 'options'>();

  const closeSheet = (): void => setOpenSheet(undefined);
  const reminder = getUpcomingReminder(list, now);

  const actions: Action[] = [
    {
      label: 'Edit name and icon',
      icon: 'pencil',
      onPress: () => navigation.navigate('ListEditor', { listId: list.id }),
    },
  ];
  if (items.some((item) => !item.bought)) {
    actions.push({
      label: 'Share as text',
      icon: 'share-outline',
      onPress: () => sharing.shareText(formatListMessage(list, items)),
    });
  }
  if (items.some((item) => item.bought)) {
    actions.push(
      { label: 'Untick all items', icon: 'refresh', onPress: () => reopenBoughtItems(list.id) },
      {
        label: 'Clear bought items',
        icon: 'checkmark-done',
        onPress: () => clearBoughtItems(list.id),
      },
    );
  }
  actions.push({
    label: 'Delete list',
    icon: 'trash',
    isDestructive: true,
    onPress: () => deleteList(list, navigation.goBack),
  });

  return (
    <>
      <RoundButton
        icon={reminder ? 'notifications' : 'notifications-outline'}
        label={
          reminder ? `Reminder, ${formats.formatRelativeDateTime(reminder, now)}` : 'Set a reminder'
        }
        onPress={() => setOpenSheet('reminder')}
      />
      <RoundButton
        icon="ellipsis-horizontal"
        label="List options"
        onPress={() => setOpenSheet('options')}
      />
      <ReminderSheet list={list} isOpen={openSheet === 'reminder'} onClose={closeSheet} />
      <ActionSheet
        title={list.name}
        actions={actions}
        isOpen={openSheet === 'options'}
        onClose={closeSheet}
      />
    </>
  );
}
