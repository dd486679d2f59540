// Starts the server's dev entry, Metro and the browser preview. When one stops, all stop.
import { existsSync, readFileSync } from 'node:fs';
import { concurrently } from 'concurrently';
import { waitForUrl } from './waitForUrl.mjs';

const SERVER_DIRECTORY_URL = new URL('../server/', import.meta.url);
const {
  PORT = '4000',
  DEV_TOOLS_PORT = '4001',
  PREVIEW_PORT = '5173',
  METRO_PORT = '8081',
} = process.env;

const apiUrl = `http://127.0.0.1:${PORT}`;
const mailUrl = `http://127.0.0.1:${DEV_TOOLS_PORT}/mail`;
const previewUrl = `http://127.0.0.1:${PREVIEW_PORT}`;

function printInstructions() {
  const { password, users } = JSON.parse(
    readFileSync(new URL('dev/seed/testLogins.json', SERVER_DIRECTORY_URL), 'utf8'),
  );
  console.log(`
Tercet is running. Press Ctrl-C to stop it.

  App preview    ${previewUrl}
  API            ${apiUrl} (reference at /docs)
  Mail           ${mailUrl}
  Metro          port ${METRO_PORT}, for npm run android and npm run ios

Sign in with the password ${password}:

${users.map(({ role, email }) => `  ${role.padEnd(14)} ${email}`).join('\n')}
`);
}

if (!existsSync(new URL('node_modules', SERVER_DIRECTORY_URL))) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

const { result } = concurrently(
  [
    { name: 'server', command: 'node server/dev/index.js', env: { PORT, DEV_TOOLS_PORT } },
    { name: 'metro', command: `react-native start --port ${METRO_PORT} --no-interactive` },
    {
      name: 'preview',
      command: `vite --config dev/preview/vite.config.mjs --port ${PREVIEW_PORT} --logLevel warn`,
      env: { VITE_API_URL: apiUrl },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
result.then(
  () => process.exit(0),
  () => process.exit(1),
);

await Promise.all([waitForUrl(mailUrl), waitForUrl(previewUrl)]);
printInstructions();
