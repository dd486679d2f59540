import { keepLocalCopy } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';

import { buildFileUri, createCachePath } from './fileCache';
import { sanitizeFileName } from './fileNames';
import { shareFile } from './sharing';

// The system never clears this directory. iOS moves it with each update, so no path is stored.
function getRootDirectory() {
  return `${BlobUtil.fs.dirs.DocumentDir}/pending-files`;
}

function getFilePath({ id, fileName }) {
  return `${getRootDirectory()}/${id}/${sanitizeFileName(fileName)}`;
}

/** The content of attachments that wait for their upload. */
export const pendingFiles = {
  async storeFile(attachment, pickedFile) {
    // A picked URI can be a grant that ends with the process, or a file in the cloud.
    const [copy] = await keepLocalCopy({
      files: [{ uri: pickedFile.formDataValue.uri, fileName: attachment.id }],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new Error(`Cannot copy "${attachment.fileName}": ${copy.copyError}`);
    }

    await BlobUtil.fs.mkdir(`${getRootDirectory()}/${attachment.id}`);
    const copyPath = decodeURIComponent(copy.localUri.replace(/^file:\/+/, '/'));
    await BlobUtil.fs.mv(copyPath, getFilePath(attachment));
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
