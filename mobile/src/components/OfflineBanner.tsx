import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useSyncStatus } from '../hooks/useSyncStatus';
import { formatCount } from '../lib/text/formatCount';
import { Banner } from './Banner';

export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { isOnline, pendingCount } = useSyncStatus();
  if (isOnline) return null;

  const detail =
    pendingCount > 0
      ? `${formatCount(pendingCount, 'change')} will send when you’re back`
      : 'you can still make changes';
  return <Banner icon="cloud-offline" message={`Offline · ${detail}`} style={style} />;
}
