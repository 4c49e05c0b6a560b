import type { ApiClient } from '../api/createApiClient';
import { NetworkError } from '../api/errors';
import type { paths } from '../api/schema';
import type { Family, User } from '../api/types';
import { unwrapResponse } from '../api/unwrapResponse';
import type { SessionManager } from './session';

type BodyOf<Operation extends { requestBody: { content: { 'application/json': unknown } } }> =
  Operation['requestBody']['content']['application/json'];

/** The requests that change the session. Each one throws ApiError or NetworkError. */
export interface AccountActions {
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Works offline. Discards the queue, so the caller warns first if edits are pending. */
  signOut(): Promise<void>;
  createFamily(body: BodyOf<paths['/families']['post']>): Promise<void>;
  joinFamily(body: BodyOf<paths['/families/join']['post']>): Promise<void>;
  leaveFamily(): Promise<void>;
  deleteFamily(confirmName: string): Promise<void>;
  deleteAccount(): Promise<void>;
  updateProfile(body: BodyOf<paths['/me']['patch']>): Promise<void>;
}

export function createAccountActions(
  api: ApiClient,
  sessions: SessionManager,
  synchronize: () => Promise<void>,
): AccountActions {
  async function enterFamily(
    { displayName, colour }: Pick<User, 'displayName' | 'colour'>,
    request: () => Promise<Family>,
  ): Promise<void> {
    await sessions.updateUser(async (user) => {
      const family = await request();
      return { ...user, displayName, colour, familyId: family.id };
    });
    await synchronize();
  }

  function exitFamily(request: (user: User) => Promise<unknown>): Promise<void> {
    return sessions.updateUser(async (user) => {
      await request(user);
      return { ...user, familyId: null };
    });
  }

  return {
    async requestCode(email) {
      await unwrapResponse(api.POST('/auth/code', { body: { email } }));
    },

    async signIn(email, code) {
      const body = { email, code };
      const { token, user } = await unwrapResponse(api.POST('/auth/verify', { body }));
      await sessions.signIn(token, user);
      await synchronize();
    },

    signOut: () => sessions.signOut(),

    createFamily: (body) =>
      enterFamily(body, () => unwrapResponse(api.POST('/families', { body }))),

    joinFamily: (body) =>
      enterFamily(body, () => unwrapResponse(api.POST('/families/join', { body }))),

    async leaveFamily() {
      // The queue cannot be sent after the membership has ended.
      await synchronize();
      if (sessions.getActive()?.replica?.queue.getUnsent().length) {
        throw new NetworkError('Cannot leave the family while the queue has unsent mutations');
      }
      await exitFamily(({ id: userId }) =>
        unwrapResponse(api.DELETE('/family/members/{userId}', { params: { path: { userId } } })),
      );
    },

    deleteFamily: (confirmName) =>
      exitFamily(() =>
        unwrapResponse(api.DELETE('/family', { params: { query: { confirmName } } })),
      ),

    deleteAccount: () => sessions.signOut(() => unwrapResponse(api.DELETE('/me'))),

    async updateProfile(body) {
      await sessions.updateUser(() => unwrapResponse(api.PATCH('/me', { body })));
      await synchronize();
    },
  };
}
