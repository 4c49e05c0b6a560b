import { parseStoredValue, type StorageScope } from './storage';

/** JSON values that are read from memory and written through to storage. */
export interface StoredValues {
  get<Value>(key: string): Value | undefined;
  get<Value>(key: string, defaultValue: Value): Value;
  /** Sets `key` in memory at once; `undefined` removes it. Resolves false if it was not stored. */
  set(key: string, value: unknown): Promise<boolean>;
}

export interface LoadableValues extends StoredValues {
  load(): Promise<void>;
}

export function createStoredValues(scope: StorageScope, onChange: () => void): LoadableValues {
  // Values are parsed on first use, so a large one does not delay the launch.
  let storedTexts = new Map<string, string | null>();
  const values = new Map<string, unknown>();

  return {
    async load() {
      storedTexts = await scope.readAvailable();
    },
    get<Value>(key: string, defaultValue?: Value) {
      if (!values.has(key) && storedTexts.has(key)) {
        values.set(key, parseStoredValue(storedTexts.get(key)));
        storedTexts.delete(key);
      }
      const value = values.get(key);
      return value === undefined ? defaultValue : (value as Value);
    },
    set(key, value) {
      values.set(key, value);
      const result = value === undefined ? scope.tryRemove([key]) : scope.tryWrite([[key, value]]);
      onChange();
      return result;
    },
  };
}
