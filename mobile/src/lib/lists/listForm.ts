import type { ShoppingList } from '../../api/types';
import { pickChangedFields } from '../records/pickChangedFields';
import type { RecordEdit } from '../records/recordEdit';
import { getListIcon, type ListIconName } from './listIcons';
import { getUpcomingReminder } from './listReminder';

export interface ListFormValues {
  name: string;
  icon: ListIconName;
  reminderAt: string | null;
}

export function getListFormValues(list: ShoppingList | undefined, now: Date): ListFormValues {
  const reminder = list && getUpcomingReminder(list, now);
  return {
    name: list?.name ?? '',
    icon: getListIcon(list?.icon),
    reminderAt: reminder?.toISOString() ?? null,
  };
}

export function getReminderError(reminderAt: string | null, now: Date): string | undefined {
  return reminderAt !== null && new Date(reminderAt) <= now
    ? 'Choose a time in the future.'
    : undefined;
}

/** Plans a create if `initialValues` is undefined, and otherwise an update of the changed fields. */
export function planListEdit(
  id: string,
  initialValues: ListFormValues | undefined,
  values: ListFormValues,
): RecordEdit {
  const fields = { ...values, name: values.name.trim() };
  return initialValues
    ? {
        action: 'update',
        recordType: 'lists',
        id,
        fields: pickChangedFields(initialValues, fields),
      }
    : { action: 'create', recordType: 'lists', id, fields };
}
