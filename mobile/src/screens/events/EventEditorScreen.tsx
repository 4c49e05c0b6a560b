import { useState } from 'react';
import type { ReactNode } from 'react';

import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { useCurrentUser, useMembers } from '../../hooks/useFamily';
import { useRecord } from '../../hooks/useRecords';
import { getSeriesDay } from '../../lib/calendar/expandOccurrences';
import {
  createNewEventDraft,
  createOccurrenceDraft,
  getCopyOwnerId,
} from '../../lib/events/eventDraft';
import { findNearestOccurrence } from '../../lib/search/findNearestOccurrence';
import type { ScreenProps } from '../../navigation/types';
import { EventForm } from './EventForm';
import type { EventEditorOptions } from './useEventEditor';

export function EventEditorScreen({ route: { params } }: ScreenProps<'EventEditor'>): ReactNode {
  const user = useCurrentUser();
  const members = useMembers();
  const event = useRecord('events', params.mode === 'create' ? undefined : params.eventId);

  function getEditorOptions(): EventEditorOptions | undefined {
    if (params.mode === 'create') {
      return { initialDraft: createNewEventDraft(user, new Date(params.start)) };
    }
    if (!event) return undefined;
    const start = params.occurrenceStart ?? findNearestOccurrence(event, new Date())?.start;
    const occurrenceDay = getSeriesDay(event, new Date(start ?? event.start));
    const draft = createOccurrenceDraft(event, occurrenceDay);
    return params.mode === 'edit'
      ? { initialDraft: draft, occurrence: { eventId: event.id, day: occurrenceDay } }
      : { initialDraft: { ...draft, ownerId: getCopyOwnerId(draft.ownerId, user.id, members) } };
  }

  // The draft is read once, so a sync never changes the form.
  const [options] = useState(getEditorOptions);
  return options ? <EventForm {...options} /> : <MissingRecordScreen noun="event" />;
}
