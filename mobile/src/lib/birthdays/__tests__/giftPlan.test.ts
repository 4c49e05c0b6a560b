import { buildBirthday, buildGiftIdea, buildMember } from '../../../../test/records';
import { describeGiftAudience, getGiftPlan, summarizeGiftPlans } from '../giftPlan';

const birthdayId = 'rosa';

test("the total covers the birthday's ideas and bought gifts", () => {
  const giftIdeas = [
    buildGiftIdea({ birthdayId, priceEstimate: 0.1, status: 'idea' }),
    buildGiftIdea({ birthdayId, priceEstimate: 0.2, status: 'bought' }),
    buildGiftIdea({ birthdayId, priceEstimate: 40, status: 'given' }),
    buildGiftIdea({ birthdayId: 'other', priceEstimate: 5 }),
  ];

  expect(getGiftPlan(giftIdeas, birthdayId).totalPrice).toBe(0.3);
});

test('there is no total without an estimate', () => {
  expect(
    getGiftPlan([buildGiftIdea({ birthdayId, priceEstimate: null })], birthdayId).totalPrice,
  ).toBeNull();
});

test.each([
  [['idea', 'idea', 'bought'], '2 gift ideas'],
  [['bought', 'given'], '1 gift bought'],
  [['given'], undefined],
] as const)('summarises the statuses %j as %j', (statuses, expected) => {
  const giftIdeas = statuses.map((status) => buildGiftIdea({ birthdayId, status }));

  expect(summarizeGiftPlans(giftIdeas).get(birthdayId)).toBe(expected);
});

test.each([
  [{ shared: true }, 'You, Tom and Ada can see these gift ideas.'],
  [{ shared: false }, 'Only you can see these gift ideas.'],
  [{ linkedUserId: 'tom' }, 'Hidden from Tom. You and Ada can see these gift ideas.'],
  [{ linkedUserId: 'ivy' }, 'You, Tom and Ada can see these gift ideas.'],
])('describes the audience for %j', (fields, expected) => {
  const members = [
    buildMember({ id: 'maya', displayName: 'Maya' }),
    buildMember({ id: 'tom', displayName: 'Tom' }),
    buildMember({ id: 'ada', displayName: 'Ada' }),
    buildMember({ id: 'ivy', displayName: 'Ivy', isChild: true }),
  ];

  expect(describeGiftAudience(buildBirthday(fields), members, 'maya')).toBe(expected);
});
