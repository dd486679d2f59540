import { BottomSheetFooter } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../themes';
import { spacing } from '../tokens/layout';
import { CoverableView } from './CoverableView';

/** Stays at the bottom of a sheet while its content scrolls. */
export function SheetFooter({ animatedFooterPosition, isCovered, children }) {
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;

  return (
    <BottomSheetFooter animatedFooterPosition={animatedFooterPosition}>
      <CoverableView
        isCovered={isCovered}
        style={[
          styles.footer,
          { paddingBottom, backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {children}
      </CoverableView>
    </BottomSheetFooter>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
});
