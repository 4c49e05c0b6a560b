import { screen, waitFor } from '@testing-library/react-native';

import {
  buildFirstSyncPage,
  buildJsonResponse,
  createTestEngine,
  failRequest,
} from '../../../../test/createTestEngine';
import { pressControl } from '../../../../test/interactions';
import { buildFamily, buildList, buildMember, createId, USER_ID } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { Button } from '../../../components/Button';
import { usePurchaseRecovery } from '../../../hooks/usePurchaseRecovery';
import { useRequireCapacity } from '../../../hooks/useRequireCapacity';
import { unconnectedBilling } from '../../../services/billing';
import { SubscriptionScreen } from '../SubscriptionScreen';

const OFFER = { productId: 'kinweek_plus_yearly', priceLabel: '£29.99', period: 'year' };
const ENTITLEMENT = {
  productId: OFFER.productId,
  expiresAt: new Date(2100, 0, 9).toISOString(),
  receipt: 'receipt',
};
const PREMIUM_FAMILY = buildFamily({ premium: true, premiumUntil: ENTITLEMENT.expiresAt });
const BUY_LABEL = 'Get Plus · £29.99 a year';

const neverResolve = () => new Promise(() => {});
const rejectStoreRequest = () => Promise.reject(new Error('Store request failed'));
const refuseReceipt = (status, code) => async () =>
  buildJsonResponse({ code, message: code }, status);

function buildBilling(overrides) {
  return {
    ...unconnectedBilling,
    getOffers: async () => [OFFER],
    purchase: async () => ENTITLEMENT,
    ...overrides,
  };
}

/** Returns an online engine. Without `answerPurchase`, a receipt makes its family premium. */
function createOnlineEngine({ answerPurchase, ...familyData } = {}) {
  let page = buildFirstSyncPage(familyData);
  async function acceptReceipt() {
    page = {
      ...page,
      cursor: `${page.cursor}1`,
      family: PREMIUM_FAMILY,
      subscriptionStatus: 'active',
    };
    return buildJsonResponse(PREMIUM_FAMILY);
  }
  const fetch = async ({ url }) =>
    url.endsWith('/billing/purchases')
      ? (answerPurchase ?? acceptReceipt)()
      : buildJsonResponse(page);
  return createTestEngine({ ...familyData, fetch });
}

async function renderSubscription({ billing, engine, ...serverOptions } = {}) {
  return renderApp({
    screens: { Subscription: SubscriptionScreen },
    engine: engine ?? (await createOnlineEngine(serverOptions)),
    services: { billing: buildBilling(billing) },
  });
}

describe('offers', () => {
  test('cannot be bought while they load', async () => {
    await renderSubscription({ billing: { getOffers: neverResolve } });

    expect(screen.getByRole('button', { name: 'Loading price…' })).toBeDisabled();
  });

  test('load on Retry after a failure', async () => {
    const getOffers = jest.fn(async () => [OFFER]).mockImplementationOnce(rejectStoreRequest);
    await renderSubscription({ billing: { getOffers } });

    await pressControl('button', 'Retry');

    expect(await screen.findByText(BUY_LABEL)).toBeOnTheScreen();
  });

  test('are replaced by the operator’s contact when no store is connected', async () => {
    const family = buildFamily({ supportContact: 'help@kinweek.example' });

    await renderSubscription({ billing: unconnectedBilling, family });

    expect(await screen.findByText('Purchases are unavailable')).toBeOnTheScreen();
    expect(screen.getByText(/contact help@kinweek\.example/)).toBeOnTheScreen();
  });

  test('cannot be bought while the server is unreachable', async () => {
    await renderSubscription({ engine: await createTestEngine() });

    expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeDisabled();
  });

  test('are replaced by whom to ask for a member who is not the owner', async () => {
    const owner = buildMember({ displayName: 'Maya' });

    await renderSubscription({
      family: buildFamily({ ownerId: owner.id }),
      members: [owner, buildMember({ id: USER_ID })],
    });

    expect(screen.getByText('Ask Maya to get Plus')).toBeOnTheScreen();
    expect(screen.getAllByText('Unlimited')).toHaveLength(3);
  });
});

