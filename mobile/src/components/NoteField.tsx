import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { Card } from './Card';
import { FormTextField } from './FormTextField';

/** The `note` field of the enclosing FormProvider's form. */
export function NoteField({ maxLength }: { maxLength: number }): ReactNode {
  const { control } = useFormContext<{ note: string }>();
  return (
    <Card>
      <FormTextField
        control={control}
        name="note"
        label="Note"
        multiline
        autoCapitalize="sentences"
        maxLength={maxLength}
      />
    </Card>
  );
}
