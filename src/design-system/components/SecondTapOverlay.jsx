import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_SLOP, recentPress } from './pressGuard';

/** Keeps a second tap from what guardPress does not cover, such as a field or a sheet's backdrop. */
export function SecondTapOverlay() {
  const { press } = useSyncExternalStore(recentPress.subscribe, recentPress.getState);
  if (!press) {
    return null;
  }

  const position = { left: press.pageX - DOUBLE_TAP_SLOP, top: press.pageY - DOUBLE_TAP_SLOP };
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[styles.overlay, position]}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', width: 2 * DOUBLE_TAP_SLOP, height: 2 * DOUBLE_TAP_SLOP },
});
