import { logger } from './src/config/logger.js';
import { createMailTransports } from './src/config/mailTransport.js';
import { settings } from './src/config/settings.js';
import { readVendorSettings } from './src/config/vendorSettings.js';
import { startServer } from './src/server.js';

const stopServer = await startServer({
  ...createMailTransports(settings.smtpUrl),
  vendors: readVendorSettings(process.env),
});
logger.info({ port: settings.port, processRole: settings.processRole }, 'Server started');

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, async () => {
    logger.info({ signal }, 'Draining requests and jobs');
    await stopServer();
    process.exit(0);
  });
}
