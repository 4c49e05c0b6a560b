import { useContext } from 'react';

import type { Family, Member, SubscriptionStatus, User } from '../api/types';
import { LastFamilyContext, LastUserContext } from '../store/EngineProvider';
import { useEngineValue } from './useEngineValue';

export function useCurrentUser(): User {
  const user = useContext(LastUserContext);
  if (!user) throw new Error('useCurrentUser requires a session with status "signedIn"');
  return user;
}

export function useFamily(): Family {
  const family = useContext(LastFamilyContext);
  if (!family) throw new Error('useFamily requires a session with hasFamily true');
  return family;
}

export function useMembers(): readonly Member[] {
  return useEngineValue((engine) => engine.getMembers());
}

/** Returns undefined for a former member. */
export function useMember(id: string | null | undefined): Member | undefined {
  return useEngineValue((engine) => engine.getMembers().find((member) => member.id === id));
}

export function useSubscriptionStatus(): SubscriptionStatus {
  return useEngineValue((engine) => engine.getSubscriptionStatus());
}
