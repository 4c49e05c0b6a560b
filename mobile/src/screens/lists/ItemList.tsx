import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ListItem } from '../../api/types';
import { SectionLabel } from '../../components/SectionLabel';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useSettledValue } from '../../hooks/useSettledValue';
import {
  applySettledVersions,
  buildDetailRows,
  buildShoppingRows,
  type ItemListRow,
} from '../../lib/lists/itemRows';
import { spacing } from '../../theme';
import { AnimatedCell, IsReorderingContext } from './AnimatedCell';
import { CompleteCard } from './CompleteCard';
import { ItemRow } from './ItemRow';
import { ShoppingRow } from './ShoppingRow';

export const HIGHLIGHT_DURATION_MS = 2000;

// Otherwise the viewport follows a ticked row to the bottom of the list.
const NO_SCROLL_ANCHOR = { disabled: true };

interface Props {
  items: readonly ListItem[];
  variant: 'detail' | 'shopping';
  /** Makes additions and deletions wait for the reorder too. */
  isLayoutLocked?: boolean;
  /** The list scrolls to this item. */
  highlightedItemId?: string;
  emptyState: ReactElement;
}

/** A list's items by aisle. Rows show a tick at once, and move only after a pause with no touch. */
export function ItemList({
  items,
  variant,
  isLayoutLocked,
  highlightedItemId,
  emptyState,
}: Props): ReactNode {
  const listRef = useRef<FlashListRef<ItemListRow>>(null);
  const refreshControl = useRefreshControl();
  const isMotionReduced = useReducedMotion();
  const [isLoaded, setIsLoaded] = useState(false);
  const [isTouched, setIsTouched] = useState(false);

  const prepareReorder = useCallback(() => listRef.current?.prepareForLayoutAnimationRender(), []);
  const { settledValue: settledItems, isSettling } = useSettledValue(
    items,
    isTouched,
    prepareReorder,
  );

  const rows = useMemo(() => {
    const layoutItems = isLayoutLocked ? settledItems : applySettledVersions(items, settledItems);
    return variant === 'detail' ? buildDetailRows(layoutItems) : buildShoppingRows(layoutItems);
  }, [items, settledItems, isLayoutLocked, variant]);

  const highlightedIndex = rows.findIndex((row) => row.key === highlightedItemId);
  useEffect(() => {
    if (!isLoaded || highlightedIndex < 0) return;
    void listRef.current?.scrollToIndex({
      index: highlightedIndex,
      viewPosition: 0.5,
      animated: !isMotionReduced,
    });
  }, [isLoaded, highlightedIndex, isMotionReduced]);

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
    <View
      onTouchStart={() => setIsTouched(true)}
      onTouchEnd={() => setIsTouched(false)}
      onTouchCancel={() => setIsTouched(false)}
      style={styles.container}
    >
      <IsReorderingContext value={isSettling && !isMotionReduced}>
        <FlashList
          ref={listRef}
          data={rows}
          renderItem={renderRow}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          CellRendererComponent={AnimatedCell}
          ListEmptyComponent={emptyState}
          maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          onLoad={() => setIsLoaded(true)}
          contentContainerStyle={styles.content}
        />
      </IsReorderingContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
