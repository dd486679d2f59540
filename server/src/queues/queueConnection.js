import { DEFAULT_SCHEMA, PostgresConnection, PostgresQueueBackend } from 'bullmq';
import { createConnectionPool } from '../config/database.js';

// One listens for new jobs, and the others run statements.
const QUEUE_CONNECTION_COUNT = 5;

/**
 * Serves all queues and workers of a process. BullMQ's own backend factory gives each worker a
 * LISTEN connection, although all of them listen on one channel.
 */
export class SharedQueueConnection extends PostgresConnection {
  constructor() {
    super(
      createConnectionPool({
        max: QUEUE_CONNECTION_COUNT,
        // BullMQ sets its schema only on a pool that it creates itself.
        searchPath: DEFAULT_SCHEMA,
        // The workers send their LISTEN statements concurrently.
        pipeline: true,
      }),
    );
    // Every queue and worker adds its own event listeners.
    this.setMaxListeners(0);
    this.pool.on('connect', (client) => client.setMaxListeners(0));
  }

  /** @type {import('bullmq').BackendFactory} */
  createBackend = (queueName, options) => new PostgresQueueBackend(this, queueName, options);

  /** Does nothing: each queue and worker calls it, while others still use the connection. */
  async close() {}

  async end() {
    await super.close();
    await this.pool.end();
  }
}
