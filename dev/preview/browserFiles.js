import { toBlob } from 'html-to-image';

// The phone's photo picker converts every other format.
const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/gif'];

export function saveBlob(blob, fileName) {
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  });
  link.click();
}

export async function downloadBlob({ url, method, headers, body }) {
  const response = await fetch(url, { method, headers, body });
  if (!response.ok) {
    throw Object.assign(new Error(`Download failed with status ${response.status}`), {
      status: response.status,
    });
  }
  return response.blob();
}

/** The browser's file chooser stands in for the document picker, and a download for sharing. */
export const browserFiles = {
  pickFile({ mimeTypes = [] } = {}) {
    return new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: mimeTypes.join(),
      });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const [file] = input.files;
        const type = file.type || 'application/octet-stream';
        const pickedFile = { name: file.name, type, size: file.size };
        // Not enumerable, because React Navigation warns about a File among route parameters.
        resolve(Object.defineProperty(pickedFile, 'formDataValue', { value: file }));
      });
      input.click();
    });
  },

  pickPhotos: async () =>
    [await browserFiles.pickFile({ mimeTypes: PHOTO_MIME_TYPES })].filter(Boolean),
  takePhoto: () => browserFiles.pickPhotos(),

  async shareDownload(download) {
    saveBlob(await downloadBlob(download), download.fileName);
  },

  async shareViewImage(viewRef, fileName) {
    saveBlob(await toBlob(viewRef.current), fileName);
  },

  shareLink: ({ url }) => navigator.clipboard.writeText(url),
  shareText: ({ text }) => navigator.clipboard.writeText(text),
};
