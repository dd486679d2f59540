import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../themes';
import { radii, sizes, spacing } from '../tokens/layout';
import { MAX_FONT_SCALE, textStyles } from '../tokens/typography';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const PLOT_HEIGHT = 156;
const BAR_PADDING = 6;
const MAX_BAR_WIDTH = 72;
const MIN_SEGMENT_HEIGHT = 4;
const SEGMENT_GAP = 2;
const SEGMENT_RADIUS = 7;
const UNSELECTED_OPACITY = 0.5;
const MIN_COLUMN_WIDTH = sizes.touchTarget;

// The bars in view before the selected one. The half bar shows that the chart scrolls.
const LEADING_BAR_COUNT = 2.5;

/**
 * @typedef {object} Bar
 * @property {string} key
 * @property {string} label Shown under the bar.
 * @property {string} valueLabel Shown above the bar.
 * @property {string} description Read by screen readers.
 * @property {{ value: number, tone: string }[]} segments From top to bottom, one for each tone.
 */

function sumSegments({ segments }) {
  return segments.reduce((sum, segment) => sum + segment.value, 0);
}

/** A bar without a value keeps a short neutral segment, which marks the baseline. */
function layOutSegments(segments, maxTotal) {
  const visibleSegments = segments.filter((segment) => segment.value > 0);
  if (visibleSegments.length === 0) {
    return [{ tone: 'border', y: 0, height: MIN_SEGMENT_HEIGHT }];
  }

  const rectangles = [];
  let y = 0;
  for (const { tone, value } of visibleSegments) {
    const height = Math.max(MIN_SEGMENT_HEIGHT, (value / maxTotal) * PLOT_HEIGHT);
    rectangles.push({ tone, y, height });
    y += height + SEGMENT_GAP;
  }
  return rectangles;
}

/** Splits at " · ", or else at the first space. Wrapping would break a word that is wider than its bar. */
function splitLabel(label) {
  const separator = label.includes(' · ') ? ' · ' : ' ';
  const [firstPart, ...otherParts] = label.split(separator);
  return [firstPart, otherParts.join(separator)];
}

/** Labels of equal height keep the bars on one baseline. */
function useLabelHeight(lineCount) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return lineCount * textStyles.caption.lineHeight * fontScale;
}

/** Returns ScrollView props that keep a bar in view. Bars that scroll have their minimum width. */
function useScrollToBar(barIndex) {
  const scrollRef = useRef(null);

  const scrollToBar = useCallback(() => {
    const hiddenBarCount = Math.max(0, barIndex - LEADING_BAR_COUNT);
    scrollRef.current?.scrollTo({ x: hiddenBarCount * MIN_COLUMN_WIDTH });
  }, [barIndex]);

  useEffect(scrollToBar, [scrollToBar]);
  return { ref: scrollRef, onContentSizeChange: scrollToBar };
}

function BarColumn({ bar, maxTotal, labelLineCount, isSelected, isDimmed, onPress }) {
  const { colors } = useTheme();
  const labelHeight = useLabelHeight(labelLineCount);
  const Container = onPress ? Touchable : View;
  const rectangles = layOutSegments(bar.segments, maxTotal);
  const [firstLine, secondLine] = labelLineCount === 1 ? [bar.label] : splitLabel(bar.label);
  const labelProps = {
    variant: isSelected ? 'captionStrong' : 'caption',
    color: isSelected ? 'textPrimary' : 'textTertiary',
    align: 'center',
    numberOfLines: 1,
  };

  return (
    <Container accessible aria-label={bar.description} onPress={onPress} style={styles.column}>
      <Typography {...labelProps} adjustsFontSizeToFit>
        {bar.valueLabel}
      </Typography>
      <View style={styles.bar}>
        <Svg width="100%" height={rectangles.at(-1).y + rectangles.at(-1).height}>
          {rectangles.map(({ tone, y, height }) => (
            <Rect
              key={tone}
              y={y}
              width="100%"
              height={height}
              rx={Math.min(SEGMENT_RADIUS, height / 2)}
              fill={colors[tone]}
              opacity={isDimmed ? UNSELECTED_OPACITY : 1}
            />
          ))}
        </Svg>
      </View>
      <View style={{ minHeight: labelHeight }}>
        <Typography {...labelProps}>{firstLine}</Typography>
        {Boolean(secondLine) && <Typography {...labelProps}>{secondLine}</Typography>}
      </View>
    </Container>
  );
}

/**
 * Stacked vertical bars. They scroll sideways when they do not fit at a thumb's width.
 * @param {{ bars: Bar[], selectedKey?: string, labelLineCount?: 1 | 2,
 *   onPressBar?: (key: string) => void }} props
 */
export function BarChart({ bars, selectedKey, labelLineCount = 1, onPressBar }) {
  const maxTotal = Math.max(...bars.map(sumSegments));
  const scrollProps = useScrollToBar(bars.findIndex((bar) => bar.key === selectedKey));

  return (
    <ScrollView
      horizontal
      style={styles.chart}
      contentContainerStyle={styles.content}
      {...scrollProps}
    >
      {bars.map((bar) => (
        <BarColumn
          key={bar.key}
          bar={bar}
          maxTotal={maxTotal}
          labelLineCount={labelLineCount}
          isSelected={bar.key === selectedKey}
          isDimmed={selectedKey !== undefined && bar.key !== selectedKey}
          onPress={onPressBar && (() => onPressBar(bar.key))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 0, marginHorizontal: -BAR_PADDING },
  content: { flexGrow: 1 },
  column: {
    flexGrow: 1,
    width: MIN_COLUMN_WIDTH,
    justifyContent: 'flex-end',
    gap: spacing.xs,
    borderRadius: radii.tile,
  },
  bar: {
    width: '100%',
    maxWidth: MAX_BAR_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: BAR_PADDING,
  },
});
