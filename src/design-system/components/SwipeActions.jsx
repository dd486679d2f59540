import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useToneColors } from '../themes';
import { radii, spacing } from '../tokens/layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

// Wider than any screen, so a closed row leaves a drag to the right to the back gesture of iOS.
const UNREACHABLE_DRAG_OFFSET = 10_000;

function SwipeButton({ action: { label, icon: Icon, tone = 'primary' }, onPress }) {
  const { color, containerColor } = useToneColors(tone);

  return (
    <Touchable onPress={onPress} style={[styles.button, { backgroundColor: containerColor }]}>
      <Icon size={20} color={color} />
      <Typography variant="captionStrong" color={tone} numberOfLines={1}>
        {label}
      </Typography>
    </Touchable>
  );
}

/**
 * Reveals `actions` when the row is swiped left. Screen readers skip them, so offer the same
 * actions in a menu.
 * @param {string} props.recordId Closes the row when a list reuses it for another record.
 */
export function SwipeActions({ recordId, actions, children }) {
  const swipeableRef = useRef(null);
  // Until a row is dragged, empty views reserve the buttons' width, which makes rows cheaper.
  const [wasDragged, setWasDragged] = useState(false);
  const markDragged = useCallback(() => setWasDragged(true), []);
  const markClosed = useCallback(() => setWasDragged(false), []);

  useEffect(() => {
    swipeableRef.current?.reset();
  }, [recordId]);

  function runAction(action) {
    swipeableRef.current.close();
    action.onPress();
  }

  function renderActions() {
    return (
      <View aria-hidden style={styles.actions}>
        {actions.map((action) => (
          <View key={action.label} style={styles.slot}>
            {wasDragged && <SwipeButton action={action} onPress={() => runAction(action)} />}
          </View>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={actions.length > 0}
      overshootRight={false}
      dragOffsetFromLeftEdge={wasDragged ? undefined : UNREACHABLE_DRAG_OFFSET}
      onSwipeableOpenStartDrag={markDragged}
      onSwipeableClose={markClosed}
      renderRightActions={renderActions}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.sm },
  slot: { width: 76 },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
  },
});
