import BlobUtil from 'react-native-blob-util';

import { buildFileUri, createCachePath, downloadToCache, parseFileUri } from './fileCache';
import { sanitizeFileName } from './fileNames';
import { shareFile } from './sharing';

// The system never clears this directory. iOS moves it with each update, so no path is stored.
function getRootDirectory() {
  return `${BlobUtil.fs.dirs.DocumentDir}/pending-files`;
}

function getFilePath({ id, fileName }) {
  return `${getRootDirectory()}/${id}/${sanitizeFileName(fileName)}`;
}

function hasFile(attachment) {
  return BlobUtil.fs.exists(getFilePath(attachment));
}

async function moveFromCache(cachePath, attachment) {
  const directory = `${getRootDirectory()}/${attachment.id}`;
  if (!(await BlobUtil.fs.exists(directory))) {
    await BlobUtil.fs.mkdir(directory);
  }
  await BlobUtil.fs.mv(cachePath, getFilePath(attachment));
}

/** The content of attachments that wait for their upload, or that the phone added or opened. */
export const pendingFiles = {
  hasFile,

  /** Takes over the temporary copy that a picker returned. */
  async storeFile(attachment, pickedFile) {
    await moveFromCache(parseFileUri(pickedFile.formDataValue.uri), attachment);
  },

  /** A failed or partial download never leaves the cache. */
  async storeDownload(attachment, download) {
    const cachePath = await downloadToCache(download);
    // A concurrent download can finish first, and iOS refuses to move onto an existing file.
    if (!(await hasFile(attachment))) {
      await moveFromCache(cachePath, attachment);
    }
  },

  getFileUri: async (attachment) => buildFileUri(getFilePath(attachment)),

  /** Resolves to null when the file is gone. */
  async findFormDataValue(attachment) {
    const path = getFilePath(attachment);
    return (await BlobUtil.fs.exists(path))
      ? { uri: buildFileUri(path), name: attachment.fileName, type: attachment.contentType }
      : null;
  },

  async shareFile(attachment) {
    const cachePath = await createCachePath(attachment.fileName);
    await BlobUtil.fs.cp(getFilePath(attachment), cachePath);
    await shareFile(cachePath, attachment.contentType);
  },

  async listFileIds() {
    const directory = getRootDirectory();
    return (await BlobUtil.fs.exists(directory)) ? BlobUtil.fs.ls(directory) : [];
  },

  deleteFile: (id) => BlobUtil.fs.unlink(`${getRootDirectory()}/${id}`),
};
