import { createServer } from 'node:http';
import { expect, test } from 'vitest';
import { startSocketServer } from '../../src/realtime/socketServer.js';
import { startServerProcess } from '../helpers/serverProcess.js';

test.each(['api', 'worker'])('PROCESS_ROLE=%s exits with code 0 on SIGTERM', async (role) => {
  const server = await startServerProcess(role);

  expect(await server.stopProcess()).toBe(0);
});

test('the socket server closes while its database connection is still opening', async () => {
  const socketServer = startSocketServer(createServer());

  await expect(socketServer.close()).resolves.toBeUndefined();
});
