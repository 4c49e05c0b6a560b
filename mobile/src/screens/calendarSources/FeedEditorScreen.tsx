import type { ReactNode } from 'react';

import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { useInitialRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/types';
import { FeedForm } from './FeedForm';

export function FeedEditorScreen({ route }: ScreenProps<'FeedEditor'>): ReactNode {
  const feedId = route.params?.feedId;
  const feed = useInitialRecord('calendarFeeds', feedId);
  return feedId && !feed ? (
    <MissingRecordScreen noun="calendar" />
  ) : (
    <FeedForm initialFeed={feed} />
  );
}
