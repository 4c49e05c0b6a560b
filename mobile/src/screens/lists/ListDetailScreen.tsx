import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { KeyboardSpacer } from '../../components/KeyboardSpacer';
import { LoadGate } from '../../components/LoadGate';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { NotificationBanner } from '../../components/NotificationBanner';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useItemActions } from '../../hooks/useItemActions';
import { useListItems } from '../../hooks/useListItems';
import { useNow } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { useTemporaryState } from '../../hooks/useTemporaryState';
import { useWindow } from '../../hooks/useWindow';
import { getListIcon } from '../../lib/lists/listIcons';
import { getListProgress, isListComplete } from '../../lib/lists/listProgress';
import { getUpcomingReminder } from '../../lib/lists/listReminder';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { AddItemBar } from './AddItemBar';
import { HIGHLIGHT_DURATION_MS, ItemList } from './ItemList';
import { ListHeaderActions } from './ListHeaderActions';
import { useProgressText } from './useProgressText';

// With less height above the keyboard, the banners and the button would leave no room for items.
const MIN_HEIGHT_FOR_ACTIONS = 440;

export function ListDetailScreen({ navigation, route }: ScreenProps<'ListDetail'>): ReactNode {
  const { listId, itemId } = route.params;
  const list = useRecord('lists', listId);
  const items = useListItems(listId);
  const now = useNow();
  const visibleHeight = useWindow().height - useKeyboardState((state) => state.height);
  const { clearBoughtItems } = useItemActions();
  const [highlightedItemId, setHighlightedItemId] = useTemporaryState(
    HIGHLIGHT_DURATION_MS,
    itemId,
  );
  const progress = getListProgress(items);
  const progressText = useProgressText(progress);

  if (!list) return <MissingRecordScreen noun="list" />;

  function startShopping(): void {
    Keyboard.dismiss();
    navigation.navigate('ShoppingMode', { listId });
  }

  return (
    <Screen>
      <ScreenHeader
        title={list.name}
        subtitle={progressText}
        actions={<ListHeaderActions list={list} items={items} />}
      />
      {visibleHeight >= MIN_HEIGHT_FOR_ACTIONS && (
        <View style={styles.actions}>
          <OfflineBanner />
          {getUpcomingReminder(list, now) && <NotificationBanner />}
          {progress.boughtCount < progress.itemCount && (
            <Button label="Start shopping" icon="cart" onPress={startShopping} />
          )}
          {isListComplete(progress) && (
            <Button
              label="Clear bought items"
              variant="secondary"
              onPress={() => clearBoughtItems(listId)}
            />
          )}
        </View>
      )}
      <ItemList
        variant="detail"
        items={items}
        highlightedItemId={highlightedItemId}
        emptyState={
          <LoadGate>
            <EmptyState
              icon={getListIcon(list.icon)}
              title="What do you need?"
              message="Type an item below, or paste a list."
            />
          </LoadGate>
        }
      />
      <KeyboardSpacer />
      <BottomBar>
        <AddItemBar listId={listId} autoFocus={items.length === 0} onAdded={setHighlightedItemId} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs + 2 },
});
