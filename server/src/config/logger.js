import pino from 'pino';
import { settings } from './settings.js';

/** Omits an error's other properties, because database errors carry their bound values. */
export function serializeError(error) {
  return { name: error.name, message: error.message, code: error.code, stack: error.stack };
}

export const logger = pino({ level: settings.logLevel, serializers: { err: serializeError } });
