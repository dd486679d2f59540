import { pinoHttp } from 'pino-http';
import { logger, serializeError } from '../config/logger.js';

// Paths, query strings and headers can hold tokens, so only the route pattern is logged.
export const logRequest = pinoHttp({
  logger,
  wrapSerializers: false,
  serializers: {
    req: (request) => ({ method: request.method }),
    res: (response) => ({ route: response.req.route?.path, status: response.statusCode }),
    err: serializeError,
  },
});
