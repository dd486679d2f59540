import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppLockedContext,
  BrandMark,
  CoverableView,
  GradientPanel,
  layoutStyles,
} from '../../../design-system';
import { usePlatform } from '../../../platform/PlatformContext';
import { useAppLockPreference, useLockState } from '../hooks';
import { LockScreen } from './LockScreen';

/**
 * Covers `children` while the app is locked or in the task switcher. They stay mounted, so that
 * typed input and the open screen survive.
 * @param {boolean} props.startsLocked False after a sign-in, which proved who the user is.
 */
export function AppLockGate({ startsLocked, onLockChange, children }) {
  const { t } = useTranslation('appLock');
  const { deviceLock } = usePlatform();
  const [isEnabled] = useAppLockPreference();
  const { isLocked, isVisible, unlockApp } = useLockState({ isEnabled, startsLocked });

  useEffect(() => {
    deviceLock.setPreviewHidden(isEnabled);
    return () => deviceLock.setPreviewHidden(false);
  }, [deviceLock, isEnabled]);

  useLayoutEffect(() => {
    onLockChange(isLocked);
    return () => onLockChange(false);
  }, [isLocked, onLockChange]);

  return (
    <>
      <CoverableView isCovered={isLocked} style={layoutStyles.fill}>
        <AppLockedContext value={isLocked}>{children}</AppLockedContext>
      </CoverableView>
      {isLocked && (
        <View aria-modal style={styles.overlay}>
          <LockScreen isVisible={isVisible} onUnlock={unlockApp} />
        </View>
      )}
      {isEnabled && !isLocked && !isVisible && (
        <GradientPanel style={[styles.overlay, styles.cover]}>
          <View accessible aria-label={t('hiddenContent')}>
            <BrandMark size={72} />
          </View>
        </GradientPanel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // `zIndex` puts it above ToastHost, a later sibling, because a toast can name a record.
  overlay: { position: 'absolute', inset: 0, zIndex: 1 },
  cover: { alignItems: 'center', justifyContent: 'center', borderRadius: 0 },
});
