import type { QueryClient } from '@tanstack/react-query';

import type { Fetch } from '../api/fetchWithTimeout';
import type { NetworkService } from '../services/network';
import type { TokenStorage } from '../services/tokenStorage';
import type { OpenSocket } from './liveConnection';
import type { KeyValueStorage } from './storage';
import type { StoredValues } from './storedValues';

export interface EngineOptions {
  apiUrl: string;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  network: NetworkService;
  fetch?: Fetch;
  openSocket?: OpenSocket;
  /** Returns the device's time in epoch milliseconds. */
  getDeviceTime?: () => number;
  /** Returns elapsed milliseconds, which a change of the device's time does not affect. */
  getMonotonicTime?: () => number;
}

/** The dependencies that the modules of one engine share. */
export interface EngineContext extends Required<EngineOptions> {
  deviceValues: StoredValues;
  queryClient: QueryClient;
  notifyListeners(): void;
}
