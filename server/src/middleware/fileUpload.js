import { promisify } from 'node:util';
import multer from 'multer';
import { ApiError, ValidationError } from '../errors.js';
import { getCaller } from '../services/core/access/actors.js';
import { receiveFile, TRANSFER_IDLE_TIMEOUT_MS } from '../services/core/files/transfers.js';
import { replayOrContinue } from './idempotency.js';
import { decodeFileName } from './uploadNames.js';

const FIELD_LIMITS = { files: 1, fields: 10, fieldSize: 1024 };

function createStorageEngine(temporaryFile) {
  return {
    _handleFile(_request, { stream }, callback) {
      temporaryFile.writeFile(stream).then(() => callback(null, {}), callback);
    },
    _removeFile: (_request, _file, callback) => callback(null),
  };
}

function convertUploadError(error, { maxByteCount, sizeErrorCode }) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    const message = `file must be at most ${maxByteCount} bytes`;
    return new ApiError(413, sizeErrorCode, message, [{ field: 'file', message }]);
  }
  // A full disk is not the client's fault.
  return error.syscall === 'write'
    ? error
    : new ValidationError('VALIDATION_FAILED', error.field ?? 'file', error.message);
}

async function writeUpload(request, temporaryFile, options) {
  const parseBody = multer({
    storage: createStorageEngine(temporaryFile),
    limits: { ...FIELD_LIMITS, fileSize: options.maxByteCount },
    defParamCharset: 'utf8',
  }).single('file');

  // multer would wait forever for a request that was aborted in the queue.
  if (!request.destroyed) {
    request.setTimeout(TRANSFER_IDLE_TIMEOUT_MS);
    await promisify(parseBody)(request, request.res).catch((error) => {
      throw convertUploadError(error, options);
    });
    request.setTimeout(0);
  }

  if (!request.file) {
    const message = 'The multipart body must have a part named "file"';
    throw new ValidationError('FILE_REQUIRED', 'file', message);
  }
  request.file.originalname = decodeFileName(request.file.originalname);
}

/** Resolves when a handler ends the response. "close" comes earlier if the client disconnects. */
function waitForResponseEnd(response) {
  const endResponse = response.end.bind(response);
  return new Promise((resolve) => {
    response.end = (...parameters) => {
      resolve();
      return endResponse(...parameters);
    };
  });
}

/** Returns middleware that sets `request.file`, with its `buffer`, from the multipart field `file`. */
export function createUploadParser(options) {
  return function parseUpload(request, response, next) {
    async function runNextHandlers(content) {
      const pendingEnd = waitForResponseEnd(response);
      request.file.buffer = content;
      await replayOrContinue(getCaller(request.context).id, request, response, next);
      await pendingEnd;
      // An open connection can keep its last request reachable.
      delete request.file.buffer;
    }

    return receiveFile(
      request.context.workspaceId,
      (temporaryFile) => writeUpload(request, temporaryFile, options),
      runNextHandlers,
    );
  };
}
