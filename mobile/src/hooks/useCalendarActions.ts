import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { CalendarItem } from '../lib/calendar/calendarItems';
import { getLocalDate } from '../lib/calendar/epochDays';
import type { EpochDay } from '../lib/calendar/epochDays';
import { getDefaultEventStart } from '../lib/events/eventDraft';
import { useOpenOccurrence } from './useOpenOccurrence';
import { useOpenRecord } from './useOpenRecord';

export interface CalendarActions {
  openItem: (item: CalendarItem) => void;
  openNewEvent: (day: EpochDay, minuteOfDay?: number) => void;
}

export function useCalendarActions(): CalendarActions {
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const openOccurrence = useOpenOccurrence();

  return useMemo(
    () => ({
      openItem: (item) => {
        if (item.recordType === 'events') openOccurrence(item.record, new Date(item.start));
        else openRecord(item.recordType, item.record.id);
      },
      openNewEvent: (day, minuteOfDay) => {
        const start =
          minuteOfDay === undefined
            ? getDefaultEventStart(day, new Date())
            : getLocalDate(day, minuteOfDay);
        navigation.navigate('EventEditor', { mode: 'create', start: start.toISOString() });
      },
    }),
    [navigation, openOccurrence, openRecord],
  );
}
