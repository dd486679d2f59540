import { drawLines, drawText, getLineHeight, wrapText } from '../pdfText/pdfText.js';
import { reserveHeight } from '../reportPdf/drawing.js';
import { finishPdf, getFullWidthBox, HEADER_HEIGHT, startPdf } from '../reportPdf/pdfDocument.js';
import { drawTextTable } from '../reportPdf/table.js';
import { CONTENT_WIDTH, MARGIN, TEXT_STYLES } from '../reportPdf/theme.js';

const GAP = 22;
const ROW_HEIGHT = 18;
const PARTY_WIDTH = (CONTENT_WIDTH - GAP) / 2;
const MAX_PARTY_LINE_COUNT = 12;
const TOTALS_BOX = { x: MARGIN + PARTY_WIDTH + GAP, width: PARTY_WIDTH - 10 };

const LABEL_BY_COLUMN = {
  quantity: 'Quantity',
  unitPrice: 'Price',
  discount: 'Discount',
  tax: 'Tax',
  amount: 'Amount',
};

// Each function draws from `top` and returns the bottom of what it drew.

function drawParty(document, label, texts, { x, top }) {
  const lines = wrapText(document, texts.filter(Boolean).join('\n'), TEXT_STYLES.body, PARTY_WIDTH);
  drawText(document, label, TEXT_STYLES.label, { x, y: top });
  return drawLines(document, lines.slice(0, MAX_PARTY_LINE_COUNT), TEXT_STYLES.body, {
    x,
    y: top + 14,
  });
}

function drawParties(document, quote, top) {
  const recipient = [quote.recipientName, quote.recipientCompany, quote.recipientAddress];
  const seller = [quote.sellerName, quote.sellerAddress];
  return Math.max(
    drawParty(document, 'For', recipient, { x: MARGIN, top }),
    drawParty(document, 'From', seller, { x: TOTALS_BOX.x, top }),
  );
}

function drawLineItems(document, { lines }, top) {
  const columns = Object.keys(LABEL_BY_COLUMN).filter((column) =>
    lines.some((line) => line[column]),
  );
  const header = { label: 'Item', cells: columns.map((column) => LABEL_BY_COLUMN[column]) };
  const rows = lines.map((line) => ({
    label: line.name,
    cells: columns.map((column) => line[column]),
  }));
  return drawTextTable(document, header, rows, top);
}

function drawTotalRow(document, { label, amount }, style, top) {
  const y = reserveHeight(document, top, ROW_HEIGHT);
  drawText(document, label, style, { ...TOTALS_BOX, y });
  drawText(document, amount, style, { ...TOTALS_BOX, y, align: 'right' });
  return y + ROW_HEIGHT;
}

function drawTotals(document, { subtotals, total, brand }, top) {
  let y = reserveHeight(document, top, (subtotals.length + 1) * ROW_HEIGHT);
  for (const row of subtotals) {
    y = drawTotalRow(document, row, TEXT_STYLES.body, y);
  }
  const totalStyle = { ...TEXT_STYLES.heading, color: brand.textColor };
  return drawTotalRow(document, { label: 'Total', amount: total }, totalStyle, y);
}

function drawTerms(document, terms, top) {
  const lineHeight = getLineHeight(TEXT_STYLES.body) + 2;
  let y = reserveHeight(document, top, 3 * lineHeight);
  drawText(document, 'Terms', TEXT_STYLES.label, getFullWidthBox(y));

  for (const line of wrapText(document, terms, TEXT_STYLES.body, CONTENT_WIDTH)) {
    y = reserveHeight(document, y + lineHeight, lineHeight);
    drawText(document, line, TEXT_STYLES.body, { x: MARGIN, y });
  }
  return y + lineHeight;
}

/**
 * @param {object} quote The result of buildQuoteDocument.
 * @returns {Promise<Buffer>}
 */
export async function renderQuotePdf(quote, brand) {
  const validityText = quote.validUntil && `Valid until ${quote.validUntil}`;
  const document = startPdf({
    author: quote.sellerName,
    title: `Quote ${quote.number}`,
    subtitle: [quote.date, validityText].filter(Boolean).join(' · '),
    brand,
  });

  const titleLines = wrapText(
    document,
    quote.title.replace(/\s+/g, ' '),
    TEXT_STYLES.heading,
    CONTENT_WIDTH,
  );
  let y = drawLines(document, titleLines, TEXT_STYLES.heading, {
    x: MARGIN,
    y: HEADER_HEIGHT + GAP,
  });
  if (quote.statusText) {
    y = drawLines(document, [quote.statusText], TEXT_STYLES.label, getFullWidthBox(y + 4));
  }
  y = drawParties(document, quote, y + GAP);
  y = await drawLineItems(document, quote, y + GAP);
  y = drawTotals(document, quote, y + GAP / 2);
  if (quote.terms) {
    drawTerms(document, quote.terms, y + GAP);
  }
  return finishPdf(document, quote.date);
}
