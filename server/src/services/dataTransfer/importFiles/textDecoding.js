import { isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { buildUnsupportedFileError } from './fileLimits.js';

/** From jschardet's names to iconv-lite's. */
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

// jschardet reports these, with less than MIN_CONFIDENCE, for a few Western European names:
// "Núñez" also reads as the Polish "Núńez" and the Greek "Nϊρez".
const AMBIGUOUS_NAMES = ['cp1250', 'cp1253', 'cp1254', 'cp1257'];
const MIN_CONFIDENCE = 0.08;

const UTF8_SAMPLE_BYTE_COUNT = 64 * 1024;
const LEGACY_SAMPLE_BYTE_COUNT = 1024 * 1024;

export const SLICE_BYTE_COUNT = 32 * 1024;

/** jschardet takes seconds for a large file. Valid UTF-8 can only be binary or UTF-16 instead. */
function selectSample(buffer) {
  return isUtf8(buffer) ? Buffer.from(buffer.toString('utf8', 0, UTF8_SAMPLE_BYTE_COUNT)) : buffer;
}

/** Throws UNSUPPORTED_FILE for binary content. */
export function detectEncoding(buffer) {
  // jschardet decodes `maxBytes` at once. It needs the rest only when the start could be UTF-8.
  const startsAsUtf8 = isUtf8(buffer.subarray(0, LEGACY_SAMPLE_BYTE_COUNT));
  const maxBytes = startsAsUtf8 ? Number.MAX_SAFE_INTEGER : LEGACY_SAMPLE_BYTE_COUNT;
  const options = { ...DETECTION_OPTIONS, maxBytes };

  const { encoding, confidence } = chardet.detect(selectSample(buffer), options);
  if (!ENCODING_BY_DETECTED_NAME[encoding]) {
    throw buildUnsupportedFileError();
  }
  const isAmbiguous = AMBIGUOUS_NAMES.includes(encoding) && confidence < MIN_CONFIDENCE;
  return isAmbiguous ? 'windows-1252' : ENCODING_BY_DETECTED_NAME[encoding];
}

export function* decodeTextSlices(buffer, encoding) {
  const decoder = iconv.getDecoder(encoding);
  for (let offset = 0; offset < buffer.length; offset += SLICE_BYTE_COUNT) {
    yield decoder.write(buffer.subarray(offset, offset + SLICE_BYTE_COUNT));
  }
  yield decoder.end() ?? '';
}
