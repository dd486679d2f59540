import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { settings } from './config/settings.js';
import { collectFromFeatures } from './features/index.js';
import { requireMemberOrApiKey } from './middleware/authentication.js';
import { createContractValidator } from './middleware/contractValidator.js';
import { handleError, rejectUnknownRoute } from './middleware/errorHandler.js';
import { logRequest } from './middleware/requestLogger.js';
import { measureRequest } from './middleware/requestMetrics.js';
import { createRouterDispatcher } from './middleware/routerDispatch.js';

const JSON_BODY_LIMIT = '2mb';
const CORS_MAX_AGE_SECONDS = 7200;

function buildSecurityHeaders() {
  // Upgrading requests would break the public pages' forms when PUBLIC_URL is plain HTTP.
  const upgradeInsecureRequests = settings.publicUrl.startsWith('https:') ? [] : null;
  return helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests } } });
}

/** Controllers read `dependencies` from `request.app.locals`. */
export function createApp(dependencies, { validateResponses = false } = {}) {
  const app = express();
  app.set('trust proxy', settings.trustedProxyCount);
  app.set('etag', false);
  app.locals.dependencies = dependencies;
  app.response.sendJsonText = function sendJsonText(text) {
    this.type('application/json').send(text);
  };

  if (settings.metricsPort) {
    app.use(measureRequest);
  }

  // Any origin may call: credentials are bearer tokens, never cookies.
  app.use(logRequest, buildSecurityHeaders(), cors({ maxAge: CORS_MAX_AGE_SECONDS }));

  // Browsers, mail clients and vendors call these routers, which parse their own bodies.
  app.use(createRouterDispatcher(collectFromFeatures('publicRouters')));

  app.use(express.json({ limit: JSON_BODY_LIMIT }), createContractValidator({ validateResponses }));
  app.use(createRouterDispatcher(collectFromFeatures('accountRouters')));
  app.use(requireMemberOrApiKey, createRouterDispatcher(collectFromFeatures('workspaceRouters')));

  app.use(rejectUnknownRoute, handleError);
  return app;
}
