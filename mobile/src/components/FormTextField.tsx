import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { getLengthError } from '../lib/text/textLimits';
import { CardTextField, type CardTextFieldProps } from './CardTextField';
import { TextField } from './TextField';

interface Props<Values extends FieldValues> extends Omit<CardTextFieldProps, 'ref'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** The error for blank text. The field is optional without it. */
  requiredMessage?: string;
  /** In code points. Longer text stays in the field and gets an error. */
  maxLength?: number;
  getError?: (text: string) => string | undefined;
  /** Renders a TextField instead of a CardTextField. */
  isBoxed?: boolean;
}

/** A text field of a react-hook-form form. `setFocus(name)` focuses it. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  requiredMessage,
  maxLength = Infinity,
  getError,
  isBoxed,
  ...fieldProps
}: Props<Values>): ReactNode {
  function validateText(text: string): string | undefined {
    if (text.trim() === '') return requiredMessage;
    return getLengthError(text, maxLength) ?? getError?.(text);
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: validateText } });
  const Field = isBoxed ? TextField : CardTextField;

  return (
    <Field
      error={fieldState.error?.message}
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={(event) => {
        onBlur();
        fieldProps.onBlur?.(event);
      }}
    />
  );
}
