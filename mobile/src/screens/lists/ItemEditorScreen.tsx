import type { ReactNode } from 'react';

import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { useInitialRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/types';
import { ItemForm } from './ItemForm';

export function ItemEditorScreen({ route }: ScreenProps<'ItemEditor'>): ReactNode {
  const item = useInitialRecord('listItems', route.params.itemId);
  return item ? <ItemForm initialItem={item} /> : <MissingRecordScreen noun="item" />;
}
