import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '../hooks/useServices';
import type { AppServices } from '../services/AppServices';
import { EngineProvider } from '../store/EngineProvider';
import type { SyncEngine } from '../sync/createSyncEngine';
import { ClockProvider } from './ClockProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { ThemeProvider } from './ThemeProvider';
import { ToastProvider } from './ToastProvider';

export interface AppDependencies {
  services: AppServices;
  engine: SyncEngine;
}

export function AppProviders({
  services,
  engine,
  children,
}: PropsWithChildren<AppDependencies>): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <EngineProvider engine={engine}>
            <ThemeProvider>
              <ErrorBoundary>
                <ClockProvider>
                  <ToastProvider>{children}</ToastProvider>
                </ClockProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </EngineProvider>
        </ServicesContext>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
