import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { noop } from 'es-toolkit';
import { vi } from 'vitest';
import { findFreePort } from './ports.js';

const ENTRY_PATH = fileURLToPath(new URL('../../index.js', import.meta.url));

// Only a process that hangs reaches this, and it is killed before a fault test's hook times out.
const STARTUP_TIMEOUT_MS = 200_000;

/** Runs the production entry with exactly `environment`. `stopProcess` gives the exit code. */
export function spawnServerProcess(environment) {
  const childProcess = spawn(process.execPath, [ENTRY_PATH], { env: environment });
  const pendingExitCode = once(childProcess, 'close').then(([exitCode]) => exitCode);

  let output = '';
  for (const stream of [childProcess.stdout, childProcess.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }

  function stopProcess(signal = 'SIGTERM') {
    childProcess.kill(signal);
    return pendingExitCode;
  }
  const hasExited = () => childProcess.stdout.closed && childProcess.stderr.closed;
  return { pendingExitCode, getOutput: () => output, hasExited, stopProcess };
}

/** Starts the production entry on free ports, with the test's environment and `overrides`. */
export async function startServerProcess(processRole, overrides = {}) {
  const port = await findFreePort();
  const smtpPort = await findFreePort();
  const server = spawnServerProcess({
    ...process.env,
    PROCESS_ROLE: processRole,
    PORT: port,
    INBOUND_SMTP_PORT: smtpPort,
    METRICS_PORT: '',
    LOG_LEVEL: 'info',
    ...overrides,
  });

  const hasStarted = () => server.getOutput().includes('Server started');
  await vi.waitUntil(() => hasStarted() || server.hasExited(), STARTUP_TIMEOUT_MS).catch(noop);
  if (!hasStarted()) {
    await server.stopProcess('SIGKILL');
    throw new Error(`PROCESS_ROLE=${processRole} did not start: ${server.getOutput()}`);
  }
  return { ...server, processRole, port, smtpPort, url: `http://127.0.0.1:${port}` };
}
