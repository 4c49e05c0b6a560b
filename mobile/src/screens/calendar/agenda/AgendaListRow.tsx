import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '../../../components/CardSegment';
import { useCalendarActions } from '../../../hooks/useCalendarActions';
import type { AgendaRow } from '../../../lib/calendar/agendaRows';
import { spacing } from '../../../theme';
import { arePropsDeepEqual } from '../arePropsDeepEqual';
import { AgendaBirthdayRow } from './AgendaBirthdayRow';
import { AgendaDayHeader } from './AgendaDayHeader';
import { AgendaEmptyDay } from './AgendaEmptyDay';
import { AgendaEventRow } from './AgendaEventRow';
import { AgendaTaskRow } from './AgendaTaskRow';

export const AgendaListRow = memo(function AgendaListRow({ row }: { row: AgendaRow }): ReactNode {
  const { openItem } = useCalendarActions();

  if (row.type === 'header') return <AgendaDayHeader day={row.day} />;

  if (row.type === 'emptyDay') {
    return (
      <View style={[styles.segment, styles.lastSegment]}>
        <AgendaEmptyDay day={row.day} />
      </View>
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
