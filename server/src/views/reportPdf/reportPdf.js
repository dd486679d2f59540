import { formatInstant } from '../../services/core/workspaces/workspaceTime.js';
import { drawText, measureTextWidth } from '../pdfText/pdfText.js';
import { drawChart, measureChartHeight } from './chart.js';
import { reserveHeight } from './drawing.js';
import { createValueFormatter, formatPeriod } from './formatting.js';
import { finishPdf, getFullWidthBox, HEADER_HEIGHT, startPdf } from './pdfDocument.js';
import { drawTable } from './table.js';
import { COLORS, CONTENT_WIDTH, MARGIN, TEXT_STYLES } from './theme.js';

export const TILE_HEIGHT = 58;
const TILE_PADDING = 12;
const TILE_GAP = 10;
const SECTION_GAP = 22;
const HEADING_HEIGHT = 21;
const MIN_TABLE_HEIGHT = 90;

export function drawSummary(document, summary, top, formatValue) {
  const tileWidth = (CONTENT_WIDTH + TILE_GAP) / summary.length - TILE_GAP;
  const texts = summary.map(({ value, format }) => formatValue(value, format));

  // The values shrink to fit, because a truncated number would mislead.
  const textWidths = texts.map((text) => measureTextWidth(document, text, TEXT_STYLES.metricValue));
  const scale = Math.min(1, (tileWidth - 2 * TILE_PADDING) / Math.max(...textWidths));
  const metricValueStyle = {
    ...TEXT_STYLES.metricValue,
    size: TEXT_STYLES.metricValue.size * scale,
  };

  for (const [index, { label, format, previousValue }] of summary.entries()) {
    const left = MARGIN + index * (tileWidth + TILE_GAP);
    document
      .roundedRect(left, top, tileWidth, TILE_HEIGHT, 9)
      .lineWidth(0.5)
      .fillAndStroke(COLORS.background, COLORS.border);

    const x = left + TILE_PADDING;
    drawText(document, label, TEXT_STYLES.caption, { x, y: top + TILE_PADDING });
    drawText(document, texts[index], metricValueStyle, { x, y: top + 26 });
    if (previousValue !== undefined) {
      const box = { x, y: top + TILE_HEIGHT + 5, width: tileWidth - TILE_PADDING };
      drawText(document, `Before: ${formatValue(previousValue, format)}`, TEXT_STYLES.caption, box);
    }
  }
}

/** Returns the section's bottom. The heading, chart and first rows share a page. */
async function drawSection(document, section, y, { formatValue, brand }) {
  const chartHeight = measureChartHeight(section);
  const top = reserveHeight(document, y, HEADING_HEIGHT + chartHeight + MIN_TABLE_HEIGHT);
  const chartTop = top + HEADING_HEIGHT;
  drawText(document, section.title, TEXT_STYLES.heading, getFullWidthBox(top));

  if (section.rows.length === 0) {
    const message = 'Nothing to report in this period.';
    drawText(document, message, TEXT_STYLES.caption, getFullWidthBox(chartTop));
    return chartTop + HEADING_HEIGHT;
  }

  drawChart(document, section, chartTop, { formatValue, brand });
  return drawTable(document, section, chartTop + chartHeight, formatValue);
}

/** @returns {Promise<Buffer>} */
export async function renderReportPdf(workspace, report, brand) {
  const formatValue = createValueFormatter(workspace.currency);
  const document = startPdf({
    author: workspace.name,
    title: report.title,
    subtitle: [formatPeriod(report), report.ownerName, report.pipelineName]
      .filter(Boolean)
      .join(' · '),
    brand,
  });

  const summaryTop = HEADER_HEIGHT + SECTION_GAP;
  drawSummary(document, report.summary, summaryTop, formatValue);

  const descriptionTop = summaryTop + TILE_HEIGHT + SECTION_GAP;
  drawText(document, report.description, TEXT_STYLES.caption, getFullWidthBox(descriptionTop));

  let y = descriptionTop + TEXT_STYLES.caption.size;
  for (const section of report.sections) {
    y = await drawSection(document, section, y + SECTION_GAP, { formatValue, brand });
  }

  return finishPdf(document, formatInstant(workspace, new Date()));
}
