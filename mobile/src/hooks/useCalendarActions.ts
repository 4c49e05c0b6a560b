import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { isFeedEvent } from '../lib/calendar/calendarItems';
import type { CalendarItem } from '../lib/calendar/calendarItems';
import { getDefaultEventStart } from '../lib/calendar/calendarPosition';
import { getLocalDate } from '../lib/calendar/epochDays';
import type { EpochDay } from '../lib/calendar/epochDays';
import { useOpenRecord } from './useOpenRecord';

export interface CalendarActions {
  openItem: (item: CalendarItem) => void;
  openNewEvent: (day: EpochDay, minuteOfDay?: number) => void;
}

export function useCalendarActions(): CalendarActions {
  const navigation = useNavigation();
  const openRecord = useOpenRecord();

  return useMemo(
    () => ({
      openItem: (item) => {
        if (item.recordType !== 'events') {
          openRecord(item.recordType, item.record.id);
          return;
        }
        const event = item.record;
        const occurrenceStart = new Date(item.start).toISOString();
        if (isFeedEvent(event)) {
          const params = { feedId: event.feedId, eventId: event.id, occurrenceStart };
          navigation.navigate('FeedEvent', params);
        } else {
          openRecord('events', event.id, occurrenceStart);
        }
      },
      openNewEvent: (day, minuteOfDay) => {
        const start =
          minuteOfDay === undefined
            ? getDefaultEventStart(day, new Date())
            : getLocalDate(day, minuteOfDay);
        navigation.navigate('EventEditor', { mode: 'create', start: start.toISOString() });
      },
    }),
    [navigation, openRecord],
  );
}
