import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { CodeInput } from '../../components/CodeInput';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { CODE_LENGTH, parseSignInCode } from '../../lib/account/parseCodes';
import { useEngine } from '../../store/EngineProvider';
import { spacing } from '../../theme';
import { getSignInErrorMessage } from './getSignInErrorMessage';
import { ResendButton } from './ResendButton';

interface Props {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: Props): ReactNode {
  const engine = useEngine();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: (enteredCode: string) => engine.signIn(email, enteredCode),
  });

  function handleCodeChange(text: string): void {
    const enteredCode = parseSignInCode(text);
    if (enteredCode === code || verification.isPending) return;
    setCode(enteredCode);
    verification.reset();
    if (enteredCode.length === CODE_LENGTH) verification.mutate(enteredCode);
  }

  return (
    <>
      <View style={styles.introduction}>
        <IconTile icon="mail-open" size={64} />
        <Text role="heading" variant="pageTitle" isCentred>
          Check your e-mail
        </Text>
        <Text tone="secondary" isCentred style={styles.instructions}>
          Enter the code we sent to{'\n'}
          <Text weight="semibold">{email}</Text>
          {'\n'}It works for 10 minutes.
        </Text>
      </View>
      <CodeInput
        label="6-digit code"
        value={code}
        error={getSignInErrorMessage(verification.error)}
        autoFocus
        keyboardType="number-pad"
        autoComplete="one-time-code"
        onChangeText={handleCodeChange}
      />
      <Button
        label="Sign in"
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verification.mutate(code)}
      />
      <View>
        <ResendButton email={email} onResent={() => handleCodeChange('')} />
        <Button label="Use another e-mail" variant="text" onPress={onChangeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.md },
  instructions: { alignSelf: 'stretch' },
});
