import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

// Below the ephemeral range, so no outgoing connection takes a port before its server listens.
let nextPort = randomInt(16_000, 30_000);

async function isPortFree(port) {
  const server = createServer().listen(port, '127.0.0.1');
  const [{ status }] = await Promise.allSettled([once(server, 'listening')]);
  await once(server.close(), 'close');
  return status === 'fulfilled';
}

export async function findFreePort() {
  const port = nextPort;
  nextPort += 1;
  return (await isPortFree(port)) ? port : findFreePort();
}
