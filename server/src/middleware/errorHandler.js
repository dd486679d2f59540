import {
  ApiError,
  DatabaseUnavailableError,
  isTransientDatabaseError,
  NotFoundError,
  toApiError,
} from '../errors.js';
import { isVisitorRequest, sendErrorPage } from './errorPages.js';

const ERROR_CODE_BY_STATUS = {
  400: 'VALIDATION_FAILED',
  401: 'UNAUTHENTICATED',
  404: 'NOT_FOUND',
  405: 'METHOD_NOT_ALLOWED',
  413: 'PAYLOAD_TOO_LARGE',
  415: 'UNSUPPORTED_MEDIA_TYPE',
};

/** Converts a 4xx error from the body parser or the contract validator; otherwise returns null. */
function convertHttpError(error) {
  const code = ERROR_CODE_BY_STATUS[error.status];
  if (!code) {
    return null;
  }

  const message = error.limit ? `Request body exceeds ${error.limit} bytes` : error.message;
  const fieldErrors = error.status === 400 ? (error.errors ?? []) : [];
  const details = fieldErrors.map((fieldError) => ({
    // The path has the form "/body/email".
    field: fieldError.path.split('/').slice(2).join('.'),
    message: fieldError.message,
  }));
  return new ApiError(error.status, code, message, details);
}

function convertUnexpectedError(error) {
  if (isTransientDatabaseError(error)) {
    return new DatabaseUnavailableError(error);
  }
  return new ApiError(500, 'INTERNAL_ERROR', 'Unexpected server error');
}

export function rejectUnknownRoute(request) {
  throw new NotFoundError(`No route matches ${request.method} ${request.path}`);
}

export function handleError(error, request, response, _next) {
  const { status, code, message, details, retryAfterSeconds } =
    toApiError(error) ?? convertHttpError(error) ?? convertUnexpectedError(error);

  if (status >= 500) {
    request.log.error({ err: error }, 'Request failed');
  }
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (retryAfterSeconds !== undefined) {
    response.set('Retry-After', String(retryAfterSeconds));
  }
  if (isVisitorRequest(request)) {
    sendErrorPage(request, response, status);
    return;
  }
  response.status(status).json({ error: { code, message, details } });
}
