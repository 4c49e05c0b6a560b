import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Member, Schemas } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { ColourPicker } from '../../components/ColourPicker';
import { EditorScreen } from '../../components/EditorScreen';
import { FormTextField } from '../../components/FormTextField';
import { Text } from '../../components/Text';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMembers } from '../../hooks/useFamily';
import { MAX_LENGTHS } from '../../lib/text/textLimits';
import { spacing } from '../../theme';

export type MemberProfile = Schemas['MemberProfile'];

interface Props {
  title: string;
  hint: string;
  member: Member;
  /** Resolves to whether `profile` was saved. */
  onSave: (profile: MemberProfile) => Promise<boolean>;
}

/** The editor of a member's name and colour. */
export function MemberProfileEditor({ title, hint, member, onSave }: Props): ReactNode {
  const otherMembers = useMembers().filter(({ id }) => id !== member.id);
  const { control, formState, handleSubmit, setValue } = useForm<MemberProfile>({
    mode: 'onChange',
    defaultValues: { displayName: member.displayName, colour: member.colour },
  });
  const [displayName, colour] = useWatch({ control, name: ['displayName', 'colour'] });
  const leaveEditor = useDiscardGuard(formState.isDirty);

  const saveProfile = handleSubmit(async (profile) => {
    if (await onSave({ ...profile, displayName: profile.displayName.trim() })) leaveEditor();
  });

  return (
    <EditorScreen title={title} isSaving={formState.isSubmitting} onSave={saveProfile}>
      <View style={styles.preview}>
        <Avatar member={{ ...member, displayName, colour }} size={84} />
        <Text tone="secondary" isCentred>
          {hint}
        </Text>
      </View>
      <FormTextField
        control={control}
        name="displayName"
        label={member.isChild ? 'Child’s name' : 'Your name'}
        requiredMessage="Enter a name."
        maxLength={MAX_LENGTHS.Family.displayName}
        isBoxed
        autoFocus={member.displayName === ''}
        autoCapitalize="words"
        autoComplete={member.isChild ? 'off' : 'given-name'}
        autoCorrect={false}
        returnKeyType="done"
      />
      <ColourPicker
        label="Colour"
        value={colour}
        otherMembers={otherMembers}
        onChange={(selectedColour) => setValue('colour', selectedColour, { shouldDirty: true })}
      />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: spacing.md, padding: spacing.sm },
});
