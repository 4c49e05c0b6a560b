import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useFeedEvents } from '../../hooks/useFeedEvents';
import { useFormats } from '../../hooks/useFormats';
import { useRecord } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { describeRepeat } from '../../lib/calendar/describeRepeat';
import { describeOccurrence } from '../../lib/ics/describeOccurrence';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { FeedRow } from './FeedRow';
import { Footnote } from './Footnote';

export function FeedEventScreen({ navigation, route }: ScreenProps<'FeedEvent'>): ReactNode {
  const { feedId, eventId, occurrenceStart } = route.params;
  const feed = useRecord('calendarFeeds', feedId);
  const event = useFeedEvents().find(({ id }) => id === eventId);
  const formats = useFormats();
  const today = useToday();
  if (!feed || !event) return <MissingRecordScreen noun="event" />;
  const { dates, times } = describeOccurrence(event, new Date(occurrenceStart), today, formats);

  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>
        <View style={styles.heading}>
          <View style={[styles.colourBar, { backgroundColor: feed.colour }]} />
          <Text role="heading" variant="pageTitle" selectable style={styles.title}>
            {event.title}
          </Text>
        </View>
        <RowGroup>
          <Row icon="time-outline" title={dates} subtitle={times} />
          {event.repeat !== 'none' && <Row icon="repeat" title={describeRepeat(event)} />}
          {event.location !== '' && <Row icon="location-outline" title={event.location} />}
        </RowGroup>
        {event.note !== '' && (
          <>
            <SectionLabel title="Details" />
            <Card style={styles.note}>
              <Text selectable>{event.note}</Text>
            </Card>
          </>
        )}
        <SectionLabel title="Subscribed calendar" />
        <RowGroup>
          <FeedRow feed={feed} onPress={() => navigation.navigate('FeedEditor', { feedId })} />
        </RowGroup>
        <Footnote>Only the calendar’s publisher can change this event.</Footnote>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    gap: spacing.md,
    marginTop: spacing.xs,
    marginBottom: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
  colourBar: { width: 5, borderRadius: 2.5 },
  title: { flex: 1 },
  note: { padding: spacing.row },
});
