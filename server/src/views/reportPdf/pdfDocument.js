import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { DEFAULT_FONT_SOURCE, drawText } from '../pdfText/pdfText.js';
import { drawDivider } from './drawing.js';
import { COLORS, CONTENT_WIDTH, MARGIN, PAGE_HEIGHT, PAGE_WIDTH, TEXT_STYLES } from './theme.js';

export const HEADER_HEIGHT = 124;

const FOOTER_TOP = PAGE_HEIGHT - MARGIN;
const MAX_LOGO_WIDTH = 120;
const MAX_LOGO_HEIGHT = 44;
const LOGO_PADDING = 10;

export function getFullWidthBox(y) {
  return { x: MARGIN, y, width: CONTENT_WIDTH };
}

/** Draws the logo on white, which suits any brand color, and returns the width that it takes. */
function drawLogo(document, logo) {
  const image = document.openImage(logo);
  const scale = Math.min(MAX_LOGO_WIDTH / image.width, MAX_LOGO_HEIGHT / image.height);
  const width = image.width * scale + 2 * LOGO_PADDING;
  const height = image.height * scale + 2 * LOGO_PADDING;
  const x = MARGIN + CONTENT_WIDTH - width;
  const y = (HEADER_HEIGHT - height) / 2;

  document.roundedRect(x, y, width, height, 9).fill(COLORS.onPrimary);
  document.image(image, x + LOGO_PADDING, y + LOGO_PADDING, { scale });
  return width + LOGO_PADDING;
}

/** Starts an A4 document whose first page has a header in the workspace's brand. */
export function startPdf({ author, title, subtitle, brand }) {
  const document = new PDFDocument({
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    // reserveHeight adds the pages; with a margin, pdfkit would add its own for the footer.
    margin: 0,
    bufferPages: true,
    font: DEFAULT_FONT_SOURCE,
    lang: 'en',
    info: { Title: `${title} · ${author}`, Author: author, Creator: 'Tercet' },
  });

  document.rect(0, 0, PAGE_WIDTH, HEADER_HEIGHT).fill(brand.color);
  const width = CONTENT_WIDTH - (brand.logo ? drawLogo(document, brand.logo) : 0);
  const drawLine = (text, style, y) =>
    drawText(document, text, { ...style, color: brand.onColor }, { x: MARGIN, y, width });

  drawLine(author, TEXT_STYLES.subtitle, 32);
  drawLine(title, TEXT_STYLES.title, 49);
  drawLine(subtitle, TEXT_STYLES.subtitle, 86);
  return document;
}

/**
 * Adds each page's footer.
 * @returns {Promise<Buffer>}
 */
export function finishPdf(document, dateText) {
  const pageCount = document.bufferedPageRange().count;
  const leftBox = { x: MARGIN, y: FOOTER_TOP + 8, width: CONTENT_WIDTH * 0.6 };
  const rightBox = { ...getFullWidthBox(leftBox.y), align: 'right' };

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const pageText = `${dateText} · Page ${pageIndex + 1} of ${pageCount}`;
    document.switchToPage(pageIndex);
    drawDivider(document, FOOTER_TOP);
    drawText(document, document.info.Title, TEXT_STYLES.caption, leftBox);
    drawText(document, pageText, TEXT_STYLES.caption, rightBox);
  }

  document.end();
  return buffer(document);
}
