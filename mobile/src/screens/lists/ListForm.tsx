import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { ShoppingList } from '../../api/types';
import { DeletedRecordBanner } from '../../components/DeletedRecordBanner';
import { EditorScreen } from '../../components/EditorScreen';
import { FormTextField } from '../../components/FormTextField';
import { Text } from '../../components/Text';
import { useEditedRecord } from '../../hooks/useEditedRecord';
import { useRequireCapacity } from '../../hooks/useRequireCapacity';
import { useSaveEdits } from '../../hooks/useSaveEdits';
import {
  getListFormValues,
  getReminderError,
  planListEdit,
  type ListFormValues,
} from '../../lib/lists/listForm';
import { getDefaultListReminder } from '../../lib/lists/listReminder';
import { MAX_LENGTHS } from '../../lib/text/textLimits';
import { spacing } from '../../theme';
import { ListIconPicker } from './ListIconPicker';
import { ListReminderField } from './ListReminderField';

interface Props {
  /** Undefined for a new list. */
  initialList: ShoppingList | undefined;
  /** Opens the form with the reminder switched on. */
  isSettingReminder?: boolean;
}

export function ListForm({ initialList, isSettingReminder }: Props): ReactNode {
  const navigation = useNavigation();
  const saveEdits = useSaveEdits();
  const requireCapacity = useRequireCapacity();
  const [openedAt] = useState(() => new Date());
  const [initialValues] = useState(() => getListFormValues(initialList, openedAt));
  const defaultReminderAt = isSettingReminder
    ? getDefaultListReminder(openedAt).toISOString()
    : null;
  const { control, handleSubmit, formState } = useForm<ListFormValues>({
    mode: 'onChange',
    defaultValues: { ...initialValues, reminderAt: initialValues.reminderAt ?? defaultReminderAt },
  });
  const { record: list, leaveEditor } = useEditedRecord(
    'lists',
    initialList?.id,
    formState.isDirty,
  );

  const saveList = handleSubmit(async (values) => {
    if (!list && !(await requireCapacity('lists'))) return;
    const listId = list?.id ?? randomUUID();
    if (!(await saveEdits([planListEdit(listId, list && initialValues, values)]))) return;
    const openList = (): void => navigation.dispatch(StackActions.popTo('ListDetail', { listId }));
    leaveEditor(list ? undefined : openList);
  });

  return (
    <EditorScreen title={initialList ? 'Edit list' : 'New list'} onSave={saveList}>
      {initialList && !list && <DeletedRecordBanner noun="list" />}
      <FormTextField
        control={control}
        name="name"
        label="List name"
        placeholder="Groceries, party, DIY…"
        requiredMessage="Give the list a name."
        maxLength={MAX_LENGTHS.ShoppingList.name}
        isBoxed
        autoFocus={!initialList}
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="reminderAt"
        rules={{ validate: (reminderAt) => getReminderError(reminderAt, new Date()) }}
        render={({ field, fieldState }) => (
          <ListReminderField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <View style={styles.icons}>
        <Text aria-hidden variant="control" tone="secondary">
          Icon
        </Text>
        <Controller
          control={control}
          name="icon"
          render={({ field }) => <ListIconPicker value={field.value} onChange={field.onChange} />}
        />
      </View>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  icons: { gap: spacing.xs + 2, marginTop: spacing.xs },
});
