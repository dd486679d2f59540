import { defineConfig } from 'vitest/config';
import baseConfig from './vitest.config.js';

export default defineConfig({
  test: {
    include: ['tests/faults/*.test.js'],
    // Each file runs its own PostgreSQL instance and up to four server processes.
    maxWorkers: '50%',
    server: baseConfig.test.server,
    execArgv: baseConfig.test.execArgv,
    testTimeout: 240_000,
    hookTimeout: 240_000,
    // A killed worker's job waits for its lock to expire before another worker takes it.
    expect: { poll: { timeout: 90_000, interval: 100 } },
  },
});
