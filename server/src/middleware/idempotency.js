import { hash } from 'node:crypto';
import { ValidationError } from '../errors.js';
import {
  claimIdempotencyKey,
  deriveCallerId,
  settleIdempotencyKey,
} from '../services/core/sync/idempotencyKeys.js';

const HEADER_NAME = 'Idempotency-Key';
const MAX_KEY_LENGTH = 255;
const READ_METHODS = ['GET', 'HEAD'];

/** Settles the key before the response leaves, so that a repeat always finds the outcome. */
function settleBeforeSending(request, response, keyedRequest) {
  const sendBody = response.send.bind(response);

  response.send = (body = '') => {
    response.send = sendBody;
    settleIdempotencyKey(keyedRequest, { status: response.statusCode, body })
      .catch((error) => request.log.error({ err: error }, 'Cannot settle the idempotency key'))
      .then(() => response.headersSent || sendBody(body));
    return response;
  };
}

function describeContent({ method, originalUrl, body, file }) {
  return [method, originalUrl, body, file && [file.originalname, hash('sha256', file.buffer)]];
}

/**
 * Ends a middleware. It answers a write that repeats an Idempotency-Key of `callerId` with the
 * first response, and passes any other request to `next`.
 */
export async function replayOrContinue(callerId, request, response, next) {
  const key = request.get(HEADER_NAME);
  // An upload claims its key after its parser, so that a stalled transfer does not block a repeat.
  const isUploadUnread = request.is('multipart') && !request.file;
  if (!key || READ_METHODS.includes(request.method) || isUploadUnread) {
    next();
    return;
  }
  if (key.length > MAX_KEY_LENGTH) {
    const message = `${HEADER_NAME} must have at most ${MAX_KEY_LENGTH} characters`;
    throw new ValidationError('VALIDATION_FAILED', HEADER_NAME, message);
  }

  const keyedRequest = { callerId, key, content: describeContent(request) };
  const storedResponse = await claimIdempotencyKey(keyedRequest);
  if (storedResponse) {
    response.status(storedResponse.status).type('json').send(storedResponse.body);
    return;
  }

  settleBeforeSending(request, response, keyedRequest);
  next();
}

/** For a route without a token, whose body holds the caller's credentials. */
export function replayByCredentials(request, response, next) {
  return replayOrContinue(deriveCallerId(request.body), request, response, next);
}
