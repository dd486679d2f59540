import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { settings } from '../../src/config/settings.js';
import { enqueueJob, getQueue } from '../../src/queues/jobQueue.js';
import { RESCORE_QUEUE_NAME } from '../../src/services/sales/leads/rescoring.js';
import { createAdminClient, generateEmail } from '../helpers/accountFixtures.js';
import { sendMessageFixture } from '../helpers/mailFixtures.js';
import { createLeadFixture } from '../helpers/salesFixtures.js';
import { mailRecorder } from '../helpers/testServer.js';

const METRICS_URL = `http://127.0.0.1:${settings.metricsPort}`;

async function scrapeMetrics() {
  return (await fetch(`${METRICS_URL}/metrics`)).text();
}

async function readSample(series) {
  const line = (await scrapeMetrics()).split('\n').find((text) => text.startsWith(`${series} `));
  return Number(line?.slice(series.length) ?? 0);
}

test('listens on loopback by default', () => {
  expect(settings.metricsHost).toBe('127.0.0.1');
});

test('the public port has no metrics, even for an admin', async () => {
  const admin = await createAdminClient();

  expect(await admin.http.get('/metrics')).toHaveProperty('status', 404);
});

test('the metrics port has the health check', async () => {
  expect(await fetch(`${METRICS_URL}/health`)).toHaveProperty('status', 200);
});

test('counts a request under its route pattern', async () => {
  const series =
    'tercet_http_request_duration_seconds_count{method="GET",route="/pipeline",status="200"}';
  const admin = await createAdminClient();
  const previousCount = await readSample(series);

  await admin.getData('/pipeline');

  expect(await readSample(series)).toBe(previousCount + 1);
});

test('keeps the token of a path out of the labels', async () => {
  const token = randomUUID();

  await fetch(`${settings.publicUrl}/public/surveys/${token}`);

  expect(await scrapeMetrics()).not.toContain(token);
});

test('measures the waits for pooled connections', async () => {
  expect(await readSample('tercet_database_pool_wait_seconds_count')).toBeGreaterThan(0);
});

test("reports a queue's depth and age", async () => {
  const queue = getQueue(RESCORE_QUEUE_NAME);
  await queue.pause();
  await queue.drain();
  onTestFinished(() => queue.resume());

  const row = { id: randomUUID(), workspaceId: randomUUID() };
  await enqueueJob(queue.name, row, { timestamp: Date.now() - 3_600_000 });

  expect(await readSample('tercet_queue_jobs{queue="rescore",state="waiting"}')).toBe(1);
  expect(await readSample('tercet_queue_age_seconds{queue="rescore"}')).toBeGreaterThan(3599);
});

test('counts a refused recipient by reason', async () => {
  const series = 'tercet_mail_failures_total{reason="unknown_recipient",permanent="true"}';
  const admin = await createAdminClient();
  const lead = await createLeadFixture(admin, { email: generateEmail() });
  mailRecorder.refuseRecipient(lead.email, 550, '5.1.1 User unknown');
  const previousCount = await readSample(series);

  await sendMessageFixture(admin, 'lead', lead);

  await expect.poll(() => readSample(series)).toBeGreaterThan(previousCount);
});
