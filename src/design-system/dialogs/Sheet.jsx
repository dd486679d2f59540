import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useCallback, useContext, useEffect, useImperativeHandle, useRef } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { Column } from '../components/Stack';
import { Typography } from '../components/Typography';
import { IsInSheetContext } from '../forms/BareTextInput';
import { useSideInset } from '../hooks/useSideInset';
import { MOTION_DURATION_MS, spacing } from '../tokens/layout';
import { AppLockedContext } from './AppLockedContext';
import { CoverableView } from './CoverableView';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetChrome';
import { SheetFooter } from './SheetFooter';

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

/**
 * A bottom sheet that is as tall as its content. Open one with useDialogs.
 * @param {object} props.ref Receives `dismissSheet()`, which starts closing without a render.
 * @param {string} [props.doneLabel] Adds a button that closes the sheet and never scrolls away.
 */
export function Sheet({ ref, isCovered, title, subtitle, doneLabel, onClosed, children }) {
  const insets = useSafeAreaInsets();
  const sideInset = useSideInset();
  const isAppLocked = useContext(AppLockedContext);
  const sheetRef = useRef(null);
  const titleRef = useRef(null);
  const backSubscriptionRef = useRef(null);
  const hasFooter = Boolean(doneLabel);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current.present();
    backSubscriptionRef.current = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current.dismiss();
      return true;
    });
    return () => backSubscriptionRef.current.remove();
  }, []);

  useImperativeHandle(ref, () => ({
    dismissSheet() {
      backSubscriptionRef.current.remove();
      Keyboard.dismiss();
      sheetRef.current.dismiss();
    },
  }));

  function focusTitle(snapIndex) {
    if (snapIndex >= 0 && titleRef.current && !isAppLocked && !Keyboard.isVisible()) {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  }

  const renderFooter = useCallback(
    (footerProps) => (
      <SheetFooter {...footerProps} isCovered={isCovered}>
        <Button label={doneLabel} onPress={() => sheetRef.current.dismiss()} />
      </SheetFooter>
    ),
    [doneLabel, isCovered],
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      stackBehavior="push"
      onChange={focusTitle}
      onDismiss={onClosed}
      topInset={insets.top + spacing.xl}
      style={{ marginHorizontal: sideInset }}
      animationConfigs={ANIMATION_CONFIG}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      footerComponent={hasFooter ? renderFooter : undefined}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        enableFooterMarginAdjustment={hasFooter}
      >
        <CoverableView
          isCovered={isCovered}
          role="dialog"
          // The footer is outside this view, and a screen reader must reach it.
          aria-modal={!hasFooter}
          aria-label={title}
          onAccessibilityEscape={() => sheetRef.current.dismiss()}
          style={[styles.content, { paddingBottom: (hasFooter ? 0 : insets.bottom) + spacing.lg }]}
        >
          <Column gap="xxs">
            <Typography ref={titleRef} role="heading" variant="heading">
              {title}
            </Typography>
            {Boolean(subtitle) && (
              <Typography variant="label" color="textSecondary">
                {subtitle}
              </Typography>
            )}
          </Column>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </CoverableView>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
