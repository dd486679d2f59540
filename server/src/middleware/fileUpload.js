import { promisify } from 'node:util';
import multer from 'multer';
import { ApiError, ValidationError } from '../errors.js';
import { getCaller } from '../services/core/access/actors.js';
import { replayOrContinue } from './idempotency.js';
import { decodeFileName } from './uploadNames.js';

const FIELD_LIMITS = { files: 1, fields: 10, fieldSize: 1024 };

/** Returns middleware that sets `request.file` from the multipart field `file`. */
export function createUploadParser({ maxByteCount, sizeErrorCode }) {
  const limits = { ...FIELD_LIMITS, fileSize: maxByteCount };
  const readUpload = promisify(multer({ limits, defParamCharset: 'utf8' }).single('file'));

  return async function parseUpload(request, response, next) {
    try {
      await readUpload(request, response);
    } catch (error) {
      if (error.code === 'LIMIT_FILE_SIZE') {
        const message = `file must be at most ${maxByteCount} bytes`;
        throw new ApiError(413, sizeErrorCode, message, [{ field: 'file', message }]);
      }
      throw new ValidationError('VALIDATION_FAILED', error.field ?? 'file', error.message);
    }

    if (!request.file) {
      throw new ValidationError(
        'FILE_REQUIRED',
        'file',
        'The multipart body must have a part named "file"',
      );
    }
    request.file.originalname = decodeFileName(request.file.originalname);
    await replayOrContinue(getCaller(request.context).id, request, response, next);
  };
}
