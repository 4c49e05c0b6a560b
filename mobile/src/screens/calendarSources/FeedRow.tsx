import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarFeed } from '../../api/types';
import { CalendarTile } from '../../components/CalendarTile';
import { PendingBadge } from '../../components/PendingBadge';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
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
        <View style={styles.status}>
          <Text variant="secondary" tone={failureCause ? 'warning' : 'secondary'}>
            {summary}
          </Text>
          <PendingBadge recordType="calendarFeeds" id={feed.id} />
        </View>
      }
      accessory="chevron"
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-start', gap: spacing.xs },
});
