import { useEffect } from 'react';
import { Linking } from 'react-native';

import { parseInviteLink } from '../lib/account/parseCodes';
import { useEngine } from '../store/EngineProvider';
import { useEngineValue } from './useEngineValue';
import { useDeviceValue } from './useStoredValue';
import { useToast } from './useToast';

/** The code of the latest invite link. It is stored, so it survives sign-in and a restart. */
export function useLinkedInviteCode(): ReturnType<typeof useDeviceValue<string | null>> {
  return useDeviceValue<string | null>('linkedInviteCode', null);
}

export function useInviteLinks(): void {
  const engine = useEngine();
  const showToast = useToast();
  const [linkedCode, setLinkedCode] = useLinkedInviteCode();
  const hasFamily = useEngineValue(() => engine.getFamily() !== null);

  // A member skips Family Setup, which would offer the unused code to the device's next user.
  useEffect(() => {
    if (hasFamily && linkedCode !== null) setLinkedCode(null);
  }, [hasFamily, linkedCode, setLinkedCode]);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const code = parseInviteLink(url ?? '');
      if (code === null) return;
      const family = engine.getFamily();
      if (family === null) {
        void setLinkedCode(code);
      } else if (family.inviteCode !== code) {
        showToast({
          message: `You’re already in ${family.name}. Leave it to join another family.`,
        });
      }
    }

    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [engine, setLinkedCode, showToast]);
}
