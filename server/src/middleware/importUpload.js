import multer from 'multer';
import { ValidationError } from '../errors.js';
import { assertPermission } from '../services/access/permissions.js';
import { buildLimitError, MAX_FILE_BYTES } from '../services/importFiles/fileLimits.js';

const parseMultipartBody = multer({
  limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  defParamCharset: 'utf8',
}).single('file');

function convertUploadError(error) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    return buildLimitError('FILE_TOO_LARGE', `file must be at most ${MAX_FILE_BYTES} bytes`);
  }
  return new ValidationError('VALIDATION_FAILED', error.field ?? 'file', error.message);
}

/** Checks the role first, so that only a member who can import makes the server hold a file. */
export function receiveImportFile(request, response, next) {
  assertPermission(request.context, 'leads.import');
  parseMultipartBody(request, response, (error) => next(error && convertUploadError(error)));
}
