import type { Session } from '../sync/createSyncEngine';
import { useEngineValue } from './useEngineValue';

export function useSession(): Session {
  return useEngineValue((engine) => engine.getSession());
}
