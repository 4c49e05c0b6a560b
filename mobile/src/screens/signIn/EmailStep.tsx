import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Mark } from '../../components/Mark';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useSession } from '../../hooks/useSession';
import { useEngine } from '../../store/EngineProvider';
import { spacing } from '../../theme';
import { getSignInErrorMessage } from './getSignInErrorMessage';

interface Props {
  email: string;
  onChangeEmail: (email: string) => void;
  onCodeSent: () => void;
}

export function EmailStep({ email, onChangeEmail, onCodeSent }: Props): ReactNode {
  const engine = useEngine();
  const session = useSession();
  const codeRequest = useMutation({
    mutationFn: () => engine.requestCode(email.trim()),
    onSuccess: onCodeSent,
  });

  return (
    <>
      <View style={styles.introduction}>
        <Mark size={96} />
        <Text role="heading" variant="display" style={styles.name}>
          Kinweek
        </Text>
        <Text variant="row" weight="regular" tone="secondary" isCentred style={styles.tagline}>
          Your family’s plans, tasks, shopping and birthdays, all together.
        </Text>
      </View>
      {session.status === 'signedOut' && session.isExpired && (
        <Banner
          icon="lock-closed"
          tone="warning"
          message="Please sign in again. Changes that weren’t sent yet are kept."
        />
      )}
      <TextField
        label="E-mail"
        isLabelHidden
        icon="mail-outline"
        placeholder="Your e-mail address"
        value={email}
        error={getSignInErrorMessage(codeRequest.error)}
        readOnly={codeRequest.isPending}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={onChangeEmail}
        onSubmitEditing={() => codeRequest.mutate()}
      />
      <Button label="Send code" isLoading={codeRequest.isPending} onPress={codeRequest.mutate} />
      <Text variant="secondary" isCentred>
        We’ll e-mail you a 6-digit code. No password needed.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.xxl,
  },
  name: { marginTop: spacing.lg },
  tagline: { maxWidth: 290 },
});
