import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useCalendarActions } from '../../hooks/useCalendarActions';
import { useCalendarContent } from '../../hooks/useCalendarContent';
import { useCalendarFilter } from '../../hooks/useCalendarFilter';
import { useCalendarPosition } from '../../hooks/useCalendarPosition';
import { useWindow } from '../../hooks/useWindow';
import { isContentEmpty } from '../../lib/calendar/calendarItems';
import { filterContent } from '../../lib/calendar/filterContent';
import { spacing } from '../../theme';
import { AgendaView } from './agenda/AgendaView';
import { CalendarHeader } from './CalendarHeader';
import { CalendarNotice } from './CalendarNotice';
import { MonthView } from './month/MonthView';
import { TodayPill } from './TodayPill';
import { WeekView } from './week/WeekView';

const VIEWS = { month: MonthView, week: WeekView, agenda: AgendaView };

export function CalendarScreen(): ReactNode {
  const isFocused = useIsFocused();
  const { width } = useWindow();
  const position = useCalendarPosition();
  const { hiddenIds, clearFilter } = useCalendarFilter();
  const { openNewEvent } = useCalendarActions();
  const content = useCalendarContent();
  const filteredContent = useMemo(() => filterContent(content, hiddenIds), [content, hiddenIds]);

  const { view, selectedDay, previousView = view } = position;
  useAndroidBack(isFocused && previousView !== view, () => position.showView(previousView));

  const addEvent = useCallback(() => openNewEvent(selectedDay), [openNewEvent, selectedDay]);

  const CalendarView = VIEWS[view];
  return (
    <Screen>
      <CalendarHeader
        view={view}
        selectedDay={selectedDay}
        today={position.today}
        showDay={position.showDay}
        showView={position.showView}
        onAddEvent={addEvent}
      />
      <CalendarView
        key={`${position.viewKey},${width}`}
        content={filteredContent}
        initialDay={position.initialDay}
        onVisibleDaysChange={position.setVisibleDays}
        onPressDay={position.showAgenda}
      />
      <View style={styles.overlay}>
        {!position.isTodayVisible && <TodayPill onPress={() => position.showDay(position.today)} />}
        <CalendarNotice
          isEmpty={isContentEmpty(content)}
          isFilteredEmpty={isContentEmpty(filteredContent)}
          onAddEvent={addEvent}
          onClearFilter={clearFilter}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.lg,
    pointerEvents: 'box-none',
  },
});
