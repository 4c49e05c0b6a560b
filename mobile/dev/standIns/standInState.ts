import type { PermissionService } from '../../src/services/permission';

/** The values that the dev toolbar and the tests can give each stand-in. */
export const STAND_IN_OPTIONS = {
  priceState: ['loaded', 'loading', 'failed'],
  purchaseOutcome: ['success', 'failure', 'cancelled', 'expired', 'unavailable'],
  permissionPromptAnswer: ['granted', 'denied'],
  notificationPermission: ['undetermined', 'granted', 'denied'],
  contactsPermission: ['undetermined', 'granted', 'limited', 'denied'],
  calendarPermission: ['undetermined', 'granted', 'denied'],
  contactsSample: ['typical', 'two', 'large', 'empty', 'failure'],
  calendarSample: ['typical', 'empty', 'failure'],
} as const;

export type StandInState = {
  [Key in keyof typeof STAND_IN_OPTIONS]: (typeof STAND_IN_OPTIONS)[Key][number];
};

export const DEFAULT_STAND_IN_STATE: StandInState = {
  priceState: 'loaded',
  purchaseOutcome: 'success',
  permissionPromptAnswer: 'granted',
  notificationPermission: 'undetermined',
  contactsPermission: 'undetermined',
  calendarPermission: 'undetermined',
  contactsSample: 'typical',
  calendarSample: 'typical',
};

export const STAND_IN_STORAGE_KEY = 'dev.standInState';

// A browser keeps the state across reloads; a phone and Jest have no localStorage.
const browserStorage: Storage | undefined = globalThis.localStorage;
let memoryState = DEFAULT_STAND_IN_STATE;

export function getStandInState(): StandInState {
  return { ...memoryState, ...JSON.parse(browserStorage?.getItem(STAND_IN_STORAGE_KEY) ?? '{}') };
}

export function setStandInState(changes: Partial<StandInState>): void {
  memoryState = { ...getStandInState(), ...changes };
  browserStorage?.setItem(STAND_IN_STORAGE_KEY, JSON.stringify(memoryState));
}

export function createFakePermission(
  key: 'notificationPermission' | 'contactsPermission' | 'calendarPermission',
): PermissionService {
  return {
    getPermission: async () => getStandInState()[key],
    requestPermission: async () => {
      if (getStandInState()[key] === 'undetermined') {
        setStandInState({ [key]: getStandInState().permissionPromptAnswer });
      }
      return getStandInState()[key];
    },
  };
}
