import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useWindow } from '../../hooks/useWindow';
import { spacing } from '../../theme';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

const TALL_SCREEN_HEIGHT = 700;

export function SignInScreen(): ReactNode {
  const { height } = useWindow();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  useAndroidBack(isCodeSent, () => setIsCodeSent(false));

  return (
    <Screen>
      <ScrollContent
        contentContainerStyle={[styles.content, height > TALL_SCREEN_HEIGHT && styles.tallContent]}
      >
        {isCodeSent ? (
          <CodeStep email={email.trim()} onChangeEmail={() => setIsCodeSent(false)} />
        ) : (
          <EmailStep
            email={email}
            onChangeEmail={setEmail}
            onCodeSent={() => setIsCodeSent(true)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
  tallContent: { paddingTop: 88 },
});
