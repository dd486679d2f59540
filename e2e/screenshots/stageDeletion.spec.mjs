import { getText, openSetting, openTab, signIn } from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { createQuoteWorkspace } from '../support/quotes.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';

/** The real state lasts only seconds, so every response gets it for `stage`. */
function mockStageReplacement(page, stage, { id: replacementStageId }) {
  const markStage = (_key, value) =>
    value?.id === stage.id ? { ...value, replacementStageId } : value;

  return page.route(/\/stages\?/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: JSON.parse(await response.text(), markStage) });
  });
}

test('a deleted stage whose deals are moving', async ({ page }) => {
  const { admin } = await createQuoteWorkspace();
  const [stage, replacement] = await admin.getData('/stages');
  await mockStageReplacement(page, stage, replacement);
  await signIn(page, admin);

  await openTab(page, 'Pipeline');
  await expect(getText(page, 'This stage is being deleted')).toBeVisible();
  await captureScreen(page, 'sales/pipeline-stage-moving');

  await openSetting(page, /^Pipeline stages/);
  await expect(getText(page, 'Being deleted')).toBeVisible();
  await captureScreen(page, 'sales/stages-moving');
});
