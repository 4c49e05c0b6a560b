import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '../../components/ActionSheet';
import { AvatarStack } from '../../components/AvatarStack';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { KeyboardSpacer } from '../../components/KeyboardSpacer';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useMembers } from '../../hooks/useFamily';
import { useItemActions } from '../../hooks/useItemActions';
import { useListItems } from '../../hooks/useListItems';
import { useRecord } from '../../hooks/useRecords';
import { useTemporaryState } from '../../hooks/useTemporaryState';
import { getListIcon } from '../../lib/lists/listIcons';
import { describeClearing, getListProgress } from '../../lib/lists/listProgress';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { AddItemBar } from './AddItemBar';
import { HIGHLIGHT_DURATION_MS, ItemList } from './ItemList';
import { ShoppingProgress } from './ShoppingProgress';

export function ShoppingModeScreen({ navigation, route }: ScreenProps<'ShoppingMode'>): ReactNode {
  // Releasing the lock fails on Android if the activity has already ended.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const { listId } = route.params;
  const list = useRecord('lists', listId);
  const items = useListItems(listId);
  const members = useMembers();
  const { clearBoughtItems } = useItemActions();
  const [isAdding, setIsAdding] = useState(false);
  const [isFinishSheetOpen, setIsFinishSheetOpen] = useState(false);
  const [highlightedItemId, setHighlightedItemId] =
    useTemporaryState<string>(HIGHLIGHT_DURATION_MS);

  if (!list) return <MissingRecordScreen noun="list" />;

  const progress = getListProgress(items);
  const buyers = members.filter((member) => items.some((item) => item.boughtBy === member.id));

  function finishShopping(): void {
    if (progress.boughtCount > 0) setIsFinishSheetOpen(true);
    else navigation.goBack();
  }

  function clearAndClose(): void {
    navigation.goBack();
    void clearBoughtItems(listId);
  }

  return (
    <Screen>
      <ScreenHeader
        title={list.name}
        leaveButton="close"
        actions={<AvatarStack members={buyers} size={28} maxCount={3} />}
      />
      {items.length > 0 && <ShoppingProgress {...progress} />}
      <ItemList
        variant="shopping"
        items={items}
        isLayoutLocked={highlightedItemId === undefined}
        highlightedItemId={highlightedItemId}
        emptyState={
          <EmptyState
            icon={getListIcon(list.icon)}
            title="Nothing to buy"
            message="Add an item, or finish shopping."
          />
        }
      />
      <KeyboardSpacer />
      <BottomBar>
        {isAdding ? (
          <AddItemBar
            listId={listId}
            autoFocus
            onAdded={setHighlightedItemId}
            onClose={() => setIsAdding(false)}
          />
        ) : (
          <View style={styles.buttons}>
            <Button
              label="Add"
              accessibilityLabel="Add a forgotten item"
              icon="add"
              variant="secondary"
              onPress={() => setIsAdding(true)}
            />
            <Button label="Finish" onPress={finishShopping} style={styles.finishButton} />
          </View>
        )}
      </BottomBar>
      <ActionSheet
        title="Finish shopping"
        isOpen={isFinishSheetOpen}
        onClose={() => setIsFinishSheetOpen(false)}
        actions={[
          {
            label: 'Clear bought items',
            subtitle: describeClearing(progress),
            icon: 'checkmark-done',
            onPress: clearAndClose,
          },
          {
            label: 'Keep bought items',
            subtitle: 'They stay ticked on the list',
            icon: 'list',
            onPress: navigation.goBack,
          },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  finishButton: { flex: 1 },
});
