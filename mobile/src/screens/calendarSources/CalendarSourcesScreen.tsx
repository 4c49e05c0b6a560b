import type { ReactNode } from 'react';

import { SOURCE_TILE_SIZE } from '../../components/CalendarTile';
import { IconTile } from '../../components/IconTile';
import { LoadGate } from '../../components/LoadGate';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { useFeedStore } from '../../hooks/useFeedStore';
import { useRecords } from '../../hooks/useRecords';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { sortByText } from '../../lib/text/sortByText';
import type { ScreenProps } from '../../navigation/types';
import { FeedRow } from './FeedRow';
import { Footnote } from './Footnote';

export function CalendarSourcesScreen({ navigation }: ScreenProps<'CalendarSources'>): ReactNode {
  const feeds = sortByText(useRecords('calendarFeeds'), ({ name }) => name);
  const refreshControl = useRefreshControl(useFeedStore().refreshAllFeeds);

  return (
    <Screen>
      <ScreenHeader title="Import and subscribe" />
      <ScrollContent refreshControl={refreshControl}>
        <OfflineBanner />
        <SectionLabel title="Import events" />
        <RowGroup>
          <Row
            leading={<IconTile icon="phone-portrait" size={SOURCE_TILE_SIZE} />}
            title="From this phone"
            subtitle="Your calendar app’s events"
            accessory="chevron"
            onPress={() => navigation.navigate('EventImport', { source: 'device' })}
          />
          <Row
            leading={<IconTile icon="document-text" size={SOURCE_TILE_SIZE} />}
            title="From a file"
            subtitle="Google, Apple or Outlook"
            accessory="chevron"
            onPress={() => navigation.navigate('EventImport', { source: 'file' })}
          />
        </RowGroup>
        <Footnote>
          Imported events are copied once and are yours to edit. Importing again adds only what’s
          new.
        </Footnote>

        <SectionLabel title="Subscribed calendars" detail={feeds.length || undefined} />
        <LoadGate>
          <RowGroup>
            {feeds.map((feed) => (
              <FeedRow
                key={feed.id}
                feed={feed}
                onPress={() => navigation.navigate('FeedEditor', { feedId: feed.id })}
              />
            ))}
            <Row
              leading={<IconTile icon="add" size={SOURCE_TILE_SIZE} />}
              title="Subscribe to a calendar"
              subtitle={feeds.length === 0 ? 'School terms, match days' : undefined}
              tone="accent"
              onPress={() => navigation.navigate('FeedEditor')}
            />
          </RowGroup>
          <Footnote>Subscribed calendars show for the whole family and update every day.</Footnote>
        </LoadGate>
      </ScrollContent>
    </Screen>
  );
}
