import type { ReactNode } from 'react';

import { AppProviders, type AppDependencies } from './src/components/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';

export function App(dependencies: AppDependencies): ReactNode {
  return (
    <AppProviders {...dependencies}>
      <RootNavigator />
    </AppProviders>
  );
}
