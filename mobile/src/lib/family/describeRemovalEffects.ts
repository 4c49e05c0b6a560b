import type { Member } from '../../api/types';
import { formatCount } from '../text/formatCount';

export function describeRemovalEffects(
  { isChild }: Pick<Member, 'isChild'>,
  openTaskCount: number,
): string {
  const effects = isChild
    ? 'Their events stay on the calendar.'
    : 'They lose access straight away and the invite code changes. What they shared stays.';
  return openTaskCount > 0
    ? `${effects} ${formatCount(openTaskCount, 'open task')} will become unassigned.`
    : effects;
}
