import { useMemo, type ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { CardSegment } from '../../components/CardSegment';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton } from '../../components/Skeleton';
import { VirtualList } from '../../components/VirtualList';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useCurrentUser, useMembers } from '../../hooks/useFamily';
import { useFormats } from '../../hooks/useFormats';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useToday } from '../../hooks/useToday';
import { buildActivityRows } from '../../lib/activity/buildActivityRows';
import { getLocalDate } from '../../lib/calendar/epochDays';
import type { ScreenProps } from '../../navigation/types';
import { ActivityRow } from './ActivityRow';
import { useActivity } from './useActivity';

export function ActivityScreen({ navigation }: ScreenProps<'Activity'>): ReactNode {
  const { data: entries, isError, refetch } = useActivity();
  const userId = useCurrentUser().id;
  const members = useMembers();
  const formats = useFormats();
  const today = useToday();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(refetch);
  const rows = useMemo(() => buildActivityRows(entries ?? []), [entries]);
  const context = useMemo(
    () => ({ userId, members, formats, today }),
    [userId, members, formats, today],
  );

  function renderEmptyState(): ReactNode {
    if (isError) {
      return (
        <EmptyState
          icon="cloud-offline"
          title="Couldn’t load activity"
          message="Check your connection and try again."
          action={{ label: 'Retry', icon: 'refresh', onPress: refetch }}
        />
      );
    }
    if (!entries) return <Skeleton />;
    return (
      <EmptyState
        icon="pulse"
        title="All quiet"
        message="When someone adds a plan, finishes a task or goes shopping, you’ll see it here."
        action={{
          label: 'Open calendar',
          onPress: () => navigation.popTo('Tabs', { screen: 'Calendar' }),
        }}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Recent activity" subtitle="Last 30 days" />
      <VirtualList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) =>
          row.type === 'day' ? (
            <SectionLabel title={formats.formatRelativeDate(getLocalDate(row.day), today)} />
          ) : (
            <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
              <ActivityRow burst={row.burst} context={context} />
            </CardSegment>
          )
        }
        ListHeaderComponent={
          isError && rows.length > 0 ? (
            <Banner
              icon="cloud-offline"
              message="Couldn’t check for newer activity."
              action={{ label: 'Retry', onPress: refetch }}
            />
          ) : null
        }
        ListEmptyComponent={<>{renderEmptyState()}</>}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={contentPadding}
      />
    </Screen>
  );
}
