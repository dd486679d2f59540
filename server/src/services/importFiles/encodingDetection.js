import { isUtf8 } from 'node:buffer';
import { uniq, uniqBy } from 'es-toolkit';
import iconv from 'iconv-lite';
import { truncateName } from '../records/normalization.js';

/**
 * @typedef {object} TextReading
 * @property {string} encoding
 * @property {string} text A few of the file's words in that encoding.
 */

const WESTERN_ENCODING = 'windows-1252';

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
  cp1252: WESTERN_ENCODING,
  cp1253: 'windows-1253',
  cp1254: 'windows-1254',
  cp1255: 'windows-1255',
  cp1256: 'windows-1256',
  cp1257: 'windows-1257',
  cp1258: 'windows-1258',
  'mac-roman': 'macintosh',
  cp850: 'cp850',
  cp932: 'shift_jis',
  gb18030: 'gb18030',
  big5hkscs: 'big5',
  cp949: 'euc-kr',
};

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const MAX_ASCII_BYTE = 0x7f;
const NUL_SEARCH_BYTES = 1024;
const SCORED_SAMPLE_BYTES = 16 * 1024;
const MAX_SAMPLE_BYTES = 256 * 1024;
const MAX_READING_COUNT = 6;

// jschardet ranks the wrong code page first for many short lists of names. These values come from
// generated contact lists in each code page. Fewer non-ASCII bytes need a higher confidence ratio.
const DEFAULT_THRESHOLD = { minRatio: 1.5, smallSampleByteCount: 20 };

// Chinese names also decode to Korean syllables, which jschardet scores highly.
const KOREAN_THRESHOLD = { minRatio: 2, smallSampleByteCount: 100 };

// Spanish and Nordic names score about as well in Windows-1250: "Muñoz" and "Muńoz".
const WESTERN_CONFIDENCE_WEIGHT = 1.1;

/** Western European text rarely matches these, and other text that is decoded as such often does. */
const MISREAD_TEXT_PATTERNS = [
  /[ðýþÐÝÞÒÕšžŠŽŸƒˆ˜‚†‡‰‹›¤¦¨¬¯¸¹³¼¾]/, // "Pawe³"
  /[£¥Œ]\p{L}|\p{L}[¿‘]|\p{L}[–•„“”…ªºìò]\p{L}/u, // "£ukasz"
  /ñ[^aeiouáéíóú]|æ(?!\p{L})|ã(?![eios])\p{L}/u, // "Kamiñski", "Bandiæ", "Rãzvan"
  /[ÂÃ][\xA0-\xBF]|\P{ASCII}{4}/u, // "JosÃ©", "Èâàí"
];

/** True for UTF-16 text and for binary files. */
function startsWithNulBytes(buffer) {
  return buffer.subarray(0, NUL_SEARCH_BYTES).includes(0);
}

/**
 * jschardet scores only the start of its input, and the first accented letter can be in the last
 * row. Returns the first non-ASCII lines, and each later line that has a byte value not yet seen.
 */
function sampleNonAsciiLines(buffer) {
  const isByteSeen = new Array(256).fill(false);
  const sample = Buffer.alloc(MAX_SAMPLE_BYTES);
  let sampleLength = 0;
  let lineStartIndex = 0;
  let isLineSampled = false;

  for (let index = 0; index < buffer.length; index += 1) {
    const byte = buffer[index];
    if (byte > MAX_ASCII_BYTE) {
      isLineSampled ||= sampleLength < SCORED_SAMPLE_BYTES || !isByteSeen[byte];
      isByteSeen[byte] = true;
    }

    // The whole line ending is kept, because jschardet takes a lone CR as evidence of a Mac.
    const isLoneCarriageReturn = byte === CARRIAGE_RETURN && buffer[index + 1] !== LINE_FEED;
    if (byte === LINE_FEED || isLoneCarriageReturn || index === buffer.length - 1) {
      if (isLineSampled) {
        sampleLength += buffer.copy(sample, sampleLength, lineStartIndex, index + 1);
      }
      lineStartIndex = index + 1;
      isLineSampled = false;
    }
  }
  return sample.subarray(0, sampleLength);
}

function getWeightedConfidence({ confidence, isWestern }) {
  return isWestern ? confidence * WESTERN_CONFIDENCE_WEIGHT : confidence;
}

/** Returns jschardet's candidates, best first, without those that repeat a better one's text. */
async function rankCandidates(sample) {
  // Loaded on first use, because its language models take about 40 MB.
  const { chardet } = await import('jschardet');

  const westernText = iconv.decode(sample, WESTERN_ENCODING);
  const candidates = chardet
    .detectAll(sample, {
      includeEncodings: Object.keys(ENCODING_BY_DETECTED_NAME),
      ignoreThreshold: true,
      compatNames: false,
    })
    .filter((result) => result.encoding)
    .map(({ encoding: detectedName, confidence }) => {
      const encoding = ENCODING_BY_DETECTED_NAME[detectedName];
      const text = iconv.decode(sample, encoding);
      return { encoding, confidence, text, isWestern: text === westernText };
    })
    .sort((first, second) => getWeightedConfidence(second) - getWeightedConfidence(first));
  return uniqBy(candidates, (candidate) => candidate.text);
}

function isRankingReliable(sample, [bestCandidate, secondCandidate]) {
  // The Western code pages share their language models, so their confidences are always close.
  if (bestCandidate.isWestern) {
    return !MISREAD_TEXT_PATTERNS.some((pattern) => pattern.test(bestCandidate.text));
  }

  const nonAsciiByteCount = sample.filter((byte) => byte > MAX_ASCII_BYTE).length;
  const { minRatio, smallSampleByteCount } =
    bestCandidate.encoding === 'euc-kr' ? KOREAN_THRESHOLD : DEFAULT_THRESHOLD;
  const requiredRatio = minRatio + smallSampleByteCount / nonAsciiByteCount;
  return bestCandidate.confidence >= secondCandidate.confidence * requiredRatio;
}

/** Decodes the first words of `sample` that together tell `encodings` apart. */
function buildTextReadings(sample, encodings) {
  const words = uniq(sample.toString('latin1').split(/[ \t\r\n,;"]/));
  let texts = encodings.map(() => '');

  for (const word of words) {
    const wordBytes = Buffer.from(word, 'latin1');
    const extendedTexts = encodings.map((encoding, index) =>
      [texts[index], iconv.decode(wordBytes, encoding).normalize()].filter(Boolean).join(', '),
    );
    if (uniq(extendedTexts).length > uniq(texts).length) {
      texts = extendedTexts;
    }
  }
  return encodings.map((encoding, index) => ({ encoding, text: truncateName(texts[index]) }));
}

/**
 * @returns {Promise<{ encoding?: string, textReadings: TextReading[] }>} The likeliest encoding,
 *   which a binary file lacks. `textReadings` is empty unless the user must choose among them.
 */
export async function detectEncoding(buffer) {
  const hasNulBytes = startsWithNulBytes(buffer);
  if (!hasNulBytes && isUtf8(buffer)) {
    return { encoding: 'utf-8', textReadings: [] };
  }

  const sample = hasNulBytes ? buffer.subarray(0, MAX_SAMPLE_BYTES) : sampleNonAsciiLines(buffer);
  const candidates = await rankCandidates(sample);
  const encodings = candidates.slice(0, MAX_READING_COUNT).map((candidate) => candidate.encoding);
  const isAmbiguous = candidates.length > 1 && !isRankingReliable(sample, candidates);
  return {
    encoding: encodings[0],
    textReadings: isAmbiguous ? buildTextReadings(sample, encodings) : [],
  };
}
