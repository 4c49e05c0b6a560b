import type { ReactNode } from 'react';

import type { CalendarFeed } from '../../api/types';
import { ActionRow } from '../../components/ActionRow';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/RowGroup';
import { useFeedStore } from '../../hooks/useFeedStore';
import { formatCount } from '../../lib/text/formatCount';
import { PrivateEventsBanner } from './PrivateEventsBanner';
import { useFeedStatus } from './useFeedStatus';

export function FeedStatusCard({ feed }: { feed: CalendarFeed }): ReactNode {
  const { refreshFeed } = useFeedStore();
  const { summary, failureCause, isRefreshing, events, skippedCount } = useFeedStatus(feed);

  return (
    <>
      <RowGroup>
        <ActionRow
          icon="refresh"
          tone="accent"
          title="Update now"
          subtitle={summary}
          isPending={isRefreshing}
          onPress={() => refreshFeed(feed)}
        />
      </RowGroup>
      {failureCause && <Banner icon="alert-circle" tone="warning" message={failureCause} />}
      {skippedCount > 0 && (
        <Banner
          icon="information-circle"
          message={`${formatCount(skippedCount, 'entry', 'entries')} in this calendar can’t be shown.`}
        />
      )}
      <PrivateEventsBanner events={events} />
    </>
  );
}
