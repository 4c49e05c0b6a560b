import {
  buildErrorResponse,
  createTestDevice,
  hangRequest,
  runPendingWork,
} from '../../../test/createTestDevice';
import { buildFirstSyncPage, buildJsonResponse, failRequest } from '../../../test/createTestEngine';
import {
  buildFamily,
  buildListItem,
  buildSyncPage,
  buildUser,
  createId,
} from '../../../test/records';
import { buildItemCreate, getItemNames } from './edits';

const otherUser = buildUser({ id: createId(), displayName: 'Sam' });
const userWithoutFamily = buildUser({ familyId: null });

beforeEach(() => jest.useFakeTimers());

/** Returns a device with the cached item "Milk" and the unsent item "Rice". */
async function createDeviceWithUnsentEdit() {
  const device = await createTestDevice({ listItems: [buildListItem({ name: 'Milk' })] });
  device.responder = failRequest;
  await device.engine.saveEdits([buildItemCreate('Rice')]);
  await runPendingWork();
  return device;
}

async function signInAs(device, user) {
  device.requests.length = 0;
  device.responder = ({ route }) => {
    if (route === 'POST /auth/verify') return buildJsonResponse({ token: 'new-token', user });
    return route === 'GET /me' ? buildJsonResponse(user) : undefined;
  };
  device.queuePage(buildFirstSyncPage({ user }));
  await device.engine.signIn(user.authId, '004217');
}

async function expireSession(device) {
  device.responder = () => buildErrorResponse(401, { code: 'unauthorized' });
  await device.engine.synchronize();
}

function respondAsRemovedMember({ route }) {
  return route === 'GET /me'
    ? buildJsonResponse(userWithoutFamily)
    : buildErrorResponse(403, { code: 'not_family_member' });
}

function getItemWrites(device) {
  return device.requests.filter(({ route }) => route === 'POST /list-items');
}

test('an offline launch is signed in, with the cached data', async () => {
  const device = await createDeviceWithUnsentEdit();
  await device.restartApp();

  await device.engine.synchronize();

  expect(device.engine.getSession()).toMatchObject({ status: 'signedIn', hasFamily: true });
  expect(getItemNames(device)).toEqual(['Milk', 'Rice']);
});

test('a launch with an unreadable keychain recovers with the next sync', async () => {
  const device = await createDeviceWithUnsentEdit();
  jest
    .spyOn(device.tokenStorage, 'getToken')
    .mockRejectedValueOnce(new Error('Keychain is locked'));
  await device.restartApp();

  await device.engine.synchronize();

  expect(getItemNames(device)).toEqual(['Milk', 'Rice']);
});

test('a sync updates the user', async () => {
  const device = await createTestDevice();
  device.queuePage({ user: buildUser({ pushEnabled: false }) });

  await device.engine.synchronize();

  expect(device.engine.getUser().pushEnabled).toBe(false);
});

describe('sign-out', () => {
  test('works offline and leaves only the device values in storage', async () => {
    const device = await createDeviceWithUnsentEdit();
    await device.engine.deviceValues.set('appearance', 'dark');
    await device.engine.familyValues.set('hiddenMemberIds', [otherUser.id]);

    await device.engine.signOut();

    expect(device.engine.getSession()).toEqual({ status: 'signedOut', isExpired: false });
    expect([...device.storedEntries.values()]).toEqual(['"dark"']);
    expect(await device.tokenStorage.getToken()).toBeNull();
  });

  test('revokes the token', async () => {
    const device = await createTestDevice();

    await device.engine.signOut();
    await runPendingWork();

    const [{ route, headers }] = device.requests;
    expect([route, headers.get('Authorization')]).toEqual(['DELETE /auth/session', 'Bearer token']);
  });

  test('discards a sync response that arrives after it', async () => {
    const device = await createTestDevice();
    const deliveries = [];
    device.responder = () => new Promise((resolve) => deliveries.push(resolve));
    void device.engine.synchronize();
    await runPendingWork();
    await device.engine.signOut();

    deliveries[0](
      buildJsonResponse(buildSyncPage({ cursor: 'next', listItems: [buildListItem()] })),
    );
    await runPendingWork();

    expect(device.storedEntries.size).toBe(0);
  });

  test('leaves the next user none of the records or edits, also with a write in flight', async () => {
    const device = await createDeviceWithUnsentEdit();
    device.responder = hangRequest;
    void device.engine.synchronize();
    await runPendingWork();
    await device.engine.signOut();

    await signInAs(device, otherUser);

    expect(getItemNames(device)).toEqual([]);
    expect(getItemWrites(device)).toEqual([]);
  });
});

