/** An expected failure. `code` is stable; clients map it to their own wording. */
export class ApiError extends Error {
  constructor(status, code, message, details = []) {
    super(message);
    this.name = new.target.name;
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export class ValidationError extends ApiError {
  constructor(code, field, message) {
    super(400, code, message, [{ field, message }]);
  }
}

export class UnauthorizedError extends ApiError {
  constructor(code, message) {
    super(401, code, message);
  }
}

export class ForbiddenError extends ApiError {
  constructor(code, message) {
    super(403, code, message);
  }
}

export class NotFoundError extends ApiError {
  constructor(message, code = 'NOT_FOUND') {
    super(404, code, message);
  }
}

export class ConflictError extends ApiError {
  constructor(code, message, details) {
    super(409, code, message, details);
  }
}

export class DatabaseUnavailableError extends ApiError {
  retryAfterSeconds = 5;

  constructor(cause) {
    super(503, 'DATABASE_UNAVAILABLE', 'The database is unavailable');
    this.cause = cause;
  }
}

const SQLSTATE_DATA_EXCEPTION_CLASS = '22';
const SQLSTATE_FOREIGN_KEY_VIOLATION = '23503';
export const SQLSTATE_UNIQUE_VIOLATION = '23505';
export const SQLSTATE_DEADLOCK = '40P01';

// Cardinality, data, constraint, syntax, program limit and PL/pgSQL errors repeat on every attempt.
const PERMANENT_SQLSTATE_PATTERN = /^(21|22|23|42|54|P0)/;

/** True for a failure that a later attempt can avoid, such as a lost connection or a deadlock. */
export function isTransientDatabaseError(error) {
  // Sequelize sets `parent` to the driver's error.
  return Boolean(error.parent) && !PERMANENT_SQLSTATE_PATTERN.test(error.parent.code);
}

/** Returns the ApiError for an error that the caller's input caused, otherwise null. */
export function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }

  const { code: sqlState, constraint, message } = error.parent ?? {};
  if (sqlState === SQLSTATE_UNIQUE_VIOLATION) {
    return new ConflictError('ALREADY_EXISTS', `The values violate constraint "${constraint}"`);
  }
  if (sqlState === SQLSTATE_FOREIGN_KEY_VIOLATION) {
    return new ConflictError('INVALID_REFERENCE', `The values violate constraint "${constraint}"`);
  }
  if (sqlState?.startsWith(SQLSTATE_DATA_EXCEPTION_CLASS)) {
    return new ApiError(400, 'VALIDATION_FAILED', `A value cannot be stored: ${message}`);
  }
  return null;
}
