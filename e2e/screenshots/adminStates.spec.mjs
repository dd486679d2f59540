import { createAdminClient } from '../support/apiClient.mjs';
import { getButton, signIn } from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { captureRoutes, failDataRequests, getLoadingIndicators } from '../support/screenStates.mjs';

// "empty" is the screen in a new workspace. TwoStep reads only the profile, so it cannot fail.
const STATE_NAMES_BY_SCREEN = {
  Trash: ['error', 'empty', 'offline'],
  AuditLog: ['error', 'empty', 'offline'],
  PrivacyRequests: ['error', 'empty', 'offline'],
  ApiKeys: ['error', 'empty', 'offline'],
  Webhooks: ['error', 'empty', 'offline'],
  Plan: ['error', 'empty', 'offline'],
  Devices: ['error', 'empty', 'offline'],
  TwoStep: ['empty', 'offline'],
  SignInSecurity: ['error', 'empty', 'offline'],
  Sequences: ['error', 'empty', 'offline'],
};

function captureState(page, stateName, waitForState) {
  const routes = Object.entries(STATE_NAMES_BY_SCREEN)
    .filter(([, stateNames]) => stateNames.includes(stateName))
    .map(([screen]) => ({ screen }));
  return captureRoutes(page, routes, stateName, waitForState);
}

test('administration screens after a server error, empty and offline', async ({
  page,
  context,
}) => {
  const waitForLoad = () => expect.soft(getLoadingIndicators(page)).toHaveCount(0);

  // The error state comes first, because a screen keeps the data that it has loaded.
  await failDataRequests(page);
  await signIn(page, await createAdminClient());
  await captureState(page, 'error', () => expect.soft(getButton(page, 'Try again')).toBeVisible());

  // The reload ends the backoff of the failed sync.
  await page.unrouteAll();
  await page.reload();
  await expect(page.getByRole('tablist').last()).toBeVisible();
  await captureState(page, 'empty', async () => {
    await waitForLoad();
    await expect.soft(getButton(page, 'Try again')).toBeHidden();
  });

  await context.setOffline(true);
  await expect(getButton(page, /^Offline/)).toBeVisible();
  await captureState(page, 'offline', waitForLoad);
});
