import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { findFreePort } from '../../helpers/ports.js';
import { getProcessOwner, waitUntilAccepting } from './postgresInstance.js';

/** Starts PgBouncer in session mode on a free loopback port, in front of a test's `postgres`. */
export async function startPgBouncer({ directory, port: postgresPort, password }) {
  const port = await findFreePort();
  const configuration = [
    '[databases]',
    `* = host=127.0.0.1 port=${postgresPort}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = scram-sha-256',
    'auth_file = users.txt',
    'pool_mode = session',
    'default_pool_size = 100',
  ];
  await writeFile(join(directory, 'pgbouncer.ini'), configuration.join('\n'));
  await writeFile(join(directory, 'users.txt'), `"postgres" "${password}"\n`);

  const childProcess = spawn('pgbouncer', ['pgbouncer.ini'], {
    ...getProcessOwner(),
    cwd: directory,
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
    stdio: 'ignore',
  });
  const pendingExit = once(childProcess, 'exit');
  await waitUntilAccepting(port);

  async function stopPgBouncer() {
    childProcess.kill('SIGKILL');
    await pendingExit;
  }
  return { port, stopPgBouncer };
}
