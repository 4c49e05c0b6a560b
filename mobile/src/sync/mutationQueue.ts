import type { RecordType } from '../api/types';
import type { Mutation } from './mutation';
import { RECORD_TYPES } from './recordTypes';
import { parseStoredValue, type StorageScope } from './storage';

interface StoredEntry {
  mutation: Mutation;
  isAccepted: boolean;
}

interface UnsentIndex {
  mutations: readonly Mutation[];
  recordKeys: ReadonlySet<string>;
}

/** The stored mutations, one key each. A mutation is unsent until the server has accepted it. */
export interface MutationQueue {
  /** The number of entries that could not be parsed at load, and were removed. */
  corruptEntryCount: number;
  /** Returns the unsent mutations in order. */
  getUnsent(): readonly Mutation[];
  getAccepted(): readonly Mutation[];
  /** Returns accepted and unsent mutations in order. The identity changes only with the content. */
  getMutations(recordType: RecordType): readonly Mutation[];
  hasUnsentMutation(recordType: RecordType, id: string): boolean;
  /** Stores all of `mutations` or, throwing StorageError, none. */
  append(mutations: readonly Mutation[]): Promise<void>;
  setUpdatedAt(mutations: readonly Mutation[], updatedAt: string): Promise<void>;
  markAccepted(mutations: readonly Mutation[]): Promise<void>;
  remove(mutations: readonly Mutation[]): Promise<void>;
}

function parseEntry(text: string | null): StoredEntry | undefined {
  const entry = parseStoredValue<StoredEntry>(text);
  const mutation = entry?.mutation;
  const isValid = mutation?.id && mutation.fields && RECORD_TYPES.includes(mutation.recordType);
  return isValid ? entry : undefined;
}

export async function loadMutationQueue(scope: StorageScope): Promise<MutationQueue> {
  // The insertion order of this map is the queue's order.
  const keyByMutation = new Map<Mutation, string>();
  const accepted = new Set<Mutation>();
  const corruptKeys: string[] = [];
  let lastSequence = 0;

  const storedTexts = [...(await scope.readAll())];
  for (const [key, text] of storedTexts.sort(
    ([first], [second]) => Number(first) - Number(second),
  )) {
    lastSequence = Number(key);
    const entry = parseEntry(text);
    if (entry) {
      keyByMutation.set(entry.mutation, key);
      if (entry.isAccepted) accepted.add(entry.mutation);
    } else {
      corruptKeys.push(key);
    }
  }
  await scope.tryRemove(corruptKeys);

  // Derived from the collections above on first use after a change.
  const mutationsByType = new Map<RecordType, readonly Mutation[]>();
  let unsent: UnsentIndex | undefined;

  function getUnsentIndex(): UnsentIndex {
    if (!unsent) {
      const mutations = [...keyByMutation.keys()].filter((mutation) => !accepted.has(mutation));
      unsent = {
        mutations,
        recordKeys: new Set(mutations.map(({ recordType, id }) => recordType + id)),
      };
    }
    return unsent;
  }

  const getKey = (mutation: Mutation): string => String(keyByMutation.get(mutation));

  function rewriteEntries(mutations: readonly Mutation[]): Promise<boolean> {
    return scope.tryWrite(
      mutations.map((mutation) => [
        getKey(mutation),
        { mutation, isAccepted: accepted.has(mutation) },
      ]),
    );
  }

  return {
    corruptEntryCount: corruptKeys.length,
    getUnsent: () => getUnsentIndex().mutations,
    getAccepted: () => [...accepted],
    hasUnsentMutation: (recordType, id) => getUnsentIndex().recordKeys.has(recordType + id),

    getMutations(recordType) {
      const mutations =
        mutationsByType.get(recordType) ??
        [...keyByMutation.keys()].filter((mutation) => mutation.recordType === recordType);
      mutationsByType.set(recordType, mutations);
      return mutations;
    },

    async append(mutations) {
      const entries = mutations.map((mutation): [string, StoredEntry] => {
        lastSequence += 1;
        return [String(lastSequence), { mutation, isAccepted: false }];
      });
      try {
        await scope.write(entries);
      } catch (error) {
        await scope.tryRemove(entries.map(([key]) => key));
        throw error;
      }
      for (const [key, { mutation }] of entries) {
        keyByMutation.set(mutation, key);
        mutationsByType.delete(mutation.recordType);
      }
      unsent = undefined;
    },

    async setUpdatedAt(mutations, updatedAt) {
      for (const mutation of mutations) mutation.updatedAt = updatedAt;
      await rewriteEntries(mutations);
    },

    async markAccepted(mutations) {
      mutations.forEach((mutation) => accepted.add(mutation));
      unsent = undefined;
      // If this write fails, a restart sends the mutation again, which the server ignores.
      await rewriteEntries(mutations);
    },

    async remove(mutations) {
      const keys = mutations.map(getKey);
      for (const mutation of mutations) {
        keyByMutation.delete(mutation);
        accepted.delete(mutation);
        mutationsByType.delete(mutation.recordType);
      }
      unsent = undefined;
      await scope.tryRemove(keys);
    },
  };
}
