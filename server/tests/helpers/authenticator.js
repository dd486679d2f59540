import { URI } from 'otpauth';

const TIME_STEP_MS = 30_000;

/** Reads a setup's link as an authenticator app does. */
export function generateAuthenticatorCode({ url }, stepOffset = 0) {
  return URI.parse(url).generate({ timestamp: Date.now() + stepOffset * TIME_STEP_MS });
}
