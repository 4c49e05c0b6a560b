import { useDeferredValue, type ReactNode } from 'react';

import { useOverdueTaskCount } from '../hooks/useOverdueTaskCount';
import { FamilyEffects } from './FamilyEffects';
import { TabNavigator } from './TabNavigator';

export function TabsScreen(): ReactNode {
  // A new badge renders the whole navigator, which a tick must not wait for.
  const overdueTaskCount = useDeferredValue(useOverdueTaskCount());
  return (
    <>
      <FamilyEffects />
      <TabNavigator overdueTaskCount={overdueTaskCount} />
    </>
  );
}
