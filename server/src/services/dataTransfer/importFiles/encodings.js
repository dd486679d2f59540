import { uniq } from 'es-toolkit';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { truncateName } from '../../core/records/normalization.js';

/**
 * @typedef {object} TextReading
 * @property {string} encoding
 * @property {string} text A few of the file's words in that encoding.
 */

/** From jschardet's names to those of the API, which iconv-lite also accepts. */
const ENCODING_BY_DETECTED_NAME = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-8-sig': 'utf-8',
  'utf-16': 'utf-16',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  cp874: 'windows-874',
  cp1250: 'windows-1250',
  cp1251: 'windows-1251',
  cp1252: 'windows-1252',
  cp1253: 'windows-1253',
  cp1254: 'windows-1254',
  cp1255: 'windows-1255',
  cp1256: 'windows-1256',
  cp1257: 'windows-1257',
  cp1258: 'windows-1258',
  cp932: 'shift_jis',
  gb18030: 'gb18030',
  big5hkscs: 'big5',
  cp949: 'euc-kr',
};

const DETECTION_OPTIONS = {
  includeEncodings: Object.keys(ENCODING_BY_DETECTED_NAME),
  compatNames: false,
};

// Names are too little text to tell these apart: one byte is "ñ" in "Muñoz" and "ń" in "Kamiński".
const LATIN_ENCODINGS = ['windows-1252', 'windows-1250', 'windows-1254', 'windows-1257'];
const SELECTABLE_ENCODINGS = [...LATIN_ENCODINGS, 'windows-1251', 'macintosh'];

const MAX_ASCII_BYTE = 0x7f;
const SAMPLE_BYTES = 200_000;
const SAMPLE_ALIGNMENT_BYTES = 1024;

/** jschardet reads only the start of its input, and the first accent can be in the last row. */
export function sliceEncodingSample(buffer) {
  const firstNonAsciiIndex = Math.max(
    0,
    buffer.findIndex((byte) => byte > MAX_ASCII_BYTE),
  );
  const startIndex = firstNonAsciiIndex - (firstNonAsciiIndex % SAMPLE_ALIGNMENT_BYTES);
  return buffer.subarray(startIndex, startIndex + SAMPLE_BYTES);
}

/** Returns undefined for a binary file. */
export function detectEncoding(sample) {
  return ENCODING_BY_DETECTED_NAME[chardet.detect(sample, DETECTION_OPTIONS).encoding];
}

/** Returns the first words of `sample` that together tell `encodings` apart, in each of them. */
function decodeDistinguishingWords(sample, encodings) {
  let texts = encodings.map(() => '');

  for (const word of uniq(sample.toString('latin1').split(/[ \t\r\n,;"]/))) {
    const wordBytes = Buffer.from(word, 'latin1');
    const extendedTexts = encodings.map((encoding, index) =>
      [texts[index], iconv.decode(wordBytes, encoding)].filter(Boolean).join(', '),
    );
    if (uniq(extendedTexts).length > uniq(texts).length) {
      texts = extendedTexts;
    }
  }
  return texts;
}

/** @returns {TextReading[]} The decodings to ask the user about, with the detected one first. */
export function listTextReadings(sample, detectedEncoding) {
  const isAmbiguous =
    LATIN_ENCODINGS.includes(detectedEncoding) &&
    uniq(LATIN_ENCODINGS.map((encoding) => iconv.decode(sample, encoding))).length > 1;
  if (!isAmbiguous) {
    return [];
  }

  const texts = decodeDistinguishingWords(sample, SELECTABLE_ENCODINGS);
  const detectedText = texts[SELECTABLE_ENCODINGS.indexOf(detectedEncoding)];
  return uniq([detectedText, ...texts]).map((text) => ({
    encoding: SELECTABLE_ENCODINGS[texts.indexOf(text)],
    text: truncateName(text),
  }));
}
