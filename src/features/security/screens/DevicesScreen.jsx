import { useTranslation } from 'react-i18next';
import { QueryContent, Screen, ScrollContent } from '../../../design-system';
import { DeviceList } from '../components/DeviceList';
import { useSessions } from '../useSessions';

export function DevicesScreen() {
  const { t } = useTranslation('security');
  const query = useSessions();

  return (
    <Screen title={t('devices.title')}>
      <ScrollContent onRefresh={query.refresh}>
        <QueryContent query={query}>
          {(sessions) => <DeviceList sessions={sessions} onChange={query.refresh} />}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
