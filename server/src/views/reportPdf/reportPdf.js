import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { formatInstant } from '../../services/core/workspaces/workspaceTime.js';
import { DEFAULT_FONT_PATH, drawText, measureTextWidth } from '../pdfText/pdfText.js';
import { drawChart, measureChartHeight } from './chart.js';
import { drawDivider, reserveHeight } from './drawing.js';
import { createValueFormatter, formatPeriod } from './formatting.js';
import { drawTable } from './table.js';
import { COLORS, CONTENT_WIDTH, MARGIN, PAGE_HEIGHT, PAGE_WIDTH, TEXT_STYLES } from './theme.js';

const HEADER_HEIGHT = 124;
const TILE_HEIGHT = 58;
const TILE_PADDING = 12;
const TILE_GAP = 10;
const SECTION_GAP = 22;
const HEADING_HEIGHT = 21;
const MIN_TABLE_HEIGHT = 90;
const FOOTER_TOP = PAGE_HEIGHT - MARGIN;

function getFullWidthBox(y) {
  return { x: MARGIN, y, width: CONTENT_WIDTH };
}

function drawHeader(document, workspace, report) {
  const gradient = document
    .linearGradient(0, 0, PAGE_WIDTH, HEADER_HEIGHT)
    .stop(0, COLORS.gradientStart)
    .stop(1, COLORS.gradientEnd);
  document.rect(0, 0, PAGE_WIDTH, HEADER_HEIGHT).fill(gradient);

  const scopeText = [formatPeriod(report), report.ownerName].filter(Boolean).join(' · ');
  drawText(document, workspace.name, TEXT_STYLES.subtitle, getFullWidthBox(32));
  drawText(document, report.title, TEXT_STYLES.title, getFullWidthBox(49));
  drawText(document, scopeText, TEXT_STYLES.subtitle, getFullWidthBox(86));
}

function drawSummary(document, summary, top, formatValue) {
  const tileWidth = (CONTENT_WIDTH + TILE_GAP) / summary.length - TILE_GAP;
  const texts = summary.map(({ value, format }) => formatValue(value, format));

  // The values shrink to fit, because a truncated number would mislead.
  const textWidths = texts.map((text) => measureTextWidth(document, text, TEXT_STYLES.metricValue));
  const scale = Math.min(1, (tileWidth - 2 * TILE_PADDING) / Math.max(...textWidths));
  const metricValueStyle = {
    ...TEXT_STYLES.metricValue,
    size: TEXT_STYLES.metricValue.size * scale,
  };

  for (const [index, { label }] of summary.entries()) {
    const left = MARGIN + index * (tileWidth + TILE_GAP);
    document
      .roundedRect(left, top, tileWidth, TILE_HEIGHT, 9)
      .lineWidth(0.5)
      .fillAndStroke(COLORS.background, COLORS.border);

    const x = left + TILE_PADDING;
    drawText(document, label, TEXT_STYLES.caption, { x, y: top + TILE_PADDING });
    drawText(document, texts[index], metricValueStyle, { x, y: top + 26 });
  }
}

/** Returns the section's bottom. The heading, chart and first rows share a page. */
function drawSection(document, section, y, formatValue) {
  const chartHeight = measureChartHeight(section);
  const top = reserveHeight(document, y, HEADING_HEIGHT + chartHeight + MIN_TABLE_HEIGHT);
  const chartTop = top + HEADING_HEIGHT;
  drawText(document, section.title, TEXT_STYLES.heading, getFullWidthBox(top));

  if (section.rows.length === 0) {
    const message = 'Nothing to report in this period.';
    drawText(document, message, TEXT_STYLES.caption, getFullWidthBox(chartTop));
    return chartTop + HEADING_HEIGHT;
  }

  drawChart(document, section, chartTop, formatValue);
  return drawTable(document, section, chartTop + chartHeight, formatValue);
}

function drawFooters(document, workspace, report) {
  const pageCount = document.bufferedPageRange().count;
  const createdText = formatInstant(workspace, new Date());
  const leftBox = { x: MARGIN, y: FOOTER_TOP + 8, width: CONTENT_WIDTH * 0.6 };
  const rightBox = { ...getFullWidthBox(leftBox.y), align: 'right' };

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const pageText = `${createdText} · Page ${pageIndex + 1} of ${pageCount}`;
    document.switchToPage(pageIndex);
    drawDivider(document, FOOTER_TOP);
    drawText(document, `${report.title} · ${workspace.name}`, TEXT_STYLES.caption, leftBox);
    drawText(document, pageText, TEXT_STYLES.caption, rightBox);
  }
}

/** @returns {Promise<Buffer>} */
export function renderReportPdf(workspace, report) {
  const formatValue = createValueFormatter(workspace.currency);
  const document = new PDFDocument({
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    // reserveHeight adds the pages; with a margin, pdfkit would add its own for the footer.
    margin: 0,
    bufferPages: true,
    font: DEFAULT_FONT_PATH,
    lang: 'en',
    info: {
      Title: `${report.title} · ${workspace.name}`,
      Author: workspace.name,
      Creator: 'Tercet',
    },
  });

  drawHeader(document, workspace, report);
  const summaryTop = HEADER_HEIGHT + SECTION_GAP;
  drawSummary(document, report.summary, summaryTop, formatValue);

  const descriptionTop = summaryTop + TILE_HEIGHT + TILE_GAP;
  drawText(document, report.description, TEXT_STYLES.caption, getFullWidthBox(descriptionTop));

  let y = descriptionTop + TEXT_STYLES.caption.size;
  for (const section of report.sections) {
    y = drawSection(document, section, y + SECTION_GAP, formatValue);
  }

  drawFooters(document, workspace, report);
  document.end();
  return buffer(document);
}
