import type { Birthday, GiftIdea, Member } from '../../api/types';
import { groupByKey } from '../records/groupByKey';
import { formatCount } from '../text/formatCount';
import { joinNames } from '../text/joinNames';
import { sortByText } from '../text/sortByText';

export interface GiftPlan {
  /** Ideas and bought gifts. */
  planned: GiftIdea[];
  given: GiftIdea[];
  /** The sum of the estimates in `planned`, or null if none has an estimate. */
  totalPrice: number | null;
}

export function getGiftPlan(giftIdeas: readonly GiftIdea[], birthdayId: string): GiftPlan {
  const sortedIdeas = sortByText(
    giftIdeas.filter((giftIdea) => giftIdea.birthdayId === birthdayId),
    (giftIdea) => giftIdea.text,
  );
  const planned = sortedIdeas.filter(({ status }) => status !== 'given');
  const prices = planned.flatMap(({ priceEstimate }) => priceEstimate ?? []);
  const totalCents = prices.reduce((sum, price) => sum + Math.round(price * 100), 0);
  return {
    planned,
    given: sortedIdeas.filter(({ status }) => status === 'given'),
    totalPrice: prices.length > 0 ? totalCents / 100 : null,
  };
}

/** Maps a birthday's id to "2 gift ideas" or, if all planned gifts are bought, "1 gift bought". */
export function summarizeGiftPlans(giftIdeas: readonly GiftIdea[]): Map<string, string> {
  const planned = giftIdeas.filter(({ status }) => status !== 'given');
  const summaries = new Map<string, string>();
  for (const [birthdayId, gifts] of groupByKey(planned, (giftIdea) => giftIdea.birthdayId)) {
    const ideaCount = gifts.filter(({ status }) => status === 'idea').length;
    const summary =
      ideaCount > 0
        ? formatCount(ideaCount, 'gift idea')
        : `${formatCount(gifts.length, 'gift')} bought`;
    summaries.set(birthdayId, summary);
  }
  return summaries;
}

/** Names the members who receive the gift ideas. `userId` must not be the linked member. */
export function describeGiftAudience(
  birthday: Birthday,
  members: readonly Member[],
  userId: string,
): string {
  const otherUsers = birthday.shared
    ? members.filter(({ id, isChild }) => id !== userId && !isChild)
    : [];
  const linkedUser = otherUsers.find(({ id }) => id === birthday.linkedUserId);
  const viewerNames = otherUsers
    .filter((member) => member !== linkedUser)
    .map(({ displayName }) => displayName);
  const viewers = viewerNames.length > 0 ? joinNames(['You', ...viewerNames]) : 'Only you';
  const exclusion = linkedUser ? `Hidden from ${linkedUser.displayName}. ` : '';
  return `${exclusion}${viewers} can see these gift ideas.`;
}
