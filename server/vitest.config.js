import { defineConfig } from 'vitest/config';
import { WORKER_COUNT } from './tests/helpers/globalSetup.js';

export default defineConfig({
  test: {
    include: ['tests/**/*.test.js'],
    exclude: ['tests/faults/**', 'tests/mailServers/**'],
    globalSetup: 'tests/helpers/globalSetup.js',
    setupFiles: 'tests/helpers/setup.js',
    // Each worker starts one server on its own database. Tests are isolated by workspace.
    isolate: false,
    maxWorkers: WORKER_COUNT,
    // Node loads these modules itself, which is faster than Vite's module runner.
    server: { deps: { external: [/\/server\/(src|dev)\//] } },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000, interval: 50 } },
  },
});
