import { execFile, execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { vi } from 'vitest';
import { findFreePort } from '../../helpers/ports.js';

const STARTUP_TIMEOUT_MS = 60_000;
const SIGNAL_BY_SHUTDOWN_MODE = { fast: 'SIGINT', immediate: 'SIGQUIT' };

function readCommandOutput(command, commandArguments) {
  return execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();
}

function getProgramPath(programName) {
  const directory =
    process.env.POSTGRES_BIN_DIRECTORY ?? readCommandOutput('pg_config', ['--bindir']);
  return join(directory, programName);
}

/** PostgreSQL refuses to run as root. */
export function getProcessOwner() {
  const userArguments = process.getuid() === 0 ? ['nobody'] : [];
  return {
    uid: Number(readCommandOutput('id', ['-u', ...userArguments])),
    gid: Number(readCommandOutput('id', ['-g', ...userArguments])),
  };
}

export function runPostgresProgram(programName, programArguments, options) {
  return promisify(execFile)(getProgramPath(programName), programArguments, options);
}

export async function waitUntilAccepting(port) {
  await vi.waitFor(
    () => runPostgresProgram('pg_isready', ['--host=127.0.0.1', `--port=${port}`]),
    STARTUP_TIMEOUT_MS,
  );
}

/** Starts a new PostgreSQL cluster in a temporary directory, on a free loopback port. */
export async function startPostgresInstance() {
  const directory = await mkdtemp(join(tmpdir(), 'tercet-postgres-'));
  const spawnOptions = { ...getProcessOwner(), cwd: directory };
  const password = randomUUID();
  await writeFile(join(directory, 'password'), password);
  for (const path of [directory, join(directory, 'password')]) {
    await chown(path, spawnOptions.uid, spawnOptions.gid);
  }
  await runPostgresProgram(
    'initdb',
    [
      '--pgdata=data',
      '--username=postgres',
      '--pwfile=password',
      '--auth=scram-sha-256',
      '--encoding=UTF8',
      '--no-locale',
      '--no-sync',
    ],
    spawnOptions,
  );

  const port = await findFreePort();
  let childProcess;
  let pendingExit;

  async function startInstance() {
    childProcess = spawn(
      getProgramPath('postgres'),
      [
        '-Ddata',
        `--port=${port}`,
        '--listen_addresses=127.0.0.1',
        '--unix_socket_directories=',
        '--max_connections=200',
        // The tests end processes, not the operating system, so written data needs no flush.
        '--fsync=off',
      ],
      { ...spawnOptions, stdio: 'ignore' },
    );
    pendingExit = once(childProcess, 'exit');
    await waitUntilAccepting(port);
  }

  /** @param {'fast' | 'immediate'} shutdownMode "immediate" is a crash that needs recovery. */
  async function stopInstance(shutdownMode) {
    childProcess.kill(SIGNAL_BY_SHUTDOWN_MODE[shutdownMode]);
    await pendingExit;
  }

  async function removeInstance() {
    await stopInstance('immediate');
    await rm(directory, { recursive: true });
  }

  await startInstance();
  const buildUrl = (databaseName, serverPort = port) =>
    `postgres://postgres:${password}@127.0.0.1:${serverPort}/${databaseName}`;
  return { directory, port, password, buildUrl, startInstance, stopInstance, removeInstance };
}
