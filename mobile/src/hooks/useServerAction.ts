import { useState } from 'react';

import { getErrorMessage } from '../api/getErrorMessage';
import { useEngine } from '../store/EngineProvider';
import type { SyncEngine } from '../sync/createSyncEngine';
import { useToast } from './useToast';

type SendRequest = (engine: SyncEngine) => Promise<unknown>;

interface ServerAction {
  /** Runs `sendRequest` and pulls its result. On a failure, shows a toast and resolves false. */
  runAction: (sendRequest: SendRequest) => Promise<boolean>;
  isPending: boolean;
}

/** For changes to the family or the account, which need the server's answer and are never queued. */
export function useServerAction(
  describeError: (error: unknown) => string = getErrorMessage,
): ServerAction {
  const engine = useEngine();
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);

  async function runAction(sendRequest: SendRequest): Promise<boolean> {
    setIsPending(true);
    try {
      await sendRequest(engine);
      await engine.synchronize();
      return true;
    } catch (error) {
      showToast({ message: describeError(error), tone: 'error' });
      return false;
    } finally {
      setIsPending(false);
    }
  }

  return { runAction, isPending };
}
