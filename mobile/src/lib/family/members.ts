import type { Member } from '../../api/types';

/** Returns the user, then the other adults, then the children, each group in its given order. */
export function sortMembers(members: readonly Member[], userId: string): Member[] {
  function getRank({ id, isChild }: Member): number {
    if (id === userId) return 0;
    return isChild ? 2 : 1;
  }
  return [...members].sort((first, second) => getRank(first) - getRank(second));
}

export function canBecomeOwner(member: Member, ownerId: string): boolean {
  return !member.isChild && member.id !== ownerId;
}

export function findUnusedColour(
  colours: readonly string[],
  members: readonly Member[],
): string | undefined {
  return colours.find((colour) =>
    members.every((member) => member.colour.toUpperCase() !== colour),
  );
}
