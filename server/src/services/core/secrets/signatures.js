import { createHmac, timingSafeEqual } from 'node:crypto';

export function calculateHmacHex(secret, data) {
  return createHmac('sha256', secret).update(data).digest('hex');
}

/** Compares in constant time. */
export function matchesSecret(receivedValue, expectedText) {
  const receivedBytes = Buffer.from(String(receivedValue));
  const expectedBytes = Buffer.from(expectedText);
  return (
    receivedBytes.length === expectedBytes.length && timingSafeEqual(receivedBytes, expectedBytes)
  );
}
