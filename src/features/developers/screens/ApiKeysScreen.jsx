import BookOpen from 'lucide-react-native/icons/book-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { EmptyState, RecordList, Screen, useAction } from '../../../design-system';
import { usePlatform } from '../../../platform/PlatformContext';
import { useRecordList } from '../../../sync/useRecordList';
import { ApiKeyCard } from '../components/ApiKeyCard';

function renderApiKey({ item }) {
  return <ApiKeyCard apiKey={item} />;
}

export function ApiKeysScreen({ navigation }) {
  const { t } = useTranslation('developers');
  const { apiUrl, links } = usePlatform();
  const [openReference] = useAction(() => links.openUrl(`${apiUrl}/docs`));
  const list = useRecordList('api-keys');
  const records = [
    ...list.records.filter((apiKey) => !apiKey.revokedAt),
    ...list.records.filter((apiKey) => apiKey.revokedAt),
  ];
  const addAction = {
    label: t('keys.add'),
    icon: Plus,
    onPress: () => navigation.navigate(ROUTES.API_KEY_FORM),
  };

  return (
    <Screen
      title={t('keys.title')}
      actions={[{ icon: BookOpen, label: t('keys.reference'), onPress: openReference }]}
      addAction={records.length > 0 && addAction}
    >
      <RecordList
        list={{ ...list, records }}
        renderItem={renderApiKey}
        emptyState={
          <EmptyState
            icon={KeyRound}
            title={t('keys.empty.title')}
            message={t('keys.empty.message')}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
