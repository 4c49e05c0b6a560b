import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ApiError } from '../../api/errors';
import { getErrorMessage } from '../../api/getErrorMessage';
import { Avatar } from '../../components/Avatar';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { CodeInput } from '../../components/CodeInput';
import { ColourPicker } from '../../components/ColourPicker';
import { FieldError } from '../../components/FieldError';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useLinkedInviteCode } from '../../hooks/useInviteLinks';
import { CODE_LENGTH, parseInviteCode } from '../../lib/account/parseCodes';
import { MAX_LENGTHS } from '../../lib/text/textLimits';
import { useEngine } from '../../store/EngineProvider';
import { MEMBER_COLOURS, spacing } from '../../theme';
import { AccountMenu } from './AccountMenu';
import { RemovalBanner } from './RemovalBanner';

const MODE_OPTIONS = [
  { value: 'create', label: 'Create family' },
  { value: 'join', label: 'Join with code' },
] as const;

const CODE_RULES = {
  validate: (code: string) => code.length === CODE_LENGTH || 'Enter all 6 characters of the code.',
};

interface SetupValues {
  mode: 'create' | 'join';
  name: string;
  code: string;
  displayName: string;
  colour: string;
}

function isInvalidCodeError(error: Error): boolean {
  return error instanceof ApiError && error.code === 'invalid_code';
}

function getSetupErrorMessage(error: Error): string {
  return error instanceof ApiError && error.code === 'limit_reached'
    ? 'This family is full. Ask its owner to make room or get Kinweek Plus.'
    : getErrorMessage(error);
}

export function FamilySetupScreen(): ReactNode {
  const engine = useEngine();
  const [linkedCode, setLinkedCode] = useLinkedInviteCode();
  const { control, handleSubmit, setValue, setError, setFocus } = useForm<SetupValues>({
    mode: 'onSubmit',
    defaultValues: {
      mode: 'create',
      name: '',
      code: '',
      displayName: engine.getUser()?.displayName ?? '',
      colour: MEMBER_COLOURS[0].value,
    },
  });
  const [mode, displayName, colour] = useWatch({
    control,
    name: ['mode', 'displayName', 'colour'],
  });

  useEffect(() => {
    if (linkedCode === null) return;
    setValue('mode', 'join');
    setValue('code', linkedCode);
  }, [linkedCode, setValue]);

  const setup = useMutation({
    mutationFn: (values: SetupValues) => {
      const profile = { displayName: values.displayName.trim(), colour: values.colour };
      return values.mode === 'create'
        ? engine.createFamily({ ...profile, name: values.name.trim() })
        : engine.joinFamily({ ...profile, code: values.code });
    },
    onSuccess: () => setLinkedCode(null),
    onError: (error) => {
      if (isInvalidCodeError(error)) {
        setError('code', { message: getErrorMessage(error) }, { shouldFocus: true });
      }
    },
  });

  function changeMode(selectedMode: SetupValues['mode']): void {
    setup.reset();
    setValue('mode', selectedMode);
  }

  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>
        <View>
          <View style={styles.header}>
            <Text role="heading" variant="tabTitle" style={styles.title}>
              Set up your family
            </Text>
            <AccountMenu />
          </View>
          <Text tone="secondary">Start a new one, or join with an invite.</Text>
        </View>
        <RemovalBanner />
        <SegmentedControl
          label="Create or join"
          options={MODE_OPTIONS}
          value={mode}
          onChange={changeMode}
        />
        <View style={styles.avatar}>
          <Avatar
            size={84}
            member={{ id: '', displayName, colour, isChild: false, photoVersion: null }}
          />
        </View>
        {mode === 'create' ? (
          <FormTextField
            control={control}
            name="name"
            label="Family name"
            placeholder="For example, The Parkers"
            requiredMessage="Enter a name for your family."
            maxLength={MAX_LENGTHS.Family.name}
            isBoxed
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('displayName')}
          />
        ) : (
          <View style={styles.codeField}>
            <Text aria-hidden variant="control" tone="secondary">
              Invite code
            </Text>
            <Controller
              control={control}
              name="code"
              rules={CODE_RULES}
              render={({ field, fieldState }) => (
                <CodeInput
                  ref={field.ref}
                  label="Invite code"
                  value={field.value}
                  error={fieldState.error?.message}
                  autoCapitalize="characters"
                  returnKeyType="next"
                  submitBehavior="submit"
                  onChangeText={(text) => field.onChange(parseInviteCode(text))}
                  onSubmitEditing={() => setFocus('displayName')}
                />
              )}
            />
          </View>
        )}
        <FormTextField
          control={control}
          name="displayName"
          label="Your name"
          placeholder="What your family calls you"
          requiredMessage="Enter your name."
          maxLength={MAX_LENGTHS.Family.displayName}
          isBoxed
          autoCapitalize="words"
          autoComplete="given-name"
          returnKeyType="done"
        />
        <ColourPicker
          label="Your colour"
          value={colour}
          onChange={(value) => setValue('colour', value)}
        />
      </ScrollContent>
      <BottomBar>
        {setup.error && !isInvalidCodeError(setup.error) && (
          <FieldError message={getSetupErrorMessage(setup.error)} style={styles.error} />
        )}
        <Button
          label={mode === 'create' ? 'Create family' : 'Join family'}
          isLoading={setup.isPending}
          onPress={handleSubmit((values) => setup.mutate(values))}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xl },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  avatar: { alignItems: 'center' },
  codeField: { gap: spacing.xs + 2 },
  error: { paddingBottom: spacing.sm },
});
