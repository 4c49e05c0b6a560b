import type { Birthday } from '../../api/types';
import { pickChangedFields } from '../records/pickChangedFields';
import type { RecordEdit } from '../records/recordEdit';
import { isValidBirthDate, MIN_BIRTH_YEAR } from './birthDate';
import type { BirthDate } from './birthDate';

export type BirthdayOptions = Pick<Birthday, 'shared' | 'remindDaysBefore' | 'linkedUserId'>;

/** `day` and `year` are the text as typed. */
export interface BirthDateInput {
  month: number | null;
  day: string;
  year: string;
}

export interface BirthdayFormValues extends BirthDateInput {
  name: string;
  options: BirthdayOptions;
}

export const DEFAULT_BIRTHDAY_OPTIONS: BirthdayOptions = {
  shared: true,
  remindDaysBefore: 3,
  linkedUserId: null,
};

export function getBirthdayFormValues(birthday: Birthday | undefined): BirthdayFormValues {
  if (!birthday) {
    return { name: '', month: null, day: '', year: '', options: DEFAULT_BIRTHDAY_OPTIONS };
  }
  const { name, month, day, year, shared, remindDaysBefore, linkedUserId } = birthday;
  return {
    name,
    month,
    day: String(day),
    year: String(year ?? ''),
    options: { shared, remindDaysBefore, linkedUserId },
  };
}

export function getDayError({ month, day }: BirthDateInput): string | undefined {
  if (!/^\d{1,2}$/.test(day.trim()) || Number(day) < 1 || Number(day) > 31) {
    return 'Enter a day from 1 to 31.';
  }
  if (month !== null && !isValidBirthDate({ month, day: Number(day), year: null })) {
    return `That month has no day ${Number(day)}.`;
  }
  return undefined;
}

export function getYearError(input: BirthDateInput, now: Date): string | undefined {
  const year = input.year.trim();
  if (!year) {
    return undefined;
  }
  if (!/^\d{4}$/.test(year) || Number(year) < MIN_BIRTH_YEAR || Number(year) > now.getFullYear()) {
    return `Enter a year from ${MIN_BIRTH_YEAR} to ${now.getFullYear()}.`;
  }
  const birthDate = parseBirthDate(input);
  if (isValidBirthDate({ ...birthDate, year: null }) && !isValidBirthDate(birthDate)) {
    return `${year} had no 29 February.`;
  }
  return undefined;
}

/** The result is a valid date only if `input` has no errors. */
export function parseBirthDate({ month, day, year }: BirthDateInput): BirthDate {
  return { month: month ?? 0, day: Number(day), year: year.trim() ? Number(year) : null };
}

function parseFields(values: BirthdayFormValues): BirthdayOptions & BirthDate & { name: string } {
  return { ...values.options, ...parseBirthDate(values), name: values.name.trim() };
}

export function planBirthdayCreation(id: string, values: BirthdayFormValues): RecordEdit {
  return {
    action: 'create',
    recordType: 'birthdays',
    id,
    fields: { ...parseFields(values), source: 'manual', sourceRef: null },
  };
}

export function planBirthdayUpdate(
  id: string,
  initialValues: BirthdayFormValues,
  values: BirthdayFormValues,
): RecordEdit[] {
  const initialFields = parseFields(initialValues);
  const editedFields = parseFields(values);
  // A conflict on one field refuses the whole write, so a restriction of the audience is its own.
  const restriction = pickChangedFields(initialFields, {
    shared: initialFields.shared && editedFields.shared,
    linkedUserId: initialFields.linkedUserId ?? editedFields.linkedUserId,
  });
  return [restriction, pickChangedFields({ ...initialFields, ...restriction }, editedFields)]
    .filter((fields) => Object.keys(fields).length > 0)
    .map((fields) => ({ action: 'update', recordType: 'birthdays', id, fields }));
}
