import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/**/*.test.js'],
    exclude: ['tests/faults/**', 'tests/mailServers/**'],
    globalSetup: 'tests/helpers/globalSetup.js',
    setupFiles: 'tests/helpers/setup.js',
    // Each worker starts one server on its own database. Tests are isolated by workspace.
    isolate: false,
    // Tests often wait for jobs, so three fill two cores. More could exceed 100 connections.
    maxWorkers: 3,
    // Node loads these modules itself, which is faster than Vite's module runner.
    server: { deps: { external: [/\/server\/(src|dev)\//] } },
    // Fewer garbage collections, without helper threads that compete for busy cores.
    execArgv: ['--min-semi-space-size=64', '--max-semi-space-size=64', '--single-threaded-gc'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000, interval: 50 } },
  },
});
