import { replaceEqualDeep } from '@tanstack/react-query';

import { buildAuthHeaders, createApiClient, type ApiClient } from '../api/createApiClient';
import { isUnauthorizedError } from '../api/errors';
import type { User } from '../api/types';
import { unwrapResponse } from '../api/unwrapResponse';
import type { Author } from './applyMutation';
import { createMutex } from './concurrency';
import type { EngineContext } from './engineOptions';
import { openReplica, removeStoredReplicas, type Replica } from './replica';
import { openStorageScope, parseStoredValue } from './storage';

/** Describes a membership that ended without the user's action on this device. */
export interface Removal {
  familyName: string;
  /** The names of the records whose edits were never sent. */
  unsentRecordNames: string[];
}

interface StoredSession {
  user: User;
  removal?: Removal;
}

export interface ActiveSession extends StoredSession {
  token: string;
  /** Undefined while the user has no family. */
  replica?: Replica;
}

/** Owns the token, the user and the replica. Its transitions run one at a time. */
export interface SessionManager {
  getActive(): ActiveSession | undefined;
  /** Whether the last session ended with a 401 instead of a sign-out. */
  isExpired(): boolean;
  /** Opens the stored session, unless a session is active. */
  restore(): Promise<void>;
  signIn(token: string, user: User): Promise<void>;
  /** Runs `request` and applies the user that it returns, with a teardown if the family differs. */
  updateUser(request: (user: User) => Promise<User>): Promise<void>;
  /** Fetches the user, and reports a changed family as a removal. */
  refreshUser(): Promise<void>;
  dismissRemoval(): Promise<void>;
  /** Ends the session of `token`, but keeps its stored replica for the same user's next sign-in. */
  expire(token: string): Promise<void>;
  /** Runs `request`, then ends the session and removes all its data from the device. */
  signOut(request?: () => Promise<unknown>): Promise<void>;
}

const SESSION_KEY = 'current';

function describeRemoval({ cache, queue }: Replica): Removal {
  const nameById = new Map(queue.getUnsent().map(({ id, recordName }) => [id, recordName]));
  return {
    familyName: cache.getCheckpoint().family?.name ?? '',
    unsentRecordNames: [...nameById.values()],
  };
}

export function createSessionManager(context: EngineContext): SessionManager {
  const { apiUrl, fetch, storage, tokenStorage, queryClient, notifyListeners } = context;
  const scope = openStorageScope(storage).openScope('session');
  const runExclusive = createMutex();
  let active: ActiveSession | undefined;
  let expiredSession: StoredSession | undefined;

  const createClient = (token: string): ApiClient =>
    createApiClient({ apiUrl, fetch, getHeaders: () => buildAuthHeaders(token) });
  const fetchUser = (token: string): Promise<User> =>
    unwrapResponse(createClient(token).GET('/me'));
  const getAuthor = ({ id, familyId }: User): Author | undefined =>
    familyId ? { userId: id, familyId } : undefined;

  async function openSession(token: string, { user, removal }: StoredSession): Promise<void> {
    const author = getAuthor(user);
    const replica = author && (await openReplica(context, author, token));
    active = { token, user, removal, replica };
    expiredSession = undefined;
    notifyListeners();
  }

  function closeReplica(): void {
    active?.replica?.close();
    if (active) active = { ...active, replica: undefined };
    queryClient.clear();
  }

  /** Closes the replica and removes the stored data of everyone but `keptUser`. */
  async function runTeardown(keptUser?: User): Promise<void> {
    closeReplica();
    await removeStoredReplicas(storage, keptUser && getAuthor(keptUser));
    await scope.tryRemove([SESSION_KEY]);
  }

  async function replaceSession(token: string, session: StoredSession): Promise<void> {
    await runTeardown(session.user);
    await tokenStorage.setToken(token);
    await scope.tryWrite([[SESSION_KEY, session]]);
    await openSession(token, session);
  }

  async function applyUser(
    session: ActiveSession,
    receivedUser: User,
    removal?: Removal,
  ): Promise<void> {
    const user = replaceEqualDeep(session.user, receivedUser);
    if (user.familyId !== session.user.familyId) {
      await replaceSession(session.token, { user, removal });
    } else if (user !== session.user) {
      await storeSession({ ...session, user });
    }
  }

  async function storeSession(session: ActiveSession): Promise<void> {
    active = session;
    notifyListeners();
    await scope.tryWrite([[SESSION_KEY, { user: session.user, removal: session.removal }]]);
  }

  /** Returns the removal that happened while the session of `user` was expired, if any. */
  async function findMissedRemoval(token: string, user: User): Promise<Removal | undefined> {
    const author = expiredSession && getAuthor(expiredSession.user);
    if (author?.userId !== user.id || author.familyId === user.familyId) return undefined;
    const replica = await openReplica(context, author, token);
    replica.close();
    return describeRemoval(replica);
  }

  async function restoreSession(): Promise<void> {
    if (active) return;
    const [token, texts] = await Promise.all([tokenStorage.getToken(), scope.readAll()]);
    const parsedSession = parseStoredValue<StoredSession>(texts.get(SESSION_KEY));
    const session = parsedSession?.user?.id ? parsedSession : undefined;
    if (!token) {
      expiredSession = session;
    } else if (session) {
      await openSession(token, session);
    } else {
      try {
        await replaceSession(token, { user: await fetchUser(token) });
      } catch (error) {
        if (!isUnauthorizedError(error)) throw error;
        await tokenStorage.deleteToken();
      }
    }
  }

  return {
    getActive: () => active,
    isExpired: () => expiredSession !== undefined,
    restore: () => runExclusive(restoreSession),

    signIn: (token, user) =>
      runExclusive(async () => {
        await replaceSession(token, { user, removal: await findMissedRemoval(token, user) });
      }),

    updateUser: (request) =>
      runExclusive(async () => {
        if (active) await applyUser(active, await request(active.user));
      }),

    async refreshUser() {
      const session = active;
      if (!session) return;
      const user = await fetchUser(session.token);
      await runExclusive(async () => {
        if (session !== active) return;
        await applyUser(session, user, session.replica && describeRemoval(session.replica));
      });
    },

    dismissRemoval: () =>
      runExclusive(async () => {
        if (active) await storeSession({ ...active, removal: undefined });
      }),

    expire: (token) =>
      runExclusive(async () => {
        if (active?.token !== token) return;
        expiredSession = { user: active.user };
        closeReplica();
        active = undefined;
        notifyListeners();
        await tokenStorage.deleteToken();
      }),

    signOut: (request) =>
      runExclusive(async () => {
        await request?.();
        const token = active?.token;
        await tokenStorage.deleteToken();
        await runTeardown();
        active = undefined;
        expiredSession = undefined;
        notifyListeners();
        // Signing out works offline; the server ends an unused session by itself.
        if (token)
          createClient(token)
            .DELETE('/auth/session')
            .catch(() => undefined);
      }),
  };
}
