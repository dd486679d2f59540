import { readSync } from 'node:fs';
import { buildLimitError } from './fileLimits.js';
import { readPartElements } from './xlsxParts.js';

// With the cells that use them, more strings exceed MAX_UNPACKED_BYTE_COUNT.
const MAX_SHARED_STRING_COUNT = 8_000_000;

// A control character is written as, for example, "_x000D_".
const ESCAPE_PATTERN = /_x([\dA-Fa-f]{4})_/g;

export function unescapeText(text) {
  return text
    .replace(ESCAPE_PATTERN, (_match, code) => String.fromCharCode(parseInt(code, 16)))
    .replaceAll('\r\n', '\n');
}

/** Joins the runs of rich text, without the phonetic readings of Japanese text. */
function joinTextRuns({ name, text, children }) {
  if (name === 'rPh') {
    return '';
  }
  return name === 't' ? text : children.map(joinTextRuns).join('');
}

/** @param {import('./xmlElements.js').XmlElement} element */
export function readStringElement(element) {
  return unescapeText(joinTextRuns(element));
}

/**
 * Copies the workbook's shared strings, which can be nearly all of its text, to the temporary `file`.
 * @returns {Promise<(index: number) => string>}
 */
export async function storeSharedStrings({ archive, sharedStringsPath }, file) {
  const positions = new Uint32Array(MAX_SHARED_STRING_COUNT + 1);
  let stringCount = 0;

  for await (const elements of readPartElements(archive, sharedStringsPath, 'sst', 'si')) {
    if (stringCount + elements.length > MAX_SHARED_STRING_COUNT) {
      const message = `file must have at most ${MAX_SHARED_STRING_COUNT} shared strings`;
      throw buildLimitError('FILE_TOO_LARGE', message);
    }

    const contents = elements.map((element) => Buffer.from(readStringElement(element)));
    for (const content of contents) {
      positions[stringCount + 1] = positions[stringCount] + content.length;
      stringCount += 1;
    }
    await file.appendFile(Buffer.concat(contents));
  }

  return function readSharedString(index) {
    if (index >= stringCount) {
      throw new RangeError(`index must be below ${stringCount}, received ${index}`);
    }
    const content = Buffer.allocUnsafe(positions[index + 1] - positions[index]);
    const byteCount = readSync(file.fd, content, 0, content.length, positions[index]);
    return content.toString('utf8', 0, byteCount);
  };
}
