import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { vi } from 'vitest';

const WAIT_OPTIONS = { timeout: 30_000 };

async function isListening(port) {
  const socket = connect(port, '127.0.0.1');
  const [{ status }] = await Promise.allSettled([once(socket, 'connect')]);
  socket.destroy();
  return status === 'fulfilled';
}

/** Runs a server in the foreground. Returns its stop function once it listens on `port`. */
export async function startDaemon(command, commandArguments, port) {
  // Postfix stops its services by signalling its process group.
  const child = spawn(command, commandArguments, {
    stdio: ['ignore', 'ignore', 'inherit'],
    detached: true,
  });
  const exitPromise = once(child, 'exit');

  try {
    await vi.waitUntil(() => isListening(port), WAIT_OPTIONS);
  } catch (error) {
    child.kill();
    throw new Error(`${command} does not listen on port ${port}`, { cause: error });
  }

  return async function stopDaemon() {
    child.kill();
    await exitPromise;
    await vi.waitUntil(async () => !(await isListening(port)), WAIT_OPTIONS);
  };
}
