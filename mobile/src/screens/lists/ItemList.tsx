import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ListItem } from '../../api/types';
import { useSettledValue } from '../../hooks/useSettledValue';
import { useStableValue } from '../../hooks/useStableValue';
import {
  applySettledVersions,
  buildDetailRows,
  buildShoppingRows,
  type ItemListRow,
} from '../../lib/lists/itemRows';
import { IsReorderingContext } from './AnimatedCell';
import { ItemRowList } from './ItemRowList';

export const HIGHLIGHT_DURATION_MS = 2000;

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
  const isMotionReduced = useReducedMotion();
  const [isTouched, setIsTouched] = useState(false);

  const prepareReorder = useCallback(() => listRef.current?.prepareForLayoutAnimationRender(), []);
  const { settledValue: settledItems, isSettling } = useSettledValue(
    items,
    isTouched,
    prepareReorder,
  );

  const layoutItems = useStableValue(
    isLayoutLocked ? settledItems : applySettledVersions(items, settledItems),
  );
  const rows = useMemo(
    () => (variant === 'detail' ? buildDetailRows(layoutItems) : buildShoppingRows(layoutItems)),
    [layoutItems, variant],
  );

  return (
    <View
      onTouchStart={() => setIsTouched(true)}
      onTouchEnd={() => setIsTouched(false)}
      onTouchCancel={() => setIsTouched(false)}
      style={styles.container}
    >
      <IsReorderingContext value={isSettling && !isMotionReduced}>
        <ItemRowList
          listRef={listRef}
          rows={rows}
          variant={variant}
          highlightedItemId={highlightedItemId}
          emptyState={rows.length === 0 ? emptyState : undefined}
        />
      </IsReorderingContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
