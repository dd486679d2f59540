import { sumBy } from 'es-toolkit';
import { DEFAULT_FONT } from './fonts.js';
import { splitGraphemes, splitTextRuns, splitWords } from './textRuns.js';

/**
 * PDFKit prints a string in one font. These functions choose a font for each script.
 * @typedef {{ weight: 'regular' | 'semiBold', size: number, color: string }} TextStyle
 */

/** For the `font` option of a PDFDocument, which otherwise loads Helvetica. */
export const DEFAULT_FONT_SOURCE = DEFAULT_FONT.getSource('regular');

// Inter's metrics, as fractions of the size, set the baseline for every script.
const ASCENT_RATIO = 0.969;
const LINE_HEIGHT_RATIO = 1.21;
const ELLIPSIS = '…';

function applyRunStyle(document, { font }, { weight, size }) {
  return document.font(font.getSource(weight)).fontSize(size);
}

export function getLineHeight({ size }) {
  return size * LINE_HEIGHT_RATIO;
}

export function measureTextWidth(document, text, style) {
  return sumBy(splitTextRuns(text), (run) =>
    applyRunStyle(document, run, style).widthOfString(run.text),
  );
}

/** Returns the lines of `text` that fit `width`. A longer word is split. */
export function wrapText(document, text, style, width) {
  const fitsWidth = (line) => measureTextWidth(document, line.trimEnd(), style) <= width;

  return text.split(/\r?\n/).flatMap((paragraph) => {
    if (fitsWidth(paragraph)) {
      return paragraph;
    }
    const lines = [''];
    const pieces = splitWords(paragraph).flatMap((word) =>
      fitsWidth(word) ? word : splitGraphemes(word),
    );
    for (const piece of pieces) {
      if (fitsWidth(lines.at(-1) + piece)) {
        lines[lines.length - 1] += piece;
      } else {
        lines.push(piece);
      }
    }
    return lines.map((line) => line.trimEnd());
  });
}

function truncateText(document, text, style, width) {
  if (measureTextWidth(document, text, style) <= width) {
    return text;
  }
  let prefix = '';
  for (const grapheme of splitGraphemes(text)) {
    if (measureTextWidth(document, prefix + grapheme + ELLIPSIS, style) > width) {
      break;
    }
    prefix += grapheme;
  }
  return prefix.trimEnd() + ELLIPSIS;
}

/**
 * Draws one line whose top is `y`. With `width`, longer text ends in an ellipsis.
 * @param {TextStyle} style
 * @param {{ x: number, y: number, width?: number, align?: 'left' | 'right' }} box
 */
export function drawText(document, text, style, { x, y, width = Infinity, align }) {
  const line = truncateText(document, text.replace(/[\t\r\n]+/g, ' '), style, width);
  const baseline = y + style.size * ASCENT_RATIO;
  let left = align === 'right' ? x + width - measureTextWidth(document, line, style) : x;

  document.fillColor(style.color);
  for (const run of splitTextRuns(line)) {
    const options = { lineBreak: false, baseline: 'alphabetic' };
    applyRunStyle(document, run, style).text(run.text, left, baseline, options);
    left += document.widthOfString(run.text);
  }
}

/** Draws the result of wrapText, and returns the bottom of its last line. */
export function drawLines(document, lines, style, box) {
  for (const [index, line] of lines.entries()) {
    drawText(document, line, style, { ...box, y: box.y + index * getLineHeight(style) });
  }
  return box.y + lines.length * getLineHeight(style);
}
