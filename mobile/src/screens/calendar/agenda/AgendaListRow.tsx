import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardSegment } from '../../../components/CardSegment';
import { IconTile } from '../../../components/IconTile';
import { useCalendarActions } from '../../../hooks/useCalendarActions';
import type { AgendaRow } from '../../../lib/calendar/agendaRows';
import { spacing } from '../../../theme';
import { arePropsDeepEqual } from '../arePropsDeepEqual';
import { AgendaBirthdayRow } from './AgendaBirthdayRow';
import { AgendaDayHeader } from './AgendaDayHeader';
import { AgendaEventRow } from './AgendaEventRow';
import { AgendaRowLayout } from './AgendaRowLayout';
import { AgendaTaskRow } from './AgendaTaskRow';

export const AgendaListRow = memo(function AgendaListRow({ row }: { row: AgendaRow }): ReactNode {
  const { openItem, openNewEvent } = useCalendarActions();

  if (row.type === 'header') return <AgendaDayHeader day={row.day} />;

  if (row.type === 'emptyDay') {
    return (
      <CardSegment isFirst isLast style={[styles.segment, styles.lastSegment]}>
        <AgendaRowLayout
          title="Nothing planned"
          subtitle="Plan something for this day"
          leading={<IconTile icon="add" size={34} />}
          onPress={() => openNewEvent(row.day)}
        />
      </CardSegment>
    );
  }

  const { item, day, isFirst, isLast } = row;
  const onPress = (): void => openItem(item);
  return (
    <CardSegment
      isFirst={isFirst}
      isLast={isLast}
      style={[styles.segment, isLast && styles.lastSegment]}
    >
      {item.recordType === 'events' && <AgendaEventRow item={item} day={day} onPress={onPress} />}
      {item.recordType === 'tasks' && <AgendaTaskRow task={item.record} onPress={onPress} />}
      {item.recordType === 'birthdays' && <AgendaBirthdayRow item={item} onPress={onPress} />}
    </CardSegment>
  );
}, arePropsDeepEqual);

const styles = StyleSheet.create({
  segment: { marginHorizontal: spacing.lg },
  lastSegment: { marginBottom: spacing.sm },
});
