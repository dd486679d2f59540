import { generateAuthenticatorCode } from '../../server/tests/helpers/authenticator.js';
import { TEST_PASSWORD } from './apiClient.mjs';
import { pressButton } from './app.mjs';

/** Returns the setup. */
export async function enableTwoStep({ sendRequest }) {
  const setup = await sendRequest('POST', '/me/two-step/setup', { password: TEST_PASSWORD });
  await sendRequest('POST', '/me/two-step/enable', { code: generateAuthenticatorCode(setup) });
  return setup;
}

/** Returns the link that the setup screen hands to an authenticator app. */
export async function openAuthenticatorLink(page) {
  await pressButton(page, /^Open authenticator app/);
  return page.evaluate(() => window.platform.links.openedUrls.at(-1));
}
