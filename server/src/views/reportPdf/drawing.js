import { COLORS, CONTENT_BOTTOM, CONTENT_WIDTH, MARGIN } from './theme.js';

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
