import type { Birthday, GiftIdea, Member } from '../../api/types';
import { formatCount } from '../text/formatCount';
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
  const countsByBirthdayId = new Map<string, { idea: number; bought: number }>();
  for (const { birthdayId, status } of giftIdeas) {
    if (status !== 'given') {
      const counts = countsByBirthdayId.get(birthdayId) ?? { idea: 0, bought: 0 };
      counts[status] += 1;
      countsByBirthdayId.set(birthdayId, counts);
    }
  }
  return new Map(
    Array.from(countsByBirthdayId, ([birthdayId, { idea, bought }]) => [
      birthdayId,
      idea > 0 ? formatCount(idea, 'gift idea') : `${formatCount(bought, 'gift')} bought`,
    ]),
  );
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
  const lastViewerName = viewerNames.pop();
  const viewers = lastViewerName
    ? `${['You', ...viewerNames].join(', ')} and ${lastViewerName}`
    : 'Only you';
  const exclusion = linkedUser ? `Hidden from ${linkedUser.displayName}. ` : '';
  return `${exclusion}${viewers} can see these gift ideas.`;
}
