import { setTimeout as delay } from 'node:timers/promises';

const TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 250;

export async function waitForUrl(url) {
  const deadline = Date.now() + TIMEOUT_MS;

  while (Date.now() < deadline) {
    const [result] = await Promise.allSettled([fetch(url, { method: 'HEAD' })]);
    if (result.value?.ok) {
      return;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not answer within ${TIMEOUT_MS} ms`);
}
