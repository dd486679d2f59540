import { sumBy } from 'es-toolkit';
import { drawText, measureTextWidth } from '../pdfText/pdfText.js';
import { COLORS, CONTENT_WIDTH, MARGIN, TEXT_STYLES } from './theme.js';

const MAX_ROW_COUNT = 8;
const LEGEND_HEIGHT = 22;
const SWATCH_SIZE = 8;
const LABEL_WIDTH = 140;
const BAR_HEIGHT = 11;
const BAR_PITCH = 13;
const BAR_RADIUS = 3;
const GAP = 7;
const BAR_LEFT = MARGIN + LABEL_WIDTH + GAP;
const PLOT_WIDTH = CONTENT_WIDTH - LABEL_WIDTH - GAP;

const OUTCOME_COLOR_BY_METRIC_KEY = {
  convertedCount: COLORS.success,
  wonCount: COLORS.success,
  lostCount: COLORS.danger,
};
const NEUTRAL_METRIC_KEYS = ['disqualifiedCount', 'clickRate'];

/** Beside an outcome, a green or red brand color would read as another outcome. */
function getSeriesColor(metricKey, chart, brand) {
  if (NEUTRAL_METRIC_KEYS.includes(metricKey)) {
    return COLORS.neutral;
  }
  const hasOutcome = chart.keys.some((key) => key in OUTCOME_COLOR_BY_METRIC_KEY);
  return (
    OUTCOME_COLOR_BY_METRIC_KEY[metricKey] ?? (hasOutcome ? COLORS.neutralDark : brand.textColor)
  );
}

/** Lists the bars of one row, each as the metric keys that it stacks. */
function listBars({ type, keys }) {
  return type === 'stacked' ? [keys] : keys.map((key) => [key]);
}

function sumValues(row, metricKeys) {
  return sumBy(metricKeys, (key) => Number(row.values[key]));
}

function measureRowHeight(chart) {
  return listBars(chart).length * BAR_PITCH + GAP;
}

export function measureChartHeight({ chart, rows }) {
  return LEGEND_HEIGHT + Math.min(rows.length, MAX_ROW_COUNT) * measureRowHeight(chart) + GAP;
}

function drawLegend(document, { chart, columns, rows }, { y, getColor }) {
  let x = MARGIN;
  for (const key of chart.keys) {
    const { label } = columns.find((column) => column.key === key);
    document.roundedRect(x, y + 1, SWATCH_SIZE, SWATCH_SIZE, 2).fill(getColor(key));
    x += SWATCH_SIZE + GAP / 2;
    drawText(document, label, TEXT_STYLES.caption, { x, y });
    x += measureTextWidth(document, label, TEXT_STYLES.caption) + 2 * GAP;
  }

  if (rows.length > MAX_ROW_COUNT) {
    const box = { x: MARGIN, y, width: CONTENT_WIDTH, align: 'right' };
    drawText(document, `First ${MAX_ROW_COUNT} of ${rows.length}`, TEXT_STYLES.caption, box);
  }
}

function drawBar(document, row, metricKeys, { y, scale, getColor }) {
  const barWidth = sumValues(row, metricKeys) * scale;
  const radius = Math.min(BAR_RADIUS, barWidth / 2);
  document.save().roundedRect(BAR_LEFT, y, barWidth, BAR_HEIGHT, radius).clip();

  let x = BAR_LEFT;
  for (const key of metricKeys) {
    const segmentWidth = Number(row.values[key]) * scale;
    if (segmentWidth > 0) {
      document.rect(x, y, segmentWidth, BAR_HEIGHT).fill(getColor(key));
    }
    x += segmentWidth;
  }
  document.restore();
}

export function drawChart(document, section, top, { formatValue, brand }) {
  const { chart, columns } = section;
  const getColor = (metricKey) => getSeriesColor(metricKey, chart, brand);
  const rows = section.rows.slice(0, MAX_ROW_COUNT);
  const bars = listBars(chart);
  const { format } = columns.find((column) => column.key === chart.keys[0]);
  const maxValue = Math.max(...rows.flatMap((row) => bars.map((keys) => sumValues(row, keys))));
  const valueWidth = measureTextWidth(document, formatValue(maxValue, format), TEXT_STYLES.label);
  const scale = maxValue > 0 ? (PLOT_WIDTH - GAP - valueWidth) / maxValue : 0;

  drawLegend(document, section, { y: top, getColor });

  for (const [rowIndex, row] of rows.entries()) {
    const rowTop = top + LEGEND_HEIGHT + rowIndex * measureRowHeight(chart);
    drawText(document, row.label, TEXT_STYLES.body, {
      x: MARGIN,
      y: rowTop + ((bars.length - 1) * BAR_PITCH) / 2,
      width: LABEL_WIDTH,
    });

    for (const [barIndex, metricKeys] of bars.entries()) {
      const y = rowTop + barIndex * BAR_PITCH;
      const value = sumValues(row, metricKeys);
      drawBar(document, row, metricKeys, { y, scale, getColor });
      drawText(document, formatValue(value, format), TEXT_STYLES.label, {
        x: BAR_LEFT + value * scale + GAP,
        y,
      });
    }
  }
}
