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

/** Returns the first of `colours` that none of `owners`, the members and feeds, has. */
export function findUnusedColour(
  colours: readonly string[],
  owners: readonly { colour: string }[],
): string | undefined {
  return colours.find((colour) => owners.every((owner) => owner.colour.toUpperCase() !== colour));
}

export function isChildMember(memberId: string, members: readonly Member[]): boolean {
  return members.some(({ id, isChild }) => isChild && id === memberId);
}

/** Returns the name for use inside a sentence. `member` is undefined for a former member. */
export function getMemberName(member: Member | undefined): string {
  return member?.displayName ?? 'a former member';
}
