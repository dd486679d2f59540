import { test as baseTest } from './fixtures.mjs';

export { expect } from './fixtures.mjs';

export const test = baseTest.extend({
  async page({ page }, runTest) {
    await runTest(page);

    // A closing page goes back online, and would send its offline edits to the shared demo.
    await page.goto('about:blank');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});
