import { createContext, memo, useContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useToneColors } from '../themes';
import { MOTION_DURATION_MS, radii, spacing } from '../tokens/layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const BUTTON_WIDTH = 76;
const BUTTON_GAP = spacing.sm;
const MIN_DRAG_DISTANCE = 10;

// A released row opens or closes by where its velocity would take it in this time.
const PROJECTION_SECONDS = 0.05;

// A render of SlidingRow updates a native gesture handler and an animated view. A row's content
// bypasses it through this context, so that a list can reuse the row without that cost.
const RowContext = createContext(null);

function SwipeButton({ action: { labelKey, icon: Icon, tone = 'primary' }, onPress }) {
  const { t } = useTranslation();
  const { color, containerColor } = useToneColors(tone);

  return (
    <Touchable onPress={onPress} style={[styles.button, { backgroundColor: containerColor }]}>
      <Icon size={20} color={color} />
      <Typography variant="captionStrong" color={tone} numberOfLines={1}>
        {t(labelKey)}
      </Typography>
    </Touchable>
  );
}

function SwipeButtons({ closeRow }) {
  const { actions } = useContext(RowContext);

  function runAction(action) {
    closeRow();
    action.onPress();
  }

  return (
    <View aria-hidden style={styles.buttons}>
      {actions.map((action) => (
        <SwipeButton key={action.labelKey} action={action} onPress={() => runAction(action)} />
      ))}
    </View>
  );
}

function RowContent() {
  return useContext(RowContext).children;
}

/** Gesture Handler's own Swipeable mounts two gestures and six animated views for each row. */
const SlidingRow = memo(function SlidingRow({ offset, openOffset, isEnabled, isOpen, setIsOpen }) {
  const slidingStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function closeRow() {
    'worklet';
    offset.set(
      withTiming(0, { duration: MOTION_DURATION_MS }, (isFinished) => {
        if (isFinished) {
          scheduleOnRN(setIsOpen, false);
        }
      }),
    );
  }

  const dragGesture = Gesture.Pan()
    .enabled(isEnabled)
    // A closed row leaves a drag to the right to the back gesture of iOS.
    .activeOffsetX(isOpen ? [-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE] : -MIN_DRAG_DISTANCE)
    .onStart(() => scheduleOnRN(setIsOpen, true))
    .onChange(({ changeX }) => offset.set(clamp(offset.get() + changeX, openOffset.get(), 0)))
    .onEnd(({ velocityX }) => {
      if (offset.get() + velocityX * PROJECTION_SECONDS < openOffset.get() / 2) {
        offset.set(withTiming(openOffset.get(), { duration: MOTION_DURATION_MS }));
      } else {
        closeRow();
      }
    });

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View style={styles.container}>
        {isOpen && <SwipeButtons closeRow={closeRow} />}
        <Animated.View style={slidingStyle}>
          <RowContent />
          {isOpen && <Pressable aria-hidden onPress={closeRow} style={StyleSheet.absoluteFill} />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

/**
 * Reveals `actions` when the row is swiped left. Screen readers skip them, so offer the same
 * actions in a menu.
 * @param {object[]} props.actions `{ labelKey, icon, onPress, tone? }`; only a swipe translates a key.
 * @param {string} props.recordId Closes the row when a list reuses it for another record.
 */
export function SwipeActions({ recordId, actions, children }) {
  const buttonsWidth = actions.length * (BUTTON_WIDTH + BUTTON_GAP);
  const offset = useSharedValue(0);
  const openOffset = useSharedValue(-buttonsWidth);
  const previousRecordIdRef = useRef(recordId);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    openOffset.set(-buttonsWidth);
  }, [openOffset, buttonsWidth]);

  useEffect(() => {
    if (isOpen && recordId !== previousRecordIdRef.current) {
      offset.set(0);
      setIsOpen(false);
    }
    previousRecordIdRef.current = recordId;
  }, [recordId, isOpen, offset]);

  return (
    <RowContext value={{ actions, children }}>
      <SlidingRow
        offset={offset}
        openOffset={openOffset}
        isEnabled={actions.length > 0}
        isOpen={isOpen}
        setIsOpen={setIsOpen}
      />
    </RowContext>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  buttons: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    gap: BUTTON_GAP,
  },
  button: {
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
  },
});
