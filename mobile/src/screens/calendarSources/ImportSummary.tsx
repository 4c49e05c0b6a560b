import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { PageHero } from '../../components/PageHero';
import type { ParsedCalendar } from '../../lib/ics/importedEvent';
import { formatCount } from '../../lib/text/formatCount';
import { spacing } from '../../theme';

interface Props {
  calendar: ParsedCalendar;
  newCount: number;
}

export function ImportSummary({ calendar, newCount }: Props): ReactNode {
  const existingCount = calendar.events.length - newCount;
  const skippedCount = calendar.skipped.length;
  return (
    <>
      <PageHero
        title={formatCount(newCount, existingCount > 0 ? 'new event' : 'event')}
        subtitle={`from ${calendar.name}`}
      >
        <IconTile icon="calendar" size={64} />
      </PageHero>
      <View style={styles.badges}>
        {existingCount > 0 && (
          <Badge icon="checkmark" tone="success" label={`${existingCount} already in Kinweek`} />
        )}
        {skippedCount > 0 && (
          <Badge icon="alert-circle" tone="warning" label={`${skippedCount} can’t be imported`} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
