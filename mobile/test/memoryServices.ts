import type { NetworkService } from '../src/services/network';
import type { TokenStorage } from '../src/services/tokenStorage';
import type { OpenSocket } from '../src/sync/liveConnection';
import type { KeyValueStorage } from '../src/sync/storage';

export function createMemoryStorage(entries = new Map<string, string>()): KeyValueStorage {
  return {
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    multiSet: async (newEntries) => newEntries.forEach(([key, text]) => entries.set(key, text)),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}

export function createMemoryTokenStorage(initialToken: string | null = null): TokenStorage {
  let token = initialToken;
  return {
    getToken: async () => token,
    setToken: async (newToken) => {
      token = newToken;
    },
    deleteToken: async () => {
      token = null;
    },
  };
}

/** Never reports a change. */
export const staticNetwork: NetworkService = { subscribe: () => () => {} };

/** Returns a socket that never opens. */
export const openIdleSocket: OpenSocket = () => ({ addEventListener() {}, send() {}, close() {} });
