import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark, CoverableView, GradientPanel, layoutStyles } from '../../../design-system';
import { usePlatform } from '../../../platform/PlatformContext';
import { useAppLockPreference, useLockState } from '../hooks';
import { LockScreen } from './LockScreen';

/**
 * Covers `children` while the app is locked or in the task switcher. They stay mounted, so that
 * typed input and the open screen survive.
 * @param {boolean} props.startsLocked False after a sign-in, which proved who the user is.
 */
export function AppLockGate({ startsLocked, children }) {
  const { t } = useTranslation('appLock');
  const { deviceLock } = usePlatform();
  const [isEnabled] = useAppLockPreference();
  const { isLocked, isVisible, unlockApp } = useLockState({ isEnabled, startsLocked });

  useEffect(() => {
    deviceLock.setPreviewHidden(isEnabled);
    return () => deviceLock.setPreviewHidden(false);
  }, [deviceLock, isEnabled]);

  return (
    <>
      <CoverableView isCovered={isLocked} style={layoutStyles.fill}>
        {children}
      </CoverableView>
      {isLocked && <LockScreen isVisible={isVisible} onUnlock={unlockApp} />}
      {isEnabled && !isLocked && !isVisible && (
        <GradientPanel style={styles.cover}>
          <View accessible aria-label={t('hiddenContent')}>
            <BrandMark size={72} />
          </View>
        </GradientPanel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 0,
  },
});
