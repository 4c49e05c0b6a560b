import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import type { GiftIdea } from '../../api/types';
import { Banner } from '../../components/Banner';
import { DeletedRecordBanner } from '../../components/DeletedRecordBanner';
import { EditorScreen } from '../../components/EditorScreen';
import { FormTextField } from '../../components/FormTextField';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useEditedRecord } from '../../hooks/useEditedRecord';
import { useCurrentUser } from '../../hooks/useFamily';
import { useFormats } from '../../hooks/useFormats';
import { useRecord } from '../../hooks/useRecords';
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
  birthdayId: string;
  /** Undefined for a new gift idea. */
  initialGiftIdea: GiftIdea | undefined;
}

export function GiftIdeaForm({ birthdayId, initialGiftIdea }: Props): ReactNode {
  const user = useCurrentUser();
  const { currencyCode } = useFormats();
  const birthday = useRecord('birthdays', birthdayId);
  const saveEdits = useSaveEdits();
  const deleteGiftIdea = useDeleteGiftIdea();
  const [initialValues] = useState(() => getGiftIdeaFormValues(initialGiftIdea));
  const { control, formState, handleSubmit, setFocus } = useForm({ defaultValues: initialValues });
  const { record: giftIdea, leaveEditor } = useEditedRecord(
    'giftIdeas',
    initialGiftIdea?.id,
    formState.isDirty,
  );
  const canSave = birthday !== undefined && birthday.linkedUserId !== user.id;

  async function saveGiftIdea(values: GiftIdeaFormValues): Promise<void> {
    const edit = giftIdea
      ? planGiftIdeaUpdate(giftIdea.id, initialValues, values)
      : planGiftIdeaCreation(randomUUID(), birthdayId, values);
    if (await saveEdits([edit])) leaveEditor();
  }

  return (
    <EditorScreen
      title={initialGiftIdea ? 'Edit gift idea' : 'New gift idea'}
      canSave={canSave}
      onSave={handleSubmit(saveGiftIdea)}
    >
      {!canSave && (
        <Banner
          tone="warning"
          icon="alert-circle"
          message="This birthday’s gift ideas are no longer here. Copy anything you want to keep."
        />
      )}
      {canSave && initialGiftIdea && !giftIdea && <DeletedRecordBanner noun="gift idea" />}
      <RowGroup>
        <FormTextField
          control={control}
          name="text"
          label="Gift idea"
          requiredMessage="Describe the gift."
          maxLength={MAX_LENGTHS.GiftIdea.text}
          variant="title"
          isWrapping
          autoFocus={!initialGiftIdea}
          autoCapitalize="sentences"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('price')}
        />
        <FormTextField
          control={control}
          name="price"
          label="Price estimate"
          placeholder="Price (optional)"
          icon="pricetag-outline"
          unit={currencyCode}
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
      {canSave && <GiftAudienceNote birthday={birthday} />}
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
