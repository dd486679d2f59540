import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/chromium.mjs';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.mjs',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/flows' },
    { name: 'seed', testDir: 'e2e/support', testMatch: 'seed.setup.mjs', timeout: 600_000 },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000, dependencies: ['seed'] },
  ],
});
