import type { ReactNode } from 'react';

import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/types';
import { ItemForm } from './ItemForm';

export function ItemEditorScreen({ route }: ScreenProps<'ItemEditor'>): ReactNode {
  const item = useRecord('listItems', route.params.itemId);
  return item ? <ItemForm item={item} /> : <MissingRecordScreen noun="item" />;
}
