import { useFamily, useMember } from '../../hooks/useFamily';

export function useOwnerName(): string {
  return useMember(useFamily().ownerId)?.displayName ?? 'the owner';
}
