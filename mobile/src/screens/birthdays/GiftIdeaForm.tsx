import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import type { Birthday, GiftIdea } from '../../api/types';
import { EditorScreen } from '../../components/EditorScreen';
import { FormTextField } from '../../components/FormTextField';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSaveEdits } from '../../hooks/useSaveEdits';
import {
  getGiftIdeaFormValues,
  getPriceError,
  planGiftIdeaCreation,
  planGiftIdeaUpdate,
  type GiftIdeaFormValues,
} from '../../lib/birthdays/giftIdeaForm';
import { MAX_LENGTHS } from '../../lib/text/textLimits';
import { GiftAudienceNote } from './GiftAudienceNote';
import { GIFT_STATUS_OPTIONS } from './giftStatusOptions';
import { useDeleteGiftIdea } from './useDeleteGiftIdea';

interface Props {
  birthday: Birthday;
  /** Undefined for a new gift idea. */
  giftIdea: GiftIdea | undefined;
}

export function GiftIdeaForm({ birthday, giftIdea }: Props): ReactNode {
  const saveEdits = useSaveEdits();
  const deleteGiftIdea = useDeleteGiftIdea();
  const [initialValues] = useState(() => getGiftIdeaFormValues(giftIdea));
  const { control, formState, handleSubmit, setFocus } = useForm({ defaultValues: initialValues });
  const leaveEditor = useDiscardGuard(formState.isDirty);

  async function saveGiftIdea(values: GiftIdeaFormValues): Promise<void> {
    const edit = giftIdea
      ? planGiftIdeaUpdate(giftIdea.id, initialValues, values)
      : planGiftIdeaCreation(randomUUID(), birthday.id, values);
    if (await saveEdits([edit])) leaveEditor();
  }

  return (
    <EditorScreen
      title={giftIdea ? 'Edit gift idea' : 'New gift idea'}
      onSave={handleSubmit(saveGiftIdea)}
    >
      <RowGroup>
        <FormTextField
          control={control}
          name="text"
          label="Gift idea"
          requiredMessage="Describe the gift."
          maxLength={MAX_LENGTHS.GiftIdea.text}
          variant="title"
          isWrapping
          autoFocus={!giftIdea}
          autoCapitalize="sentences"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('price')}
        />
        <FormTextField
          control={control}
          name="price"
          label="Price estimate"
          placeholder="Price estimate (optional)"
          icon="pricetag-outline"
          getError={getPriceError}
          inputMode="decimal"
          returnKeyType="done"
        />
      </RowGroup>
      <Controller
        control={control}
        name="status"
        render={({ field }) => (
          <SegmentedControl
            label="Status"
            options={Object.values(GIFT_STATUS_OPTIONS)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <GiftAudienceNote birthday={birthday} />
      {giftIdea && (
        <RowGroup>
          <Row
            aria-label="Delete gift idea"
            title="Delete gift idea"
            icon="trash-outline"
            tone="error"
            onPress={() => {
              leaveEditor();
              deleteGiftIdea(giftIdea);
            }}
          />
        </RowGroup>
      )}
    </EditorScreen>
  );
}
