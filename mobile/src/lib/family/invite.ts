import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { Family } from '../../api/types';
import { formatCount } from '../text/formatCount';

export function isInviteExpired(inviteExpiresAt: string, now: Date): boolean {
  return Date.parse(inviteExpiresAt) <= now.getTime();
}

/** Describes an `inviteExpiresAt` that is after `now`: "expires in 6 days". */
export function describeInviteExpiry(inviteExpiresAt: string, now: Date): string {
  const remainingMs = Date.parse(inviteExpiresAt) - now.getTime();
  if (remainingMs < millisecondsInHour) return 'expires within the hour';
  if (remainingMs < millisecondsInDay) {
    return `expires in ${formatCount(Math.floor(remainingMs / millisecondsInHour), 'hour')}`;
  }
  return `expires in ${formatCount(Math.round(remainingMs / millisecondsInDay), 'day')}`;
}

export function buildInviteMessage({ name, inviteCode, inviteUrl }: Family): string {
  return [
    `Join “${name}” on Kinweek to share our calendar, tasks and shopping lists:`,
    inviteUrl,
    `Or enter the code ${inviteCode} in the app.`,
  ].join('\n');
}
