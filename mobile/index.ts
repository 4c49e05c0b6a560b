import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { defineBackgroundTask } from './src/services/backgroundTask';
import { unconnectedBilling } from './src/services/billing';
import { createDeviceDependencies } from './src/services/createDeviceDependencies';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '');
if (!apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, received ${apiUrl}`);
}

const dependencies = createDeviceDependencies(apiUrl, unconnectedBilling);

void preventAutoHideAsync();
defineBackgroundTask(dependencies.services, dependencies.engine);
registerRootComponent(() => createElement(App, dependencies));
