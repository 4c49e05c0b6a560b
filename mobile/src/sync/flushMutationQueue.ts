import { ApiError, isMembershipError, isUnauthorizedError } from '../api/errors';
import { listDependentMutations, type Mutation } from './mutation';
import { addNotices, createErrorNotice } from './notices';
import { storeRecentWrite } from './recentWrites';
import type { Replica } from './replica';
import { sendEventBatch, sendMutation } from './sendMutations';

// A pull follows each flush, so other members' changes arrive while a long queue drains.
const MAX_REQUEST_COUNT = 100;

/** Returns whether sending the same request again cannot succeed. */
function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    error.status !== 429 &&
    !isUnauthorizedError(error) &&
    !isMembershipError(error)
  );
}

/** The server would cap a future `updatedAt` anew on each retry, and so overwrite later edits. */
async function capFutureTimes(
  { clock, queue }: Replica,
  mutations: readonly Mutation[],
): Promise<void> {
  const futureMutations = mutations.filter(({ updatedAt }) => clock.isFutureTime(updatedAt));
  await queue.setUpdatedAt(futureMutations, new Date(clock.getTime()).toISOString());
}

async function dropMutations(
  replica: Replica,
  refused: readonly Mutation[],
  error: ApiError,
): Promise<void> {
  const { queue, values } = replica;
  const laterMutations = queue.getUnsent().slice(refused.length);
  const dropped = [...refused, ...listDependentMutations(refused, laterMutations)];
  // The notices are stored first, so that a crash cannot drop an edit silently.
  await addNotices(
    values,
    dropped.map((mutation) => createErrorNotice(mutation, error)),
  );
  await queue.remove(dropped);
}

/**
 * Sends unsent mutations in order, and drops and reports those that the server refuses.
 * Any other failure is thrown and leaves the mutation at the head of the queue.
 */
export async function flushMutationQueue(replica: Replica): Promise<void> {
  const { clock, queue, recordApi, values } = replica;
  for (let requestCount = 0; requestCount < MAX_REQUEST_COUNT; requestCount += 1) {
    const [mutation] = queue.getUnsent();
    // The pull that follows verifies the clock and the cursor, and then the flush runs again.
    if (!mutation || !clock.isVerified()) return;
    const { batchId } = mutation;
    const mutations = batchId
      ? queue.getUnsent().filter((candidate) => candidate.batchId === batchId)
      : [mutation];
    await capFutureTimes(replica, mutations);

    try {
      if (batchId) {
        await sendEventBatch(recordApi, mutations);
      } else {
        const record = await sendMutation(recordApi, mutation);
        if (record && mutation.action === 'update')
          await storeRecentWrite(values, mutation, record);
      }
      await queue.markAccepted(mutations);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (batchId) replica.errorByBatchId.set(batchId, error);
      await dropMutations(replica, mutations, error);
    }
    replica.notifyListeners();
  }
}
