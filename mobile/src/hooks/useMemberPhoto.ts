import { useEffect } from 'react';
import type { ImageURISource } from 'react-native';

import { downloadPhoto } from '../api/photos';
import type { Member } from '../api/types';
import { useEngine } from '../store/EngineProvider';
import type { SyncEngine } from '../sync/createSyncEngine';
import { useEngineValue } from './useEngineValue';

interface StoredPhoto {
  version: number;
  source: ImageURISource;
}

function getStorageKey(memberId: string): string {
  return `photo.${memberId}`;
}

/** Downloads and stores a photo. The query joins the calls of all avatars of one member. */
function storePhoto(engine: SyncEngine, memberId: string, version: number): Promise<void> {
  return engine.queryClient.prefetchQuery({
    queryKey: ['memberPhoto', memberId, version],
    staleTime: Infinity,
    queryFn: async ({ signal }) => {
      const uri = await downloadPhoto(engine.api, memberId, version, signal);
      const photo: StoredPhoto = { version, source: { uri } };
      return !signal.aborted && engine.familyValues.set(getStorageKey(memberId), photo);
    },
  });
}

function removeStoredPhoto({ familyValues }: SyncEngine, memberId: string): void {
  const key = getStorageKey(memberId);
  if (familyValues.get(key)) void familyValues.set(key, undefined);
}

/** Returns the member's photo. It is stored with the family's data, so it also shows offline. */
export function useMemberPhoto(member: Member | undefined): ImageURISource | undefined {
  const engine = useEngine();
  const memberId = member?.id ?? '';
  const version = member?.photoVersion ?? null;
  const source = useEngineValue(() => {
    const photo = engine.familyValues.get<StoredPhoto>(getStorageKey(memberId));
    return photo?.version === version ? photo.source : undefined;
  });
  const shouldDownload = useEngineValue(
    () => version !== null && !source && engine.getSyncStatus().isOnline,
  );

  useEffect(() => {
    if (version === null) removeStoredPhoto(engine, memberId);
    else if (shouldDownload) void storePhoto(engine, memberId, version);
  }, [engine, memberId, shouldDownload, version]);

  return source;
}
