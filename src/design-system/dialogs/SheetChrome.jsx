import { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../themes';
import { radii } from '../tokens/layout';

export function SheetBackdrop(props) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('actions.close')}
      accessibilityHint=""
    />
  );
}

// Screen readers announce the library's own background and handle as sliders.

export function SheetBackground({ style }) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

export function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.inputBorder }]} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handle: { width: 36, height: 4, margin: 10, alignSelf: 'center', borderRadius: radii.pill },
});
