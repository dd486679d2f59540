import { expect, onTestFinished, test } from 'vitest';
import { createAdapterPool } from '../../../src/realtime/adapterPool.js';

test('publishes while the adapter has requested two listener connections', async () => {
  const pool = createAdapterPool();
  const listenerClient = await pool.connect();
  const pendingClient = pool.connect();
  onTestFinished(async () => {
    listenerClient.release();
    (await pendingClient).release();
    await pool.end();
  });

  const { rowCount } = await pool.query('SELECT pg_notify($1, $2)', ['example', 'payload']);

  expect(rowCount).toBe(1);
});
