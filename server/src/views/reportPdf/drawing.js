import { COLORS, CONTENT_BOTTOM, CONTENT_WIDTH, MARGIN } from './theme.js';

export function applyTextStyle(document, { font, size, color }) {
  return document.font(font).fontSize(size).fillColor(color);
}

export function measureTextWidth(document, text, style) {
  return applyTextStyle(document, style).widthOfString(text);
}

/** Draws one line. With `width`, longer text ends in an ellipsis. */
export function drawText(document, text, style, { x, y, width, align }) {
  applyTextStyle(document, style);
  const options = width
    ? { width, align, height: document.currentLineHeight(true), ellipsis: true }
    : { lineBreak: false };
  document.text(text, x, y, options);
}

export function drawDivider(document, y) {
  document
    .moveTo(MARGIN, y)
    .lineTo(MARGIN + CONTENT_WIDTH, y)
    .lineWidth(0.5)
    .stroke(COLORS.border);
}

/** Returns `y` if `height` fits below it. Otherwise adds a page and returns that page's top. */
export function reserveHeight(document, y, height) {
  if (y + height <= CONTENT_BOTTOM) {
    return y;
  }
  document.addPage();
  return MARGIN;
}
