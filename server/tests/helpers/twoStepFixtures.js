import { FIXTURE_PASSWORD } from './accountFixtures.js';
import { createHttpClient, readData } from './apiClient.js';
import { generateAuthenticatorCode } from './authenticator.js';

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
