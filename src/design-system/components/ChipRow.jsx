import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import { spacing } from '../tokens/layout';

// Only the alpha channel of a mask counts.
const FADE_MASK_PROPS = {
  colors: ['black', 'black', 'transparent'],
  locations: [0, 0.95, 1],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 0 },
};

/**
 * A row of chips that scrolls from edge to edge, and fades out to show that there are more.
 * @param {unknown} [props.scrollResetKey] A new value scrolls back to the first chip.
 */
export function ChipRow({ scrollResetKey, children }) {
  const { LinearGradient, MaskedView } = usePlatform().components;
  const scrollRef = useRef(null);

  useEffect(() => {
    scrollRef.current.scrollTo({ x: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <MaskedView maskElement={<LinearGradient {...FADE_MASK_PROPS} style={styles.mask} />}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </MaskedView>
  );
}

const styles = StyleSheet.create({
  mask: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
