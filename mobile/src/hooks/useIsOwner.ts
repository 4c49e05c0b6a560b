import { useEngineValue } from './useEngineValue';

/** Whether the user owns their family. False without a family. */
export function useIsOwner(): boolean {
  return useEngineValue((engine) => {
    const family = engine.getFamily();
    return family !== null && family.ownerId === engine.getUser()?.id;
  });
}
