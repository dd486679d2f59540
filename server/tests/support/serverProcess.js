import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { vi } from 'vitest';
import { findFreePort } from './ports.js';

const ENTRY_PATH = fileURLToPath(new URL('../../index.js', import.meta.url));
const STARTUP_TIMEOUT_MS = 50_000;

/** Starts the production entry on the test's database. `stop` resolves to the exit code. */
export async function startServerProcess(processRole) {
  const port = await findFreePort();
  const childProcess = spawn(process.execPath, [ENTRY_PATH], {
    env: {
      ...process.env,
      PROCESS_ROLE: processRole,
      PORT: port,
      INBOUND_SMTP_PORT: await findFreePort(),
      LOG_LEVEL: 'info',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const pendingExit = once(childProcess, 'exit');

  async function stop() {
    childProcess.kill();
    const [exitCode] = await pendingExit;
    return exitCode;
  }

  let output = '';
  childProcess.stdout.on('data', (chunk) => (output += chunk));
  try {
    await vi.waitUntil(() => output.includes('Server started'), STARTUP_TIMEOUT_MS);
  } catch (error) {
    await stop();
    throw error;
  }
  return { url: `http://127.0.0.1:${port}`, stop };
}
