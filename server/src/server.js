import { once } from 'node:events';
import { createApp } from './app.js';
import { sequelize } from './config/database.js';
import { startDatabaseHeartbeat } from './config/databaseHeartbeat.js';
import { assertDatabaseMigrated } from './config/schemaVersion.js';
import { settings } from './config/settings.js';
import { collectFromFeatures, registerFeatures } from './features/index.js';
import { createHttpServer } from './httpServer.js';
import { startMetricsServer } from './monitoring/metricsServer.js';
import { closeQueues, openQueues } from './queues/jobQueue.js';
import { startWorkers } from './queues/workers.js';
import { startSocketServer } from './realtime/socketServer.js';

async function connectToDatabase() {
  try {
    await sequelize.authenticate();
  } catch (error) {
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.name}`);
  }
}

/**
 * Starts the parts that PROCESS_ROLE selects.
 * @param {{ mailTransport: import('nodemailer').Transporter }} dependencies
 * @param {{ validateResponses?: boolean }} [appOptions]
 * @returns {Promise<() => Promise<void>>} A function that drains and stops every part.
 */
export async function startServer(dependencies, appOptions) {
  registerFeatures();

  const queues = collectFromFeatures('queues');
  await connectToDatabase();
  await assertDatabaseMigrated();
  await openQueues(queues);
  const stopDatabaseHeartbeat = startDatabaseHeartbeat();

  // A worker process never listens, but broadcasts its commits through the socket server.
  const app = settings.processRole === 'worker' ? null : createApp(dependencies, appOptions);
  const { httpServer, disableKeepAlive } = createHttpServer(app);
  const socketServer = startSocketServer(httpServer);
  const stopFunctions = [];

  if (settings.processRole !== 'worker') {
    for (const startListener of collectFromFeatures('networkListeners')) {
      stopFunctions.push(await startListener(dependencies));
    }

    await once(httpServer.listen(settings.port, settings.host), 'listening');
  }

  if (settings.processRole !== 'api') {
    stopFunctions.push(await startWorkers(queues, collectFromFeatures('schedules'), dependencies));
  }

  if (settings.metricsPort) {
    stopFunctions.push(await startMetricsServer());
  }

  return async function stopServer() {
    disableKeepAlive();
    // Closing the socket server also closes the HTTP server, after its open requests finish.
    await Promise.all([socketServer.close(), ...stopFunctions.map((stopPart) => stopPart())]);
    await closeQueues();
    await sequelize.close();
    await stopDatabaseHeartbeat();
  };
}