describe('a 401', () => {
  test('returns to sign-in and hides the records', async () => {
    const device = await createDeviceWithUnsentEdit();

    await expireSession(device);

    expect(device.engine.getSession()).toEqual({ status: 'signedOut', isExpired: true });
    expect(getItemNames(device)).toEqual([]);
  });

  test('keeps the queue for the same user, also across a restart', async () => {
    const device = await createDeviceWithUnsentEdit();
    await expireSession(device);
    await device.restartApp();

    await signInAs(device, buildUser());

    expect(getItemWrites(device)).toMatchObject([{ body: { name: 'Rice' } }]);
  });

  test('leaves another user none of the records or edits', async () => {
    const device = await createDeviceWithUnsentEdit();
    await expireSession(device);

    await signInAs(device, otherUser);

    expect(getItemWrites(device)).toEqual([]);
    expect([...device.storedEntries.values()].join()).not.toMatch(/Milk|Rice/);
  });

  test('does not hide a removal that happens before the next sign-in', async () => {
    const device = await createDeviceWithUnsentEdit();
    await expireSession(device);

    await signInAs(device, userWithoutFamily);

    expect(device.engine.getSession().removal.unsentRecordNames).toEqual(['Rice']);
  });
});

describe('a removal from the family', () => {
  test('clears the family’s data', async () => {
    const device = await createDeviceWithUnsentEdit();
    device.responder = respondAsRemovedMember;

    await device.engine.synchronize();

    expect(device.engine.getFamily()).toBeNull();
    expect([...device.storedEntries.values()].join()).not.toContain('Milk');
  });

  test('names the unsent edits, also after a restart', async () => {
    const device = await createDeviceWithUnsentEdit();
    device.responder = respondAsRemovedMember;
    await device.engine.synchronize();

    await device.restartApp();

    expect(device.engine.getSession().removal).toEqual({
      familyName: 'Home',
      unsentRecordNames: ['Rice'],
    });
  });

  test('is not reported when the user leaves', async () => {
    const device = await createTestDevice();

    await device.engine.leaveFamily();

    expect(device.engine.getSession()).toEqual({
      status: 'signedIn',
      user: userWithoutFamily,
      hasFamily: false,
    });
  });
});

test('leaving the family fails while an edit cannot be sent', async () => {
  const device = await createTestDevice();
  device.responder = (request) =>
    request.route === 'POST /list-items' ? failRequest() : undefined;
  await device.engine.saveEdits([buildItemCreate('Rice')]);

  await expect(device.engine.leaveFamily()).rejects.toThrow('unsent');

  expect(getItemNames(device)).toEqual(['Rice']);
});

describe('creating a family', () => {
  const body = { name: 'Home', displayName: 'Noor', colour: '#4F9DF5' };

  test('loads its data', async () => {
    const device = await createTestDevice({ user: userWithoutFamily });
    device.responder = ({ route }) =>
      buildJsonResponse(route === 'POST /families' ? buildFamily() : buildFirstSyncPage({}));

    await device.engine.createFamily(body);

    expect(device.engine.getSession()).toMatchObject({ user: buildUser(), hasFamily: true });
  });

  test('reports a failed load when the first sync fails', async () => {
    const device = await createTestDevice({ user: userWithoutFamily });
    device.respondToNextWrite(() => buildJsonResponse(buildFamily()));
    device.responder = failRequest;

    await device.engine.createFamily(body);

    expect(device.engine.getSyncStatus().loadState).toBe('failed');
  });

  test('takes effect with the next sync when its response is lost', async () => {
    const device = await createTestDevice({ user: userWithoutFamily });
    device.responder = ({ route }) =>
      buildJsonResponse(route === 'GET /me' ? buildUser() : buildFirstSyncPage({}));

    await device.engine.synchronize();
    await runPendingWork();

    expect(device.engine.getSession()).toEqual({
      status: 'signedIn',
      user: buildUser(),
      hasFamily: true,
    });
  });
});
