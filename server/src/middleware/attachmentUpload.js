import { promisify } from 'node:util';
import multer from 'multer';
import { ApiError, ValidationError } from '../errors.js';
import { MAX_MAIL_BYTE_COUNT } from '../services/messages/attachments.js';

const readUpload = promisify(
  multer({
    defParamCharset: 'utf8',
    limits: { fileSize: MAX_MAIL_BYTE_COUNT, files: 1, fields: 5 },
  }).single('file'),
);

/** Sets `request.file` from the multipart field `file`. */
export async function parseAttachmentUpload(request, response, next) {
  try {
    await readUpload(request, response);
  } catch (error) {
    if (error.code === 'LIMIT_FILE_SIZE') {
      throw new ApiError(413, 'PAYLOAD_TOO_LARGE', `file exceeds ${MAX_MAIL_BYTE_COUNT} bytes`);
    }
    throw new ValidationError(
      'VALIDATION_FAILED',
      'file',
      `Invalid multipart body: ${error.message}`,
    );
  }

  if (!request.file) {
    throw new ValidationError('VALIDATION_FAILED', 'file', 'file is required');
  }
  next();
}
