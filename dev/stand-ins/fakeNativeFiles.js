// The native file libraries on one in-memory disk, with the limits in their source. A test maps
// each library to its stand-in with jest.mock, and runs the real adapters of src/platform/.
import { randomUUID } from 'node:crypto';
import { basename, dirname } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';

const MAX_NAME_BYTE_COUNT = 255;
const DIRECTORY = Symbol('directory');

const entriesByPath = new Map();
const contentByPickedUri = new Map();
let selectedDocument = null;

function readEntry(path) {
  if (!entriesByPath.has(path)) {
    throw new Error(`ENOENT: "${path}" does not exist`);
  }
  return entriesByPath.get(path);
}

function createEntry(path, entry) {
  if (Buffer.byteLength(basename(path)) > MAX_NAME_BYTE_COUNT) {
    throw new Error(`ENAMETOOLONG: "${path}"`);
  }
  if (entriesByPath.has(path)) {
    throw new Error(`EEXIST: "${path}" already exists`);
  }
  entriesByPath.set(path, entry);
}

function listTreePaths(rootPath) {
  return [...entriesByPath.keys()].filter((path) => `${path}/`.startsWith(`${rootPath}/`));
}

/** Returns the file's URI. */
export function createTemporaryFile(content, fileName = 'photo') {
  const path = `/app cache/${randomUUID()}/${fileName}`;
  createEntry(path, content);
  return pathToFileURL(path).href;
}

export function readFileUri(uri) {
  return readEntry(fileURLToPath(uri));
}

/**
 * Sets the answer of the next `pick`, which is otherwise cancelled.
 * @param {{ name?: string, type?: string, size?: number, content?: string }} document Without
 *   `content` it cannot be read, like a virtual file or one in an unreachable cloud.
 */
export function selectDocument(document) {
  selectedDocument = document;
}

/** Android ends its grants, and iOS deletes its temporary copies. */
export function expirePickedUris() {
  contentByPickedUri.clear();
}

function copyPickedFile({ uri, fileName }) {
  const content = contentByPickedUri.get(uri);
  if (content === undefined || (content === '' && Platform.OS === 'android')) {
    return { status: 'error', copyError: 'No data was copied' };
  }
  return { status: 'success', localUri: createTemporaryFile(content, fileName) };
}

/** Stands in for @react-native-documents/picker. Its `types` are those of iOS. */
export const fakeDocumentPicker = {
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { allFiles: 'public.item', images: 'public.image' },
  isKnownType: ({ value }) => ({ UTType: value === 'application/pdf' ? 'com.adobe.pdf' : null }),
  keepLocalCopy: async ({ files }) => files.map(copyPickedFile),

  async pick() {
    if (!selectedDocument) {
      throw Object.assign(new Error('The picker was cancelled'), { code: 'OPERATION_CANCELED' });
    }
    const { content, ...metadata } = selectedDocument;
    selectedDocument = null;

    const baseUri = Platform.OS === 'android' ? 'content://documents' : 'file:///tmp/inbox';
    const uri = `${baseUri}/${randomUUID()}`;
    contentByPickedUri.set(uri, content);
    return [{ uri, name: null, type: null, size: null, ...metadata }];
  },
};

/** Stands in for react-native-blob-util. */
export const fakeBlobUtil = {
  fs: {
    dirs: { CacheDir: '/app cache', DocumentDir: '/documents' },
    exists: async (path) => listTreePaths(path).length > 0,
    mkdir: async (path) => createEntry(path, DIRECTORY),
    stat: async (path) => ({ size: Buffer.byteLength(readEntry(path)) }),
    unlink: async (rootPath) =>
      listTreePaths(rootPath).forEach((path) => entriesByPath.delete(path)),

    async ls(directory) {
      const childPaths = listTreePaths(directory).filter((path) => dirname(path) === directory);
      return childPaths.map((path) => basename(path));
    },

    async mv(sourcePath, targetPath) {
      readEntry(dirname(targetPath));
      createEntry(targetPath, readEntry(sourcePath));
      entriesByPath.delete(sourcePath);
    },
  },

  /** A download's content is its URL. */
  config: ({ path }) => ({
    async fetch(_method, url) {
      createEntry(path, url);
      return { info: () => ({ status: 200 }) };
    },
  }),
};
