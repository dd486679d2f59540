import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatNumber } from '../../utils/numbers';
import { useTheme } from '../themes';
import { sizes, spacing } from '../tokens/layout';
import { buildTabRoleProps } from './tabRole';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const TAB_PADDING = 10;

// Part of the previous tab stays visible, to show that the row scrolls.
const SCROLL_MARGIN = 96;

function Tab({ label, count, isSelected, roleProps, onLayout, onPress }) {
  const { colors } = useTheme();

  return (
    <Touchable
      {...roleProps}
      aria-selected={isSelected}
      onPress={onPress}
      onLayout={onLayout}
      style={styles.tab}
    >
      <Typography
        variant="bodyStrong"
        color={isSelected ? 'primary' : 'textTertiary'}
        style={styles.label}
      >
        {count === undefined ? label : `${label} ${formatNumber(count)}`}
      </Typography>
      {isSelected && <View style={[styles.indicator, { backgroundColor: colors.primary }]} />}
    </Touchable>
  );
}

/** @param {{ tabs: { key: string, label: string, count?: number }[] }} props */
export function TopTabs({ tabs, selectedKey, onSelect, style }) {
  const { colors } = useTheme();
  const scrollRef = useRef(null);
  const offsetsByKey = useRef({});

  const scrollToSelectedTab = useCallback(() => {
    const offset = offsetsByKey.current[selectedKey] ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(0, offset - SCROLL_MARGIN) });
  }, [selectedKey]);
  useEffect(scrollToSelectedTab, [scrollToSelectedTab]);

  return (
    <View style={[styles.container, { borderColor: colors.border }, style]}>
      <ScrollView
        ref={scrollRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={scrollToSelectedTab}
      >
        {tabs.map(({ key, label, count }, index) => (
          <Tab
            key={key}
            label={label}
            count={count}
            isSelected={key === selectedKey}
            roleProps={buildTabRoleProps(index, tabs.length)}
            onLayout={({ nativeEvent }) => {
              offsetsByKey.current[key] = nativeEvent.layout.x;
            }}
            onPress={() => onSelect(key)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderBottomWidth: 1 },
  content: { paddingHorizontal: spacing.lg - TAB_PADDING },
  tab: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: TAB_PADDING,
  },
  label: { fontSize: 14 },
  indicator: { position: 'absolute', left: TAB_PADDING, right: TAB_PADDING, bottom: 0, height: 2 },
});
