import { execFile } from 'node:child_process';
import { chmod, mkdir, mkdtemp, readdir, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { findFreePort } from '../../helpers/ports.js';
import { startDaemon } from './daemons.js';
import { buildMainConfig, buildMasterConfig } from './postfixConfig.js';

// Postfix exits after this time even if the tests were killed.
const MAX_RUN_TIME_SECONDS = '900';

const runCommand = promisify(execFile);

/** Postfix waits before it reads a file that changed within the last second. */
async function writeConfigFile(path, content) {
  await writeFile(path, content);
  await utimes(path, 1, 1);
}

async function readDeliveredMails(mailboxDirectory, address) {
  const paths = await readdir(mailboxDirectory, { recursive: true });
  const mails = await Promise.all(
    paths
      .filter((path) => path.startsWith('inbox/new/'))
      .map((path) => readFile(join(mailboxDirectory, path))),
  );
  return mails.filter((mail) => mail.includes(`\nDelivered-To: ${address}\n`));
}

/** Prepares a Postfix instance in a temporary directory, and does not start it. */
export async function createPostfix() {
  const directory = await mkdtemp(join(tmpdir(), 'tercet-postfix-'));
  const mailboxDirectory = join(directory, 'mailboxes');
  const port = await findFreePort();
  const writeMainConfig = (overrides) =>
    writeConfigFile(join(directory, 'main.cf'), buildMainConfig(directory, overrides));

  await chmod(directory, 0o755);
  await mkdir(join(directory, 'queue'));
  await mkdir(mailboxDirectory);
  await chmod(mailboxDirectory, 0o777);
  await writeConfigFile(join(directory, 'master.cf'), buildMasterConfig(port));
  await writeMainConfig();
  // "check" creates the queue's subdirectories.
  await runCommand('/usr/sbin/postfix', ['-c', directory, 'check']);
  const { stdout } = await runCommand('/usr/sbin/postconf', [
    '-c',
    directory,
    '-h',
    'daemon_directory',
  ]);
  const masterPath = join(stdout.trim(), 'master');

  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,

    /** Returns the stop function. `overrides` are main.cf parameters. */
    async startServer(overrides) {
      await writeMainConfig(overrides);
      return startDaemon(masterPath, ['-c', directory, '-d', '-e', MAX_RUN_TIME_SECONDS], port);
    },

    /** Returns the source of each message that was delivered to `address`. */
    listMails: (address) => readDeliveredMails(mailboxDirectory, address),
    readLog: () => readFile(join(directory, 'postfix.log'), 'utf8'),
    removeDirectory: () => rm(directory, { recursive: true, maxRetries: 3 }),
  };
}
