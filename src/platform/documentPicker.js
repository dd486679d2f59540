import {
  errorCodes,
  isKnownType,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { buildFileUri, createCachePath, parseFileUri } from './fileCache';

// No upload accepts a larger file, and its copy would only delay the refusal.
const MAX_COPIED_BYTE_COUNT = 100 * 1024 * 1024;

// Wildcards have no iOS type identifier, and Android has two MIME types for CSV.
const PREDEFINED_TYPES = {
  '*/*': types.allFiles,
  'audio/*': types.audio,
  'image/*': types.images,
  'video/*': types.video,
  'text/csv': types.csv,
};

/** The picker filters by MIME type on Android and by uniform type identifier on iOS. */
function toPickerTypes(mimeType) {
  if (mimeType in PREDEFINED_TYPES) {
    return PREDEFINED_TYPES[mimeType];
  }
  if (Platform.OS === 'android') {
    return mimeType;
  }

  return isKnownType({ kind: 'mimeType', value: mimeType }).UTType ?? [];
}

/**
 * A picked URI does not last: iOS deletes its temporary copy, and Android's grant ends with the
 * activity. A cloud provider can also omit the size, without which Android cannot upload the file.
 */
async function copyToCache(uri, fileName) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked-file' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    const message = `Cannot copy "${fileName}": ${copy.copyError}`;
    throw Object.assign(new Error(message), { code: 'FILE_UNAVAILABLE' });
  }

  const path = await createCachePath(fileName);
  await BlobUtil.fs.mv(parseFileUri(copy.localUri), path);
  const { size } = await BlobUtil.fs.stat(path);
  return { uri: buildFileUri(path), size };
}

/** Opens the system's document picker. Resolves to null when the user cancels. */
export async function pickFile({ mimeTypes = ['*/*'] } = {}) {
  try {
    const [file] = await pick({ type: mimeTypes.flatMap(toPickerTypes) });
    const name = file.name || 'file';
    const type = file.type || 'application/octet-stream';
    const { uri, size } =
      file.size > MAX_COPIED_BYTE_COUNT ? file : await copyToCache(file.uri, name);

    return { name, type, size, formDataValue: { uri, name, type } };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
