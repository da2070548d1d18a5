/** A clock in UTC that stands still until `timestamp` is assigned. */
export function createFakeClock(initialTimestamp) {
  const clock = {
    timestamp: initialTimestamp,
    getTimestamp: () => clock.timestamp,
    getToday: () => clock.timestamp.slice(0, 10),
  };
  return clock;
}
