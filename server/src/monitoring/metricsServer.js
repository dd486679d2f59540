import { once } from 'node:events';
import express from 'express';
import { prometheusContentType } from 'prom-client';
import { settings } from '../config/settings.js';
import { handleError, rejectUnknownRoute } from '../middleware/errorHandler.js';
import { logRequest } from '../middleware/requestLogger.js';
import { healthRouter } from '../routes/healthRouter.js';
import { collectMetrics, startMetricCollection } from './metricCollection.js';

async function sendMetrics(_request, response) {
  response.type(prometheusContentType).send(await collectMetrics());
}

/** Has its own port, so that the public proxy never reaches it. Returns its stop function. */
export async function startMetricsServer() {
  startMetricCollection();

  const server = express()
    .use(logRequest, healthRouter)
    .get('/metrics', sendMetrics)
    .use(rejectUnknownRoute, handleError)
    .listen(settings.metricsPort, settings.metricsHost);
  await once(server, 'listening');

  return function stopMetricsServer() {
    server.close();
    server.closeAllConnections();
  };
}
