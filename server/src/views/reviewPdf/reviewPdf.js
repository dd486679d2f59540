import { formatInstant } from '../../services/core/workspaces/workspaceTime.js';
import { drawText, measureTextWidth } from '../pdfText/pdfText.js';
import { createValueFormatter } from '../reportPdf/formatting.js';
import { finishPdf, getFullWidthBox, HEADER_HEIGHT, startPdf } from '../reportPdf/pdfDocument.js';
import { drawSummary, TILE_HEIGHT } from '../reportPdf/reportPdf.js';
import { drawTextTable } from '../reportPdf/table.js';
import { COLORS, CONTENT_WIDTH, MARGIN, TEXT_STYLES } from '../reportPdf/theme.js';

const GAP = 22;
const PLOT_HEIGHT = 130;
const LABEL_HEIGHT = 14;
const BAR_INSET = 8;
const MIN_BAR_HEIGHT = 1.5;

const PARTS = [
  { field: 'startAmount', label: 'Open at start', color: COLORS.textTertiary, isTotal: true },
  { field: 'addedAmount', label: 'New', color: COLORS.neutralDark },
  { field: 'resizedAmount', label: 'Resized', color: COLORS.neutralMedium },
  { field: 'wonAmount', label: 'Won', color: COLORS.success, isOutflow: true },
  { field: 'lostAmount', label: 'Lost', color: COLORS.danger, isOutflow: true },
  { field: 'removedAmount', label: 'Removed', color: COLORS.neutral, isOutflow: true },
  { field: 'endAmount', label: 'Open at end', color: COLORS.textTertiary, isTotal: true },
];

function listBars(review) {
  let level = 0;
  return PARTS.map((part) => {
    const amount = Number(review[part.field]);
    const change = part.isOutflow ? 0 - amount : amount;
    const base = part.isTotal ? 0 : level;
    level = base + change;
    return { ...part, change, peak: Math.max(base, level) };
  });
}

/** Returns the chart's bottom. */
function drawWaterfall(document, review, top, formatAmount) {
  const bars = listBars(review);
  const scale = PLOT_HEIGHT / Math.max(1, ...bars.map((bar) => bar.peak));
  const columnWidth = CONTENT_WIDTH / bars.length;
  const baseline = top + LABEL_HEIGHT + PLOT_HEIGHT;

  for (const [index, { label, color, change, peak }] of bars.entries()) {
    const left = MARGIN + index * columnWidth;
    const barTop = baseline - peak * scale;
    const height = Math.max(MIN_BAR_HEIGHT, Math.abs(change) * scale);
    const drawCentered = (text, style, y) =>
      drawText(document, text, style, {
        x: left + (columnWidth - measureTextWidth(document, text, style)) / 2,
        y,
      });

    document.rect(left + BAR_INSET, barTop, columnWidth - 2 * BAR_INSET, height).fill(color);
    drawCentered(label, TEXT_STYLES.caption, baseline + 6);
    drawCentered(formatAmount(change), TEXT_STYLES.label, barTop - LABEL_HEIGHT);
  }
  return baseline + LABEL_HEIGHT;
}

function describeFlags(opportunity, formatAmount) {
  const { isSlipped, isOverdue, reducedAmount, isQuiet, hasOpenComplaint } = opportunity;
  const flags = [
    hasOpenComplaint && 'open complaint',
    isOverdue && 'past its close date',
    isSlipped && 'slipped',
    reducedAmount && `down ${formatAmount(reducedAmount)}`,
    isQuiet && 'no recent activity',
  ];
  return flags.filter(Boolean).join(', ');
}

async function drawFlaggedOpportunities(document, review, top, formatAmount) {
  const rows = review.flaggedOpportunities.map((opportunity) => ({
    label: `${opportunity.title} (${opportunity.customerName}, ${opportunity.ownerName ?? 'unassigned'}): ${describeFlags(opportunity, formatAmount)}`,
    cells: [formatAmount(opportunity.amount)],
  }));
  const title = review.hasMoreFlagged ? `Needs a look: the ${rows.length} largest` : 'Needs a look';
  drawText(document, title, TEXT_STYLES.heading, getFullWidthBox(top));

  if (rows.length === 0) {
    drawText(
      document,
      'Every open deal is on track.',
      TEXT_STYLES.caption,
      getFullWidthBox(top + GAP),
    );
  } else {
    await drawTextTable(document, { label: 'Deal', cells: ['Amount'] }, rows, top + GAP);
  }
}

/** @returns {Promise<Buffer>} */
export async function renderReviewPdf(workspace, review, brand) {
  const formatValue = createValueFormatter(workspace.currency);
  const formatAmount = (amount) => formatValue(amount, 'amount');
  const dateFormatter = new Intl.DateTimeFormat('en-US', {
    dateStyle: 'medium',
    timeZone: workspace.timeZone,
  });
  // `until` is exclusive.
  const periodText = [review.since, review.until ? review.until - 1 : new Date()]
    .map((instant) => dateFormatter.format(instant))
    .join(' – ');
  const document = startPdf({
    author: workspace.name,
    title: 'Pipeline review',
    subtitle: [periodText, ...review.scopeNames].join(' · '),
    brand,
  });

  const summary = [
    { label: 'Won this month', value: review.forecast.wonAmount, format: 'amount' },
    { label: 'Forecast this month', value: review.forecast.totalAmount, format: 'amount' },
    { label: 'Target this month', value: review.targetAmount, format: 'amount' },
  ];
  let y = HEADER_HEIGHT + GAP;
  // The forecast and the target cover every pipeline.
  if (!review.pipelineId) {
    drawSummary(document, summary, y, formatValue);
    y += TILE_HEIGHT + GAP;
  }

  const historyText = `History starts on ${dateFormatter.format(review.historyStartedAt)}`;
  drawText(document, 'What changed', TEXT_STYLES.heading, getFullWidthBox(y));
  drawText(document, historyText, TEXT_STYLES.caption, {
    ...getFullWidthBox(y + 4),
    align: 'right',
  });
  y = drawWaterfall(document, review, y + GAP, formatAmount);

  await drawFlaggedOpportunities(document, review, y + GAP, formatAmount);
  return finishPdf(document, formatInstant(workspace, new Date()));
}
