import type { StoredValues } from './storedValues';

const OFFSET_KEY = 'serverClockOffset';
const TOLERANCE_MS = 250;

export interface ServerClock {
  /** Returns the estimated server time in epoch milliseconds. */
  getTime(): number;
  /** Corrects the estimate by the `serverTimestamp` of a request that was sent at `requestTime`. */
  correctOffset(serverTimestamp: string, requestTime: number): void;
}

export function createServerClock(
  getDeviceTime: () => number,
  deviceValues: StoredValues,
): ServerClock {
  const getOffset = () => deviceValues.get(OFFSET_KEY, 0);
  const getTime = () => getDeviceTime() + getOffset();

  return {
    getTime,
    correctOffset(serverTimestamp, requestTime) {
      const responseTime = getTime();
      const deviation = Date.parse(serverTimestamp) - (requestTime + responseTime) / 2;
      // The server read its clock during the request, so a smaller deviation proves no error.
      const uncertainty = (responseTime - requestTime) / 2 + TOLERANCE_MS;
      if (Math.abs(deviation) > uncertainty) {
        void deviceValues.set(OFFSET_KEY, Math.round(getOffset() + deviation));
      }
    },
  };
}
