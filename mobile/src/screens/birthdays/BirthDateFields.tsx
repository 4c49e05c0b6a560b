import { useEffect, type ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { FormTextField } from '../../components/FormTextField';
import { Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import {
  getDayError,
  getYearError,
  parseBirthDate,
  type BirthdayFormValues,
} from '../../lib/birthdays/birthdayForm';
import { describeBirthDate } from '../../lib/birthdays/upcomingBirthdays';
import { spacing } from '../../theme';
import { BirthMonthPicker } from './BirthMonthPicker';

/** The platform's date picker cannot omit the year, and needs many swipes to go back decades. */
export function BirthDateFields({ form }: { form: UseFormReturn<BirthdayFormValues> }): ReactNode {
  const { control, getValues, setFocus, trigger } = form;
  const formats = useFormats();
  const today = useToday();
  const [day, year] = useWatch({ control, name: ['day', 'year'] });
  const {
    field: monthField,
    fieldState: monthState,
    formState: { isSubmitted },
  } = useController({
    control,
    name: 'month',
    rules: { required: 'Choose a month.' },
  });

  const input = { month: monthField.value, day, year };
  const dateError = getDayError(input) ?? getYearError(input, today);

  // The three fields are valid only together, so a change to one can clear the error of another.
  useEffect(() => {
    if (isSubmitted) trigger(['day', 'year']);
  }, [dateError, isSubmitted, trigger]);

  function selectMonth(month: number): void {
    monthField.onChange(month);
    if (day === '') setFocus('day');
  }

  return (
    <Card style={styles.card}>
      <BirthMonthPicker value={monthField.value} onChange={selectMonth} />
      <FieldError message={monthState.error?.message} />
      <View style={styles.columns}>
        <View style={styles.column}>
          <FormTextField
            control={control}
            name="day"
            label="Day"
            placeholder="1 to 31"
            requiredMessage="Enter a day."
            getError={() => getDayError(getValues())}
            isBoxed
            inputMode="numeric"
            selectTextOnFocus
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('year')}
          />
        </View>
        <View style={styles.column}>
          <FormTextField
            control={control}
            name="year"
            label="Year of birth"
            placeholder="Optional"
            getError={() => getYearError(getValues(), today)}
            isBoxed
            inputMode="numeric"
            selectTextOnFocus
            returnKeyType="done"
          />
        </View>
      </View>
      {input.month !== null && !dateError && (
        <Text aria-live="polite" variant="secondary" weight="medium" tone="accent">
          {describeBirthDate(parseBirthDate(input), today, formats)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.row },
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
