import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListX from 'lucide-react-native/icons/list-x';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { ListGroup, ListItem, Toggle } from '../../../design-system';
import { useIsOffline } from '../../../sync/syncHooks';
import { useIntegrationActions } from '../hooks';
import { getProviderName } from '../integrationPresentation';

export function IntegrationSettings({ integration }) {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { disableWriteBack, isSavingWriteBack, disconnectProvider } =
    useIntegrationActions(integration);
  const { id, provider, status, writeBack, stageMappings, counts } = integration;
  const vendor = getProviderName(provider);
  const writeBackLabel = t('writeBack.label', { vendor });
  const suggestedCount = stageMappings.filter(({ isSuggested }) => isSuggested).length;
  const openPreview = () => navigation.navigate(ROUTES.WRITE_BACK_PREVIEW, { id });

  return (
    <>
      <ListGroup>
        <ListItem
          icon={ArrowLeftRight}
          title={writeBackLabel}
          description={t(writeBack ? 'writeBack.onHint' : 'writeBack.offHint', { vendor })}
          control={
            <Toggle
              label={writeBackLabel}
              value={writeBack}
              disabled={isOffline || isSavingWriteBack}
              onChange={writeBack ? disableWriteBack : openPreview}
            />
          }
        />
        <ListItem
          icon={Shuffle}
          title={t('stageMapping.title')}
          description={t('stageMapping.suggestedCount', { count: suggestedCount })}
          onPress={() => navigation.navigate(ROUTES.STAGE_MAPPING, { id })}
        />
        <ListItem
          icon={ListX}
          tone={counts.skipped > 0 ? 'warning' : 'primary'}
          title={t('skipped.title')}
          description={t('skipped.count', { count: counts.skipped })}
          onPress={() => navigation.navigate(ROUTES.SKIPPED_RECORDS, { id, provider })}
        />
      </ListGroup>
      <ListGroup>
        {status === 'connected' && (
          <ListItem
            icon={KeyRound}
            tone="neutral"
            title={t('buttons.reconnect')}
            description={t('reconnectHint')}
            disabled={isOffline}
            onPress={() => navigation.navigate(ROUTES.CONNECT_INTEGRATION, { provider })}
          />
        )}
        <ListItem
          icon={Unplug}
          tone="danger"
          title={t('disconnect.confirm')}
          titleColor="danger"
          trailing={null}
          disabled={isOffline}
          onPress={disconnectProvider}
        />
      </ListGroup>
    </>
  );
}
