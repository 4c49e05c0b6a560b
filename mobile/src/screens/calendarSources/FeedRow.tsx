import type { ReactNode } from 'react';

import type { CalendarFeed } from '../../api/types';
import { PendingBadge } from '../../components/PendingBadge';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { CalendarTile } from './CalendarTile';
import { useFeedStatus } from './useFeedStatus';

interface Props {
  feed: CalendarFeed;
  onPress: () => void;
}

export function FeedRow({ feed, onPress }: Props): ReactNode {
  const { summary, failureCause } = useFeedStatus(feed);
  return (
    <Row
      leading={<CalendarTile icon="link" colour={feed.colour} />}
      title={feed.name}
      subtitle={
        <Text variant="secondary" tone={failureCause ? 'warning' : 'secondary'}>
          {summary}
        </Text>
      }
      trailing={<PendingBadge recordType="calendarFeeds" id={feed.id} />}
      accessory="chevron"
      onPress={onPress}
    />
  );
}
