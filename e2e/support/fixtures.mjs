import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    page.on('console', (message) => {
      // React reports an error that a boundary caught through the console.
      if (message.type() === 'error' && /^\w*Error\b/.test(message.text())) {
        pageErrors.push(message.text());
      }
    });

    await runTest(page);

    expect(pageErrors).toEqual([]);
  },
});
