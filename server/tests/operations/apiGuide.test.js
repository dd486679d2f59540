import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { addApiKeyClient, createAdminClient } from '../helpers/accountFixtures.js';
import { generateClientAddress } from '../helpers/apiClient.js';
import { baseUrl } from '../helpers/testServer.js';
import { startReceiver } from '../helpers/webhookFixtures.js';

const GUIDE_URL = new URL('../../../docs/api.md', import.meta.url);
const SHELL_BLOCK_PATTERN = /^```sh\n(.*?)^```/gms;

// Ends the script at the first command that fails, and at the first response with an error status.
// The header gives the script its own rate limits.
const SCRIPT_PREAMBLE = `set -euo pipefail
curl() { command curl --fail-with-body -H 'X-Forwarded-For: ${generateClientAddress()}' "$@"; }`;

async function runGuideExamples(variables) {
  const guide = await readFile(GUIDE_URL, 'utf8');
  const examples = [...guide.matchAll(SHELL_BLOCK_PATTERN)].map(([, commands]) => commands);
  const directory = await mkdtemp(join(tmpdir(), 'tercet-guide-'));
  onTestFinished(() => rm(directory, { recursive: true }));

  const script = [SCRIPT_PREAMBLE, ...examples].join('\n');
  const options = { cwd: directory, env: { PATH: process.env.PATH, ...variables } };
  return promisify(execFile)('bash', ['--norc', '-c', script], options);
}

test('the examples of docs/api.md run in order', async () => {
  const admin = await createAdminClient();
  const { apiKey } = await addApiKeyClient(admin, 'manager');
  const receiver = await startReceiver();

  const { stdout } = await runGuideExamples({
    API: baseUrl,
    TOKEN: apiKey.token,
    RECEIVER_URL: receiver.url,
  });

  expect(stdout).not.toMatch(/"rejected"|^null$/m);
  expect(await admin.getData('/opportunities')).toMatchObject([{ amount: '1400.50' }]);
  expect(receiver.requests).toMatchObject([{ payload: { type: 'webhook.test' } }]);
});
