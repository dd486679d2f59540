import { createConnectionPool } from './database.js';
import { destroyDatabaseSockets } from './databaseSockets.js';
import { logger } from './logger.js';

const HEARTBEAT_INTERVAL_MS = 2000;

// Intervals are counted instead of time, so that a blocked event loop is not taken for an outage.
const MAX_UNANSWERED_INTERVAL_COUNT = 4;

function resetConnections(reason) {
  logger.error({ reason }, 'Resetting all database connections');
  destroyDatabaseSockets();
}

async function sendHeartbeat(pool) {
  try {
    const { rows } = await pool.query('SELECT pg_is_in_recovery() AS "isStandby"');
    if (rows[0].isStandby) {
      resetConnections('The server is a standby');
    }
  } catch (error) {
    logger.warn({ err: error }, 'Database heartbeat failed');
  }
}

/**
 * After a failover, connections to the former primary can stay open and silent. When a heartbeat
 * gets no answer, this closes all of them. Returns a function that stops it.
 */
export function startDatabaseHeartbeat() {
  const pool = createConnectionPool({ max: 1 });
  let pendingHeartbeat = null;
  let unansweredIntervalCount = 0;

  const timer = setInterval(() => {
    if (!pendingHeartbeat) {
      unansweredIntervalCount = 0;
      pendingHeartbeat = sendHeartbeat(pool).finally(() => (pendingHeartbeat = null));
      return;
    }

    unansweredIntervalCount += 1;
    if (unansweredIntervalCount === MAX_UNANSWERED_INTERVAL_COUNT) {
      resetConnections('The heartbeat got no answer');
    }
  }, HEARTBEAT_INTERVAL_MS).unref();

  return function stopDatabaseHeartbeat() {
    clearInterval(timer);
    return pool.end();
  };
}
