import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { buildUnsupportedFileError, MAX_FILE_BYTES } from './fileLimits.js';

/**
 * From jschardet's names to iconv-lite's. A few names are too little text to tell the Latin code
 * pages apart ("Núñez" is detected as the Polish "Núńez"), so all are read as the most common one.
 */
const ENCODING_BY_DETECTED_NAME = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-8-sig': 'utf-8',
  'utf-16': 'utf-16',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  cp874: 'windows-874',
  cp1250: 'windows-1252',
  cp1251: 'windows-1251',
  cp1252: 'windows-1252',
  cp1253: 'windows-1253',
  cp1254: 'windows-1252',
  cp1255: 'windows-1255',
  cp1256: 'windows-1256',
  cp1257: 'windows-1252',
  cp1258: 'windows-1258',
  cp932: 'shift_jis',
  gb18030: 'gb18030',
  big5hkscs: 'big5',
  cp949: 'euc-kr',
};

const DETECTION_OPTIONS = {
  includeEncodings: Object.keys(ENCODING_BY_DETECTED_NAME),
  compatNames: false,
  maxBytes: MAX_FILE_BYTES,
};

function detectEncoding(buffer) {
  return ENCODING_BY_DETECTED_NAME[chardet.detect(buffer, DETECTION_OPTIONS).encoding];
}

/** Throws UNSUPPORTED_FILE for binary content. */
export function decodeText(buffer, encoding = detectEncoding(buffer)) {
  if (!encoding) {
    throw buildUnsupportedFileError();
  }
  return { text: iconv.decode(buffer, encoding), isUnicode: encoding.startsWith('utf') };
}
