import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import type { Birthday } from '../../api/types';
import { DeletedRecordBanner } from '../../components/DeletedRecordBanner';
import { EditorScreen } from '../../components/EditorScreen';
import { FormTextField } from '../../components/FormTextField';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useEditedRecord } from '../../hooks/useEditedRecord';
import { useRequireCapacity } from '../../hooks/useRequireCapacity';
import { useSaveEdits } from '../../hooks/useSaveEdits';
import {
  getBirthdayFormValues,
  planBirthdayCreation,
  planBirthdayUpdate,
  type BirthdayFormValues,
} from '../../lib/birthdays/birthdayForm';
import { MAX_LENGTHS } from '../../lib/text/textLimits';
import { BirthDateFields } from './BirthDateFields';
import { BirthdayOptionRows } from './BirthdayOptionRows';
import { useDeleteBirthday } from './useDeleteBirthday';

/** `initialBirthday` is undefined for a new birthday. */
export function BirthdayForm({
  initialBirthday,
}: {
  initialBirthday: Birthday | undefined;
}): ReactNode {
  const navigation = useNavigation();
  const saveEdits = useSaveEdits();
  const requireCapacity = useRequireCapacity();
  const deleteBirthday = useDeleteBirthday();
  const [initialValues] = useState(() => getBirthdayFormValues(initialBirthday));
  const form = useForm({ defaultValues: initialValues });
  const { control } = form;
  const name = useWatch({ control, name: 'name' });
  const { record: birthday, leaveEditor } = useEditedRecord(
    'birthdays',
    initialBirthday?.id,
    form.formState.isDirty,
  );
  const isDeleted = initialBirthday !== undefined && !birthday;

  async function saveBirthday(values: BirthdayFormValues): Promise<void> {
    // Another member can reach the free limit while this editor is open.
    if (!birthday && !(await requireCapacity('birthdays'))) return;
    const edits = birthday
      ? planBirthdayUpdate(birthday.id, initialValues, values)
      : [planBirthdayCreation(randomUUID(), values)];
    if (!(await saveEdits(edits))) return;
    if (isDeleted) leaveEditorAndDetail();
    else leaveEditor();
  }

  function leaveEditorAndDetail(): void {
    leaveEditor(() => navigation.dispatch(StackActions.pop(2)));
  }

  return (
    <EditorScreen
      title={initialBirthday ? 'Edit birthday' : 'New birthday'}
      onSave={form.handleSubmit(saveBirthday)}
    >
      {isDeleted && <DeletedRecordBanner noun="birthday" />}
      <RowGroup>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          variant="title"
          isWrapping
          requiredMessage="Enter a name."
          maxLength={MAX_LENGTHS.Birthday.name}
          autoFocus={!initialBirthday}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('day')}
        />
      </RowGroup>
      <BirthDateFields form={form} />
      <Controller
        control={control}
        name="options"
        render={({ field }) => (
          <BirthdayOptionRows
            savedBirthday={birthday}
            values={{ ...field.value, name }}
            onChange={(changes) => field.onChange({ ...field.value, ...changes })}
          />
        )}
      />
      {birthday && (
        <RowGroup>
          <Row
            aria-label="Delete birthday"
            title="Delete birthday"
            icon="trash-outline"
            tone="error"
            onPress={() => deleteBirthday(birthday, leaveEditorAndDetail)}
          />
        </RowGroup>
      )}
    </EditorScreen>
  );
}
