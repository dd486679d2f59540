import { expect, test } from 'vitest';
import { startServerProcess } from '../support/serverProcess.js';

test.each(['api', 'worker'])('PROCESS_ROLE=%s exits with code 0 on SIGTERM', async (role) => {
  const server = await startServerProcess(role);

  expect(await server.stopProcess()).toBe(0);
});
