import { setImmediate } from 'node:timers/promises';

import { WebSocket } from 'ws';

import { createSyncEngine, type SyncEngine } from '../src/sync/createSyncEngine';
import type { KeyValueStorage } from '../src/sync/storage';
import { createMemoryStorage, createMemoryTokenStorage } from '../test/memoryServices';
import { createFaultyNetwork, type FaultyNetwork } from './faultyNetwork';
import type { Counts, DeviceHistory } from './history';
import type { Random } from './random';

export interface Device {
  userName: string;
  history: DeviceHistory;
  network: FaultyNetwork;
  getEngine(): SyncEngine;
  setConnected(isConnected: boolean): void;
  setClockError(milliseconds: number): void;
  /** Ends the app between two storage writes, whatever it is doing. */
  killApp(): void;
  launchApp(): Promise<void>;
}

interface DeviceOptions {
  userName: string;
  apiUrl: string;
  random: Random;
  faultCounts: Counts;
}

/** Returns `storage` with writes that take time, and that fail once `signal` is aborted. */
function delayWrites(storage: KeyValueStorage, signal: AbortSignal): KeyValueStorage {
  const waitForDisk = (): Promise<void> => setImmediate(undefined, { signal });
  return {
    ...storage,
    multiSet: (entries) => waitForDisk().then(() => storage.multiSet(entries)),
    multiRemove: (keys) => waitForDisk().then(() => storage.multiRemove(keys)),
  };
}

/** Returns a phone that runs the app's sync engine. Its storage outlives the app. */
export function createDevice({ userName, apiUrl, random, faultCounts }: DeviceOptions): Device {
  const storage = createMemoryStorage();
  const tokenStorage = createMemoryTokenStorage();
  const history: DeviceHistory = { savedEdits: [], notices: [], writes: new Map() };
  const network = createFaultyNetwork(random, history, faultCounts);
  const networkListeners = new Set<(isConnected: boolean) => void>();
  let clockError = 0;
  let app: { engine: SyncEngine; controller: AbortController } | undefined;

  return {
    userName,
    history,
    network,

    getEngine() {
      if (!app) throw new Error(`The app of ${userName} has not been launched`);
      return app.engine;
    },

    setConnected(isConnected) {
      network.isConnected = isConnected;
      networkListeners.forEach((listener) => listener(isConnected));
    },

    setClockError(milliseconds) {
      clockError = milliseconds;
    },

    killApp: () => app?.controller.abort(),

    async launchApp() {
      const controller = new AbortController();
      const { signal } = controller;
      const engine = createSyncEngine({
        apiUrl,
        tokenStorage,
        storage: delayWrites(storage, signal),
        network: {
          subscribe(listener) {
            networkListeners.add(listener);
            return () => networkListeners.delete(listener);
          },
        },
        fetch: (request) =>
          signal.aborted ? Promise.reject(signal.reason) : network.fetch(request),
        openSocket: (url) => new WebSocket(url),
        getDeviceTime: () => Date.now() + clockError,
      });
      app = { engine, controller };
      signal.addEventListener('abort', engine.start());
      await engine.load();
    },
  };
}
