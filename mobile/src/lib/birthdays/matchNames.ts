import type { Member } from '../../api/types';
import { normalizeText } from '../text/normalizeText';

/** True if the names are equal, or one is the leading words of the other: "Tom" and "Tom Hart". */
export function isMatchingName(firstName: string, secondName: string): boolean {
  const firstKey = `${normalizeText(firstName)} `;
  const secondKey = `${normalizeText(secondName)} `;
  return firstKey.startsWith(secondKey) || secondKey.startsWith(firstKey);
}

/** Prefers a member whose whole name matches. */
export function findMatchingMember(name: string, members: readonly Member[]): Member | undefined {
  return (
    members.find(({ displayName }) => normalizeText(displayName) === normalizeText(name)) ??
    members.find(({ displayName }) => isMatchingName(displayName, name))
  );
}
