import { StorageError } from '../api/errors';

type StoredText = readonly [key: string, text: string | null];

/** The part of AsyncStorage that the engine uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly StoredText[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

// A release that increments the version must migrate the stored queue.
const FORMAT_VERSION = 1;

/** The JSON values under one key prefix. */
export interface StorageScope {
  /** Returns the stored JSON texts by key. */
  readAll(): Promise<Map<string, string | null>>;
  /** Like `readAll`, but a key that cannot be read, as one over Android's size limit, gives null. */
  readAvailable(): Promise<Map<string, string | null>>;
  /** Stores each value as JSON. Throws StorageError. */
  write(entries: readonly (readonly [key: string, value: unknown])[]): Promise<void>;
  /** Like `write`, for values that the engine can work without. Returns false on failure. */
  tryWrite(entries: readonly (readonly [key: string, value: unknown])[]): Promise<boolean>;
  /** Returns false on failure. */
  tryRemove(keys: readonly string[]): Promise<boolean>;
  listKeys(): Promise<string[]>;
  openScope(name: string): StorageScope;
}

export function openStorageScope(
  storage: KeyValueStorage,
  prefix = `kinweek/v${FORMAT_VERSION}/`,
): StorageScope {
  async function readEntries(keys: string[]): Promise<StoredText[]> {
    const entries = keys.length > 0 ? await storage.multiGet(keys.map((key) => prefix + key)) : [];
    return entries.map(([key, text]) => [key.slice(prefix.length), text] as const);
  }

  const scope: StorageScope = {
    async listKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    readAll: async () => new Map(await readEntries(await scope.listKeys())),
    async readAvailable() {
      const keys = await scope.listKeys();
      const readEntry = (key: string): Promise<StoredText[]> =>
        readEntries([key]).catch(() => [[key, null] as const]);
      const entries = await readEntries(keys).catch(async () =>
        (await Promise.all(keys.map(readEntry))).flat(),
      );
      return new Map(entries);
    },
    async write(entries) {
      if (entries.length === 0) return;
      try {
        await storage.multiSet(
          entries.map(([key, value]) => [prefix + key, JSON.stringify(value)]),
        );
      } catch (cause) {
        throw new StorageError(`Cannot write ${entries.length} keys under ${prefix}`, { cause });
      }
    },
    tryWrite: (entries) => isFulfilled(scope.write(entries)),
    tryRemove: async (keys) =>
      keys.length === 0 || isFulfilled(storage.multiRemove(keys.map((key) => prefix + key))),
    openScope: (name) => openStorageScope(storage, `${prefix}${name}/`),
  };
  return scope;
}

function isFulfilled(operation: Promise<void>): Promise<boolean> {
  return operation.then(
    () => true,
    () => false,
  );
}

/** Parses a stored JSON text. Returns undefined if `text` is missing or corrupt. */
export function parseStoredValue<Value>(text: string | null | undefined): Value | undefined {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    return undefined;
  }
}