test.each([
  ['is running', { billing: { purchase: neverResolve } }, 'Purchasing…'],
  ['succeeds', {}, /whole family now has Plus/],
  ['is cancelled', { billing: { purchase: async () => null } }, /Purchase cancelled/],
  ['fails', { billing: { purchase: rejectStoreRequest } }, /didn’t go through/],
  ['cannot be verified yet', { answerPurchase: failRequest }, /couldn’t confirm it yet/],
  [
    'has a forged receipt',
    { answerPurchase: refuseReceipt(400, 'invalid_receipt') },
    /couldn’t be verified/,
  ],
])('the screen says so when a purchase %s', async (_, options, expectedText) => {
  await renderSubscription(options);

  await pressControl('button', BUY_LABEL);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['succeeds', {}, 'Purchase restored.'],
  ['finds nothing', { restore: async () => null }, /Nothing to restore/],
  ['fails', { restore: rejectStoreRequest }, /Couldn’t reach the store/],
  [
    'finds an expired receipt',
    { answerPurchase: async () => buildJsonResponse(buildFamily()) },
    /already ended/,
  ],
  [
    'finds another family’s receipt',
    { answerPurchase: refuseReceipt(403, 'forbidden') },
    /another family/,
  ],
])(
  'the screen says so when a restore %s',
  async (_, { restore = async () => ENTITLEMENT, answerPurchase }, expectedText) => {
    await renderSubscription({ billing: { restore }, answerPurchase });

    await pressControl('button', 'Restore purchase');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test.each([
  ['active', 'Plus is active', 'Done'],
  ['grace', 'Renewal due', 'Renew · £29.99 a year'],
  ['expired', 'Plus has expired', 'Renew · £29.99 a year'],
])(
  'the status %s shows "%s", its date and "%s"',
  async (subscriptionStatus, title, buttonLabel) => {
    await renderSubscription({ subscriptionStatus, family: PREMIUM_FAMILY });

    expect(await screen.findByRole('button', { name: buttonLabel })).toBeEnabled();
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText(/9 January 2100/)).toBeOnTheScreen();
  },
);

describe('useRequireCapacity', () => {
  const TWO_LISTS = { lists: [buildList(), buildList()] };

  /** Presses a button that requires capacity, and returns a mock that receives the result. */
  async function requestCapacity(engine, limitName, addedCount) {
    const onResult = jest.fn();
    function CallerScreen() {
      const requireCapacity = useRequireCapacity();
      return (
        <Button
          label="Add"
          onPress={() => void requireCapacity(limitName, addedCount).then(onResult)}
        />
      );
    }
    await renderApp({
      screens: { Tabs: CallerScreen, Subscription: SubscriptionScreen },
      engine,
      services: { billing: buildBilling() },
    });
    await pressControl('button', 'Add');
    return onResult;
  }

  test.each([
    ['under the free limit', { lists: [buildList()] }],
    ['at the free limit during the grace period', { ...TWO_LISTS, subscriptionStatus: 'grace' }],
  ])('continues at once %s', async (_, familyData) => {
    const onResult = await requestCapacity(await createTestEngine(familyData), 'lists');

    expect(onResult).toHaveBeenCalledWith(true);
  });

  test('continues after a purchase', async () => {
    const onResult = await requestCapacity(await createOnlineEngine(TWO_LISTS), 'lists');

    await pressControl('button', BUY_LABEL);

    await waitFor(() => expect(onResult).toHaveBeenCalledWith(true));
  });

  test('stops if Subscription closes without a purchase', async () => {
    const onResult = await requestCapacity(await createOnlineEngine(TWO_LISTS), 'lists');

    await pressControl('button', 'Close');

    await waitFor(() => expect(onResult).toHaveBeenCalledWith(false));
  });

  test('counts a list that was created offline', async () => {
    const engine = await createTestEngine({ lists: [buildList()] });
    await engine.saveEdits([
      { action: 'create', recordType: 'lists', id: createId(), fields: { name: 'DIY' } },
    ]);

    await requestCapacity(engine, 'lists');

    expect(await screen.findByText(/You’ve used your 2 free lists/)).toBeOnTheScreen();
  });

  test('does not count a list that was deleted offline', async () => {
    const engine = await createTestEngine(TWO_LISTS);
    await engine.saveEdits([{ action: 'delete', recordType: 'lists', id: TWO_LISTS.lists[0].id }]);

    const onResult = await requestCapacity(engine, 'lists');

    expect(onResult).toHaveBeenCalledWith(true);
  });

  test('counts birthdays that only the server can see', async () => {
    const family = buildFamily({ usage: { members: 1, lists: 0, birthdays: 28 } });

    await requestCapacity(await createTestEngine({ family }), 'birthdays', 5);

    expect(await screen.findByText(/adding 5 birthdays.* room for 2 more/)).toBeOnTheScreen();
  });
});

describe('usePurchaseRecovery', () => {
  function RecoveringScreen() {
    usePurchaseRecovery();
    return null;
  }

  test('verifies the store’s unverified transaction at launch', async () => {
    const engine = await createOnlineEngine();
    const billing = buildBilling({ currentEntitlement: async () => ENTITLEMENT });

    await renderApp({ screens: { Tabs: RecoveringScreen }, engine, services: { billing } });

    await waitFor(() => expect(engine.getSubscriptionStatus()).toBe('active'));
  });

  test('does not read the store on the device of a member who is not the owner', async () => {
    const engine = await createOnlineEngine({ family: buildFamily({ ownerId: createId() }) });
    const billing = buildBilling({ currentEntitlement: jest.fn() });

    await renderApp({ screens: { Tabs: RecoveringScreen }, engine, services: { billing } });

    expect(billing.currentEntitlement).not.toHaveBeenCalled();
  });
});
