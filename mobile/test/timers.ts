import { act } from '@testing-library/react-native';

/** Fakes every timer, so that time passes only by `advanceTime`. */
export function enableManualTimers(options?: { now: Date }) {
  jest.useFakeTimers({ ...options, doNotFake: [], advanceTimers: false });
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
