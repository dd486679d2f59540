const TEST_TIMEOUT_MS = 5 * 60_000;

/** Returns the route's status, or "missing" when its test message is overdue. */
export function getRouteStatus({ status, testSentAt }, currentTime) {
  const isOverdue = status === 'testing' && currentTime - Date.parse(testSentAt) > TEST_TIMEOUT_MS;
  return isOverdue ? 'missing' : status;
}
