import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import type { Birthday, GiftIdea } from '../../api/types';
import { Button } from '../../components/Button';
import { EditorScreen } from '../../components/EditorScreen';
import { FormTextField } from '../../components/FormTextField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormats } from '../../hooks/useFormats';
import { useSaveEdits } from '../../hooks/useSaveEdits';
import {
  getGiftIdeaFormValues,
  getPriceError,
  planGiftIdeaCreate,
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
  const { formatMoney } = useFormats();
  const [initialValues] = useState(() => getGiftIdeaFormValues(giftIdea));
  const { control, formState, handleSubmit, setFocus } = useForm({ defaultValues: initialValues });
  const leaveEditor = useDiscardGuard(formState.isDirty);

  async function saveGiftIdea(values: GiftIdeaFormValues): Promise<void> {
    const edit = giftIdea
      ? planGiftIdeaUpdate(giftIdea.id, initialValues, values)
      : planGiftIdeaCreate(randomUUID(), birthday.id, values);
    if (await saveEdits([edit])) leaveEditor();
  }

  async function handleDelete(): Promise<void> {
    if (giftIdea && (await deleteGiftIdea(giftIdea))) leaveEditor();
  }

  return (
    <EditorScreen
      title={giftIdea ? 'Edit gift idea' : 'New gift idea'}
      onSave={handleSubmit(saveGiftIdea)}
    >
      <FormTextField
        control={control}
        name="text"
        label="Gift idea"
        placeholder={`What would ${birthday.name} like?`}
        requiredMessage="Describe the gift."
        maxLength={MAX_LENGTHS.GiftIdea.text}
        isBoxed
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
        placeholder={`Optional, such as ${formatMoney(25)}`}
        icon="pricetag-outline"
        getError={getPriceError}
        isBoxed
        inputMode="decimal"
        returnKeyType="done"
      />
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
        <Button label="Delete gift idea" variant="secondary" isDestructive onPress={handleDelete} />
      )}
    </EditorScreen>
  );
}
