import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { FormTextField } from '../../components/FormTextField';
import { RowGroup } from '../../components/RowGroup';
import type { EventDraft } from '../../lib/events/eventDraft';
import { MAX_LENGTHS } from '../../lib/text/textLimits';
import { TitleSuggestions } from './TitleSuggestions';

export function TitleFields({ isBlankEvent }: { isBlankEvent: boolean }): ReactNode {
  const { control } = useFormContext<EventDraft>();

  return (
    <RowGroup>
      <View>
        <FormTextField
          control={control}
          name="title"
          label="Title"
          variant="title"
          autoFocus={isBlankEvent}
          autoCapitalize="sentences"
          returnKeyType="done"
          isWrapping
          requiredMessage="Give the event a title."
          maxLength={MAX_LENGTHS.Event.title}
        />
        {isBlankEvent && <TitleSuggestions />}
      </View>
      <FormTextField
        control={control}
        name="location"
        label="Location"
        icon="location-outline"
        autoCapitalize="words"
        textContentType="location"
        returnKeyType="done"
        isWrapping
        maxLength={MAX_LENGTHS.Event.location}
      />
    </RowGroup>
  );
}
