import { logger } from './config/logger.js';
import { createMailTransports } from './config/mailTransport.js';
import { settings } from './config/settings.js';
import { readVendorSettings } from './config/vendorSettings.js';
import { startServer } from './server.js';
import { createStores } from './services/vendors/stores/stores.js';

/** Starts the server with the real relay and vendors, and drains it on SIGINT or SIGTERM. */
export async function runProductionServer() {
  // Node's own report prints every property of the error, such as a query's bound values.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'Uncaught exception');
    process.exit(1);
  });

  const stopServer = await startServer({
    ...createMailTransports(settings.smtpUrl, settings.mailDomain),
    vendors: readVendorSettings(process.env),
    stores: createStores(settings.stores),
  });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      logger.info({ signal }, 'Draining requests and jobs');
      await stopServer();
      process.exit(0);
    });
  }
  logger.info({ port: settings.port, processRole: settings.processRole }, 'Server started');
}
