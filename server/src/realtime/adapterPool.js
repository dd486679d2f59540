import { createConnectionPool, releaseClientsOnEnd } from '../config/database.js';

/**
 * Gives the adapter one connection to listen on and one to publish on. It reconnects twice when a
 * connection ends during LISTEN, and in a shared pool the second listener would block publishing.
 */
export function createAdapterPool() {
  const listenerPool = createConnectionPool({ max: 1 });
  const publisherPool = createConnectionPool({ max: 1 });
  releaseClientsOnEnd(listenerPool);

  return {
    connect: () => listenerPool.connect(),
    query: (sql, parameters) => publisherPool.query(sql, parameters),
    end: () => Promise.all([listenerPool.end(), publisherPool.end()]),
  };
}
