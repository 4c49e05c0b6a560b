import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { unwrapResponse } from '../../api/unwrapResponse';
import { EditorScreen } from '../../components/EditorScreen';
import { FormTextField } from '../../components/FormTextField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFamily } from '../../hooks/useFamily';
import { useServerAction } from '../../hooks/useServerAction';
import { MAX_LENGTHS } from '../../lib/text/textLimits';

export function FamilyNameEditorScreen(): ReactNode {
  const family = useFamily();
  const { runAction } = useServerAction();
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { name: family.name },
  });
  const leaveEditor = useDiscardGuard(formState.isDirty);

  const saveName = handleSubmit(async ({ name }) => {
    const body = { name: name.trim() };
    if (await runAction(({ api }) => unwrapResponse(api.PATCH('/family', { body })))) leaveEditor();
  });

  return (
    <EditorScreen title="Rename family" isSaving={formState.isSubmitting} onSave={saveName}>
      <FormTextField
        control={control}
        name="name"
        label="Family name"
        requiredMessage="Enter a name for your family."
        maxLength={MAX_LENGTHS.Family.name}
        isBoxed
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={() => saveName()}
      />
    </EditorScreen>
  );
}
