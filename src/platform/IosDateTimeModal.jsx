import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { darkColors, lightColors } from '../design-system/tokens/colors';
import { radii, sizes, spacing } from '../design-system/tokens/layout';
import { MAX_FONT_SCALE, textStyles } from '../design-system/tokens/typography';

const BACKDROP_COLOR = 'rgba(0, 0, 0, 0.5)';

function ToolbarButton({ label, color, onPress }) {
  return (
    <Pressable
      accessibilityRole="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[textStyles.heading, { color }]}>
        {label}
      </Text>
    </Pressable>
  );
}

/** The iOS picker is a bare view, so this adds the sheet and its buttons. */
export function IosDateTimeModal({
  mode,
  value,
  minimumDate,
  isDark,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss,
}) {
  const insets = useSafeAreaInsets();
  const colors = isDark ? darkColors : lightColors;

  // The picker displays `minimumDate` in place of an earlier value without reporting a change.
  const [selectedDate, setSelectedDate] = useState(
    minimumDate && value < minimumDate ? minimumDate : value,
  );

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => onDismiss()}
    >
      <View style={styles.backdrop}>
        <Pressable accessible={false} onPress={() => onDismiss()} style={StyleSheet.absoluteFill} />
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={() => onDismiss()}
          style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
        >
          <View style={[styles.toolbar, { borderBottomColor: colors.border }]}>
            <ToolbarButton
              label={cancelLabel}
              color={colors.textSecondary}
              onPress={() => onDismiss()}
            />
            <ToolbarButton
              label={confirmLabel}
              color={colors.primary}
              onPress={() => onConfirm(selectedDate)}
            />
          </View>
          <NativeDateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={selectedDate}
            minimumDate={minimumDate}
            accentColor={colors.primary}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(_event, date) => setSelectedDate(date)}
            style={styles.picker}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: BACKDROP_COLOR,
  },
  sheet: {
    width: '100%',
    maxWidth: 480,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  button: { minHeight: sizes.control, justifyContent: 'center', paddingHorizontal: spacing.lg },
  pressed: { opacity: 0.6 },
  picker: { alignSelf: 'center' },
});
