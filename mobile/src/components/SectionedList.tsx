import type { ReactNode } from 'react';

import { VirtualList, type VirtualListProps } from './VirtualList';

// Otherwise the viewport follows a row that an edit moves, such as a ticked item.
const NO_SCROLL_ANCHOR = { disabled: true };

/** A VirtualList of headings and rows. A cell is recycled only for a row of the same `type`. */
export function SectionedList<Row extends { key: string; type: string }>(
  props: VirtualListProps<Row>,
): ReactNode {
  return (
    <VirtualList
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      {...props}
    />
  );
}
