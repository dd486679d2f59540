import { once } from 'node:events';
import express from 'express';
import { createMailTransports } from '../src/config/mailTransport.js';
import { settings } from '../src/config/settings.js';
import { startServer } from '../src/server.js';
import { fakeStore } from './fakeStore.js';
import { createDnsRouter } from './mail/dnsRouter.js';
import { createMailRouter } from './mail/mailRouter.js';
import { seedDemoWorkspace } from './seed/index.js';
import { restoreConnections } from './seed/seedConnections.js';
import { surveyRouter } from './surveyRouter.js';
import { startVendorMocks } from './vendors/index.js';

/** Starts the server with stand-ins, seeds it, and then starts the development tools' pages. */
export async function startDevServer(mailRecorder, dnsServer, { skipSeed }) {
  const vendorMocks = await startVendorMocks({
    port: process.env.VENDOR_MOCK_PORT,
    serverPort: settings.port,
  });
  await restoreConnections(dnsServer);
  const stopServer = await startServer({
    ...createMailTransports(mailRecorder.smtpUrl),
    vendors: vendorMocks.vendors,
    stores: { app_store: fakeStore },
  });
  if (!skipSeed) {
    await seedDemoWorkspace(vendorMocks);
  }

  const devToolsApp = express()
    .use(createMailRouter(mailRecorder))
    .use(createDnsRouter(dnsServer))
    .use(surveyRouter)
    .post('/seed', async (_request, response) => {
      await seedDemoWorkspace(vendorMocks);
      response.sendStatus(204);
    })
    .post('/webhooks/:status', ({ params }, response) => response.sendStatus(Number(params.status)))
    .get('/vendors', (_request, response) => response.redirect(vendorMocks.origin));
  await once(devToolsApp.listen(process.env.DEV_TOOLS_PORT, settings.host), 'listening');

  return stopServer;
}
