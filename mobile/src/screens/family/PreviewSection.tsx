import { useState, type ReactNode } from 'react';

import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_STEP = 10;

interface Props<Item> {
  title: string;
  emptyIcon: IconName;
  emptyMessage: string;
  items: readonly Item[];
  /** Returns a row with a `key`. */
  renderItem: (item: Item) => ReactNode;
}

/** A card with the first few of `items`, and a row that shows more. */
export function PreviewSection<Item>({
  title,
  emptyIcon,
  emptyMessage,
  items,
  renderItem,
}: Props<Item>): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      <SectionLabel title={title} detail={items.length > 0 ? items.length : undefined} />
      <RowGroup>
        {items.length === 0 && <Row icon={emptyIcon} title={emptyMessage} tone="secondary" />}
        {items.slice(0, rowCount).map(renderItem)}
        {items.length > rowCount && (
          <Row
            title="Show more"
            aria-label={`Show more: ${title}`}
            tone="accent"
            trailing={<Icon name="chevron-down" size={17} tone="accent" />}
            onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          />
        )}
      </RowGroup>
    </>
  );
}
