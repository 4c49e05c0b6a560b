import type { FlashListRef } from '@shopify/flash-list';
import {
  memo,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SectionLabel } from '../../components/SectionLabel';
import { SectionedList } from '../../components/SectionedList';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { ItemListRow } from '../../lib/lists/itemRows';
import { spacing } from '../../theme';
import { AnimatedCell } from './AnimatedCell';
import { CompleteCard } from './CompleteCard';
import { ItemRow } from './ItemRow';
import { ShoppingRow } from './ShoppingRow';

interface Props {
  listRef: RefObject<FlashListRef<ItemListRow> | null>;
  rows: readonly ItemListRow[];
  variant: 'detail' | 'shopping';
  highlightedItemId: string | undefined;
  emptyState: ReactElement | undefined;
}

/** Each row follows its own item, so a tick does not render this list. */
export const ItemRowList = memo(function ItemRowList({
  listRef,
  rows,
  variant,
  highlightedItemId,
  emptyState,
}: Props): ReactNode {
  const refreshControl = useRefreshControl();
  const isMotionReduced = useReducedMotion();
  const [isLoaded, setIsLoaded] = useState(false);

  const highlightedIndex = rows.findIndex((row) => row.key === highlightedItemId);
  useEffect(() => {
    if (!isLoaded || highlightedIndex < 0) return;
    void listRef.current?.scrollToIndex({
      index: highlightedIndex,
      viewPosition: 0.5,
      animated: !isMotionReduced,
    });
  }, [listRef, isLoaded, highlightedIndex, isMotionReduced]);

  const renderRow = useCallback(
    ({ item: row }: { item: ItemListRow }) => {
      if (row.type === 'heading') return <SectionLabel title={row.title} detail={row.itemCount} />;
      if (row.type === 'complete') return <CompleteCard />;
      if (variant === 'shopping') return <ShoppingRow {...row.layout} />;
      return <ItemRow {...row.layout} isHighlighted={row.key === highlightedItemId} />;
    },
    [variant, highlightedItemId],
  );

  return (
    <SectionedList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      CellRendererComponent={AnimatedCell}
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onLoad={() => setIsLoaded(true)}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
