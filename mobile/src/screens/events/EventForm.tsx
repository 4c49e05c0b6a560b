import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { DeletedRecordBanner } from '../../components/DeletedRecordBanner';
import { EditorScreen } from '../../components/EditorScreen';
import { NoteField } from '../../components/NoteField';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { getEventTimesError, getRepeatUntilError } from '../../lib/events/eventTimes';
import { MAX_LENGTHS } from '../../lib/text/textLimits';
import { AudienceFields } from './AudienceFields';
import { ClashWarning } from './ClashWarning';
import { EditScopeSheet } from './EditScopeSheet';
import { ReminderOffsetsField } from './ReminderOffsetsField';
import { ScheduleFields } from './ScheduleFields';
import { TitleFields } from './TitleFields';
import { useEventEditor } from './useEventEditor';
import type { EventEditorOptions } from './useEventEditor';

export function EventForm(options: EventEditorOptions): ReactNode {
  const { initialDraft, occurrence } = options;
  const navigation = useNavigation();
  const { form, event, newEventId, scopeSheetProps, saveEvent, deleteEvent } =
    useEventEditor(options);
  const { control } = form;
  const [times, rule, repeatUntil] = useWatch({ control, name: ['times', 'rule', 'repeatUntil'] });

  const isBlankEvent = initialDraft.title === '';
  const timesError = getEventTimesError(times);
  // The last occurrence of a series may move past the unchanged end date.
  const checksRepeatUntil = !event || repeatUntil !== initialDraft.repeatUntil;
  const repeatUntilError = checksRepeatUntil
    ? getRepeatUntilError({ times, rule, repeatUntil })
    : undefined;

  function duplicateEvent(eventId: string): void {
    const occurrenceStart = initialDraft.times.start.toISOString();
    navigation.dispatch(
      StackActions.replace('EventEditor', { mode: 'duplicate', eventId, occurrenceStart }),
    );
  }

  return (
    <FormProvider {...form}>
      <EditorScreen
        title={occurrence ? 'Edit event' : 'New event'}
        canSave={!timesError && !repeatUntilError}
        onSave={saveEvent}
      >
        {occurrence && !event && <DeletedRecordBanner noun="event" />}
        <TitleFields isBlankEvent={isBlankEvent} />
        <ScheduleFields
          hasDefaultEnd={isBlankEvent}
          timesError={timesError}
          repeatUntilError={repeatUntilError}
        />
        <ClashWarning editedEventId={occurrence?.eventId} newEventId={newEventId} />
        <AudienceFields storedOwnerId={event?.ownerId} />
        <ReminderOffsetsField allDay={times.allDay} />
        <NoteField maxLength={MAX_LENGTHS.Event.note} />
        {event && (
          <RowGroup>
            <Row
              title="Duplicate"
              icon="copy-outline"
              tone="accent"
              onPress={() => duplicateEvent(event.id)}
            />
            <Row
              title="Delete event"
              icon="trash-outline"
              tone="error"
              onPress={() => void deleteEvent()}
            />
          </RowGroup>
        )}
      </EditorScreen>
      <EditScopeSheet {...scopeSheetProps} />
    </FormProvider>
  );
}
