import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

// By default FlashList fills the screen two rows at a time, with a layout pass after each pair.
const FIRST_RENDER = { initialDrawBatchSize: 16 };

export type VirtualListProps<Row> = FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> };

export function VirtualList<Row>(props: VirtualListProps<Row>): ReactNode {
  return <FlashList overrideProps={FIRST_RENDER} {...props} />;
}
