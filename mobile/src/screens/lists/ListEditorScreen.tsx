import type { ReactNode } from 'react';

import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { useInitialRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/types';
import { ListForm } from './ListForm';

export function ListEditorScreen({ route }: ScreenProps<'ListEditor'>): ReactNode {
  const { listId, isSettingReminder } = route.params ?? {};
  const list = useInitialRecord('lists', listId);
  if (listId !== undefined && !list) return <MissingRecordScreen noun="list" />;
  return <ListForm initialList={list} isSettingReminder={isSettingReminder} />;
}
