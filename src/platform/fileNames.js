const RESERVED_CHARACTERS = /[\p{Cc}/\\:*?"<>|]/gu;
const EXTENSION_PATTERN = /\.[a-z0-9]{1,10}$/i;

// A code point takes up to 4 bytes, and file systems limit a name to 255 bytes.
const MAX_STEM_CODE_POINTS = 60;

/** Returns `fileName` as one valid, visible path segment with the same extension. */
export function sanitizeFileName(fileName) {
  const extension = fileName.match(EXTENSION_PATTERN)?.[0] ?? '';
  const stem = fileName
    .replace(EXTENSION_PATTERN, '')
    .replace(RESERVED_CHARACTERS, '_')
    .replace(/^[.\s]+/, '');
  const truncatedStem = Array.from(stem).slice(0, MAX_STEM_CODE_POINTS).join('').trim();

  return `${truncatedStem || 'file'}${extension}`;
}
