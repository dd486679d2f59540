import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { EmptyState, RecordList, Screen, useAction, useFeedback } from '../../../design-system';
import { useRecordList } from '../../../sync/useRecordList';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { NotificationRow } from '../components/NotificationRow';
import { useMarkAsRead, useOpenNotification, useUnreadNotifications } from '../hooks';

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation('notifications');
  const { showSuccess } = useFeedback();
  const list = useRecordList('notifications');
  const unreadNotifications = useUnreadNotifications();
  const openNotification = useOpenNotification();
  const markAsRead = useMarkAsRead();
  const currentTime = useCurrentTime();

  const unreadCount = unreadNotifications.length;
  const openSettings = () => navigation.navigate(ROUTES.NOTIFICATION_SETTINGS);
  const [markAllAsRead] = useAction(async () => {
    await markAsRead(unreadNotifications);
    showSuccess(t('markedAllRead'));
  });

  return (
    <Screen
      title={t('title')}
      subtitle={list.records.length > 0 && t('unreadCount', { count: unreadCount })}
      actions={[
        unreadCount > 0 && { icon: CheckCheck, label: t('markAllRead'), onPress: markAllAsRead },
        { icon: Settings, label: t('settings.title'), onPress: openSettings },
      ]}
    >
      <RecordList
        list={list}
        extraData={currentTime}
        emptyState={
          <EmptyState
            icon={Bell}
            title={t('empty.title')}
            message={t('empty.message')}
            secondaryAction={{ label: t('empty.action'), onPress: openSettings }}
          />
        }
        renderItem={({ item }) => <NotificationRow notification={item} onOpen={openNotification} />}
      />
    </Screen>
  );
}
