import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { sum } from 'es-toolkit';
import {
  drawLines,
  drawText,
  getLineHeight,
  measureTextWidth,
  wrapText,
} from '../pdfText/pdfText.js';
import { drawDivider, reserveHeight } from './drawing.js';
import { COLORS, CONTENT_WIDTH, MARGIN, TEXT_STYLES } from './theme.js';

const PADDING_X = 10;
const PADDING_Y = 5.5;
const MIN_COLUMN_WIDTH = 52;
const COLUMN_GAP = 14;

/** A row is `{ label, cells, style }`, where `cells` are formatted values. */
async function measureColumns(document, rows) {
  let cellWidths = rows[0].cells.map(() => MIN_COLUMN_WIDTH);
  for (const { cells, style } of rows) {
    cellWidths = cellWidths.map((width, index) =>
      Math.max(width, measureTextWidth(document, cells[index], style) + COLUMN_GAP),
    );
    await yieldToEventLoop();
  }
  return { cellWidths, labelWidth: CONTENT_WIDTH - 2 * PADDING_X - sum(cellWidths) };
}

function measureRowHeight(document, { label, style }, { labelWidth }) {
  const textHeight = wrapText(document, label, style, labelWidth).length * getLineHeight(style);
  return textHeight + 2 * PADDING_Y;
}

/** Returns the row's bottom. A long label wraps. */
function drawRow(document, row, layout, top) {
  const height = measureRowHeight(document, row, layout);
  if (row.backgroundColor) {
    document.roundedRect(MARGIN, top, CONTENT_WIDTH, height, 5).fill(row.backgroundColor);
  } else {
    drawDivider(document, top + height);
  }

  const y = top + PADDING_Y;
  let x = MARGIN + PADDING_X;
  const labelLines = wrapText(document, row.label, row.style, layout.labelWidth);
  drawLines(document, labelLines, row.style, { x, y });
  x += layout.labelWidth;

  for (const [index, width] of layout.cellWidths.entries()) {
    drawText(document, row.cells[index], row.style, { x, y, width, align: 'right' });
    x += width;
  }
  return top + height;
}

/**
 * Repeats the header on each page, and returns the table's bottom on the last one. Text layout takes
 * milliseconds for each row, so other requests run between rows.
 * @param {{ label: string, cells: string[], style?: object }[]} rows
 */
export async function drawTextTable(document, header, rows, top) {
  const headerRow = { ...header, style: TEXT_STYLES.label, backgroundColor: COLORS.background };
  const bodyRows = rows.map((row) => ({
    style: TEXT_STYLES.body,
    ...row,
    label: row.label.replace(/\s+/g, ' '),
  }));
  const layout = await measureColumns(document, [headerRow, ...bodyRows]);

  let y = drawRow(document, headerRow, layout, top);
  for (const row of bodyRows) {
    const rowTop = reserveHeight(document, y, measureRowHeight(document, row, layout));
    if (rowTop !== y) {
      y = drawRow(document, headerRow, layout, rowTop);
    }
    y = drawRow(document, row, layout, y);
    await yieldToEventLoop();
  }
  return y;
}

/** Draws a report section's rows, and their totals. */
export function drawTable(document, { rowHeading, columns, rows, totals }, top, formatValue) {
  const buildRow = (label, values) => ({
    label,
    cells: columns.map(({ key, format }) => formatValue(values[key], format)),
  });
  const header = { label: rowHeading, cells: columns.map((column) => column.label) };
  const bodyRows = rows.map((row) => buildRow(row.label, row.values));
  if (rows.length > 1) {
    bodyRows.push({ ...buildRow('Overall', totals), style: TEXT_STYLES.bodyStrong });
  }
  return drawTextTable(document, header, bodyRows, top);
}
