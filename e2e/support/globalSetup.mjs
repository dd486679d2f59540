import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { build, preview } from 'vite';
import { waitForUrl } from '../../dev/waitForUrl.mjs';
import { findFreePort } from '../../server/tests/helpers/ports.js';

const TEST_RATE_LIMIT = '1000000';

function resolveProjectPath(path) {
  return fileURLToPath(new URL(`../../${path}`, import.meta.url));
}

function spawnServer(ports) {
  const env = {
    ...process.env,
    ...ports,
    // The dev server then queries only the DNS server that it starts.
    DNS_SERVERS: '',
    AUTH_RATE_LIMIT: TEST_RATE_LIMIT,
    PUBLIC_RATE_LIMIT: TEST_RATE_LIMIT,
    API_RATE_LIMIT: TEST_RATE_LIMIT,
  };
  return spawn(
    process.execPath,
    [resolveProjectPath('server/dev/index.js'), '--temporary-database', '--skip-seed'],
    { env, stdio: 'inherit' },
  );
}

async function rejectOnExit(serverProcess) {
  const [exitCode] = await once(serverProcess, 'exit');
  throw new Error(`The server exited with code ${exitCode}`);
}

async function servePreviewBuild(buildOptions) {
  const config = {
    configFile: resolveProjectPath('dev/preview/vite.config.mjs'),
    logLevel: 'error',
    build: { outDir: resolveProjectPath('.cache/preview'), emptyOutDir: true, ...buildOptions },
    preview: { port: await findFreePort() },
  };
  await build(config);
  return preview(config);
}

/** Starts the real server on a temporary database, and a build of the preview that calls it. */
export async function startServers(buildOptions) {
  const ports = {
    PORT: await findFreePort(),
    DEV_TOOLS_PORT: await findFreePort(),
    INBOUND_SMTP_PORT: await findFreePort(),
    VENDOR_MOCK_PORT: await findFreePort(),
  };
  process.env.VITE_API_URL = `http://127.0.0.1:${ports.PORT}`;
  process.env.E2E_DEV_TOOLS_URL = `http://127.0.0.1:${ports.DEV_TOOLS_PORT}`;
  process.env.E2E_VENDOR_MOCK_URL = `http://127.0.0.1:${ports.VENDOR_MOCK_PORT}`;

  const serverProcess = spawnServer(ports);
  process.once('exit', () => serverProcess.kill());

  const [previewServer] = await Promise.all([
    servePreviewBuild(buildOptions),
    Promise.race([
      waitForUrl(`${process.env.E2E_DEV_TOOLS_URL}/mail`),
      rejectOnExit(serverProcess),
    ]),
  ]);
  process.env.E2E_PREVIEW_URL = previewServer.resolvedUrls.local[0];

  return async function stopServers() {
    await previewServer.close();
    if (serverProcess.kill()) {
      await once(serverProcess, 'exit');
    }
  };
}

export default function startTestServers() {
  return startServers({ minify: false });
}
