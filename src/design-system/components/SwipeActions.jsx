import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useToneColors } from '../themes';
import { radii, spacing } from '../tokens/layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const BUTTON_WIDTH = 76;
const BUTTON_GAP = spacing.sm;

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
 * @param {object[]} props.actions `{ label, icon, onPress, tone? }`
 * @param {string} props.recordId Closes the row when a list reuses it for another record.
 */
export function SwipeActions({ recordId, actions, children }) {
  const swipeableRef = useRef(null);
  const [swipedRecordId, setSwipedRecordId] = useState(null);
  const isOpen = swipedRecordId !== null;
  const isRecycled = isOpen && swipedRecordId !== recordId;

  useEffect(() => {
    if (isRecycled) {
      // reset() skips the animation, but only close() disables the tap gesture of an open row.
      swipeableRef.current.reset();
      swipeableRef.current.close();
    }
  }, [isRecycled]);

  function runAction(action) {
    swipeableRef.current.close();
    action.onPress();
  }

  // A closed row has no buttons, which would show at its rounded corners. ReanimatedSwipeable
  // measures their container as a drag starts, so its width is explicit.
  function renderButtons() {
    const width = actions.length * (BUTTON_GAP + BUTTON_WIDTH);

    return (
      <View aria-hidden style={[styles.buttons, { width }]}>
        {isOpen &&
          actions.map((action) => (
            <SwipeButton key={action.label} action={action} onPress={() => runAction(action)} />
          ))}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={actions.length > 0}
      overshootRight={false}
      // A closed row leaves a drag to the right to the back gesture of iOS.
      dragOffsetFromLeftEdge={isOpen ? undefined : Number.MAX_SAFE_INTEGER}
      renderRightActions={renderButtons}
      onSwipeableOpenStartDrag={() => setSwipedRecordId(recordId)}
      onSwipeableClose={() => setSwipedRecordId(null)}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  button: {
    width: BUTTON_WIDTH,
    marginLeft: BUTTON_GAP,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
  },
});
