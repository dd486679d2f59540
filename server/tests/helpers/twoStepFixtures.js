import { URI } from 'otpauth';
import { FIXTURE_PASSWORD } from './accountFixtures.js';
import { createHttpClient, readData } from './apiClient.js';

const TIME_STEP_MS = 30_000;

/** Reads the link as an authenticator app does. */
export function generateAuthenticatorCode({ url }, stepOffset = 0) {
  return URI.parse(url).generate({ timestamp: Date.now() + stepOffset * TIME_STEP_MS });
}

export function postTwoStepAction({ http }, actionName, twoStepCode) {
  return http.post(`/me/two-step/${actionName}`).send({ password: FIXTURE_PASSWORD, twoStepCode });
}

export function postActivation({ http }, code) {
  return http.post('/me/two-step/enable').send({ code });
}

/** Returns the setup, with the `usedCode` that confirmed it and a valid `nextCode`. */
export async function enableTwoStep(client, twoStepCode) {
  const setup = await readData(postTwoStepAction(client, 'setup', twoStepCode));
  const usedCode = generateAuthenticatorCode(setup);
  await readData(postActivation(client, usedCode));
  return { ...setup, usedCode, nextCode: generateAuthenticatorCode(setup, 1) };
}

export function postTwoStepLogin({ email }, twoStepCode, http = createHttpClient()) {
  return http.post('/auth/login').send({ email, password: FIXTURE_PASSWORD, twoStepCode });
}
