import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 5;

/** An image that fills its container. A pinch zooms it, and a drag moves the zoomed image. */
export function ZoomableImage({ uri, label }) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const frame = useSharedValue({ width: 0, height: 0 });

  function moveImage(changeX, changeY) {
    'worklet';
    const maxOffsetX = (frame.get().width * (scale.get() - 1)) / 2;
    const maxOffsetY = (frame.get().height * (scale.get() - 1)) / 2;
    offsetX.set(clamp(offsetX.get() + changeX, -maxOffsetX, maxOffsetX));
    offsetY.set(clamp(offsetY.get() + changeY, -maxOffsetY, maxOffsetY));
  }

  const pinchGesture = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    moveImage(0, 0);
  });
  const panGesture = Gesture.Pan().onChange(({ changeX, changeY }) => moveImage(changeX, changeY));
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          frame.set({ width: layout.width, height: layout.height })
        }
        style={styles.frame}
      >
        <Animated.Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          style={[styles.image, transformStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});
