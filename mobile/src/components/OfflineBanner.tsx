import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useSyncStatus } from '../hooks/useSyncStatus';
import { formatCount } from '../lib/text/formatCount';
import { Banner } from './Banner';

interface Props {
  /** Shown while no edit is pending. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({ hint = 'you can still make changes', style }: Props): ReactNode {
  const { isOnline, pendingCount } = useSyncStatus();
  if (isOnline) return null;

  const detail =
    pendingCount > 0 ? `${formatCount(pendingCount, 'change')} will send when you’re back` : hint;
  return <Banner icon="cloud-offline" message={`Offline · ${detail}`} style={style} />;
}
