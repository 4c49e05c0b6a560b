import { act, renderHook } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import {
  buildErrorResponse,
  createTestDevice,
  hangRequest,
  isWrite,
  runPendingWork,
} from '../../../test/createTestDevice';
import { failRequest } from '../../../test/createTestEngine';
import { buildEvent, buildListItem, buildMember, createId } from '../../../test/records';
import { enableManualTimers } from '../../../test/timers';
import { EngineProvider } from '../../store/EngineProvider';
import { useCurrentUser, useFamily, useMembers } from '../useFamily';
import { useInviteLinks, useLinkedInviteCode } from '../useInviteLinks';
import { useIsPending, useRecord, useRecords } from '../useRecords';
import { useSaveEdits } from '../useSaveEdits';
import { useSession } from '../useSession';
import { useDeviceValue, useFamilyValue } from '../useStoredValue';
import { useSyncNotices } from '../useSyncNotices';
import { useSyncStatus } from '../useSyncStatus';
import { ShowToastContext } from '../useToast';

const mockOpenRecord = jest.fn();
jest.mock('../useOpenRecord', () => ({ useOpenRecord: () => mockOpenRecord }));

const sam = buildMember();
const [eggs, jam] = ['Eggs', 'Jam'].map((name) => buildListItem({ name }));
const tick = { action: 'update', recordType: 'listItems', id: eggs.id, fields: { bought: true } };

beforeEach(() => enableManualTimers());

function runAction(action) {
  return act(async () => {
    await action();
    await runPendingWork();
  });
}

async function renderEngineHook(useHook) {
  const device = await createTestDevice({
    members: [sam],
    events: [buildEvent()],
    listItems: [eggs, jam],
  });
  const showToast = jest.fn();
  const onRender = jest.fn(useHook);
  const { result } = renderHook(onRender, {
    wrapper: ({ children }) => (
      <EngineProvider engine={device.engine}>
        <ShowToastContext value={showToast}>{children}</ShowToastContext>
      </EngineProvider>
    ),
  });
  await act(runPendingWork);
  onRender.mockClear();
  return { device, result, onRender, showToast };
}

test('an empty sync causes no render', async () => {
  const { device, onRender } = await renderEngineHook(function useAllState() {
    return [useSession(), useSyncStatus(), useFamily(), useMembers(), useRecords('listItems')];
  });

  await runAction(device.engine.synchronize);

  expect(onRender).not.toHaveBeenCalled();
});

test('a tick and its sync re-render no user of another record', async () => {
  const { device, onRender } = await renderEngineHook(function useOtherRecords() {
    return [
      useRecords('events'),
      useRecord('listItems', jam.id),
      useIsPending('listItems', jam.id),
      useSession(),
      useFamily(),
      useMembers(),
    ];
  });
  const { engine } = device;
  device.queuePage({
    user: engine.getUser(),
    family: engine.getFamily(),
    members: [sam],
    listItems: [{ ...eggs, bought: true }],
  });

  await runAction(() => engine.saveEdits([tick]));

  expect(onRender).not.toHaveBeenCalled();
});

test('polling pauses in the background', async () => {
  const { device } = await renderEngineHook(useSession);
  const { currentState } = AppState;
  AppState.currentState = 'background';
  await runAction(() => AppState.addEventListener.mock.lastCall[1]('background'));
  device.requests.length = 0;

  await runAction(() => jest.advanceTimersByTimeAsync(60_000));

  AppState.currentState = currentState;
  expect(device.requests).toEqual([]);
});

test('the user and the family stay readable in the render of a teardown', async () => {
  const { device, result } = await renderEngineHook(function useNames() {
    return [useSession().status, useCurrentUser().displayName, useFamily().name];
  });

  await runAction(device.engine.signOut);

  expect(result.current).toEqual(['signedOut', 'Noor', 'Home']);
});

test.each([
  ['offline', 0, true, failRequest],
  ['online', 999, false, hangRequest],
  ['online', 1000, true, hangRequest],
  ['sent', 1000, false, undefined],
])('useIsPending when %s, after %i ms, is %s', async (_, delay, expected, responder) => {
  const { device, result } = await renderEngineHook(function useEggsPending() {
    return useIsPending('listItems', eggs.id);
  });
  device.responder = responder;
  await runAction(() => device.engine.saveEdits([tick]));

  await runAction(() => jest.advanceTimersByTimeAsync(delay));

  expect(result.current).toBe(expected);
});

test('a save on full storage resolves false and says why', async () => {
  const { device, result, showToast } = await renderEngineHook(useSaveEdits);
  jest.spyOn(device.storage, 'multiSet').mockRejectedValue(new Error('database or disk is full'));

  const isSaved = await result.current([tick]);

  expect(isSaved).toBe(false);
  expect(showToast).toHaveBeenCalledWith({
    message: expect.stringContaining('storage'),
    tone: 'error',
  });
});

test.each([
  ['useDeviceValue', 'week', useDeviceValue],
  ['useFamilyValue', 'month', useFamilyValue],
])('%s is "%s" after a sign-out', async (_, expected, useValue) => {
  const { device, result } = await renderEngineHook(function useView() {
    return useValue('view', 'month');
  });
  await runAction(() => result.current[1]('week'));

  await runAction(device.engine.signOut);

  expect(result.current[0]).toBe(expected);
});

describe('useSyncNotices', () => {
  async function loseConflict() {
    const { device, showToast } = await renderEngineHook(useSyncNotices);
    const record = { ...eggs, updatedBy: sam.id };
    device.respondToNextWrite(() => buildErrorResponse(409, { code: 'edit_conflict', record }));
    await runAction(() => device.engine.saveEdits([tick]));
    return showToast.mock.calls.flat();
  }

  test('shows who won a conflict', async () => {
    const toasts = await loseConflict();

    expect(toasts).toMatchObject([{ message: 'Changed by Sam: Eggs', member: sam }]);
  });

  test('opens the record from the conflict’s toast', async () => {
    const [toast] = await loseConflict();

    toast.action.onPress();

    expect(mockOpenRecord).toHaveBeenCalledWith('listItems', eggs.id);
  });

  test('summarises a run of refusals', async () => {
    const { device, showToast } = await renderEngineHook(useSyncNotices);
    device.responder = (request) =>
      isWrite(request) ? buildErrorResponse(403, { code: 'limit_reached' }) : undefined;
    const edits = Array.from({ length: 10 }, (_, index) => ({
      action: 'create',
      recordType: 'lists',
      id: createId(),
      fields: { name: `List ${index}` },
    }));

    await runAction(() => device.engine.saveEdits(edits));

    expect(showToast).toHaveBeenCalledTimes(4);
    expect(showToast.mock.lastCall[0].message).toBe('7 more changes couldn’t be saved.');
  });
});

test('the linked invite code of a member is not kept for the next user of the phone', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  const { result } = await renderEngineHook(() => {
    useInviteLinks();
    return useLinkedInviteCode();
  });
  const [, setLinkedCode] = result.current;

  await runAction(() => setLinkedCode('K7M4QX'));

  expect(result.current[0]).toBeNull();
});
