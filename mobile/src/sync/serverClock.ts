import type { EngineContext } from './engineOptions';

const OFFSET_KEY = 'serverClockOffset';
const MAX_LAG_MS = 250;
// A smaller difference can come from network latency.
const MIN_CLOCK_CHANGE_MS = 60_000;

export interface ServerClock {
  /** Returns the estimated server time in epoch milliseconds. */
  getTime(): number;
  /** Corrects the estimate by the `serverTimestamp` of a request that was sent at `requestTime`. */
  correctOffset(serverTimestamp: string, requestTime: number): void;
  /** False at first and after a change of the device's clock, until the next `correctOffset`. */
  isVerified(): boolean;
  isFutureTime(timestamp: string): boolean;
}

export function createServerClock({
  deviceValues,
  getDeviceTime,
  getMonotonicTime,
}: EngineContext): ServerClock {
  const getOffset = (): number => deviceValues.get(OFFSET_KEY, 0);
  const getTime = (): number => getDeviceTime() + getOffset();
  const getTimeOrigin = (): number => getDeviceTime() - getMonotonicTime();
  let verifiedTimeOrigin = Infinity;

  return {
    getTime,
    isVerified: () => Math.abs(getTimeOrigin() - verifiedTimeOrigin) < MIN_CLOCK_CHANGE_MS,
    isFutureTime: (timestamp) => Date.parse(timestamp) - getTime() >= MIN_CLOCK_CHANGE_MS,

    correctOffset(serverTimestamp, requestTime) {
      const serverTime = Date.parse(serverTimestamp);
      const lag = serverTime - getTime();
      // The server read its clock during the request. The estimate may lag a little, but must not
      // lead, because the server replaces an `updatedAt` in its future with the time of arrival.
      const isLeading = requestTime > serverTime || -lag >= MIN_CLOCK_CHANGE_MS;
      if (isLeading || lag > MAX_LAG_MS) void deviceValues.set(OFFSET_KEY, getOffset() + lag);
      verifiedTimeOrigin = getTimeOrigin();
    },
  };
}
