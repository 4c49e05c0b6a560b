import { useState } from 'react';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import type { CalendarEvent } from '../../api/types';
import { Chip } from '../../components/Chip';
import { useCurrentUser, useMembers } from '../../hooks/useFamily';
import { getCopyOwnerId } from '../../lib/events/eventDraft';
import type { EventDraft } from '../../lib/events/eventDraft';
import { applySuggestion, suggestEvents } from '../../lib/events/eventSuggestions';
import { hasChangedFields } from '../../lib/records/pickChangedFields';
import { useEngine } from '../../store/EngineProvider';
import { spacing } from '../../theme';

/** Earlier events that match the typed title. One tap copies an event's details into the form. */
export function TitleSuggestions(): ReactNode {
  const engine = useEngine();
  const user = useCurrentUser();
  const members = useMembers();
  const { control, getValues, reset } = useFormContext<EventDraft>();
  const [events] = useState(() => engine.getRecords('events'));
  const [isApplied, setIsApplied] = useState(false);
  const values = useWatch({ control });
  const [blankValues] = useState(values);
  const suggestions = suggestEvents(events, values.title ?? '');

  function selectSuggestion(event: CalendarEvent): void {
    const ownerId = getCopyOwnerId(event.ownerId, user.id, members);
    reset(applySuggestion(getValues(), { ...event, ownerId }), { keepDefaultValues: true });
    Keyboard.dismiss();
    setIsApplied(true);
  }

  // A suggestion would overwrite the other fields that the user has filled in.
  const hasOtherInput = hasChangedFields(blankValues, { ...values, title: '' });
  if (isApplied || hasOtherInput || suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map((event) => (
        <Chip
          key={event.id}
          icon="time-outline"
          label={event.title}
          aria-label={`Fill in from ${event.title}`}
          onPress={() => selectSuggestion(event)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.row, paddingBottom: spacing.xs },
});
