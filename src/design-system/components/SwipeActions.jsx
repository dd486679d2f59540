import { createContext, memo, useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useToneColors } from '../themes';
import { radii, spacing } from '../tokens/layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const BUTTON_WIDTH = 76;
const BUTTON_GAP = spacing.sm;

// Wider than any screen, so a closed row leaves a drag to the right to the back gesture of iOS.
const UNREACHABLE_DRAG_OFFSET = 10_000;

// Each render of Swipeable updates two gesture handlers and six animated views. A row's content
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

/** Swipeable measures this view when a drag starts, so it has its width before its buttons. */
function SwipeButtons({ showsButtons, onRun }) {
  const { actions } = useContext(RowContext);
  const width = actions.length * (BUTTON_WIDTH + BUTTON_GAP);

  return (
    <View aria-hidden style={[styles.buttons, { width }]}>
      {showsButtons &&
        actions.map((action) => (
          <SwipeButton key={action.label} action={action} onPress={() => onRun(action)} />
        ))}
    </View>
  );
}

function RowContent() {
  return useContext(RowContext).children;
}

const SwipeableRow = memo(function SwipeableRow({
  swipeableRef,
  isEnabled,
  wasDragged,
  setWasDragged,
}) {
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
      renderRightActions={() => <SwipeButtons showsButtons={wasDragged} onRun={runAction} />}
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
  const previousRecordIdRef = useRef(recordId);
  const [wasDragged, setWasDragged] = useState(false);

  useEffect(() => {
    if (wasDragged && recordId !== previousRecordIdRef.current) {
      swipeableRef.current.reset();
      setWasDragged(false);
    }
    previousRecordIdRef.current = recordId;
  }, [recordId, wasDragged]);

  return (
    <RowContext value={{ actions, children }}>
      <SwipeableRow
        swipeableRef={swipeableRef}
        isEnabled={actions.length > 0}
        wasDragged={wasDragged}
        setWasDragged={setWasDragged}
      />
    </RowContext>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  button: {
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: BUTTON_GAP,
    borderRadius: radii.card,
  },
});
