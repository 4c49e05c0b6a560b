import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import type { AppDependencies } from '../src/components/AppProviders';
import { defineBackgroundTask } from '../src/services/backgroundTask';
import { createDeviceDependencies } from '../src/services/createDeviceDependencies';
import { createServerPush } from '../src/services/push';
import { createSyncEngine } from '../src/sync/createSyncEngine';
import { createStandInServices } from './createStandInServices';
import { emulatePhoneRendering } from './emulatePhoneRendering';
import { API_URL_STORAGE_KEY, LARGE_STORAGE_KEY } from './previewControls';
import { createFakeBilling } from './standIns/billing';
import { indexedDbStorage } from './standIns/largeStorage';
import { browserNetwork } from './standIns/network';
import { browserTokenStorage } from './standIns/tokenStorage';

const DEV_SERVER_PORT = 8000;

export function createPhoneDependencies(): AppDependencies {
  const [hostname = 'localhost'] = Constants.expoConfig?.hostUri?.split(':') ?? [];
  const apiUrl = `http://${hostname}:${DEV_SERVER_PORT}`;
  const dependencies = createDeviceDependencies(apiUrl, createFakeBilling(apiUrl));
  defineBackgroundTask(dependencies.services, dependencies.engine);
  return dependencies;
}

export function createPreviewDependencies(): AppDependencies {
  emulatePhoneRendering();
  const apiUrl =
    localStorage.getItem(API_URL_STORAGE_KEY) ?? `http://${location.hostname}:${DEV_SERVER_PORT}`;
  const engine = createSyncEngine({
    apiUrl,
    storage: localStorage.getItem(LARGE_STORAGE_KEY) ? indexedDbStorage : AsyncStorage,
    tokenStorage: browserTokenStorage,
    network: browserNetwork,
  });
  return { engine, services: createStandInServices(apiUrl, createServerPush(engine)) };
}
