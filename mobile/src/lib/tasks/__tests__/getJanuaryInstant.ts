/** Returns the instant of a device-local time in January 2027. */
export function getJanuaryInstant(day: number, hour: number) {
  return new Date(2027, 0, day, hour).toISOString();
}
