import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { CalendarEvent } from '../api/types';
import { isFeedEvent } from '../lib/ics/feedEvent';
import { useOpenRecord } from './useOpenRecord';

/** Returns a function that opens the occurrence of a family or feed `event` that begins at `start`. */
export function useOpenOccurrence(): (event: CalendarEvent, start: Date) => void {
  const navigation = useNavigation();
  const openRecord = useOpenRecord();

  return useCallback(
    (event, start) => {
      const occurrenceStart = start.toISOString();
      if (isFeedEvent(event)) {
        navigation.navigate('FeedEvent', {
          feedId: event.feedId,
          eventId: event.id,
          occurrenceStart,
        });
      } else {
        openRecord('events', event.id, occurrenceStart);
      }
    },
    [navigation, openRecord],
  );
}
