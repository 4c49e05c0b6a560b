import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { useSession } from '../../hooks/useSession';
import { useEngine } from '../../store/EngineProvider';

export function RemovalBanner(): ReactNode {
  const engine = useEngine();
  const session = useSession();
  if (session.status !== 'signedIn' || !session.removal) return null;

  const { familyName, unsentRecordNames } = session.removal;
  const sentences = [
    `You’re no longer a member of ${familyName}: you were removed, or the family was deleted.`,
    'Its data has been cleared from this phone.',
  ];
  if (unsentRecordNames.length > 0) {
    sentences.push(`These changes weren’t sent: ${unsentRecordNames.join(', ')}.`);
  }
  return (
    <Banner
      icon="information-circle"
      tone="warning"
      message={sentences.join(' ')}
      action={{ label: 'OK', onPress: engine.dismissRemoval }}
    />
  );
}
