import { defineConfig } from '@playwright/test';
import { findChromium, findHeadlessChromium } from './e2e/support/chromium.mjs';

const CHROMIUM_ARGUMENTS = [
  '--font-render-hinting=none',
  // A test's page closes before the optimizing compilers save as much time as they use.
  '--js-flags=--no-turbofan --no-maglev',
];

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.mjs',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e/flows',
      use: { launchOptions: { executablePath: findHeadlessChromium(), args: CHROMIUM_ARGUMENTS } },
    },
    { name: 'seed', testDir: 'e2e/support', testMatch: 'seed.setup.mjs', timeout: 600_000 },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      dependencies: ['seed'],
      use: {
        launchOptions: { executablePath: findHeadlessChromium(), args: CHROMIUM_ARGUMENTS },
        // A capture waits for animations to end.
        contextOptions: { reducedMotion: 'reduce' },
      },
    },
  ],
});
