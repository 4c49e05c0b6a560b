import { NetworkError } from '../api/errors';
import type { SyncPage, User } from '../api/types';
import { unwrapResponse } from '../api/unwrapResponse';
import { addNotices } from './notices';
import { detectOverwrites } from './recentWrites';
import { recoverLostChanges } from './recoverLostChanges';
import type { Replica } from './replica';

async function fetchPage(replica: Replica): Promise<SyncPage> {
  const { api, cache, clock, signal } = replica;
  const since = cache.getCheckpoint().cursor ?? undefined;
  const requestTime = clock.getTime();
  const page = await unwrapResponse(api.GET('/sync', { params: { query: { since } } }));
  if (signal.aborted) throw new NetworkError('The replica was closed during GET /sync');
  if (!page?.cursor) throw new NetworkError('Response to GET /sync has no cursor');
  clock.correctOffset(page.serverTimestamp, requestTime);
  if (!since || page.cursor >= since) return page;

  // A cursor goes back only when the server was restored from a backup.
  await recoverLostChanges(replica, page.cursor);
  return fetchPage(replica);
}

/** Applies all changes after the cursor to the cache. Returns the user, if a page contained it. */
export async function pullChanges(replica: Replica): Promise<User | undefined> {
  const { author, cache, queue, values } = replica;
  // Only a pull that starts after the server accepted a mutation is sure to contain its result.
  const confirmedMutations = queue.getAccepted();
  let user: User | undefined;
  let page: SyncPage;

  do {
    page = await fetchPage(replica);
    user = page.user ?? user;
    const previousCheckpoint = cache.getCheckpoint();
    cache.applyPage(page);
    if (cache.getCheckpoint() !== previousCheckpoint) replica.notifyListeners();
    await addNotices(values, detectOverwrites(values, page, author.userId));
    await cache.persistChanges();
  } while (page.hasMore);

  if (confirmedMutations.length > 0) {
    await queue.remove(confirmedMutations);
    replica.notifyListeners();
  }
  return user;
}
