import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as ROUTES from '../../../core/routes';
import {
  layoutStyles,
  sizes,
  spacing,
  Touchable,
  Typography,
  useAnnouncement,
  useToneColors,
} from '../../../design-system';
import { useIsOffline, usePendingChanges, useSyncError } from '../../../sync/syncHooks';

function Banner({ icon: Icon, tone, message }) {
  const { t } = useTranslation('pendingChanges');
  const navigation = useNavigation();
  const { color, containerColor } = useToneColors(tone);
  useAnnouncement(message);

  return (
    <Touchable
      aria-label={message}
      accessibilityHint={t('banner.hint')}
      onPress={() => navigation.navigate(ROUTES.PENDING_CHANGES)}
      style={[styles.banner, { backgroundColor: containerColor }]}
    >
      <Icon size={16} color={color} />
      <Typography variant="labelStrong" color={tone} style={layoutStyles.shrink}>
        {message}
      </Typography>
      <ChevronRight size={16} color={color} />
    </Touchable>
  );
}

export function SyncBanner() {
  const { t } = useTranslation('pendingChanges');
  const isOffline = useIsOffline();
  const syncError = useSyncError();
  const changes = usePendingChanges();
  const count = changes.length;
  const rejectedCount = changes.filter((items) => items.some((item) => item.error)).length;

  if (isOffline) {
    return <Banner icon={CloudOff} tone="warning" message={t('banner.offline', { count })} />;
  }
  if (rejectedCount > 0) {
    const message = t('banner.rejected', { count: rejectedCount });
    return <Banner icon={CircleAlert} tone="danger" message={message} />;
  }
  if (syncError && count > 0) {
    return <Banner icon={CloudAlert} tone="warning" message={t('banner.delayed', { count })} />;
  }
  return null;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
