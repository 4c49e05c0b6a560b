import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { ListItem } from '../../api/types';
import { Chip } from '../../components/Chip';
import { DeletedRecordBanner } from '../../components/DeletedRecordBanner';
import { EditorScreen } from '../../components/EditorScreen';
import { FormTextField } from '../../components/FormTextField';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SelectRow } from '../../components/SelectRow';
import { Text } from '../../components/Text';
import { useEditedRecord } from '../../hooks/useEditedRecord';
import { useItemActions } from '../../hooks/useItemActions';
import { useRecords } from '../../hooks/useRecords';
import { useSaveEdits } from '../../hooks/useSaveEdits';
import { useToast } from '../../hooks/useToast';
import { AISLES } from '../../lib/lists/aisles';
import {
  getItemFormValues,
  getQuantityTextError,
  planItemFormCreation,
  planItemFormEdits,
} from '../../lib/lists/itemForm';
import { getListIcon } from '../../lib/lists/listIcons';
import { normalizeUnit } from '../../lib/lists/units';
import { sortByText } from '../../lib/text/sortByText';
import { MAX_LENGTHS } from '../../lib/text/textLimits';
import { spacing } from '../../theme';

const COMMON_UNITS = ['g', 'kg', 'ml', 'L', 'packs'];
const AISLE_OPTIONS = AISLES.map(({ id, label }) => ({ value: id, label }));

export function ItemForm({ initialItem }: { initialItem: ListItem }): ReactNode {
  const saveEdits = useSaveEdits();
  const showToast = useToast();
  const { deleteItem } = useItemActions();
  const lists = useRecords('lists');
  const familyItems = useRecords('listItems');
  const [initialValues] = useState(() => getItemFormValues(initialItem));
  const { control, handleSubmit, setValue, setFocus, formState } = useForm({
    mode: 'onChange',
    defaultValues: initialValues,
  });
  const unit = useWatch({ control, name: 'unit' });
  const { record: item, leaveEditor } = useEditedRecord(
    'listItems',
    initialItem.id,
    formState.isDirty,
  );

  const listOptions = sortByText(lists, (list) => list.name).map((list) => ({
    value: list.id,
    label: list.name,
    leading: <IconTile icon={getListIcon(list.icon)} />,
  }));

  const saveItem = handleSubmit(async (values) => {
    const list = lists.find(({ id }) => id === values.listId);
    if (!list) {
      showToast({ message: 'That list has been deleted. Choose another one.', tone: 'error' });
      return;
    }
    const edits = item
      ? planItemFormEdits(item.id, initialValues, values, familyItems)
      : [planItemFormCreation(randomUUID(), values, familyItems)];
    if (!(await saveEdits(edits))) return;
    if (list.id !== initialValues.listId) showToast({ message: `Moved to ${list.name}` });
    leaveEditor();
  });

  function deleteAndLeave(currentItem: ListItem): void {
    leaveEditor();
    void deleteItem(currentItem);
  }

  return (
    <EditorScreen title="Edit item" onSave={saveItem}>
      {!item && <DeletedRecordBanner noun="item" />}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        requiredMessage="Give the item a name."
        maxLength={MAX_LENGTHS.ListItem.name}
        isBoxed
        autoCapitalize="sentences"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('quantity')}
      />
      <View style={styles.amount}>
        <View style={styles.amountField}>
          <FormTextField
            control={control}
            name="quantity"
            label="Quantity"
            placeholder="Optional"
            getError={(text) => getQuantityTextError(text, unit)}
            isBoxed
            keyboardType="decimal-pad"
            returnKeyType="done"
            selectTextOnFocus
          />
        </View>
        <View style={styles.amountField}>
          <FormTextField
            control={control}
            name="unit"
            label="Unit"
            placeholder="Optional"
            maxLength={MAX_LENGTHS.ListItem.unit}
            isBoxed
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
          />
        </View>
      </View>
      <View role="radiogroup" aria-label="Common units" style={styles.units}>
        {COMMON_UNITS.map((label) => {
          const isSelected = normalizeUnit(label) === normalizeUnit(unit);
          return (
            <Chip
              key={label}
              role="radio"
              label={label}
              aria-checked={isSelected}
              isHighlighted={isSelected}
              onPress={() => setValue('unit', label, { shouldDirty: true, shouldValidate: true })}
            />
          );
        })}
      </View>
      <RowGroup>
        <Controller
          control={control}
          name="listId"
          render={({ field }) => (
            <SelectRow
              icon="list-outline"
              title="List"
              options={listOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="aisleId"
          render={({ field }) => (
            <SelectRow
              icon="storefront-outline"
              title="Aisle"
              options={AISLE_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
      <Text variant="secondary" style={styles.hint}>
        Change the aisle and it’s remembered for next time.
      </Text>
      {item && (
        <RowGroup>
          <Row
            icon="trash-outline"
            title="Delete item"
            tone="error"
            onPress={() => deleteAndLeave(item)}
          />
        </RowGroup>
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  amount: { flexDirection: 'row', gap: spacing.md },
  amountField: { flex: 1 },
  units: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: -spacing.sm },
  hint: { marginTop: -spacing.xs, marginBottom: spacing.xs, paddingHorizontal: spacing.xs },
});
