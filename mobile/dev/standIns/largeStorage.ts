import { delMany, getMany, keys as listKeys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '../../src/sync/storage';

/** In a browser, AsyncStorage is localStorage, whose quota is about 8,000 records. */
export const indexedDbStorage: KeyValueStorage = {
  getAllKeys: () => listKeys<string>(),
  async multiGet(keys) {
    const texts = await getMany<string | undefined>([...keys]);
    return keys.map((key, index) => [key, texts[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries),
  multiRemove: (keys) => delMany([...keys]),
};
