import createBidi from 'bidi-js';
import { once, sortBy } from 'es-toolkit';
import { selectFont } from './fonts.js';

const getBidi = once(createBidi);
const getGraphemeSegmenter = once(() => new Intl.Segmenter());
const getWordSegmenter = once(() => new Intl.Segmenter('en', { granularity: 'word' }));

export function splitGraphemes(text) {
  return Array.from(getGraphemeSegmenter().segment(text), ({ segment }) => segment);
}

/** Splits where a line can break: after a space, and between the words of a script without spaces. */
export function splitWords(text) {
  const words = [];
  let canBreak = true;
  for (const { segment, isWordLike } of getWordSegmenter().segment(text)) {
    if (words.length === 0 || (canBreak && isWordLike) || /\s$/.test(words.at(-1))) {
      words.push(segment);
    } else {
      words[words.length - 1] += segment;
    }
    canBreak = isWordLike;
  }
  return words;
}

/** PDFKit reverses the glyphs of a right-to-left script itself, even those of its digits. */
function orientText({ text, font, level }) {
  const isRightToLeft = level % 2 === 1;
  if (isRightToLeft === font.isRightToLeft) {
    return text;
  }
  return splitGraphemes(text)
    .reverse()
    .map((grapheme) => getBidi().getMirroredCharacter(grapheme) ?? grapheme)
    .join('');
}

/** Splits one line into `{ text, font }` runs, in their order from left to right. */
export function splitTextRuns(line) {
  const bidi = getBidi();
  const embedding = bidi.getEmbeddingLevels(line);

  const runs = [];
  for (const { segment, index } of getGraphemeSegmenter().segment(line)) {
    const run = { text: segment, font: selectFont(segment), level: embedding.levels[index], index };
    const previousRun = runs.at(-1);
    if (previousRun?.font === run.font && previousRun.level === run.level) {
      previousRun.text += segment;
    } else {
      runs.push(run);
    }
  }

  const visualOrder = bidi.getReorderedIndices(line, embedding);
  return sortBy(runs, [(run) => visualOrder.indexOf(run.index)]).map((run) => ({
    text: orientText(run),
    font: run.font,
  }));
}
