import { randomUUID } from 'node:crypto';
import { getButton, pressButton } from './app.mjs';
import { captureScreen } from './captureScreen.mjs';
import { expect, test } from './fixtures.mjs';

const SERVER_ERROR_RESPONSE = {
  status: 500,
  json: { error: { code: 'INTERNAL_ERROR', message: 'Unexpected server error' } },
};

/** Matches every API request except those that signing in needs. */
function isDataUrl({ origin, pathname }) {
  return origin === process.env.VITE_API_URL && !/^\/(auth\/|me$)/.test(pathname);
}

/** Leaves the requests pending for the whole test, by also disabling the client's timeout. */
export async function suspendDataRequests(page) {
  await page.addInitScript(() => {
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { value: 0, writable: true });
  });
  await page.route(isDataUrl, () => {});
}

export function failDataRequests(page) {
  return page.route(isDataUrl, (route) => route.fulfill(SERVER_ERROR_RESPONSE));
}

/** Replaces the `data` of real responses, for a state that a test cannot reach or hold. */
export function overrideData(page, pathPattern, buildData) {
  return page.route(
    ({ pathname }) => pathPattern.test(pathname),
    async (route) => {
      const response = await route.fetch();
      const body = await response.json();
      await route.fulfill({ response, json: { ...body, data: buildData(body.data) } });
    },
  );
}

export function getLoadingIndicators(page) {
  return page.getByRole('progressbar', { name: 'Loading' });
}

function pushScreen(page, name, params) {
  const action = { type: 'PUSH', payload: { name, params } };
  return page.evaluate((pushAction) => window.navigationRef.dispatch(pushAction), action);
}

/** Calls `onOpen(screen)` on each route. Without `params`, a detail gets an unknown `id`. */
export async function visitRoutes(page, routes, onOpen) {
  for (const { screen, entity, params = entity && { id: randomUUID() } } of routes) {
    await test.step(screen, async () => {
      await pushScreen(page, screen, params);
      await expect(getButton(page, 'Back')).toBeVisible();
      await onOpen(screen);
      await pressButton(page, 'Back');
      await expect(getButton(page, 'Back')).toBeHidden();
    });
  }
}

export function captureRoutes(page, routes, stateName, waitForState) {
  return visitRoutes(page, routes, async (screen) => {
    await waitForState();
    await captureScreen(page, `states/${screen}-${stateName}`);
  });
}
