import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import type { ParsedCalendar } from '../../lib/ics/importedEvent';
import { formatCount } from '../../lib/text/formatCount';
import { joinDetails } from '../../lib/text/joinDetails';
import { spacing } from '../../theme';

interface Props {
  calendar: ParsedCalendar;
  newCount: number;
}

export function ImportSummary({ calendar, newCount }: Props): ReactNode {
  const existingCount = calendar.events.length - newCount;
  return (
    <View style={styles.summary}>
      <IconTile icon="calendar" size={64} />
      <Text role="heading" variant="pageTitle" isCentred style={styles.title}>
        {formatCount(newCount, existingCount > 0 ? 'new event' : 'event')}
      </Text>
      <Text tone="secondary" isCentred style={styles.source}>
        {joinDetails([
          calendar.name,
          existingCount > 0 ? `${existingCount} already in Kinweek` : undefined,
        ])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingBottom: spacing.xs },
  title: { marginTop: spacing.md },
  source: { alignSelf: 'stretch' },
});
