import { randomUUID } from 'node:crypto';
import { omit, range } from 'es-toolkit';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { settings } from '../../src/config/settings.js';
import { createAdminClient, FIXTURE_PASSWORD, generateEmail } from '../helpers/accountFixtures.js';
import { generateClientAddress, readData } from '../helpers/apiClient.js';
import { waitForMailJobs } from '../helpers/mailFixtures.js';
import { findFreePort } from '../helpers/ports.js';
import { createLeadFixture } from '../helpers/salesFixtures.js';
import { spawnServerProcess, startServerProcess } from '../helpers/serverProcess.js';

describe('start-up', () => {
  async function runUntilExit(environment) {
    const server = spawnServerProcess(environment);
    onTestFinished(() => server.stopProcess('SIGKILL'));
    return { exitCode: await server.pendingExitCode, output: server.getOutput() };
  }

  test('names every missing secret in one line', async () => {
    const result = await runUntilExit(omit(process.env, ['JWT_SECRET', 'ENCRYPTION_KEY']));

    expect(result).toEqual({
      exitCode: 1,
      output:
        'Cannot start the server. Invalid environment variables: "JWT_SECRET" is required. "ENCRYPTION_KEY" is required\n',
    });
  });

  test('refuses a short secret without printing it', async () => {
    const { output } = await runUntilExit({ ...process.env, JWT_SECRET: 'c0ffee' });

    expect(output).toContain('"JWT_SECRET" length must be 64');
    expect(output).not.toContain('c0ffee');
  });

  test('names an unreachable DATABASE_URL without its password', async () => {
    const databaseUrl = `postgres://tercet:c0ffee@127.0.0.1:${await findFreePort()}/tercet`;

    const { output } = await runUntilExit({ ...process.env, DATABASE_URL: databaseUrl });

    expect(output).toContain('Cannot connect to PostgreSQL at DATABASE_URL');
    expect(output).not.toContain('c0ffee');
  });

  test('refuses a database that is not migrated', async () => {
    const databaseUrl = await createTemporaryDatabase();
    onTestFinished(() => dropDatabase(databaseUrl));

    const { output } = await runUntilExit({ ...process.env, DATABASE_URL: databaseUrl });

    expect(output).toContain('run "npm run db:migrate"');
  });
});

describe('a production process', () => {
  let server;
  let http;

  beforeAll(async () => {
    server = await startServerProcess('api', { LOG_LEVEL: 'debug', TRUSTED_PROXY_COUNT: 0 });
    http = supertest(server.url);
  });

  afterAll(() => server.stopProcess());

  test.each(['/mail', '/mail/messages', '/vendors'])(
    'has no development route at %s',
    async (path) => {
      const { accessToken } = await createAdminClient();

      const response = await http.get(path).auth(accessToken, { type: 'bearer' });

      expect(response.status).toBe(404);
    },
  );

  test('ignores X-Forwarded-For without a trusted proxy', async () => {
    const postForm = () =>
      http.post('/public/forms/unknown').set('X-Forwarded-For', generateClientAddress()).send({});

    await Promise.all(range(settings.publicRequestsPerMinute).map(postForm));

    expect(await postForm()).toHaveProperty('status', 429);
  });

  test('logs no password, token or message body', async () => {
    const admin = await createAdminClient();
    const lead = await createLeadFixture(admin, { email: generateEmail() });
    const [body, linkToken] = [randomUUID(), randomUUID()];

    const { accessToken, refreshToken } = await readData(
      http.post('/auth/login').send({ email: admin.user.email, password: FIXTURE_PASSWORD }),
    );
    await http.post('/auth/login').type('json').send(`{"password":"${FIXTURE_PASSWORD}"`);
    await http.get(`/public/surveys/${linkToken}`).query({ state: linkToken });
    await readData(
      http
        .post('/messages')
        .auth(accessToken, { type: 'bearer' })
        .send({ id: randomUUID(), parentType: 'lead', parentId: lead.id, body }),
    );
    await waitForMailJobs(admin);
    await http.post('/auth/logout').send({ refreshToken });

    await expect.poll(server.getOutput).toContain('/auth/logout');
    const secrets = [
      FIXTURE_PASSWORD,
      accessToken,
      refreshToken,
      body,
      linkToken,
      settings.jwtSecret,
    ];
    expect(secrets.filter((secret) => server.getOutput().includes(secret))).toEqual([]);
  });
});
