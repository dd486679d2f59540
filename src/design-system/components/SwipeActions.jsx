import { createContext, memo, useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useToneColors } from '../themes';
import { radii, spacing } from '../tokens/layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

// Wider than any screen, so a closed row leaves a drag to the right to the back gesture of iOS.
const UNREACHABLE_DRAG_OFFSET = 10_000;

// Each render of Swipeable updates two gesture handlers and five animated views. A row's content
// bypasses it through this context, so a list can reuse the row without that cost.
const RowContext = createContext(null);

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

function ActionSlots({ showsButtons, onRun }) {
  const { actions } = useContext(RowContext);

  return (
    <View aria-hidden style={styles.actions}>
      {actions.map((action) => (
        <View key={action.label} style={styles.slot}>
          {showsButtons && <SwipeButton action={action} onPress={() => onRun(action)} />}
        </View>
      ))}
    </View>
  );
}

function RowContent() {
  return useContext(RowContext).children;
}

const SwipeableRow = memo(function SwipeableRow({ swipeableRef, isEnabled }) {
  // Until a row is dragged, empty views reserve the buttons' width, which makes rows cheaper.
  const [wasDragged, setWasDragged] = useState(false);

  function runAction(action) {
    swipeableRef.current.close();
    action.onPress();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      dragOffsetFromLeftEdge={wasDragged ? undefined : UNREACHABLE_DRAG_OFFSET}
      onSwipeableOpenStartDrag={() => setWasDragged(true)}
      onSwipeableClose={() => setWasDragged(false)}
      renderRightActions={() => <ActionSlots showsButtons={wasDragged} onRun={runAction} />}
    >
      <RowContent />
    </Swipeable>
  );
});

/**
 * Reveals `actions` when the row is swiped left. Screen readers skip them, so offer the same
 * actions in a menu.
 * @param {string} props.recordId Closes the row when a list reuses it for another record.
 */
export function SwipeActions({ recordId, actions, children }) {
  const swipeableRef = useRef(null);

  useEffect(() => {
    swipeableRef.current?.reset();
  }, [recordId]);

  return (
    <RowContext value={{ actions, children }}>
      <SwipeableRow swipeableRef={swipeableRef} isEnabled={actions.length > 0} />
    </RowContext>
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
